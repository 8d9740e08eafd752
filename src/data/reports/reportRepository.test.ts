import { describe, expect, it } from 'vitest';

import { startDataFixture, syncDevices } from '../../../test/support/dataFixture';

describe('reportQuestion', () => {
  it('uploads an offline report after a restart', async () => {
    const { server, userId, launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    const reconnectDevice = disconnectDevice(device);

    await device.getUserData().reports.reportQuestion('q1', 'Gabarito errado');
    await device.launchApp();
    reconnectDevice();
    await syncDevices(device);

    expect(server.progress.listReports(userId)).toMatchObject([
      { questionId: 'q1', reason: 'Gabarito errado' },
    ]);
  });

  it('refuses a blank reason', async () => {
    const device = await (await startDataFixture()).launchDevice();

    await expect(device.getUserData().reports.reportQuestion('q1', ' ')).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
