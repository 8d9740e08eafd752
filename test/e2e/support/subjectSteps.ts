import { expect } from '@playwright/test';

import type { BrowserDevice } from './browserDevice';

// Every step starts on a screen that shows the tabs.

/** Searches, because the list is virtualized. Resolves to the subject's card. */
export async function findSubjectCard(device: BrowserDevice, subjectName: string) {
  await device.openTab('Matérias');
  await device.page.getByRole('textbox', { name: 'Buscar matéria ou assunto' }).fill(subjectName);
  await device.getButton(`Buscar “${subjectName}” nas questões`).waitFor();
  return device.page.getByTestId(`subject-${subjectName}`);
}

/** Ends on the Subjects tab. */
export async function downloadSubject(device: BrowserDevice, subjectName: string): Promise<void> {
  const card = await findSubjectCard(device, subjectName);
  await card.getByRole('switch').click();
  await expect(card.getByText('Disponível sem internet')).toBeVisible();
}

/** Ends on the subject's topics. */
export async function openSubject(device: BrowserDevice, subjectName: string): Promise<void> {
  const card = await findSubjectCard(device, subjectName);
  await card.getByText(subjectName).click();
}

/** Ends in the player, on questions of every level. Without `topicName`, takes the whole subject. */
export async function startPractice(
  device: BrowserDevice,
  subjectName: string,
  topicName?: string,
): Promise<void> {
  await openSubject(device, subjectName);
  await device.pressButton(topicName ? `Praticar: ${topicName}` : 'Praticar a matéria toda');
  await device.page.getByLabel(/^Nível: /).click();
  await device.page.getByLabel('Todos os níveis', { exact: true }).click();
  await device.pressButton('Começar');
  await expect(device.getText(/^Questão 1 de \d+$/)).toBeVisible();
}

/** Ends on the Subjects tab, once the sync has finished. */
export async function syncNow(device: BrowserDevice): Promise<void> {
  await device.openTab('Matérias');
  await device.pressButton('Downloads');
  const syncResponse = device.page.waitForResponse(/\/sync\b/);
  await device.pressButton('Sincronizar agora');
  await syncResponse;
  await expect(device.getButton('Sincronizar agora')).toBeEnabled();
  await device.pressButton('Voltar');
}
