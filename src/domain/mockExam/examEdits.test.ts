import { describe, expect, it } from 'vitest';

import { buildMockAnswer, buildMockExam } from '../../../test/builders/mockExamBuilders';
import { setExamAnswer, setExamSeconds, toggleExamMark } from './examEdits';

const NOW = new Date('2027-01-11T15:10:00.000Z');
const EXAM = buildMockExam({ answers: { 'crase-1': buildMockAnswer('A') } });

describe('setExamAnswer', () => {
  it('clears an answer', () => {
    expect(setExamAnswer(EXAM, 'crase-1', null, NOW).answers).toEqual({});
  });

  it('sets editedAt when the option changes', () => {
    const { editedAt } = setExamAnswer(EXAM, 'crase-1', buildMockAnswer('B'), NOW);

    expect(editedAt).toBe('2027-01-11T15:10:00.000Z');
  });

  it('changes nothing when the same option is selected again', () => {
    expect(setExamAnswer(EXAM, 'crase-1', buildMockAnswer('A'), NOW)).toBe(EXAM);
  });
});

describe('toggleExamMark', () => {
  it('removes an existing mark', () => {
    const exam = buildMockExam({ marked: ['crase-1', 'crase-2'] });

    expect(toggleExamMark(exam, 'crase-1', NOW).marked).toEqual(['crase-2']);
  });
});

describe('setExamSeconds', () => {
  it('stores at most 1,800 seconds', () => {
    expect(setExamSeconds(EXAM, 'crase-1', 2_000).secondsByQuestionId).toEqual({
      'crase-1': 1_800,
    });
  });
});
