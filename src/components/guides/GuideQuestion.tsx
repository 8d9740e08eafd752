import { useRef } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import type { QuestionReference } from '@certame/contract';

import { useGuideQuestion } from '../../hooks/guides/useGuideQuestion';
import type { ScrollToView } from '../../hooks/guides/useScrollToView';
import type { SectionQuestions } from '../../hooks/guides/useSectionQuestions';
import { QuestionContent } from '../question/QuestionContent';
import { QuestionView } from '../question/QuestionView';
import { Column } from '../ui/Flex';
import { Heading } from '../ui/Heading';

type Props = {
  questions: SectionQuestions;
  reference: QuestionReference;
  scrollToView: ScrollToView;
};

export function GuideQuestion({ questions, reference, scrollToView }: Props) {
  const { t } = useTranslation();
  const { query, isAnswerable, selectedKey } = useGuideQuestion(questions, reference);
  const questionViewRef = useRef<View>(null);
  const isScrollPendingRef = useRef(!(reference.id in questions.answers));
  const windowHeight = useWindowDimensions().height;
  const animated = !useReducedMotion();
  const number = questions.currentIndex + 1;
  const total = questions.references.length;

  function scrollToNewCommentary({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current || selectedKey === undefined) return;
    isScrollPendingRef.current = false;
    // The top half of the window keeps the options in view.
    scrollToView(questionViewRef, { offset: layout.y - windowHeight / 2, animated });
  }

  return (
    <Column gap="sm">
      <Heading>{t('question.position', { number, total })}</Heading>
      <View ref={questionViewRef}>
        <QuestionContent query={query}>
          {(question) => (
            <QuestionView
              question={question}
              sessionId={questions.viewSessionId}
              selectedKey={selectedKey}
              isRevealed={!isAnswerable}
              onSelect={(key) => questions.updateDraft(reference.id, { selectedKey: key })}
              onCommentaryLayout={scrollToNewCommentary}
            />
          )}
        </QuestionContent>
      </View>
    </Column>
  );
}
