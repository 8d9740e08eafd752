import { describe, expect, it } from 'vitest';

import type { Fault } from '../../../test/server/faultInjector';
import {
  getAccess,
  startDataFixture,
  syncDevices,
  waitUntil,
} from '../../../test/support/dataFixture';

async function startWithPremium() {
  const fixture = await startDataFixture();
  fixture.server.entitlements.grantPremium(fixture.userId);
  return { ...fixture, device: await fixture.launchDevice() };
}

describe('the cached entitlement', () => {
  it('grants premium at launch before the server responds', async () => {
    const { server, device } = await startWithPremium();
    server.injectFault({ type: 'hang' });

    await device.launchApp();

    expect(getAccess(device)).toBe('premium');
  });

  it.each<Fault>([
    { type: 'unreachable' },
    { type: 'captivePortal' },
    { type: 'apiError', code: 'internal_error' },
  ])('keeps premium when the check fails with $type', async (fault) => {
    const { server, device } = await startWithPremium();
    server.injectFault(fault);

    await syncDevices(device);

    expect(getAccess(device)).toBe('premium');
  });

  it('becomes unverified when a check fails after 8 days', async () => {
    const { clock, device, disconnectDevice } = await startWithPremium();
    disconnectDevice(device);
    clock.advanceTime({ days: 8 });

    await syncDevices(device);

    expect(getAccess(device)).toBe('unverified');
  });

  it('returns to premium when a check succeeds after 8 days', async () => {
    const { clock, device } = await startWithPremium();
    clock.advanceTime({ days: 8 });

    await syncDevices(device);

    expect(getAccess(device)).toBe('premium');
  });

  it('is revoked by the launch check when the server reports no premium', async () => {
    const { server, userId, device } = await startWithPremium();
    server.entitlements.revokePremium(userId);

    await device.launchApp();
    await waitUntil(() => getAccess(device) !== 'premium');

    expect(getAccess(device)).toBe('free');
  });

  it('keeps premium that the server confirms although the store reports none', async () => {
    const { device } = await startWithPremium();
    device.services.billing.status = 'notActive';

    await syncDevices(device);

    expect(getAccess(device)).toBe('premium');
  });
});
