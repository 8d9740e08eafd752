import type { Subject, Topic } from '@certame/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getTopicStatistics } from '../../domain/progress/accuracy';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { AccuracyRing } from '../accuracy/AccuracyRing';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';

type Props = { subject: Subject; topic: Topic; hasSubjectName?: boolean };

export function TopicCard({ subject, topic, hasSubjectName }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accuracy, answeredQuestionCount } = getTopicStatistics(useProgressSummary(), topic.id);
  const routeParameters = { subjectId: subject.id, topicId: topic.id };
  return (
    <Card>
      <ListRow
        overline={hasSubjectName ? subject.name : undefined}
        title={topic.name}
        subtitle={t('subjects.topics.progress', {
          answeredCount: answeredQuestionCount,
          count: topic.questionCount,
        })}
        leading={<AccuracyRing accuracy={accuracy} />}
      />
      <Row>
        {topic.hasGuide && (
          <Button
            label={t('subjects.topics.guide')}
            accessibilityLabel={t('subjects.topics.openGuide', { name: topic.name })}
            variant="outlined"
            size="small"
            icon="guide"
            isExpanded
            onPress={() => navigation.navigate('GuideReader', routeParameters)}
          />
        )}
        <Button
          label={t('common.practice')}
          accessibilityLabel={t('subjects.topics.practiceTopic', { name: topic.name })}
          variant="tinted"
          size="small"
          isExpanded
          onPress={() => navigation.navigate('PracticeFilters', routeParameters)}
        />
      </Row>
    </Card>
  );
}
