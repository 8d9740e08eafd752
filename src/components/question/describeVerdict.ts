import type { TFunction } from 'i18next';

import type { OptionKey, Question } from '@certame/contract';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { formatOptionKey } from './formatOptionKey';

type Verdict = { icon: IconName; tone: Tone; message: string };

/** Returns null for an annulled question. */
export function describeVerdict(
  t: TFunction,
  { status, type, answerKey }: Question,
  chosen: OptionKey | undefined,
): Verdict | null {
  if (status === 'annulled' || answerKey === null) return null;
  if (chosen === answerKey) {
    return { icon: 'selected', tone: 'success', message: t('question.correctVerdict') };
  }
  const key = formatOptionKey(t, type, answerKey);
  if (chosen === undefined) {
    return { icon: 'unselected', tone: 'neutral', message: t('question.blankVerdict', { key }) };
  }
  return { icon: 'wrong', tone: 'danger', message: t('question.wrongVerdict', { key }) };
}
