import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { FUTURE_TIME, LATER_PAST_TIME, PAST_TIME, putProfile } from '../progress/progressRequests';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

let api: TestServer;
let user: TestUser;

beforeAll(async () => {
  api = await startTestServer();
});
beforeEach(async () => {
  user = await api.signInUser();
});
afterAll(() => api.stopServer());

it('accepts the onboarding save from a clock that precedes the sign-up', async () => {
  const response = await putProfile(user, { level: 'middle', updatedAt: PAST_TIME });

  expect(response.json().level).toBe('middle');
});

it('accepts the next edit from the same slow clock', async () => {
  await putProfile(user, { dailyGoal: 10, updatedAt: PAST_TIME });

  const response = await putProfile(user, { dailyGoal: 50, updatedAt: LATER_PAST_TIME });

  expect(response.json().dailyGoal).toBe(50);
});

it('keeps the newer edit when an older one arrives later', async () => {
  await putProfile(user, { dailyGoal: 50, updatedAt: LATER_PAST_TIME });

  const response = await putProfile(user, { dailyGoal: 10, updatedAt: PAST_TIME });

  expect(response.json().dailyGoal).toBe(50);
});

it('keeps a later edit when an edit with a future time is retried', async () => {
  await putProfile(user, { dailyGoal: 10, updatedAt: FUTURE_TIME });
  await putProfile(user, { dailyGoal: 50 });

  const response = await putProfile(user, { dailyGoal: 10, updatedAt: FUTURE_TIME });

  expect(response.json().dailyGoal).toBe(50);
});

it("returns the exam date unaffected by the server's time zone", async () => {
  await putProfile(user, { examDate: '2027-06-01' });

  const response = await user.sendRequest('GET', '/profile');

  expect(response.json().examDate).toBe('2027-06-01');
});
