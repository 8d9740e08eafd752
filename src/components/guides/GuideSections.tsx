import type { RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { GuideSectionOutline } from '@certame/contract';

import type { GuideReference } from '../../hooks/guides/useGuide';
import type { GuidePosition } from '../../hooks/guides/useGuidePosition';
import { useGuideSession } from '../../hooks/guides/useGuideSession';
import { useScrollToView } from '../../hooks/guides/useScrollToView';
import { useStartTopicPractice } from '../../hooks/practice/useStartTopicPractice';
import { GAP } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { GuideSection } from './GuideSection';

type Props = {
  guide: GuideReference;
  sections: GuideSectionOutline[];
  position: GuidePosition;
  scrollRef: RefObject<ScrollView | null>;
};

export function GuideSections({ guide, sections, position, scrollRef }: Props) {
  const { t } = useTranslation();
  const session = useGuideSession();
  const topicPractice = useStartTopicPractice();
  const { contentRef, scrollToView } = useScrollToView(scrollRef);

  function renderContinueButton(nextSection: GuideSectionOutline | undefined) {
    return nextSection ? (
      <Button
        label={t('guides.nextSection')}
        icon={position.isLocked(nextSection) ? 'locked' : undefined}
        onPress={() => position.toggleSection(nextSection)}
      />
    ) : (
      <Button
        label={t('guides.practiceTopic')}
        isLoading={topicPractice.isPending}
        onPress={() => topicPractice.mutate(guide)}
      />
    );
  }

  return (
    <View ref={contentRef} style={styles.list}>
      {sections.map((section, index) => (
        <GuideSection
          key={section.order}
          guide={guide}
          section={section}
          position={position}
          session={session}
          continueButton={renderContinueButton(sections[index + 1])}
          scrollToView={scrollToView}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.md },
});
