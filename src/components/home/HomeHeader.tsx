import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@certame/contract';

import { countDaysBetween } from '../../domain/localDate';
import { useProfile } from '../../hooks/account/useProfile';
import { useToday } from '../../hooks/useToday';
import { SyncIndicator } from '../sync/SyncIndicator';
import { TabHeader } from '../ui/TabHeader';

function describeExamDate(t: TFunction, examDate: LocalDate | null, today: LocalDate): string {
  if (examDate === null) return t('home.exam.noDate');
  if (examDate < today) return t('home.exam.past');
  return t('home.exam.countdown', { count: countDaysBetween(today, examDate) });
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { displayName, examDate } = useProfile();
  const today = useToday();
  return (
    <TabHeader
      title={
        displayName ? t('home.greeting', { name: displayName }) : t('home.greetingWithoutName')
      }
      subtitle={describeExamDate(t, examDate, today)}
      trailing={<SyncIndicator />}
    />
  );
}
