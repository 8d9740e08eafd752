import { AccessibilityInfo } from 'react-native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { describeVerdict } from '../../components/question/describeVerdict';
import type { AnswerInput } from '../../data/practice/createAttempt';
import { useAction } from '../useAction';

/**
 * Returns a function that stores an answer through `saveAnswer`, then plays the haptic and announces
 * the verdict to screen readers. A failed write shows a toast instead.
 */
export function useConfirmAnswer(saveAnswer: (input: AnswerInput) => Promise<void>) {
  const { t } = useTranslation();
  const { mutate } = useAction(saveAnswer);

  function announceVerdict({ question, chosen }: AnswerInput): void {
    const isCorrect = chosen === question.answerKey;
    void notificationAsync(NotificationFeedbackType[isCorrect ? 'Success' : 'Error']);
    const verdict = describeVerdict(t, question, chosen);
    if (verdict) AccessibilityInfo.announceForAccessibility(verdict.message);
  }

  // `mutate` runs only the latest call's `onSuccess`, so a double tap gives one haptic.
  return (input: AnswerInput) => mutate(input, { onSuccess: () => announceVerdict(input) });
}
