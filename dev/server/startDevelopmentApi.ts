import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';

import { createSmtpMailer } from '../../backend/src/auth/mailer';
import { buildServer } from '../../backend/src/buildServer';
import { createApiDatabase } from '../../backend/src/database/createApiDatabase';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';
import { generateDevelopmentCode } from './testLogins';

type Options = { databaseUrl: string; smtpUrl: string; host: string; port: number };

/** Starts the real API with the test logins and the fake store. */
export async function startDevelopmentApi({ databaseUrl, smtpUrl, host, port }: Options) {
  const database = createApiDatabase(databaseUrl);
  const server = buildServer({
    database,
    mailer: createSmtpMailer({ smtpUrl, mailFrom: 'Certame <acesso@certame.test>' }),
    authSecret: 'development-only-secret',
    generateSignInCode: generateDevelopmentCode,
    receiptVerifiers: { googlePlay: fakeReceiptVerifier },
    operator: { name: 'Equipe Certame', email: 'contato@certame.test' },
    trustProxy: false,
    logger: { level: 'warn' },
  });
  server.addHook('onClose', () => database.destroy());
  // The browser preview is served from another port.
  server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], exposedHeaders: ['ETag'] });
  await server.listen({ host, port });
  return { server, port: (server.server.address() as AddressInfo).port };
}
