import { useEffect, useState } from 'react';

import { openAppData } from '../data/openAppData';
import { openSettingsRepository } from '../data/settings/settingsRepository';
import { ignoreError } from '../lib/appError';
import type { AppServices } from '../lib/services/appServices';
import type { AppContextValue } from '../store/appContext';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; context: AppContextValue }
  | { status: 'failed'; error: unknown };

async function openAppContext(services: AppServices): Promise<AppContextValue> {
  const settings = await openSettingsRepository(services.storage);
  return { services, settings, appData: await openAppData(services) };
}

/** Opens the data stored on the device. Returns null until then, and throws if that fails. */
export function useAppStartup(services: AppServices): AppContextValue | null {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    const pendingContext = openAppContext(services);
    pendingContext.then(
      (context) => setStartup({ status: 'ready', context }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
    return () => {
      pendingContext.then(({ appData }) => appData.closeAppData()).catch(ignoreError);
    };
  }, [services]);

  if (startup.status === 'failed') throw startup.error;
  return startup.status === 'ready' ? startup.context : null;
}
