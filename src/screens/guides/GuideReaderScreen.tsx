import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';

import { GuideSections } from '../../components/guides/GuideSections';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { TopBar } from '../../components/ui/TopBar';
import { Typography } from '../../components/ui/Typography';
import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { useGuideOutline } from '../../hooks/guides/useGuide';
import { useGuidePosition } from '../../hooks/guides/useGuidePosition';
import type { ScreenProps } from '../../navigation/routes';
import { GAP } from '../../theme/tokens';

export function GuideReaderScreen({ route, navigation }: ScreenProps<'GuideReader'>) {
  const { t } = useTranslation();
  const guide = route.params;
  const topicName = useCatalogLookup().topicsById.get(guide.topicId)?.name;
  const outlineQuery = useGuideOutline(guide);
  const sections = outlineQuery.data?.sections ?? [];
  const position = useGuidePosition(guide.topicId, sections);
  const scrollRef = useRef<ScrollView>(null);

  const title = topicName ? t('guides.title', { topicName }) : t('guides.defaultTitle');
  const positionLabel = position.currentSection && (
    <Typography variant="supporting" tone="neutral" isCompact style={styles.position}>
      {t('guides.position', { number: position.currentSection.order, total: sections.length })}
    </Typography>
  );

  return (
    <Page scrollRef={scrollRef} header={<TopBar title={title} trailing={positionLabel} />}>
      <QueryContent query={outlineQuery} offlineMessage={t('guides.offline')}>
        {(outline) =>
          outline ? (
            <GuideSections
              guide={guide}
              sections={sections}
              position={position}
              scrollRef={scrollRef}
            />
          ) : (
            <EmptyState
              icon="guide"
              tone="neutral"
              title={t('guides.removedTitle')}
              message={t('guides.removedMessage')}
              action={{ label: t('guides.viewTopics'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  position: { marginHorizontal: GAP.sm },
});
