import { useTranslation } from 'react-i18next';

import type { Language } from '@certame/contract';

import { countDaysBetween, getLocalDate } from '../domain/localDate';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../store/appContext';

const FORMATTERS_BY_LANGUAGE: Record<Language, Formatters> = {
  'pt-BR': createFormatters('pt-BR'),
  en: createFormatters('en'),
};

/** Numbers, sizes and dates in the current language. */
export function useFormatters() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatters = FORMATTERS_BY_LANGUAGE[useLanguage()];

  /** Gives the time for today and yesterday, and the date for other days. */
  function formatTimestamp(timestamp: string): string {
    const instant = new Date(timestamp);
    const date = getLocalDate(instant);
    const ageDays = countDaysBetween(date, getLocalDate(clock.getNow()));
    if (ageDays === 0) return t('common.todayAt', { time: formatters.formatTime(instant) });
    if (ageDays === 1) return t('common.yesterdayAt', { time: formatters.formatTime(instant) });
    return formatters.formatDate(date);
  }

  return { ...formatters, formatTimestamp };
}
