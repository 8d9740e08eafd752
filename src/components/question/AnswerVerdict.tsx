import { useTranslation } from 'react-i18next';

import type { OptionKey, Question } from '@certame/contract';

import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { describeVerdict } from './describeVerdict';

type Props = { question: Question; chosen: OptionKey | undefined };

/** One line that says whether `chosen` is the key. An annulled question has no verdict. */
export function AnswerVerdict({ question, chosen }: Props) {
  const { t } = useTranslation();
  const verdict = describeVerdict(t, question, chosen);
  if (!verdict) return null;
  return (
    <Row testID={`verdict-${question.id}`}>
      <Icon name={verdict.icon} tone={verdict.tone} />
      <Typography variant="cardTitle" tone={verdict.tone} isCompact>
        {verdict.message}
      </Typography>
    </Row>
  );
}
