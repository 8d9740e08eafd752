import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getOverallStatistics } from '../../domain/progress/accuracy';
import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { useResumableSession } from '../../hooks/home/useResumableSession';
import { useHasCompleteHistory } from '../../hooks/progress/useHasCompleteHistory';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { NavigationCard } from '../ui/NavigationCard';
import { describeSessionSource } from './describeSessionSource';

/** Home's main action: continue the unfinished practice session, or choose a subject. */
export function PracticeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogLookup = useCatalogLookup();
  const session = useResumableSession();
  const { attemptCount } = getOverallStatistics(useProgressSummary());
  const isNewUser = useHasCompleteHistory() && attemptCount === 0;

  if (!session) {
    const messageKey = isNewUser ? 'firstPractice' : 'newPractice';
    return (
      <NavigationCard
        icon="resume"
        title={t(`home.${messageKey}.title`)}
        subtitle={t(`home.${messageKey}.subtitle`)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Subjects' })}
      />
    );
  }

  const { name, origin } = describeSessionSource(t, session.source, catalogLookup);
  const position = { number: session.currentIndex + 1, total: session.questions.length };
  return (
    <NavigationCard
      icon="resume"
      title={t('home.resume.title', { name })}
      subtitle={t('home.resume.position', { origin, ...position })}
      onPress={() => navigation.navigate('Player', { sessionId: session.id })}
    />
  );
}
