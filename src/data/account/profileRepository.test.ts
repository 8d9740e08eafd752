import { describe, expect, it } from 'vitest';

import { startDataFixture, syncDevices } from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';

function saveDailyGoal(device: TestDevice, dailyGoal: number): Promise<void> {
  const { profile } = device.getUserData();
  return profile.saveProfile({ displayName: 'Ana', level: 'higher', examDate: null, dailyGoal });
}

function getDailyGoal(device: TestDevice): number {
  return device.getUserData().profile.state.getState().profile.dailyGoal;
}

describe('the profile', () => {
  it('keeps an offline edit across a restart', async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);

    await saveDailyGoal(device, 100);
    await device.launchApp();

    expect(getDailyGoal(device)).toBe(100);
  });

  it('reaches a second device', async () => {
    const { launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];

    await saveDailyGoal(phone, 100);
    await syncDevices(phone, tablet);

    expect(getDailyGoal(tablet)).toBe(100);
  });

  it('takes the later edit although the earlier one is uploaded last', async () => {
    const { clock, launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    await saveDailyGoal(phone, 50);
    clock.advanceTime({ minutes: 1 });
    await saveDailyGoal(tablet, 100);

    await syncDevices(tablet, phone);

    expect(getDailyGoal(phone)).toBe(100);
  });
});
