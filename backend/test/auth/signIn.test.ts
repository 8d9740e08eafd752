import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { generateEmailAddress, startTestServer, type TestServer } from '../support/testServer';
import { backdateCodes, requestCode, verifyCode } from './signInRequests';

let api: TestServer;
let email: string;
let nextCode: string;

beforeAll(async () => {
  api = await startTestServer({ generateSignInCode: () => nextCode });
});
beforeEach(() => {
  email = generateEmailAddress();
  nextCode = '012345';
  api.inbox.setRejecting(false);
});
afterAll(() => api.stopServer());

describe('POST /auth/request-code', () => {
  it('sends the code in Portuguese by default, as text and HTML', async () => {
    await requestCode(api.server, email);

    expect(api.inbox.listEmails(email)).toEqual([
      {
        recipients: [email],
        subject: '012345 é o seu código de acesso ao Certame',
        text: expect.stringContaining('012345\n\nEle vale por 10 minutos'),
        html: expect.stringContaining('>012345<'),
      },
    ]);
  });

  it('sends the code in English on request', async () => {
    await requestCode(api.server, email, 'en');

    expect(api.inbox.listEmails(email)[0]?.subject).toBe('012345 is your Certame sign-in code');
  });

  it('trims and lower-cases the address', async () => {
    await requestCode(api.server, " Ana.D'Avila+TRT@Example.com ");

    expect(api.inbox.listEmails("ana.d'avila+trt@example.com")).toHaveLength(1);
  });

  it('gives the same response for a known and an unknown address', async () => {
    const knownUser = await api.signInUser();

    const knownResponse = await requestCode(api.server, knownUser.email);
    const unknownResponse = await requestCode(api.server, email);

    expect([knownResponse.body, unknownResponse.body]).toEqual(['{}', '{}']);
  });

  it.each([
    '',
    'ana',
    'ana@example',
    'ana..lima@example.com',
    'ana@example.com,bia@example.com',
    'ana@example.com;bia@example.com',
    'ana@example.com bia@example.com',
    'ana@example.com\r\nBcc: bia@example.com',
    'Ana <bia@example.com>',
    '"bia@example.org"@example.com',
    'bia%example.org@example.com',
    '=?utf-8?q?bia=40example.org?=@example.com',
    'ana@[127.0.0.1]',
    '\u212Aatia@example.com',
  ])('refuses the address %j', async (address) => {
    const response = await requestCode(api.server, address);

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: 'email must be one address, as in name@example.com',
    });
  });
});

describe('POST /auth/verify', () => {
  beforeEach(async () => {
    await requestCode(api.server, email);
  });

  it('accepts a code that is 9 minutes old', async () => {
    await backdateCodes(api.database, email, '9 minutes');

    const response = await verifyCode(api.server, email, '012345');

    expect(response.json().profile).toMatchObject({ email, level: null });
  });

  it('refuses a code that is 10 minutes old', async () => {
    await backdateCodes(api.database, email, '10 minutes');

    const response = await verifyCode(api.server, email, '012345');

    expect(response.json().code).toBe('code_expired');
  });

  it('refuses a code that a resend replaced', async () => {
    await backdateCodes(api.database, email, '61 seconds');
    nextCode = '999999';
    await requestCode(api.server, email);

    const response = await verifyCode(api.server, email, '012345');

    expect(response.json().code).toBe('invalid_code');
  });

  it("refuses another address's code", async () => {
    const response = await verifyCode(api.server, generateEmailAddress(), '012345');

    expect(response.json().code).toBe('code_expired');
  });

  it('refuses a code that was stored under another secret', async () => {
    const instance = api.addInstance({ authSecret: 'another secret' });

    const response = await verifyCode(instance, email, '012345');

    expect(response.json().code).toBe('invalid_code');
  });
});

describe('an SMTP failure', () => {
  it('gives email_delivery_failed', async () => {
    api.inbox.setRejecting(true);

    const response = await requestCode(api.server, email);

    expect([response.statusCode, response.json().code]).toEqual([503, 'email_delivery_failed']);
  });

  it('counts toward neither the cooldown nor the hourly limit', async () => {
    api.inbox.setRejecting(true);
    for (let count = 0; count < 10; count += 1) await requestCode(api.server, email);
    api.inbox.setRejecting(false);

    const response = await requestCode(api.server, email);

    expect(response.statusCode).toBe(200);
  });

  it('leaves the outstanding code valid', async () => {
    await requestCode(api.server, email);
    await backdateCodes(api.database, email, '61 seconds');
    nextCode = '999999';
    api.inbox.setRejecting(true);
    await requestCode(api.server, email);

    const response = await verifyCode(api.server, email, '012345');

    expect(response.statusCode).toBe(200);
  });
});
