import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { GuideSectionOutline } from '@certame/contract';

import { useGuideSection, type GuideReference } from '../../hooks/guides/useGuide';
import type { GuidePosition } from '../../hooks/guides/useGuidePosition';
import type { TimedGuideSession } from '../../hooks/guides/useGuideSession';
import type { ScrollToView } from '../../hooks/guides/useScrollToView';
import { VerificationPrompt } from '../premium/VerificationPrompt';
import { MarkdownView } from '../richText/MarkdownView';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryContent } from '../ui/QueryContent';
import { FirstLayoutObserver } from './FirstLayoutObserver';
import { SectionHeader } from './SectionHeader';
import { SectionQuestions } from './SectionQuestions';

type ContentProps = {
  guide: GuideReference;
  section: GuideSectionOutline;
  session: TimedGuideSession;
  /** Shown after the text, or after the last question. */
  continueButton: ReactNode;
  scrollToView: ScrollToView;
};

function SectionContent({
  guide,
  section,
  onFirstLayout,
  ...questionsProps
}: ContentProps & { onFirstLayout: () => void }) {
  const { t } = useTranslation();
  const query = useGuideSection(guide, section.order);
  return (
    <QueryContent query={query} offlineMessage={t('guides.sectionOffline')}>
      {(chunk) =>
        chunk ? (
          <FirstLayoutObserver onFirstLayout={onFirstLayout}>
            {chunk.body !== '' && <MarkdownView text={chunk.body} />}
            {chunk.questions.length > 0 ? (
              <SectionQuestions references={chunk.questions} {...questionsProps} />
            ) : (
              questionsProps.continueButton
            )}
          </FirstLayoutObserver>
        ) : (
          <Notice tone="neutral" icon="information" message={t('guides.sectionRemoved')} />
        )
      }
    </QueryContent>
  );
}

export function GuideSection({
  position,
  ...contentProps
}: ContentProps & { position: GuidePosition }) {
  const { section, scrollToView } = contentProps;
  const cardRef = useRef<View>(null);
  const isLocked = position.isLocked(section);
  const isExpanded = position.isExpanded(section);
  const scrollToCard = () => scrollToView(cardRef);
  return (
    <View ref={cardRef}>
      <Card tone={isLocked ? 'neutral' : undefined}>
        <SectionHeader
          section={section}
          isLocked={isLocked}
          isExpanded={isExpanded}
          onPress={() => position.toggleSection(section)}
        />
        {isExpanded && isLocked && (
          <FirstLayoutObserver onFirstLayout={scrollToCard}>
            <VerificationPrompt />
          </FirstLayoutObserver>
        )}
        {isExpanded && !isLocked && (
          <SectionContent onFirstLayout={scrollToCard} {...contentProps} />
        )}
      </Card>
    </View>
  );
}
