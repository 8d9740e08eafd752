import { createDeviceServices } from '../../src/createDeviceServices';
import type { AppServices } from '../../src/lib/services/appServices';
import { createFakeBillingService, type FakeBillingService } from './fakeBillingService';
import { PlaceholderAdBanner } from './PlaceholderAdBanner';

/** The release services, with a fake store and a placeholder ad. */
export function createDevelopmentServices(
  apiUrl: string,
  selectOutcome: FakeBillingService['selectOutcome'],
): AppServices {
  const billing = createFakeBillingService();
  billing.selectOutcome = selectOutcome;
  return { ...createDeviceServices(apiUrl), billing, AdBanner: PlaceholderAdBanner };
}
