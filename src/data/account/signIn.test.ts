import { describe, expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { answerQuestions, startDataFixture, syncDevices } from '../../../test/support/dataFixture';

const EMAIL = 'bia@example.com';

async function startWithPendingCode() {
  const fixture = await startDataFixture();
  const device = fixture.createDevice();
  const appData = await device.launchApp();
  await appData.requestCode(' Bia@Example.com ', 'pt-BR');
  return { ...fixture, device, appData, code: fixture.server.accounts.getLastCode(EMAIL) };
}

describe('requestCode', () => {
  it('restores the code screen after process death without a second e-mail', async () => {
    const { server, device } = await startWithPendingCode();

    const appData = await device.launchApp();

    expect(appData.state.getState().pendingCode).toEqual({
      email: EMAIL,
      requestedAt: '2027-01-11T15:00:00.000Z',
    });
    expect(server.accounts.countSentEmails(EMAIL)).toBe(1);
  });

  it('does not restore the code screen once the code has expired', async () => {
    const { clock, device } = await startWithPendingCode();
    clock.advanceTime({ minutes: 10 });

    const appData = await device.launchApp();

    expect(appData.state.getState().pendingCode).toBeNull();
  });

  it('does not restore the code screen after cancelSignIn', async () => {
    const { device, appData } = await startWithPendingCode();

    await appData.cancelSignIn();

    expect((await device.launchApp()).state.getState().pendingCode).toBeNull();
  });

  it('goes on to the code screen when the address already has a recent code', async () => {
    const { appData } = await startWithPendingCode();
    await appData.cancelSignIn();

    await appData.requestCode(EMAIL, 'pt-BR');

    expect(appData.state.getState().pendingCode?.email).toBe(EMAIL);
  });

  it('rejects a resend during the cooldown', async () => {
    const { appData } = await startWithPendingCode();

    await expect(appData.requestCode(EMAIL, 'pt-BR')).rejects.toMatchObject({
      code: 'resend_cooldown',
    });
  });
});

describe('verifyCode', () => {
  it('accepts a code pasted with a space after process death', async () => {
    const { device, code } = await startWithPendingCode();
    const appData = await device.launchApp();

    await appData.verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(device.getUserData().profile.state.getState().profile).toMatchObject({
      email: EMAIL,
      level: null,
    });
  });

  it('rejects an incorrect code', async () => {
    const { appData, code } = await startWithPendingCode();
    const incorrectCode = code === '000000' ? '000001' : '000000';

    await expect(appData.verifyCode(incorrectCode)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('sends one request for two concurrent calls', async () => {
    const { server, appData, code } = await startWithPendingCode();

    await Promise.all([appData.verifyCode(code), appData.verifyCode(code)]);

    expect(server.listRequests('POST /auth/verify')).toHaveLength(1);
  });
});

describe('a secure store that throws', () => {
  it('fails the sign-in with storage_failed', async () => {
    const { device, appData, code } = await startWithPendingCode();
    device.services.tokenStorage.isAvailable = false;

    await expect(appData.verifyCode(code)).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it('opens the app signed out', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    device.services.tokenStorage.isAvailable = false;

    const appData = await device.launchApp();

    expect(appData.state.getState().userData).toBeNull();
  });

  it('keeps unsent answers for the next sign-in', async () => {
    const { server, userId, launchDevice, disconnectDevice, signInWithCode } =
      await startDataFixture();
    const device = await launchDevice();
    const reconnectDevice = disconnectDevice(device);
    await answerQuestions(device, buildQuestions(3));
    device.services.tokenStorage.isAvailable = false;
    await device.launchApp();
    device.services.tokenStorage.isAvailable = true;
    reconnectDevice();

    await signInWithCode(device, 'ana@example.com');
    await syncDevices(device);

    expect(server.progress.listAttempts(userId)).toHaveLength(3);
  });
});
