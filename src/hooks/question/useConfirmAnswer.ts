import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { describeVerdict } from '../../components/question/describeVerdict';
import type { AnswerInput } from '../../data/practice/createAttempt';
import { useErrorToast } from '../useErrorToast';

/**
 * Returns a function that stores an answer through `saveAnswer`, then plays the haptic and announces
 * the verdict to screen readers. A failed write shows a toast instead.
 */
export function useConfirmAnswer(saveAnswer: (input: AnswerInput) => Promise<void>) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const isSavingRef = useRef(false);

  function announceVerdict({ question, chosen }: AnswerInput): void {
    const isCorrect = chosen === question.answerKey;
    void notificationAsync(NotificationFeedbackType[isCorrect ? 'Success' : 'Error']);
    const verdict = describeVerdict(t, question, chosen);
    if (verdict) AccessibilityInfo.announceForAccessibility(verdict.message);
  }

  return (input: AnswerInput): void => {
    // Ignores the second tap of a double tap.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    void saveAnswer(input)
      .then(() => announceVerdict(input), showErrorToast)
      .finally(() => (isSavingRef.current = false));
  };
}
