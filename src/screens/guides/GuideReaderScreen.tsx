import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { GuideQuestionFooter } from '../../components/guides/GuideQuestionFooter';
import { GuideSectionCard } from '../../components/guides/GuideSectionCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { TopBar } from '../../components/ui/TopBar';
import { Typography } from '../../components/ui/Typography';
import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { useGuideReader } from '../../hooks/guides/useGuideReader';
import { useScrollToView } from '../../hooks/guides/useScrollToView';
import type { ScreenProps } from '../../navigation/routes';
import { GAP } from '../../theme/tokens';

export function GuideReaderScreen({ route, navigation }: ScreenProps<'GuideReader'>) {
  const { t } = useTranslation();
  const reader = useGuideReader(route.params);
  const { scrollRef, contentRef, scrollToView } = useScrollToView();
  const topicName = useCatalogLookup().topicsById.get(route.params.topicId)?.name;
  const { sections, position, questions } = reader;
  const reference = questions.currentReference;

  const title = topicName ? t('guides.title', { topicName }) : t('guides.defaultTitle');
  const positionLabel = position.currentSection && (
    <Typography variant="supporting" tone="neutral" isCompact style={styles.position}>
      {t('guides.position', { number: position.currentSection.order, total: sections.length })}
    </Typography>
  );

  return (
    <Page
      scrollRef={scrollRef}
      header={<TopBar title={title} trailing={positionLabel} />}
      footer={
        reference && (
          <GuideQuestionFooter key={reference.id} questions={questions} reference={reference} />
        )
      }
    >
      <QueryContent query={reader.outlineQuery} offlineMessage={t('guides.offline')}>
        {(outline) =>
          outline ? (
            <View ref={contentRef} style={styles.sections}>
              {sections.map((section) => (
                <GuideSectionCard
                  key={section.order}
                  reader={reader}
                  section={section}
                  scrollToView={scrollToView}
                />
              ))}
            </View>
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
  sections: { gap: GAP.md },
});
