import { expect, it } from 'vitest';

import { ERROR_STATUS_BY_CODE } from '@certame/contract';

import { AppError } from '../lib/appError';
import { createTranslator } from './createTranslator';
import { translateError } from './translateError';

const translator = createTranslator('pt-BR');

it('has a message for every error code of the API', () => {
  const codes = Object.keys(ERROR_STATUS_BY_CODE);

  expect(codes.filter((code) => !translator.exists(`errors.${code}`))).toEqual([]);
});

it("shows the server's message for an unknown code", () => {
  const error = new AppError('subject_archived', 'Matéria arquivada.', { status: 410 });

  expect(translateError(translator.t, error)).toBe('Matéria arquivada.');
});

it('hides the text of a programming error', () => {
  expect(translateError(translator.t, new TypeError('value is undefined'))).toBe(
    'Aconteceu um erro inesperado. O que você já salvou continua guardado.',
  );
});
