import { describe, expect, it } from 'vitest';

import { buildQuestions } from '../../test/builders/contentBuilders';
import {
  createPracticeSession,
  findResumableSession,
  type PracticeSource,
} from './practiceSession';

function buildSession(source: PracticeSource, questionCount = 1) {
  return createPracticeSession('session1', source, buildQuestions(questionCount));
}

describe('createPracticeSession', () => {
  it.each<[PracticeSource, string]>([
    [{ kind: 'errorNotebook' }, 'review'],
    [{ kind: 'reviewQueue' }, 'review'],
    [{ kind: 'search', query: 'crase' }, 'practice'],
  ])('gives the source %j the context %s', (source, expectedContext) => {
    expect(buildSession(source).context).toBe(expectedContext);
  });

  it('takes at most 200 questions', () => {
    expect(buildSession({ kind: 'errorNotebook' }, 201).questions).toHaveLength(200);
  });
});

describe('findResumableSession', () => {
  it('ignores a single question', () => {
    expect(findResumableSession([buildSession({ kind: 'singleQuestion' })])).toBeUndefined();
  });

  it('ignores a fully answered session', () => {
    const session = buildSession({ kind: 'errorNotebook' });
    session.answers['crase-1'] = { chosen: 'A', correct: true };

    expect(findResumableSession([session])).toBeUndefined();
  });
});
