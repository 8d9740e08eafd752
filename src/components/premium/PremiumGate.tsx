import type { PropsWithChildren } from 'react';

import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { PaywallPage } from './PaywallPage';
import { VerificationPrompt } from './VerificationPrompt';

/** Wraps a whole premium screen, including its `Page`, and mounts it only for a premium user. */
export function PremiumGate({ children }: PropsWithChildren) {
  const accessLevel = useAccessLevel();
  if (accessLevel === 'premium') return children;
  if (accessLevel === 'free') return <PaywallPage />;
  return (
    <Page header={<TopBar navigationIcon="close" />}>
      <VerificationPrompt />
    </Page>
  );
}
