import { useTranslation } from 'react-i18next';

import type { OptionKey, Question } from '@certame/contract';

import { useStruckKeys } from '../../store/strikeOutStore';
import { Column, Row } from '../ui/Flex';
import { LetterOption } from './LetterOption';
import type { OptionStatus } from './optionAppearance';
import { TrueFalseOption } from './TrueFalseOption';

export type AnswerOptionsProps = {
  question: Question;
  /** The practice session, guide or mock exam that the struck-out options belong to. */
  sessionId: string;
  selectedKey: OptionKey | undefined;
  /** Shows the key and locks the options. */
  isRevealed: boolean;
  onSelect?: (key: OptionKey) => void;
};

export function AnswerOptions({
  question,
  sessionId,
  selectedKey,
  isRevealed,
  onSelect,
}: AnswerOptionsProps) {
  const { t } = useTranslation();
  const { struckKeys, setKeyStruck } = useStruckKeys(sessionId, question.id);
  const isAnnulled = question.status === 'annulled';
  const isGraded = isRevealed && !isAnnulled;

  function getStatus(key: OptionKey): OptionStatus {
    if (isGraded && key === question.answerKey) return 'correct';
    if (key === selectedKey) return isGraded ? 'wrong' : 'selected';
    return struckKeys.includes(key) ? 'struck' : 'idle';
  }

  function getOptionProps(key: OptionKey) {
    return {
      status: getStatus(key),
      isSelected: key === selectedKey,
      isLocked: isRevealed || isAnnulled,
      onSelect: () => {
        setKeyStruck(key, false);
        onSelect?.(key);
      },
    };
  }

  if (question.type === 'trueFalse') {
    return (
      <Row role="radiogroup" aria-label={t('question.options')} gap="md">
        <TrueFalseOption optionKey="C" {...getOptionProps('C')} />
        <TrueFalseOption optionKey="E" {...getOptionProps('E')} />
      </Row>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('question.options')} gap="sm">
      {question.options.map((option) => (
        <LetterOption
          key={option.key}
          option={option}
          format={question.textFormat}
          onToggleStrike={() => setKeyStruck(option.key, !struckKeys.includes(option.key))}
          {...getOptionProps(option.key)}
        />
      ))}
    </Column>
  );
}
