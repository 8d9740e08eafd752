import type { GuideSectionKind, Question } from '@certame/contract';

export type TestGuideSection = {
  kind: GuideSectionKind;
  title: string;
  body: string;
  questionIds: string[];
  figureHashes: string[];
};

export type TestGuide = {
  subjectId: string;
  topicId: string;
  title: string;
  sections: TestGuideSection[];
};

/** Defaults to a multiple-choice question whose key is A. */
export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'q1',
    subjectId: 'portugues',
    topicId: 'crase',
    boardId: 'aurora',
    boardName: 'Instituto Aurora',
    year: 2024,
    examName: 'Prefeitura de Vale Azul',
    level: 'middle',
    type: 'multiple',
    passage: null,
    stem: 'Assinale a alternativa correta.',
    options:
      overrides.type === 'trueFalse'
        ? []
        : [
            { key: 'A', text: 'Primeira alternativa' },
            { key: 'B', text: 'Segunda alternativa' },
            { key: 'C', text: 'Terceira alternativa' },
            { key: 'D', text: 'Quarta alternativa' },
            { key: 'E', text: 'Quinta alternativa' },
          ],
    answerKey: overrides.type === 'trueFalse' ? 'C' : 'A',
    status: 'active',
    commentary: 'Comentário do gabarito.',
    legalRef: null,
    sourceUrl: null,
    textFormat: 'plain',
    figureHashes: [],
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** With the defaults, the first has the id `crase-1` and the stem `Enunciado 1 de crase.` */
export function buildQuestions(
  questionCount: number,
  { firstNumber = 1, ...overrides }: Partial<Question> & { firstNumber?: number } = {},
): Question[] {
  const { topicId } = buildQuestion(overrides);
  return Array.from({ length: questionCount }, (_, index) =>
    buildQuestion({
      id: `${topicId}-${firstNumber + index}`,
      stem: `Enunciado ${firstNumber + index} de ${topicId}.`,
      ...overrides,
    }),
  );
}

export function buildGuideSection(overrides: Partial<TestGuideSection> = {}): TestGuideSection {
  return {
    kind: 'theory',
    title: 'Conceito',
    body: 'Texto da seção.',
    questionIds: [],
    figureHashes: [],
    ...overrides,
  };
}

/** Defaults to five theory sections, of which the last two are premium. */
export function buildGuide(overrides: Partial<TestGuide> = {}): TestGuide {
  return {
    subjectId: 'portugues',
    topicId: 'crase',
    title: 'Guia de crase',
    sections: [1, 2, 3, 4, 5].map((order) =>
      buildGuideSection({ title: `Regra ${order}`, body: `Texto da regra ${order}.` }),
    ),
    ...overrides,
  };
}
