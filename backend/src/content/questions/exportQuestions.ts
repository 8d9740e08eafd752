import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FigureChunk } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { getFigureBytes } from '../figures/convertFigure';
import { listQuestionFigureHashes, replaceFigureLinks } from '../figures/figureLinks';
import type { ProgressListener } from '../publishing/publication';
import { FORMATTED_COLUMNS, OPTION_COLUMNS, type Cells } from '../spreadsheets/columns';
import { writeSpreadsheet } from '../spreadsheets/writeSpreadsheet';
import { loadTaxonomy } from '../taxonomy';

const ROWS_PER_FETCH = 500;

export type ExportOptions = {
  subject?: string;
  board?: string;
  year?: number;
  overwrite?: boolean;
  onProgress?: ProgressListener;
};

type NamedQuestion = QuestionRecord & { subject: string; topic: string; board: string };

function buildFigurePath(hash: string): string {
  return `figures/${hash}.webp`;
}

function buildCells(question: NamedQuestion): Cells {
  const cells: Cells = {
    question_id: question.id,
    id: question.operator_id ?? '',
    subject: question.subject,
    topic: question.topic,
    board: question.board,
    year: String(question.year),
    exam_name: question.exam_name,
    level: question.level,
    type: question.type,
    passage: question.passage ?? '',
    stem: question.stem,
    answer_key: question.answer_key ?? '',
    status: question.status,
    commentary: question.commentary ?? '',
    legal_ref: question.legal_ref ?? '',
    source_url: question.source_url ?? '',
    text_format: question.text_format,
  };
  for (const [index, column] of OPTION_COLUMNS.entries()) cells[column] = question.options[index];
  if (question.text_format === 'markdown') {
    for (const column of FORMATTED_COLUMNS) {
      cells[column] = replaceFigureLinks(cells[column] ?? '', buildFigurePath);
    }
  }
  return cells;
}

async function* streamQuestions(database: Database, { subject, board, year }: ExportOptions) {
  const taxonomy = await loadTaxonomy(database);
  let query = database
    .selectFrom('questions')
    .innerJoin('subjects', 'subjects.id', 'questions.subject_id')
    .innerJoin('topics', 'topics.id', 'questions.topic_id')
    .innerJoin('boards', 'boards.id', 'questions.board_id')
    .selectAll('questions')
    .select(['subjects.name as subject', 'topics.name as topic', 'boards.name as board'])
    .where('status', '<>', 'removed')
    .orderBy('number');
  if (subject) query = query.where('subjects.id', '=', taxonomy.getSubjectId(subject));
  if (board) query = query.where('boards.id', '=', taxonomy.getBoardId(board));
  if (year) query = query.where('year', '=', year);
  yield* query.stream(ROWS_PER_FETCH);
}

async function exportFigure(database: Database, hash: string, outputDirectory: string) {
  const chunk = await database
    .selectFrom('chunks')
    .select('content')
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow(() => new Error(`Figure ${hash} is not in the database`));
  const figurePath = path.join(outputDirectory, buildFigurePath(hash));
  await mkdir(path.dirname(figurePath), { recursive: true });
  await writeFile(figurePath, getFigureBytes(JSON.parse(chunk.content) as FigureChunk));
}

/** Writes the active and annulled questions to `filePath`, and their figures beside it. */
export async function exportQuestions(
  database: Database,
  filePath: string,
  options: ExportOptions = {},
): Promise<{ questionCount: number; figureCount: number }> {
  if (!options.overwrite && existsSync(filePath)) {
    throw new Error(`${filePath} already exists; choose another name or pass --overwrite`);
  }
  const state = await database.selectFrom('content_state').selectAll().executeTakeFirstOrThrow();
  const figureHashes = new Set<string>();
  let questionCount = 0;

  async function* buildRows(): AsyncGenerator<Cells> {
    for await (const question of streamQuestions(database, options)) {
      questionCount += 1;
      options.onProgress?.('Exporting', question.number / state.last_question_number);
      for (const hash of listQuestionFigureHashes(question)) figureHashes.add(hash);
      yield buildCells(question);
    }
  }

  await writeSpreadsheet(filePath, buildRows());
  for (const hash of figureHashes) await exportFigure(database, hash, path.dirname(filePath));
  return { questionCount, figureCount: figureHashes.size };
}
