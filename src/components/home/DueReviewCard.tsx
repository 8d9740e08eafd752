import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countDueCards } from '../../domain/progress/reviewQueue';
import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useToday } from '../../hooks/useToday';
import { NavigationCard } from '../ui/NavigationCard';
import { Tag } from '../ui/Tag';

export function DueReviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessLevel = useAccessLevel();
  const isNarrowLayout = useIsNarrowLayout();
  const dueCount = countDueCards(useProgressSummary(), useToday());
  const openReviewQueue = () => navigation.navigate('ReviewQueue');

  if (accessLevel === 'free') {
    return (
      <NavigationCard
        icon="review"
        tone="premium"
        title={t('review.title')}
        subtitle={t('home.review.benefit')}
        overline={isNarrowLayout ? t('common.premium') : undefined}
        trailing={isNarrowLayout ? undefined : <Tag label={t('common.premium')} tone="premium" />}
        onPress={openReviewQueue}
      />
    );
  }
  return (
    <NavigationCard
      icon="review"
      tone="premium"
      title={t('home.review.due', { count: dueCount })}
      subtitle={dueCount === 0 ? t('home.review.upcoming') : t('home.review.order')}
      onPress={openReviewQueue}
    />
  );
}
