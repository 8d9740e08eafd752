import {
  MAX_QUESTIONS_PER_CHUNK,
  groupItems,
  type IndexChunk,
  type Question,
} from '@certame/contract';

import { encodeIndexChunk } from '../../backend/src/content/chunks/encodeChunks';
import { getCell, type QuestionIndex } from '../../src/domain/content/questionIndex';

/** Builds one segment per topic, filling question chunks in order. */
export function buildIndex(questions: Question[]): QuestionIndex {
  return [...groupItems(questions, (question) => question.topicId)].map(([topicId, group]) => {
    const rows = group.map((question, rowIndex) => ({
      ...question,
      chunkNumber: Math.floor(rowIndex / MAX_QUESTIONS_PER_CHUNK),
    }));
    const columns = JSON.parse(encodeIndexChunk(rows).content) as IndexChunk;
    return { subjectId: getCell(group, 0).subjectId, topicId, columns };
  });
}
