import { screen } from '@testing-library/react-native';

import type { OptionKey } from '@certame/contract';

import { pressButton, pressRadio } from './interactions';

export function selectOption(key: OptionKey): Promise<void> {
  return pressRadio(new RegExp(`^Alternativa ${key}:`));
}

/** Selects and confirms an option of the question on screen, and waits for the verdict. */
export async function answerQuestion(key: OptionKey): Promise<void> {
  await selectOption(key);
  await pressButton('Confirmar');
  await screen.findByText(/^Você (acertou!|errou\.)/);
}

/** For a question with the builders' default key, A. */
export function answerCorrectly(): Promise<void> {
  return answerQuestion('A');
}

/** For a question with the builders' default key, A. */
export function answerWrongly(): Promise<void> {
  return answerQuestion('B');
}

/** Goes from the last question, already answered, through the summary and out of the player. */
export async function finishSession(): Promise<void> {
  await pressButton('Finalizar');
  await pressButton('Concluir');
}
