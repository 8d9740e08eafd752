import { screen } from '@testing-library/react-native';

import { openTab, pressButton, setSwitch } from './interactions';

// Every step starts on a screen that shows the tabs, and acts on the fixture's subject.

export async function setDownloadSwitch(isOn: boolean): Promise<void> {
  await openTab('Matérias');
  await setSwitch('Baixar Língua Portuguesa', isOn);
}

export async function downloadSubject(): Promise<void> {
  await setDownloadSwitch(true);
  await screen.findByText('Disponível sem internet');
}

export async function openDownloads(): Promise<void> {
  await openTab('Matérias');
  await pressButton('Downloads');
}

export async function openTopics(): Promise<void> {
  await openTab('Matérias');
  await pressButton('Língua Portuguesa');
}

/** Without `topicName`, opens the filters of the whole subject. */
export async function openFilters(topicName?: string): Promise<void> {
  await openTopics();
  await pressButton(topicName ? `Praticar: ${topicName}` : 'Praticar a matéria toda');
}

export async function startPractice(): Promise<void> {
  await openFilters();
  await pressButton('Começar');
}
