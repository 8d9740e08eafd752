import { randomUUID } from 'node:crypto';

import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import type { SignInResponse } from '@certame/contract';

import { generateSignInCode } from '../../src/auth/generateSignInCode';
import { createSmtpMailer } from '../../src/auth/mailer';
import { buildServer, type ServerDependencies } from '../../src/buildServer';
import { createApiDatabase } from '../../src/database/createApiDatabase';
import type { Database } from '../../src/database/createDatabase';
import { startSmtpInbox, type SmtpInbox } from './smtpInbox';
import { createTemporaryDatabase } from './temporaryDatabase';

export type TestUser = SignInResponse & {
  userId: string;
  email: string;
  headers: { authorization: string };
  /** Injects a request with this user's bearer token. */
  sendRequest: (
    method: InjectOptions['method'],
    url: string,
    body?: object,
  ) => Promise<LightMyRequestResponse>;
};

export type TestServer = {
  server: FastifyInstance;
  baseUrl: string;
  database: Database;
  databaseName: string;
  databaseUrl: string;
  inbox: SmtpInbox;
  /** Signs in through the API and SMTP. Without `email`, it creates a new user. */
  signInUser: (email?: string) => Promise<TestUser>;
  /** Builds another API instance, with its own connection pool, on the same database. */
  addInstance: (overrides?: Partial<ServerDependencies>) => FastifyInstance;
  stopServer: () => Promise<void>;
};

export function generateEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

async function signInThroughApi(
  server: FastifyInstance,
  inbox: SmtpInbox,
  email: string,
): Promise<TestUser> {
  async function postOrThrow(url: string, body: object) {
    const response = await server.inject({ method: 'POST', url, body });
    if (response.statusCode !== 200) throw new Error(`POST ${url} failed: ${response.body}`);
    return response;
  }

  await postOrThrow('/auth/request-code', { email });
  const response = await postOrThrow('/auth/verify', { email, code: inbox.getLatestCode(email) });
  const { token, profile } = response.json<SignInResponse>();
  const headers = { authorization: `Bearer ${token}` };
  return {
    token,
    profile,
    userId: profile.id,
    email,
    headers,
    sendRequest: (method, url, body) => server.inject({ method, url, body, headers }),
  };
}

/** Starts the API on a free loopback port, with a temporary database and a loopback SMTP inbox. */
export async function startTestServer(
  overrides: Partial<ServerDependencies> = {},
): Promise<TestServer> {
  const { name, url, database, dropDatabase } = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const dependencies: Omit<ServerDependencies, 'database'> = {
    mailer: createSmtpMailer({ smtpUrl: inbox.url, mailFrom: 'Certame <acesso@example.com>' }),
    authSecret: randomUUID(),
    generateSignInCode,
    receiptVerifiers: {},
    operator: { name: 'Certame', email: 'contato@example.com' },
    trustProxy: false,
    logger: false,
    ...overrides,
  };
  const instances: FastifyInstance[] = [];
  const server = addInstance();

  function addInstance(instanceOverrides?: Partial<ServerDependencies>): FastifyInstance {
    const pool = createApiDatabase(url);
    const instance = buildServer({ database: pool, ...dependencies, ...instanceOverrides });
    instance.addHook('onClose', () => pool.destroy());
    instances.push(instance);
    return instance;
  }

  async function stopServer(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.close()));
    await Promise.all([inbox.closeInbox(), dropDatabase()]);
  }

  return {
    server,
    baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    database,
    databaseName: name,
    databaseUrl: url,
    inbox,
    signInUser: (email = generateEmailAddress()) => signInThroughApi(server, inbox, email),
    addInstance,
    stopServer,
  };
}
