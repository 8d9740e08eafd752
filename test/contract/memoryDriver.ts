import { randomUUID } from 'node:crypto';

import { buildGuide, buildQuestion } from '../builders/contentBuilders';
import { startMemoryServer } from '../server/startMemoryServer';
import type { QuestionSource, ServerDriver } from './serverDriver';

function convertSource({ subject, topic, stem, answerKey }: QuestionSource) {
  return { subjectId: subject, topicId: topic, stem, answerKey };
}

export async function startMemoryDriver(): Promise<ServerDriver> {
  const { url, accounts, content, stopServer } = await startMemoryServer();
  return {
    url,
    getLastCode: accounts.getLastCode,
    async publishQuestions(sources) {
      const questions = sources.map((source) =>
        buildQuestion({ id: randomUUID(), ...convertSource(source) }),
      );
      content.publishQuestions(questions);
      return questions.map(({ id, subjectId, topicId, boardId }) => ({
        id,
        subjectId,
        topicId,
        boardId,
      }));
    },
    editQuestion: async (id, source) => content.updateQuestion(id, convertSource(source)),
    setQuestionStatus: async (id, status) => content.updateQuestion(id, { status }),
    async publishGuide() {
      const guide = buildGuide();
      content.publishGuide(guide);
      return guide.subjectId;
    },
    stopServer,
  };
}
