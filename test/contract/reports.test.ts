import { expect } from 'vitest';

import { describeContract } from './describeContract';

const REPORT = { id: 'report-1', reason: 'Gabarito errado', createdAt: '2026-03-02T12:00:00.000Z' };

describeContract('reports', (it) => {
  it('accepts a repeated report', async ({ api, question }) => {
    await api.sync.postReport({ ...REPORT, questionId: question.id });

    expect(await api.sync.postReport({ ...REPORT, questionId: question.id })).toEqual({});
  });

  it('refuses an empty reason', async ({ api, question }) => {
    const request = api.sync.postReport({ ...REPORT, questionId: question.id, reason: '' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses an unknown question', async ({ api }) => {
    const request = api.sync.postReport({ ...REPORT, questionId: 'unknown' });

    await expect(request).rejects.toMatchObject({ code: 'question_not_found' });
  });
});
