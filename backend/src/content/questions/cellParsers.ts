import {
  OPTION_KEYS,
  type EducationLevel,
  type OptionKey,
  type QuestionStatus,
  type QuestionType,
  type TextFormat,
} from '@certame/contract';

import { InvalidValueError } from '../contentErrors';
import { createKeywordParser } from '../keywords';
import { parseText } from '../textValues';

const MIN_YEAR = 1900;
const MAX_QUOTED_LENGTH = 60;

function rejectValue(text: string, expected: string): never {
  const received = text === '' ? 'an empty cell' : JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
  throw new InvalidValueError(`expected ${expected}, received ${received}`);
}

/** The error message lists each value with its first synonym. */
function createEnumParser<Value extends string>(synonymsByValue: Record<Value, string[]>) {
  const parseKeyword = createKeywordParser(synonymsByValue);
  const expected = Object.entries<string[]>(synonymsByValue)
    .map(([value, [synonym]]) => (synonym ? `${value} (${synonym})` : value))
    .join(' or ');
  return (text: string): Value => parseKeyword(text) ?? rejectValue(text, expected);
}

function listLevelSynonyms(level: string): string[] {
  return [level, `ensino ${level}`, `nível ${level}`];
}

export const parseLevel = createEnumParser<EducationLevel>({
  elementary: listLevelSynonyms('fundamental'),
  middle: listLevelSynonyms('médio'),
  higher: listLevelSynonyms('superior'),
});

export const parseType = createEnumParser<QuestionType>({
  multiple: ['múltipla escolha', 'múltipla', 'multiple choice'],
  trueFalse: ['certo/errado', 'certo ou errado', 'C/E', 'verdadeiro/falso'],
});

export const parseStatus = createEnumParser<QuestionStatus>({
  active: ['ativa', 'ativo'],
  annulled: ['anulada', 'anulado'],
  removed: ['removida', 'removido'],
});

export const parseTextFormat = createEnumParser<TextFormat>({
  plain: ['texto', 'simples'],
  markdown: [],
});

const parseAnnulledKey = createKeywordParser({ annulled: ['X', 'anulada', 'anulado'] });

const parseTrueFalseKey = createKeywordParser({
  C: ['certo', 'certa', 'correto', 'correta', 'verdadeiro', 'true'],
  E: ['errado', 'errada', 'incorreto', 'incorreta', 'falso', 'false'],
});

export function isAnnulledKey(text: string): boolean {
  return parseAnnulledKey(text) !== undefined;
}

export function parseAnswerKey(text: string, optionCount: number): OptionKey {
  if (optionCount === 0) {
    return parseTrueFalseKey(text) ?? rejectValue(text, 'Certo or Errado in a row without options');
  }
  const keys = OPTION_KEYS.slice(0, optionCount);
  const letter = /^(?:letra |alternativa )?\(?([a-e])[).]?$/i.exec(text)?.[1]?.toUpperCase();
  return keys.find((key) => key === letter) ?? rejectValue(text, `one of ${keys.join(', ')}`);
}

export function parseYear(text: string): number {
  const maxYear = new Date().getFullYear() + 1;
  // A number format can show 2021 as `2.021` or `2021,00`.
  const year = Number(/^(\d)[.,\s]?(\d{3})(?:[.,]0+)?$/.exec(text)?.slice(1).join(''));
  if (year >= MIN_YEAR && year <= maxYear) return year;
  return rejectValue(text, `a year from ${MIN_YEAR} to ${maxYear}`);
}

export function parseSourceUrl(text: string): string {
  const isWebAddress = /^https?:\/\/.+$/i.test(text) && URL.canParse(text);
  return isWebAddress ? parseText(text) : rejectValue(text, 'an http or https address');
}
