import { describe, expect, it } from 'vitest';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import { getStatistics, startDataFixture, syncDevices } from '../../../test/support/dataFixture';
import type { AnswerInput } from './createAttempt';

const INPUT: AnswerInput = { question: buildQuestion(), chosen: 'B', seconds: 20 };

describe('a guide session', () => {
  it('stores one guide attempt for a double tap', async () => {
    const { server, userId, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    const session = device.getUserData().practiceSessions.createGuideSession();

    await Promise.all([session.confirmAnswer(INPUT), session.confirmAnswer(INPUT)]);
    await syncDevices(device);

    expect(server.progress.listAttempts(userId)).toMatchObject([{ context: 'guide', chosen: 'B' }]);
  });

  it('keeps the first answer to a question', async () => {
    const device = await (await startDataFixture()).launchDevice();
    const session = device.getUserData().practiceSessions.createGuideSession();

    await session.confirmAnswer(INPUT);
    await session.confirmAnswer({ ...INPUT, chosen: 'A' });

    expect(session.state.getState().answers).toEqual({ q1: { chosen: 'B', correct: false } });
  });

  it('stores another attempt on the next reading', async () => {
    const device = await (await startDataFixture()).launchDevice();
    const { practiceSessions } = device.getUserData();

    await practiceSessions.createGuideSession().confirmAnswer(INPUT);
    await practiceSessions.createGuideSession().confirmAnswer(INPUT);

    expect(getStatistics(device).attemptCount).toBe(2);
  });
});
