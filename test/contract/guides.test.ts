import { expect } from 'vitest';

import { describeContract } from './describeContract';
import { fetchFirstTopic, fetchGuideSection } from './packReaders';

describeContract('guides', (it) => {
  it('marks the sections after the third as premium', async ({ server, api }) => {
    const { guide } = await fetchFirstTopic(api, await server.publishGuide());

    expect(guide?.sections.filter((section) => section.isPremium)).toMatchObject([
      { order: 4, kind: 'theory', title: 'Regra 4' },
      { order: 5, kind: 'theory', title: 'Regra 5' },
    ]);
  });

  it('serves section 3 to a free user', async ({ server, api }) => {
    const section = await fetchGuideSection(api, await server.publishGuide(), 3);

    expect(section).toEqual({ body: 'Texto da regra 3.', questions: [] });
  });

  it('refuses section 4 to a free user', async ({ server, api }) => {
    const request = fetchGuideSection(api, await server.publishGuide(), 4);

    await expect(request).rejects.toMatchObject({ status: 403, code: 'premium_required' });
  });

  it('serves section 4 to a premium user', async ({ server, api }) => {
    await api.account.postReceipt({ store: 'googlePlay', token: 'token-1' });

    const section = await fetchGuideSection(api, await server.publishGuide(), 4);

    expect(section.body).toBe('Texto da regra 4.');
  });
});
