import { useVerifiedAccessLevel } from '../../hooks/premium/useEntitlement';
import { useServices } from '../../store/appContext';

/** Shows the injected `AdBanner` only after the server has reported that the user is free. */
export function AdSlot() {
  const { AdBanner } = useServices();
  return useVerifiedAccessLevel() === 'free' ? <AdBanner /> : null;
}
