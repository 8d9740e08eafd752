import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStartTopicPractice } from '../../hooks/practice/useStartTopicPractice';
import { useFocusTopics } from '../../hooks/progress/useFocusTopics';
import { GAP } from '../../theme/tokens';
import { AccuracyRing } from '../accuracy/AccuracyRing';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';

/** The topics with the lowest accuracy. Renders nothing when there are none. */
export function FocusTopics() {
  const { t } = useTranslation();
  const focusTopics = useFocusTopics();
  const isNarrowLayout = useIsNarrowLayout();
  const { mutate: startPractice, isPending, variables } = useStartTopicPractice();
  if (focusTopics.length === 0) return null;

  return (
    <>
      <Heading style={styles.heading}>{t('statistics.focus.title')}</Heading>
      {focusTopics.map(({ subject, topic, accuracy }) => {
        const isStarting = isPending && variables.topicId === topic.id;
        const practiceButton = (
          <Button
            label={t('common.practice')}
            accessibilityLabel={t('statistics.focus.practice', { name: topic.name })}
            variant="tinted"
            size="small"
            isLoading={isStarting}
            isDisabled={isPending && !isStarting}
            onPress={() => startPractice({ subjectId: subject.id, topicId: topic.id })}
          />
        );
        return (
          <Card key={topic.id} style={styles.card}>
            <ListRow
              leading={<AccuracyRing accuracy={accuracy} />}
              title={topic.name}
              subtitle={subject.name}
              trailing={!isNarrowLayout && practiceButton}
            />
            {isNarrowLayout && practiceButton}
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: GAP.xs },
  card: { paddingVertical: GAP.md },
});
