import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

const APPEARANCE_BY_NAME = {
  cancelled: { tone: 'neutral', icon: 'information' },
  failed: { tone: 'danger', icon: 'error' },
  pending: { tone: 'warning', icon: 'unsent' },
  alreadyPurchased: { tone: 'warning', icon: 'unsent' },
  notActive: { tone: 'neutral', icon: 'noResults' },
  plansFailed: { tone: 'warning', icon: 'offline' },
  unavailable: { tone: 'neutral', icon: 'information' },
} as const;

type Props = PropsWithChildren<{ name: keyof typeof APPEARANCE_BY_NAME }>;

export function BillingNotice({ name, children }: Props) {
  const { t } = useTranslation();
  return (
    <Notice
      title={t(`premium.notices.${name}.title`)}
      message={t(`premium.notices.${name}.message`)}
      {...APPEARANCE_BY_NAME[name]}
    >
      {children}
    </Notice>
  );
}
