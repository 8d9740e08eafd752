import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { Receipt } from '@certame/contract';

import { describeContract, signInUser } from './describeContract';

function buildReceipt(token: string = randomUUID()): Receipt {
  return { store: 'googlePlay', token };
}

describeContract('entitlement', (it) => {
  it('starts without premium', async ({ api }) => {
    expect(await api.account.getEntitlement()).toEqual({
      premium: false,
      expiresAt: null,
      source: null,
    });
  });

  it('is premium after a receipt upload', async ({ api }) => {
    await api.account.postReceipt(buildReceipt());

    expect(await api.account.getEntitlement()).toEqual({
      premium: true,
      expiresAt: expect.any(String),
      source: 'googlePlay',
    });
  });

  it('accepts a repeated receipt from its owner', async ({ api }) => {
    const receipt = buildReceipt();
    await api.account.postReceipt(receipt);

    expect((await api.account.postReceipt(receipt)).premium).toBe(true);
  });

  it("refuses another account's receipt", async ({ server, api }) => {
    const receipt = buildReceipt();
    const owner = await signInUser(server);
    await owner.api.account.postReceipt(receipt);

    await expect(api.account.postReceipt(receipt)).rejects.toMatchObject({
      code: 'receipt_in_use',
    });
  });

  it('restores the receipt of a deleted account', async ({ server, api }) => {
    const receipt = buildReceipt();
    const owner = await signInUser(server);
    await owner.api.account.postReceipt(receipt);
    await owner.api.account.deleteAccount();

    expect((await api.account.postReceipt(receipt)).premium).toBe(true);
  });

  it('refuses a receipt with an empty token', async ({ api }) => {
    const request = api.account.postReceipt(buildReceipt(''));

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
