import { createKeywordParser } from '../keywords';

function listOptionHeaders(letter: string): string[] {
  return ['alternativa', 'alt', 'opção', 'letra', ''].map((prefix) => `${prefix} ${letter}`);
}

/** The columns in export order, each with the other headers that name it. */
const HEADERS_BY_COLUMN = {
  question_id: [],
  id: ['código'],
  subject: ['matéria', 'disciplina'],
  topic: ['assunto', 'tema', 'tópico'],
  board: ['banca', 'organizadora'],
  year: ['ano'],
  exam_name: ['exam', 'prova', 'nome da prova', 'concurso', 'exame'],
  level: ['nível', 'escolaridade'],
  type: ['tipo', 'modalidade'],
  passage: ['texto', 'texto base', 'texto de apoio', 'texto associado'],
  stem: ['enunciado', 'pergunta', 'assertiva'],
  option_a: listOptionHeaders('a'),
  option_b: listOptionHeaders('b'),
  option_c: listOptionHeaders('c'),
  option_d: listOptionHeaders('d'),
  option_e: listOptionHeaders('e'),
  answer_key: ['gabarito', 'correta', 'resposta', 'resposta correta', 'alternativa correta'],
  status: ['situação'],
  commentary: ['comentário', 'comentários', 'explicação', 'justificativa'],
  legal_ref: ['base legal', 'fundamento legal', 'referência legal', 'legislação'],
  source_url: ['link', 'url', 'link da fonte', 'url da fonte'],
  text_format: ['formato', 'formato do texto'],
};

export type Column = keyof typeof HEADERS_BY_COLUMN;
/** A column that the sheet lacks is undefined; an empty cell is an empty string. */
export type Cells = Partial<Record<Column, string>>;

export const COLUMNS = Object.keys(HEADERS_BY_COLUMN) as Column[];
export const OPTION_COLUMNS = ['option_a', 'option_b', 'option_c', 'option_d', 'option_e'] as const;
/** The columns to which `text_format` applies. */
export const FORMATTED_COLUMNS = ['passage', 'stem', ...OPTION_COLUMNS, 'commentary'] as const;

export const parseColumn = createKeywordParser<Column>(HEADERS_BY_COLUMN);

export function isHeaderRow(cells: string[]): boolean {
  const columns = new Set(cells.flatMap((cell) => parseColumn(cell) ?? []));
  return columns.size >= 2 && (columns.has('stem') || columns.has('answer_key'));
}
