import { useTranslation } from 'react-i18next';

import type { OptionKey, Question } from '@certame/contract';

import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { formatOptionKey } from './formatOptionKey';

const VERDICTS = {
  correct: { icon: 'selected', tone: 'success', messageKey: 'question.correctVerdict' },
  wrong: { icon: 'wrong', tone: 'danger', messageKey: 'question.wrongVerdict' },
  blank: { icon: 'unselected', tone: 'neutral', messageKey: 'question.blankVerdict' },
} as const;

function getVerdict(answerKey: OptionKey, chosen: OptionKey | undefined) {
  if (chosen === undefined) return VERDICTS.blank;
  return chosen === answerKey ? VERDICTS.correct : VERDICTS.wrong;
}

type Props = { question: Question; chosen: OptionKey | undefined };

/** One line that says whether `chosen` is the key. An annulled question has no verdict. */
export function AnswerVerdict({ question, chosen }: Props) {
  const { t } = useTranslation();
  if (question.status === 'annulled' || question.answerKey === null) return null;
  const { icon, tone, messageKey } = getVerdict(question.answerKey, chosen);
  return (
    <Row accessible role="alert" aria-live="polite">
      <Icon name={icon} tone={tone} />
      <Typography variant="cardTitle" tone={tone} isCompact>
        {t(messageKey, { key: formatOptionKey(t, question.type, question.answerKey) })}
      </Typography>
    </Row>
  );
}
