import { expect } from 'vitest';

import type { ProfileEdit } from '@certame/contract';

import { describeContract, signInUser } from './describeContract';

const PROFILE_EDIT: ProfileEdit = {
  displayName: 'Ana',
  level: 'higher',
  examDate: '2027-05-02',
  dailyGoal: 50,
  updatedAt: '2026-03-02T12:00:00.000Z',
};

function buildIncorrectCode(correctCode: string): string {
  return correctCode === '000000' ? '000001' : '000000';
}

describeContract('sign-in', (it) => {
  it('creates a profile without a level', async ({ api, user }) => {
    expect(await api.account.getProfile()).toMatchObject({
      email: user.email,
      displayName: '',
      level: null,
      examDate: null,
      dailyGoal: 30,
    });
  });

  it('finds the account of an address in any case and padding', async ({
    server,
    anonymousApi,
    user,
  }) => {
    const email = ` ${user.email.toUpperCase()} `;
    await anonymousApi.account.requestCode({ email });

    const { profile } = await anonymousApi.account.verifyCode({
      email,
      code: server.getLastCode(user.email),
    });

    expect(profile.id).toBe(user.id);
  });

  it('refuses a malformed address', async ({ anonymousApi }) => {
    const request = anonymousApi.account.requestCode({ email: 'ana' });

    await expect(request).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('refuses a resend during the cooldown', async ({ anonymousApi }) => {
    await anonymousApi.account.requestCode({ email: 'resend@example.com' });

    const request = anonymousApi.account.requestCode({ email: 'resend@example.com' });

    await expect(request).rejects.toMatchObject({ status: 429, code: 'resend_cooldown' });
  });

  it('expires a code after five incorrect tries', async ({ server, anonymousApi }) => {
    const email = 'tries@example.com';
    await anonymousApi.account.requestCode({ email });
    const code = server.getLastCode(email);
    for (let tryCount = 0; tryCount < 5; tryCount += 1) {
      const incorrectTry = anonymousApi.account.verifyCode({
        email,
        code: buildIncorrectCode(code),
      });
      await expect(incorrectTry).rejects.toMatchObject({ code: 'invalid_code' });
    }

    const request = anonymousApi.account.verifyCode({ email, code });

    await expect(request).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('refuses a code that was already used', async ({ server, anonymousApi, user }) => {
    const code = server.getLastCode(user.email);

    const request = anonymousApi.account.verifyCode({ email: user.email, code });

    await expect(request).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('revokes the token at sign-out', async ({ api }) => {
    await api.account.signOut();

    await expect(api.account.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it("keeps another device's token at sign-out", async ({ server, api, user }) => {
    const secondDevice = await signInUser(server, user.email);

    await api.account.signOut();

    expect((await secondDevice.api.account.getProfile()).id).toBe(user.id);
  });
});

describeContract('profile', (it) => {
  it('stores an edit', async ({ api }) => {
    await api.account.putProfile(PROFILE_EDIT);

    expect(await api.account.getProfile()).toMatchObject(PROFILE_EDIT);
  });

  it('keeps the stored profile over an older edit', async ({ api }) => {
    await api.account.putProfile(PROFILE_EDIT);

    const profile = await api.account.putProfile({
      ...PROFILE_EDIT,
      dailyGoal: 10,
      updatedAt: '2026-03-01T12:00:00.000Z',
    });

    expect(profile.dailyGoal).toBe(50);
  });

  it('refuses a daily goal under the minimum', async ({ api }) => {
    const request = api.account.putProfile({ ...PROFILE_EDIT, dailyGoal: 4 });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describeContract('account deletion', (it) => {
  it("refuses another device's token with account_deleted", async ({ server, api, user }) => {
    const secondDevice = await signInUser(server, user.email);

    await api.account.deleteAccount();

    await expect(secondDevice.api.account.getProfile()).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  it('gives a later sign-in a new id', async ({ server, api, user }) => {
    await api.account.deleteAccount();

    expect((await signInUser(server, user.email)).id).not.toBe(user.id);
  });
});
