import { createContext, use, type Context } from 'react';

import type { AppData, UserData } from '../data/openAppData';
import type { SettingsRepository } from '../data/settings/settingsRepository';
import type { AppServices } from '../lib/services/appServices';

export type AppContextValue = {
  services: AppServices;
  appData: AppData;
  settings: SettingsRepository;
};

export const AppContext = createContext<AppContextValue | null>(null);
export const UserDataContext = createContext<UserData | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useAppContext(): AppContextValue {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useAppData(): AppData {
  return useAppContext().appData;
}

/** Available on signed-in screens only. */
export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}
