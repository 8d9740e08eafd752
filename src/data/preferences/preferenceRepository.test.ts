import { describe, expect, it } from 'vitest';

import { startDataFixture } from '../../../test/support/dataFixture';

describe('preferences', () => {
  it('keeps the practice filters of each subject across a restart', async () => {
    const device = await (await startDataFixture()).launchDevice();
    const { preferences } = device.getUserData();
    await preferences.savePracticeFilters('portugues', { questionCount: 20, minYear: 2021 });
    await preferences.savePracticeFilters('direito', { questionCount: 50 });

    await device.launchApp();

    expect(device.getUserData().preferences.state.getState().practiceFiltersBySubjectId).toEqual({
      portugues: { questionCount: 20, minYear: 2021 },
      direito: { questionCount: 50 },
    });
  });

  it('keeps a guide position across a restart', async () => {
    const device = await (await startDataFixture()).launchDevice();
    await device.getUserData().preferences.saveGuidePosition('crase', 3);

    await device.launchApp();

    expect(device.getUserData().preferences.state.getState().guidePositionByTopicId).toEqual({
      crase: 3,
    });
  });
});
