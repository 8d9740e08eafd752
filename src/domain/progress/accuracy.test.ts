import { describe, expect, it } from 'vitest';

import {
  buildAttempt,
  buildAttempts,
  buildQuestionUpdate,
  replayAttempts,
} from '../../../test/builders/progressBuilders';
import {
  getOverallStatistics,
  getSubjectStatistics,
  getTopicStatistics,
  listBoardStatistics,
  listFocusTopics,
  listSubjectStatistics,
} from './accuracy';
import { EMPTY_SUMMARY } from './progressSummary';

function buildTopicAttempts(topicId: string, counts: { correctCount: number; wrongCount: number }) {
  return [
    ...buildAttempts(counts.correctCount, { topicId, correct: true }),
    ...buildAttempts(counts.wrongCount, { topicId, correct: false }),
  ];
}

describe('statistics', () => {
  it('has no accuracy with 4 attempts', () => {
    const { summary } = replayAttempts(buildAttempts(4, { subjectId: 'law' }));

    expect(getSubjectStatistics(summary, 'law').accuracy).toBeNull();
  });

  it('divides correct attempts by all attempts from the fifth on', () => {
    const { summary } = replayAttempts(
      buildTopicAttempts('crase', { correctCount: 3, wrongCount: 2 }),
    );

    expect(getTopicStatistics(summary, 'crase').accuracy).toBe(0.6);
  });

  it('applies the attempt minimum to each board separately', () => {
    const { summary } = replayAttempts([
      ...buildAttempts(5, { boardId: 'ipe', correct: false }),
      ...buildAttempts(4, { boardId: 'aurora', correct: false }),
    ]);

    expect(listBoardStatistics(summary)).toMatchObject([
      { id: 'ipe', accuracy: 0 },
      { id: 'aurora', accuracy: null },
    ]);
  });

  it('lists subjects by descending attempt count', () => {
    const { summary } = replayAttempts([
      ...buildAttempts(1, { subjectId: 'law' }),
      ...buildAttempts(2, { subjectId: 'math' }),
    ]);

    expect(listSubjectStatistics(summary).map(({ id }) => id)).toEqual(['math', 'law']);
  });

  it('counts a repeated question once among the answered questions', () => {
    const { summary } = replayAttempts(buildAttempts(3, { questionId: 'q1', topicId: 'crase' }));

    expect(getTopicStatistics(summary, 'crase').answeredQuestionCount).toBe(1);
  });

  it('averages seconds over every subject', () => {
    const { summary } = replayAttempts([
      ...buildAttempts(2, { subjectId: 'law', seconds: 30 }),
      ...buildAttempts(1, { subjectId: 'math', seconds: 90 }),
    ]);

    expect(getOverallStatistics(summary).averageSeconds).toBe(50);
  });

  it('has no average without attempts', () => {
    expect(getOverallStatistics(EMPTY_SUMMARY).averageSeconds).toBeNull();
  });

  it('excludes the attempts of an annulled question', () => {
    const update = buildQuestionUpdate({ status: 'annulled', answerKey: null });

    const { summary } = replayAttempts([buildAttempt()], [update]);

    expect(getOverallStatistics(summary).attemptCount).toBe(0);
  });

  it('counts the attempts of a removed question but not the question', () => {
    const update = buildQuestionUpdate({ status: 'removed' });

    const { summary } = replayAttempts([buildAttempt()], [update]);

    expect(getOverallStatistics(summary)).toMatchObject({
      attemptCount: 1,
      answeredQuestionCount: 0,
    });
  });

  it('counts a moved question under its current subject', () => {
    const update = buildQuestionUpdate({ subjectId: 'math' });

    const { summary } = replayAttempts([buildAttempt({ subjectId: 'law' })], [update]);

    expect(listSubjectStatistics(summary)).toMatchObject([{ id: 'math', attemptCount: 1 }]);
  });
});

describe('listFocusTopics', () => {
  it('returns the three topics with the lowest accuracy', () => {
    const { summary } = replayAttempts([
      ...buildTopicAttempts('t1', { correctCount: 3, wrongCount: 2 }),
      ...buildTopicAttempts('t2', { correctCount: 1, wrongCount: 4 }),
      ...buildTopicAttempts('t3', { correctCount: 2, wrongCount: 3 }),
      ...buildTopicAttempts('t4', { correctCount: 0, wrongCount: 5 }),
    ]);

    expect(listFocusTopics(summary)).toEqual([
      { topicId: 't4', subjectId: 'portugues', accuracy: 0 },
      { topicId: 't2', subjectId: 'portugues', accuracy: 0.2 },
      { topicId: 't3', subjectId: 'portugues', accuracy: 0.4 },
    ]);
  });

  it.each([
    { reason: 'an accuracy of 70%', correctCount: 7, wrongCount: 3 },
    { reason: 'only 4 attempts', correctCount: 0, wrongCount: 4 },
  ])('omits a topic with $reason', (counts) => {
    const { summary } = replayAttempts(buildTopicAttempts('crase', counts));

    expect(listFocusTopics(summary)).toEqual([]);
  });

  it('omits a topic whose answered questions were all removed', () => {
    const attempts = buildAttempts(5, { questionId: 'q1', correct: false });

    const { summary } = replayAttempts(attempts, [buildQuestionUpdate({ status: 'removed' })]);

    expect(listFocusTopics(summary)).toEqual([]);
  });
});
