import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@certame/contract';

import type { KeyValueStorage } from '../../lib/services/dataServices';
import type { TimeOfDay } from '../../lib/services/reminderService';
import { createScopedStorage } from '../storage/scopedStorage';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;
export type QuestionTextSize = 'small' | 'medium' | 'large' | 'extraLarge';

/** Settings of this device. They apply before sign-in and are not synced. */
export type DeviceSettings = {
  theme: ThemePreference;
  language: LanguagePreference;
  questionTextSize: QuestionTextSize;
  isReminderEnabled: boolean;
  reminderTime: TimeOfDay;
};

export type SettingsRepository = {
  state: StoreApi<DeviceSettings>;
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
};

const SETTINGS_KEY = 'values';

const DEFAULT_SETTINGS: DeviceSettings = {
  theme: 'system',
  language: 'system',
  questionTextSize: 'medium',
  isReminderEnabled: false,
  reminderTime: { hour: 19, minute: 0 },
};

export async function openSettingsRepository(
  deviceStorage: KeyValueStorage,
): Promise<SettingsRepository> {
  const storage = createScopedStorage(deviceStorage, 'settings');
  const storedSettings = await storage.readJson<DeviceSettings>(SETTINGS_KEY);
  const state = createStore(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const writeMutex = new Mutex();

  function updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      await storage.writeJson(SETTINGS_KEY, { ...state.getState(), ...changes });
      state.setState(changes);
    });
  }

  return { state, updateSettings };
}
