import { describe, expect, it } from 'vitest';

import { buildQuestions } from '../../../test/builders/contentBuilders';
import { buildAttempt, buildQuestionUpdate } from '../../../test/builders/progressBuilders';
import { getResumeIndex, selectRecentGuideAnswers } from './guideAnswers';

describe('selectRecentGuideAnswers', () => {
  const wrongAttempt = buildAttempt({ context: 'guide', localDate: '2027-01-11', correct: false });

  it('includes an answer that is 7 days old', () => {
    expect(selectRecentGuideAnswers([wrongAttempt], new Map(), '2027-01-18')).toEqual({
      q1: { chosen: 'B', correct: false },
    });
  });

  it('omits an answer that is 8 days old', () => {
    expect(selectRecentGuideAnswers([wrongAttempt], new Map(), '2027-01-19')).toEqual({});
  });

  it('omits an answer given in practice', () => {
    const attempt = buildAttempt({ context: 'practice', localDate: '2027-01-11' });

    expect(selectRecentGuideAnswers([attempt], new Map(), '2027-01-11')).toEqual({});
  });

  it('selects the later of two answers', () => {
    const laterAttempt = buildAttempt({ context: 'guide', localDate: '2027-01-12', chosen: 'A' });

    const answers = selectRecentGuideAnswers([laterAttempt, wrongAttempt], new Map(), '2027-01-12');

    expect(answers.q1?.chosen).toBe('A');
  });

  it('grades by a corrected key', () => {
    const updates = new Map([['q1', buildQuestionUpdate({ answerKey: 'B' })]]);

    expect(selectRecentGuideAnswers([wrongAttempt], updates, '2027-01-11').q1?.correct).toBe(true);
  });
});

describe('getResumeIndex', () => {
  it('is 0 without answers', () => {
    expect(getResumeIndex(buildQuestions(3), {})).toBe(0);
  });

  it('follows the last answer although an earlier question was skipped', () => {
    const answers = { 'crase-2': { chosen: 'A', correct: true } } as const;

    expect(getResumeIndex(buildQuestions(3), answers)).toBe(2);
  });
});
