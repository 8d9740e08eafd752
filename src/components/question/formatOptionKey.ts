import type { TFunction } from 'i18next';

import type { OptionKey, QuestionType } from '@certame/contract';

/** Returns the letter, or "Certo" or "Errado" for a true/false question. */
export function formatOptionKey(t: TFunction, type: QuestionType, key: OptionKey): string {
  if (type === 'multiple') return key;
  return t(key === 'C' ? 'question.true' : 'question.false');
}
