import { expect } from 'vitest';

import { listMockAttempts, type MockExam } from '@certame/contract';

import { buildMockAnswer, buildMockExam } from '../builders/mockExamBuilders';
import { describeContract, signInUser } from './describeContract';

const LATER_TIME = '2027-01-11T15:30:00.000Z';

function buildSubmission(
  { questions }: MockExam,
  answerCount: number,
  overrides: Partial<MockExam> = {},
) {
  const answers = Object.fromEntries(
    questions.slice(0, answerCount).map(({ id }) => [id, buildMockAnswer('B')]),
  );
  return buildMockExam({ questions, state: 'submitted', answers, ...overrides });
}

describeContract('mock exams', (contractTest) => {
  const it = contractTest.extend<{ exam: MockExam }>({
    exam: async ({ server, source }, use) => {
      const questions = await server.publishQuestions(Array.from({ length: 5 }, () => source));
      await use(buildMockExam({ questions }));
    },
  });

  it('syncs a running exam', async ({ api, exam }) => {
    await api.sync.putMockExam(exam);

    expect((await api.sync.getSyncPage()).mockExams).toEqual([exam]);
  });

  it('merges running copies that each answer one question', async ({ api, exam }) => {
    const copies = exam.questions.map(({ id }) => ({
      ...exam,
      answers: { [id]: buildMockAnswer('B') },
      answerEditTimes: { [id]: LATER_TIME },
    }));

    await Promise.all(copies.map((copy) => api.sync.putMockExam(copy)));

    const [mergedExam] = (await api.sync.getSyncPage()).mockExams;
    expect(Object.keys(mergedExam?.answers ?? {})).toHaveLength(5);
  });

  it('stores the same attempts that a device derives', async ({ api, exam }) => {
    const submission = buildSubmission(exam, 3);

    await api.sync.putMockExam(submission);

    expect((await api.sync.getSyncPage()).attempts).toEqual(listMockAttempts(submission));
  });

  it('changes nothing on a repeated upload', async ({ api, exam }) => {
    await api.sync.putMockExam(exam);
    const { cursor } = await api.sync.getSyncPage();

    await api.sync.putMockExam(exam);

    expect((await api.sync.getSyncPage(cursor)).mockExams).toEqual([]);
  });

  it('returns the first submission to a second device', async ({ api, exam }) => {
    const firstSubmission = buildSubmission(exam, 3);
    await api.sync.putMockExam(firstSubmission);

    const keptExam = await api.sync.putMockExam(buildSubmission(exam, 5, { editedAt: LATER_TIME }));

    expect(keptExam).toEqual(firstSubmission);
  });

  it("replaces an automatic submission's attempts with later answers", async ({ api, exam }) => {
    await api.sync.putMockExam(buildSubmission(exam, 4, { isAutoSubmitted: true }));

    await api.sync.putMockExam(buildSubmission(exam, 2, { editedAt: LATER_TIME }));

    expect((await api.sync.getSyncPage()).attempts).toHaveLength(2);
  });

  it("stores an exam apart from another user's with the same id", async ({ server, api, exam }) => {
    const otherUser = await signInUser(server);
    await otherUser.api.sync.putMockExam(buildSubmission(exam, 3));

    expect(await api.sync.putMockExam(exam)).toEqual(exam);
  });

  it('refuses an exam of unknown questions', async ({ api }) => {
    const request = api.sync.putMockExam(buildMockExam());

    await expect(request).rejects.toMatchObject({ code: 'question_not_found' });
  });
});
