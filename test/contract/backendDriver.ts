import type { ReceiptVerifier } from '../../backend/src/billing/receiptVerifier';
import { setQuestionStatus } from '../../backend/src/content/questions/setQuestionStatus';
import {
  publishTestGuide,
  publishTestQuestion,
  publishTestQuestions,
} from '../../backend/test/support/publishTestContent';
import { startTestServer } from '../../backend/test/support/testServer';
import { buildGuide } from '../builders/contentBuilders';
import type { QuestionSource, ServerDriver } from './serverDriver';

const acceptingVerifier: ReceiptVerifier = {
  verifyReceipt: async (token) => ({
    status: 'active',
    purchaseId: token,
    expiresAt: new Date('2099-01-01'),
  }),
};

function convertSource({ answerKey, ...cells }: QuestionSource) {
  return { ...cells, answer_key: answerKey };
}

export async function startBackendDriver(): Promise<ServerDriver> {
  const { baseUrl, database, inbox, stopServer } = await startTestServer({
    receiptVerifiers: { googlePlay: acceptingVerifier },
  });
  return {
    url: baseUrl,
    getLastCode: inbox.getLatestCode,
    publishQuestions: (sources) => publishTestQuestions(database, sources.map(convertSource)),
    editQuestion: (id, source) =>
      publishTestQuestion(database, { question_id: id, ...convertSource(source) }),
    setQuestionStatus: (id, status) => setQuestionStatus(database, id, status),
    async publishGuide() {
      const { subjectId } = await publishTestQuestion(database);
      const sections = buildGuide().sections.map(
        ({ title, body }) => `## Teoria: ${title}\n${body}`,
      );
      await publishTestGuide(database, sections);
      return subjectId;
    },
    stopServer,
  };
}
