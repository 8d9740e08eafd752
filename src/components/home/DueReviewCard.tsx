import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countDueCards } from '../../domain/progress/reviewQueue';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useVerifiedAccessLevel } from '../../hooks/premium/useEntitlement';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { useToday } from '../../hooks/useToday';
import { Tag } from '../ui/Tag';
import { NavigationCard } from '../ui/NavigationCard';

export function DueReviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessLevel = useVerifiedAccessLevel();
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
