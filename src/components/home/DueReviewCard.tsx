import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countDueCards } from '../../domain/progress/reviewQueue';
import { useVerifiedAccessLevel } from '../../hooks/premium/useEntitlement';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { useToday } from '../../hooks/useToday';
import { Tag } from '../ui/Tag';
import { NavigationCard } from './NavigationCard';

export function DueReviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useVerifiedAccessLevel() === 'free';
  const dueCount = countDueCards(useProgressSummary(), useToday());
  return (
    <NavigationCard
      icon="review"
      tone="premium"
      title={isLocked ? t('review.title') : t('home.review.due', { count: dueCount })}
      subtitle={isLocked || dueCount === 0 ? t('home.review.benefit') : t('home.review.order')}
      trailing={isLocked ? <Tag label={t('common.premium')} tone="premium" /> : undefined}
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}
