import { act, cleanupAsync, render, screen } from '@testing-library/react-native';

import type { Profile, Question } from '@certame/contract';

import { createFakeReminderService } from '../../../dev/client/fakeReminderService';
import { PlaceholderAdBanner } from '../../../dev/client/PlaceholderAdBanner';
import { App } from '../../../src/App';
import type { AppServices } from '../../../src/lib/services/appServices';
import { buildQuestions } from '../../builders/contentBuilders';
import { createFakeClock } from '../../fakes/fakeClock';
import { startMemoryServer } from '../../server/startMemoryServer';
import { createTestDevice } from '../../support/testDevice';
import { FakeDateTimePicker } from './FakeDateTimePicker';

type FixtureOptions = {
  /** Defaults to `crase-1` to `crase-3`, whose key is A. */
  questions?: Question[];
  profile?: Partial<Profile>;
  isPremium?: boolean;
  isSignedIn?: boolean;
};

const cleanupTasks: (() => Promise<void>)[] = [];

afterEach(async () => {
  await cleanupAsync();
  for (const runTask of cleanupTasks.splice(0).reverse()) await runTask();
});

export type AppFixture = Awaited<ReturnType<typeof createAppFixture>>;

/** Starts an in-memory server with one account, and a device on which the app is not yet running. */
export async function createAppFixture({
  questions = buildQuestions(3),
  profile,
  isPremium = false,
  isSignedIn = true,
}: FixtureOptions = {}) {
  const clock = createFakeClock();
  const server = await startMemoryServer({ clock });
  cleanupTasks.push(server.stopServer);
  server.content.publishSubject({
    id: 'portugues',
    name: 'Língua Portuguesa',
    topicNames: { crase: 'Crase' },
  });
  server.content.publishQuestions(questions);
  const account = server.accounts.createAccount({
    email: 'ana@example.com',
    displayName: 'Ana',
    ...profile,
  });
  if (isPremium) server.entitlements.grantPremium(account.profile.id);

  /** Resolves to a device that runs the data layer without screens and has completed a sync. */
  async function launchHeadlessDevice() {
    const headlessDevice = createTestDevice(server.url, clock);
    cleanupTasks.push(headlessDevice.killApp);
    await headlessDevice.storeCredentials(account);
    await headlessDevice.launchApp();
    await headlessDevice.getUserData().sync.syncNow();
    return headlessDevice;
  }

  const device = isSignedIn ? await launchHeadlessDevice() : createTestDevice(server.url, clock);
  const reminders = createFakeReminderService();
  let removeConnectionFault = () => {};

  return {
    server,
    clock,
    /** Until `launchApp`, its data layer is running, so a test can prepare data through it. */
    device,
    reminders,
    userId: account.profile.id,
    launchHeadlessDevice,
    /** Renders the app and waits for its first screen. A later call restarts it. */
    async launchApp(serviceOverrides?: Partial<AppServices>): Promise<void> {
      await cleanupAsync();
      await device.killApp();
      const services = {
        ...device.services,
        reminders,
        setNativeColorScheme: () => {},
        DateTimePicker: FakeDateTimePicker,
        AdBanner: PlaceholderAdBanner,
        ...serviceOverrides,
      };
      render(<App services={services} />);
      await screen.findAllByRole('heading');
    },
    setAirplaneMode(isEnabled: boolean): void {
      removeConnectionFault();
      if (isEnabled)
        removeConnectionFault = server.injectFault({ type: 'unreachable' }).removeFault;
      act(() => device.services.network.setConnected(!isEnabled));
    },
  };
}

/** Creates the fixture and launches the app. */
export async function startApp(options?: FixtureOptions): Promise<AppFixture> {
  const fixture = await createAppFixture(options);
  await fixture.launchApp();
  return fixture;
}
