import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildMockExamDefinition } from '../../../test/builders/mockExamBuilders';
import { getStatistics, startDataFixture, syncDevices } from '../../../test/support/dataFixture';
import { getRunningExam, loadResults, selectOptions } from '../../../test/support/mockExamActions';

const QUESTION = buildQuestion({ id: 'crase-1' });

async function startWithExam() {
  const fixture = await startDataFixture();
  const device = await fixture.launchDevice();
  const { mockExams } = device.getUserData();
  const examId = await mockExams.startExam(buildMockExamDefinition({ timeLimitMin: 1 }));
  return { ...fixture, device, mockExams, examId };
}

describe('startExam', () => {
  it('makes the questions available offline', async () => {
    const { device, disconnectDevice } = await startWithExam();
    disconnectDevice(device);
    await device.launchApp();

    const question = await device.getUserData().content.loadQuestion(QUESTION);

    expect(question?.stem).toBe('Enunciado 1 de crase.');
  });

  it('starts no exam when the questions cannot be fetched', async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);

    await expect(
      device.getUserData().mockExams.startExam(buildMockExamDefinition()),
    ).rejects.toMatchObject({ code: 'network_unavailable' });

    expect(getRunningExam(device)).toBeUndefined();
  });

  it('starts no exam when it is aborted while the questions are fetched', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    const { mockExams } = device.getUserData();
    const abortController = new AbortController();

    const pendingStart = mockExams.startExam(buildMockExamDefinition(), abortController.signal);
    abortController.abort();

    await expect(pendingStart).rejects.toMatchObject({ code: 'request_cancelled' });
    expect(getRunningExam(device)).toBeUndefined();
  });

  it('refuses an exam of 4 questions', async () => {
    const { mockExams } = await startWithExam();
    const definition = buildMockExamDefinition({ questions: buildQuestions(4) });

    await expect(mockExams.startExam(definition)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('a running exam', () => {
  it('resumes with its selection, mark, seconds and index after process death', async () => {
    const { device, mockExams, examId } = await startWithExam();
    await mockExams.setCurrentIndex(examId, 4);
    await mockExams.toggleMark(examId, 'crase-2');
    await mockExams.saveSeconds(examId, 'crase-1', 25);
    await mockExams.selectAnswer(examId, QUESTION, 'C');

    await device.launchApp();

    expect(getRunningExam(device)).toMatchObject({
      currentIndex: 4,
      exam: {
        answers: { 'crase-1': { chosen: 'C' } },
        marked: ['crase-2'],
        secondsByQuestionId: { 'crase-1': 25 },
      },
    });
  });

  it('adds no attempt', async () => {
    const { device, examId } = await startWithExam();

    await selectOptions(device, examId, 'AAA');

    expect(getStatistics(device).attemptCount).toBe(0);
  });

  it('ignores a selection after the deadline', async () => {
    const { clock, device, examId } = await startWithExam();
    clock.advanceTime({ seconds: 61 });

    await selectOptions(device, examId, 'A');

    expect((await loadResults(device, examId))?.blankCount).toBe(10);
  });

  it('is submitted at an offline launch after the deadline', async () => {
    const { clock, device, examId, disconnectDevice } = await startWithExam();
    await selectOptions(device, examId, 'AAB');
    disconnectDevice(device);
    clock.advanceTime({ seconds: 61 });

    await device.launchApp();

    expect((await loadResults(device, examId))?.exam).toMatchObject({
      score: 2,
      isAutoSubmitted: true,
    });
  });

  it('is submitted by an offline foreground sync after the deadline', async () => {
    const { clock, device, examId, disconnectDevice } = await startWithExam();
    disconnectDevice(device);
    clock.advanceTime({ seconds: 61 });

    await syncDevices(device);

    expect((await loadResults(device, examId))?.exam.isAutoSubmitted).toBe(true);
  });
});

describe('submitExam', () => {
  it('includes a selection whose write has not finished', async () => {
    const { device, mockExams, examId } = await startWithExam();

    await Promise.all([
      mockExams.selectAnswer(examId, QUESTION, 'A'),
      mockExams.submitExam(examId),
    ]);

    expect((await loadResults(device, examId))?.correctCount).toBe(1);
  });

  it('gives 10 attempts when it coincides with the deadline and the upload is retried', async () => {
    const { server, clock, userId, device, mockExams, examId } = await startWithExam();
    await selectOptions(device, examId, 'AAAAAAAAAA');
    clock.advanceTime({ seconds: 60 });
    server.injectFault({ type: 'dropResponse', route: 'PUT /mock-exams/:id', requestCount: 1 });

    await Promise.all([mockExams.submitExam(examId), mockExams.submitExpiredExams()]);
    await syncDevices(device, device);

    expect(await mockExams.listResults()).toHaveLength(1);
    expect(getStatistics(device).attemptCount).toBe(10);
    expect(server.progress.listAttempts(userId)).toHaveLength(10);
  });

  it.each([/\/progress\//, /\/mockExams\/records\//, /\/runningExamIndex$/])(
    'records each attempt once after a crash at the write to %s',
    async (keyPattern) => {
      const { clock, device, mockExams, examId } = await startWithExam();
      await selectOptions(device, examId, 'AAB');
      const restoreWrites = device.failWrites(keyPattern);
      await Promise.allSettled([mockExams.submitExam(examId)]);
      await device.killApp();
      restoreWrites();
      clock.advanceTime({ minutes: 5 });

      await device.launchApp();

      expect(getStatistics(device).attemptCount).toBe(3);
    },
  );

  it('releases the pins', async () => {
    const { device, mockExams, examId } = await startWithExam();
    const hasPins = () =>
      [...device.services.storage.values].some(
        ([key, value]) => key.startsWith('content/') && value.includes(examId),
      );
    expect(hasPins()).toBe(true);

    await mockExams.submitExam(examId);

    await expect.poll(hasPins).toBe(false);
  });
});

describe('listResults', () => {
  it('lists the submitted exams, newest first, after a restart', async () => {
    const { clock, device, mockExams, examId } = await startWithExam();
    await mockExams.submitExam(examId);
    clock.advanceTime({ days: 1 });
    const newerExamId = await mockExams.startExam(buildMockExamDefinition());
    await mockExams.submitExam(newerExamId);
    await mockExams.startExam(buildMockExamDefinition());
    await device.launchApp();

    const results = await device.getUserData().mockExams.listResults();

    expect(results.map(({ exam }) => exam.id)).toEqual([newerExamId, examId]);
  });
});
