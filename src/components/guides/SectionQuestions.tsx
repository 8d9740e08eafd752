import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { QuestionReference } from '@certame/contract';

import { useQuestion } from '../../hooks/content/useQuestion';
import type { TimedGuideSession } from '../../hooks/guides/useGuideSession';
import type { ScrollToView } from '../../hooks/guides/useScrollToView';
import { FirstLayoutObserver } from './FirstLayoutObserver';
import { GuideQuestion } from './GuideQuestion';
import { SectionScore } from './SectionScore';

type Props = {
  references: QuestionReference[];
  session: TimedGuideSession;
  continueButton: ReactNode;
  scrollToView: ScrollToView;
};

/** The index of the first unanswered question, or `references.length` if there is none. */
function findResumeIndex(references: QuestionReference[], session: TimedGuideSession): number {
  const { answers } = session.state.getState();
  const index = references.findIndex(({ id }) => answers[id] === undefined);
  return index === -1 ? references.length : index;
}

/** Shows one question at a time, so that each has its own timer, and then the score. */
export function SectionQuestions({ references, session, continueButton, scrollToView }: Props) {
  const [resumeIndex] = useState(() => findResumeIndex(references, session));
  const [selectedIndex, selectIndex] = useState<number | null>(null);
  const containerRef = useRef<View>(null);
  const index = selectedIndex ?? resumeIndex;
  const reference = references[index];
  // Prefetches the next question.
  useQuestion(references[index + 1]);

  function scrollToSelection(): void {
    // Before any selection, the section's header and instructions stay in view.
    if (selectedIndex !== null) scrollToView(containerRef);
  }

  return (
    <View ref={containerRef}>
      <FirstLayoutObserver key={index} onFirstLayout={scrollToSelection}>
        {reference ? (
          <GuideQuestion
            reference={reference}
            session={session}
            number={index + 1}
            total={references.length}
            onNext={() => selectIndex(index + 1)}
          />
        ) : (
          <>
            <SectionScore
              references={references}
              session={session}
              onReview={() => selectIndex(0)}
            />
            {continueButton}
          </>
        )}
      </FirstLayoutObserver>
    </View>
  );
}
