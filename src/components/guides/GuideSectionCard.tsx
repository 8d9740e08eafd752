import { useRef } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { GuideSectionOutline } from '@certame/contract';

import type { GuideReader } from '../../hooks/guides/useGuideReader';
import type { ScrollToView } from '../../hooks/guides/useScrollToView';
import { VerificationPrompt } from '../premium/VerificationPrompt';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { FirstLayoutObserver } from './FirstLayoutObserver';
import { SectionBody } from './SectionBody';
import { SectionHeader } from './SectionHeader';

type Props = { reader: GuideReader; section: GuideSectionOutline; scrollToView: ScrollToView };

export function GuideSectionCard({ reader, section, scrollToView }: Props) {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const { position, sectionQuery } = reader;
  const isLocked = position.isLocked(section);
  const isExpanded = position.isExpanded(section);
  return (
    <View ref={cardRef}>
      <Card tone={isLocked ? 'neutral' : undefined}>
        <SectionHeader
          section={section}
          isLocked={isLocked}
          isExpanded={isExpanded}
          onPress={() => position.toggleSection(section)}
        />
        {isExpanded && (
          <FirstLayoutObserver onFirstLayout={() => scrollToView(cardRef)}>
            {isLocked ? (
              <VerificationPrompt />
            ) : (
              <QueryContent query={sectionQuery} offlineMessage={t('guides.sectionOffline')}>
                {(chunk) => (
                  <SectionBody
                    reader={reader}
                    chunk={chunk}
                    cardRef={cardRef}
                    scrollToView={scrollToView}
                  />
                )}
              </QueryContent>
            )}
          </FirstLayoutObserver>
        )}
      </Card>
    </View>
  );
}
