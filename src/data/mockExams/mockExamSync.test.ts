import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildMockExamDefinition } from '../../../test/builders/mockExamBuilders';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { getStatistics, startDataFixture, syncDevices } from '../../../test/support/dataFixture';
import { getRunningExam, loadResults, selectOptions } from '../../../test/support/mockExamActions';
import type { TestDevice } from '../../../test/support/testDevice';

/** Both devices have a 60-minute exam and their own clock, and sync only on request. */
async function startWithSharedExam(questionCount = 10) {
  const fixture = await startDataFixture();
  const phone = await fixture.launchDevice(createFakeClock());
  const tablet = await fixture.launchDevice(createFakeClock());
  phone.services.network.setConnected(false);
  tablet.services.network.setConnected(false);
  const definition = buildMockExamDefinition({ questions: buildQuestions(questionCount) });
  const examId = await phone.getUserData().mockExams.startExam(definition);
  await syncDevices(phone, tablet);

  async function finishExam(device: TestDevice, optionKeys: string): Promise<void> {
    await selectOptions(device, examId, optionKeys);
    await device.getUserData().mockExams.submitExam(examId);
  }

  return { ...fixture, phone, tablet, examId, finishExam };
}

function selectOptionA(device: TestDevice, examId: string, questionId: string): Promise<void> {
  const question = buildQuestion({ id: questionId });
  return device.getUserData().mockExams.selectAnswer(examId, question, 'A');
}

function countRunningAnswers(device: TestDevice): number {
  return Object.keys(getRunningExam(device)?.exam.answers ?? {}).length;
}

describe('an exam on two devices', () => {
  it('can be continued offline on the second device', async () => {
    const { tablet, disconnectDevice } = await startWithSharedExam();
    disconnectDevice(tablet);

    const question = await tablet
      .getUserData()
      .content.loadQuestion(buildQuestion({ id: 'crase-10' }));

    expect(question?.stem).toBe('Enunciado 10 de crase.');
  });

  it.each(['phone', 'tablet'] as const)(
    'keeps 50 offline answers and a later one from the other device when the %s syncs first',
    async (firstDeviceName) => {
      const fixture = await startWithSharedExam(60);
      const { phone, tablet, examId } = fixture;
      await selectOptions(phone, examId, 'A'.repeat(50));
      tablet.services.clock.advanceTime({ minutes: 30 });
      await selectOptionA(tablet, examId, 'crase-60');

      await syncDevices(fixture[firstDeviceName], phone, tablet, phone);

      expect([phone, tablet].map(countRunningAnswers)).toEqual([51, 51]);
    },
  );

  it("receives the other device's answers when it is edited during a slow sync", async () => {
    const { server, phone, tablet, examId } = await startWithSharedExam();
    await selectOptions(tablet, examId, 'AAA');
    await syncDevices(tablet);
    const fault = server.injectFault({ type: 'holdResponse', route: 'GET /sync' });
    const pendingSync = syncDevices(phone);
    await fault.waitForRequest();

    await selectOptionA(phone, examId, 'crase-10');
    fault.removeFault();
    await pendingSync;

    expect(countRunningAnswers(phone)).toBe(4);
  });

  it('does not restore a cleared answer from an outdated copy', async () => {
    const { phone, tablet, examId } = await startWithSharedExam();
    await selectOptions(phone, examId, 'A');
    await syncDevices(phone, tablet);
    const question = buildQuestion({ id: 'crase-1' });
    await phone.getUserData().mockExams.selectAnswer(examId, question, null);
    await tablet.getUserData().mockExams.saveSeconds(examId, 'crase-1', 10);

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(countRunningAnswers)).toEqual([0, 0]);
  });

  it('keeps the marks of both devices', async () => {
    const { phone, tablet, examId } = await startWithSharedExam();
    await phone.getUserData().mockExams.toggleMark(examId, 'crase-1');
    await tablet.getUserData().mockExams.toggleMark(examId, 'crase-2');

    await syncDevices(phone, tablet, phone);

    expect(getRunningExam(phone)?.exam.marked).toEqual(['crase-1', 'crase-2']);
  });

  it('adds the synced answers to an automatic submission that lacked them', async () => {
    const { phone, tablet, examId } = await startWithSharedExam();
    await selectOptions(phone, examId, 'AAA');
    await syncDevices(phone);
    tablet.services.clock.advanceTime({ minutes: 30 });
    await selectOptionA(tablet, examId, 'crase-10');
    tablet.services.clock.advanceTime({ hours: 1 });

    await syncDevices(tablet);

    expect((await loadResults(tablet, examId))?.correctCount).toBe(4);
  });

  it('takes the submission that is synced first', async () => {
    const { phone, tablet, examId, finishExam } = await startWithSharedExam();
    await finishExam(phone, 'AAAAAAABBB');
    await finishExam(tablet, 'AAAAABBBBB');

    await syncDevices(phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect((await loadResults(device, examId))?.correctCount).toBe(7);
      expect(getStatistics(device)).toMatchObject({ attemptCount: 10, correctCount: 7 });
    }
  });

  it('replaces an automatic submission of 3 answers with an offline one of 100', async () => {
    const { phone, tablet, examId, finishExam } = await startWithSharedExam(100);
    await selectOptions(phone, examId, 'AAA');
    await syncDevices(phone);
    await finishExam(phone, 'A'.repeat(100));
    tablet.services.clock.advanceTime({ hours: 2 });
    await syncDevices(tablet, tablet);
    expect((await loadResults(tablet, examId))?.correctCount).toBe(3);

    await syncDevices(phone, tablet);

    for (const device of [phone, tablet]) {
      expect((await loadResults(device, examId))?.correctCount).toBe(100);
      expect(getStatistics(device).attemptCount).toBe(100);
    }
  });

  it('keeps running when a device with a fast clock auto-submits older answers', async () => {
    const { phone, tablet, examId } = await startWithSharedExam();
    await selectOptions(phone, examId, 'AAA');
    tablet.services.clock.advanceTime({ hours: 2 });

    await syncDevices(tablet, phone);

    expect(getRunningExam(phone)?.exam.answers).toHaveProperty('crase-3');
  });

  it('reopens an automatic submission, without attempts, when the server has later answers', async () => {
    const { phone, tablet, examId } = await startWithSharedExam();
    await selectOptions(tablet, examId, 'A');
    tablet.services.clock.advanceTime({ hours: 2 });
    await tablet.getUserData().mockExams.submitExpiredExams();
    await selectOptions(phone, examId, 'AAA');
    await syncDevices(phone);

    await tablet.getUserData().sync.uploadNow();

    expect(getRunningExam(tablet)?.exam.answers).toHaveProperty('crase-3');
    expect(getStatistics(tablet).attemptCount).toBe(0);
  });

  it('keeps the answers when an outdated copy is only viewed on the other device', async () => {
    const { phone, tablet, examId } = await startWithSharedExam();
    await selectOptions(phone, examId, 'AAA');
    tablet.services.clock.advanceTime({ minutes: 5 });
    await tablet.getUserData().mockExams.saveSeconds(examId, 'crase-1', 10);

    await syncDevices(phone, tablet);

    expect(getRunningExam(tablet)?.exam.answers).toHaveProperty('crase-3');
  });

  it('is regraded after the operator corrects a key', async () => {
    const { server, phone, tablet, examId, finishExam } = await startWithSharedExam();
    await finishExam(phone, 'AAC');
    server.content.updateQuestion('crase-3', { answerKey: 'C' });

    await syncDevices(phone, tablet);

    expect((await loadResults(tablet, examId))?.correctCount).toBe(3);
  });
});
