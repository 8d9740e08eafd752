import { screen } from '@testing-library/react-native';

import { createAppFixture } from './support/appFixture';
import { pressButton } from './support/interactions';

async function launchWithUnreadableStorage() {
  const { device, launchApp } = await createAppFixture();
  device.services.storage.onRead = () => {
    throw new Error('disk I/O error');
  };
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  await launchApp();
  jest.mocked(console.error).mockClear();
  return device.services.storage;
}

it('names the cause when storage cannot be read at launch', async () => {
  await launchWithUnreadableStorage();

  expect(screen.getByText(/Não foi possível acessar os dados deste aparelho/)).toBeOnTheScreen();
});

it('restores the session on a retry after storage recovers', async () => {
  const storage = await launchWithUnreadableStorage();
  storage.onRead = () => {};

  await pressButton('Tentar de novo');

  expect(await screen.findByRole('tab', { name: 'Início' })).toBeSelected();
});
