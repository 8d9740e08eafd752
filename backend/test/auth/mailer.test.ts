import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from '../../src/auth/mailer';

it('times out when the SMTP server sends no greeting', async () => {
  const unresponsiveServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void unresponsiveServer.close());
  await once(unresponsiveServer, 'listening');
  const { port } = unresponsiveServer.address() as AddressInfo;
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mailFrom: 'acesso@example.com',
  });

  const delivery = mailer.sendMail('ana@example.com', { subject: 'Oi', text: 'Oi', html: 'Oi' });

  await expect(delivery).rejects.toThrow('ETIMEDOUT');
});
