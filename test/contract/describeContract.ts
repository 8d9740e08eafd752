import { randomUUID } from 'node:crypto';

import { afterAll, assert, beforeAll, describe, test } from 'vitest';

import { createApi, type Api } from '../../src/lib/api/createApi';
import { startBackendDriver } from './backendDriver';
import { startMemoryDriver } from './memoryDriver';
import type { PublishedQuestion, QuestionSource, ServerDriver } from './serverDriver';

type Fixtures = {
  server: ServerDriver;
  /** A new account that has not finished onboarding. */
  user: Awaited<ReturnType<typeof signInUser>>;
  /** A client with the token of `user`. */
  api: Api;
  anonymousApi: Api;
  /** A question with key A, in a subject that no other test uses. */
  source: QuestionSource;
  /** The published `source`. */
  question: PublishedQuestion;
};

export async function signInUser(server: ServerDriver, email = `${randomUUID()}@example.com`) {
  const { account } = createApi({ baseUrl: server.url });
  await account.requestCode({ email });
  const { token, profile } = await account.verifyCode({ email, code: server.getLastCode(email) });
  return { id: profile.id, email, api: createApi({ baseUrl: server.url, token }) };
}

function createContractTest(startDriver: () => Promise<ServerDriver>) {
  let driver: ServerDriver;
  beforeAll(async () => {
    driver = await startDriver();
  });
  afterAll(() => driver.stopServer());

  return test.extend<Fixtures>({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    server: ({}, use) => use(driver),
    user: async ({ server }, use) => use(await signInUser(server)),
    api: ({ user }, use) => use(user.api),
    anonymousApi: ({ server }, use) => use(createApi({ baseUrl: server.url })),
    source: ({ task }, use) =>
      use({ subject: `subject${task.id}`, topic: 'crase', stem: 'Enunciado.', answerKey: 'A' }),
    question: async ({ server, source }, use) => {
      const [question] = await server.publishQuestions([source]);
      assert(question);
      await use(question);
    },
  });
}

/** Defines the same tests once for each implementation of the API. */
export function describeContract(
  name: string,
  defineTests: (it: ReturnType<typeof createContractTest>) => void,
): void {
  describe(`${name} (in-memory server)`, () => defineTests(createContractTest(startMemoryDriver)));
  describe(`${name} (backend)`, () => defineTests(createContractTest(startBackendDriver)));
}
