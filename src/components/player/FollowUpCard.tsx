import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  questions: QuestionReference[];
  onOpen: (questions: QuestionReference[]) => void;
};

/** Offers to open some of a finished session's questions. Renders nothing when there are none. */
export function FollowUpCard({ icon, tone, title, questions, onOpen }: Props) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  return (
    <Card onPress={() => onOpen(questions)}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={t('common.questionCount', { count: questions.length })}
        hasChevron
      />
    </Card>
  );
}
