import { expect, type Page } from '@playwright/test';

import type { Cells } from '../../backend/src/content/spreadsheets/columns';
import { publishTestQuestions } from '../../backend/test/support/publishTestContent';
import { COMPACT_MAX_FONT_SCALE } from '../../src/theme/tokens';
import type { BrowserDevice } from './support/browserDevice';
import { test } from './support/fixtures';
import { answerCorrectly, openNextQuestion } from './support/playerSteps';
import type { Backend } from './support/startBackend';
import { startPractice } from './support/subjectSteps';

const LONG_OPTION = 'Uma alternativa bastante extensa. '.repeat(6);
const LONG_QUESTION: Cells = {
  stem: 'Um enunciado muito longo. '.repeat(58),
  option_a: `${LONG_OPTION}A`,
  option_b: `${LONG_OPTION}B`,
  option_c: `${LONG_OPTION}C`,
  option_d: `${LONG_OPTION}D`,
  option_e: `${LONG_OPTION}E`,
  commentary: 'Comentário do gabarito.',
};

async function practiceQuestions(device: BrowserDevice, backend: Backend, rows: Cells[]) {
  const subject = 'Arquivologia';
  await publishTestQuestions(
    backend.database,
    rows.map((row) => ({ ...row, subject })),
  );
  await device.signIn(await backend.createAccount());
  await startPractice(device, subject);
}

/** A browser has no system font scale. Text outside the scrolling content is capped, as on a phone. */
async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.getByTestId(/^stem-/).evaluate(
    (stem, scales) => {
      for (const text of document.querySelectorAll<HTMLElement>('div[dir=auto]')) {
        const scale = stem.parentElement?.contains(text) ? scales.content : scales.compact;
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    },
    { content: fontScale, compact: COMPACT_MAX_FONT_SCALE },
  );
}

test('clips neither a long question nor the footer at 320x568 and 200% font scale', async ({
  device,
  backend,
}) => {
  const { page } = device;
  await practiceQuestions(device, backend, [LONG_QUESTION, LONG_QUESTION]);
  await page.setViewportSize({ width: 320, height: 568 });
  await emulateFontScale(page, 2);
  const lastOptionText = device.getText(`${LONG_OPTION}E`);

  await lastOptionText.evaluate((text) => text.scrollIntoView({ block: 'end' }));

  const textBounds = await lastOptionText.evaluate((text) => text.getBoundingClientRect());
  const confirmButton = device.getButton('Confirmar');
  const buttonBounds = await confirmButton.evaluate((button) => button.getBoundingClientRect());
  expect(textBounds.bottom).toBeLessThan(buttonBounds.top);
  expect(textBounds.right).toBeLessThan(320);
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await expect(device.getButton('Pular')).toBeInViewport({ ratio: 1 });
});

test('scrolls the commentary into view after the answer', async ({ device, backend }) => {
  await practiceQuestions(device, backend, [LONG_QUESTION]);

  await answerCorrectly(device, backend);

  await expect(device.getText('Comentário do gabarito.')).toBeInViewport({ ratio: 1 });
});

test('opens the next question at its top', async ({ device, backend }) => {
  await practiceQuestions(device, backend, [LONG_QUESTION, LONG_QUESTION]);
  await answerCorrectly(device, backend);

  await openNextQuestion(device);

  await expect(device.getText('Banca Alfa')).toBeInViewport();
});

test('stays on the commentary after a double tap on the confirm button', async ({
  device,
  backend,
}) => {
  const row = { commentary: 'Comentário do gabarito.' };
  await practiceQuestions(device, backend, [row, row]);
  await device.pressRadio(/^Alternativa A/);

  await device.getButton('Confirmar').dblclick({ delay: 75 });

  await expect(device.getButton('Próxima')).toBeEnabled();
  await expect(device.getText('Questão 1 de 2')).toBeVisible();
  await expect(device.getText('Comentário do gabarito.')).toBeVisible();
});
