import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import { useServices } from '../../store/appContext';

/** Shows the injected `AdBanner` only after the server has reported that the user is free. */
export function AdSlot() {
  const { AdBanner } = useServices();
  return useAccessLevel() === 'free' ? <AdBanner /> : null;
}
