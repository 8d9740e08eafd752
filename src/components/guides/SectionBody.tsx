import { useRef, type RefObject } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { GuideSectionChunk } from '@certame/contract';

import type { GuideReader } from '../../hooks/guides/useGuideReader';
import type { ScrollToView } from '../../hooks/guides/useScrollToView';
import { QuestionPrefetcher } from '../question/QuestionPrefetcher';
import { MarkdownView } from '../richText/MarkdownView';
import { Notice } from '../ui/Notice';
import { ContinueButton } from './ContinueButton';
import { FirstLayoutObserver } from './FirstLayoutObserver';
import { GuideQuestion } from './GuideQuestion';
import { SectionScore } from './SectionScore';

type Props = {
  reader: GuideReader;
  chunk: GuideSectionChunk | null;
  cardRef: RefObject<View | null>;
  scrollToView: ScrollToView;
};

export function SectionBody({ reader, chunk, cardRef, scrollToView }: Props) {
  const { t } = useTranslation();
  const questionRef = useRef<View>(null);
  const { questions } = reader;
  const { references, currentIndex, currentReference } = questions;
  // The section's header and instructions stay in view for the first question and for the score.
  const scrollTargetRef = currentReference && currentIndex > 0 ? questionRef : cardRef;

  if (!chunk) {
    return <Notice tone="neutral" icon="information" message={t('guides.sectionRemoved')} />;
  }
  return (
    <>
      {chunk.body !== '' && <MarkdownView text={chunk.body} />}
      <View ref={questionRef}>
        <FirstLayoutObserver key={currentIndex} onFirstLayout={() => scrollToView(scrollTargetRef)}>
          {currentReference ? (
            <GuideQuestion
              questions={questions}
              reference={currentReference}
              scrollToView={scrollToView}
            />
          ) : (
            <>
              {references.length > 0 && <SectionScore questions={questions} />}
              <ContinueButton reader={reader} />
            </>
          )}
        </FirstLayoutObserver>
      </View>
      <QuestionPrefetcher reference={references[currentIndex + 1]} />
    </>
  );
}
