import type { StoreApi } from 'zustand/vanilla';

import { LANGUAGES } from '@certame/contract';

import type { KeyValueStorage } from '../../lib/services/dataServices';
import type { TimeOfDay } from '../../lib/services/reminderService';
import { createScopedStorage } from '../storage/scopedStorage';
import { openStoredValue } from '../storage/storedValue';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const QUESTION_TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type QuestionTextSize = (typeof QUESTION_TEXT_SIZES)[number];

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

const DEFAULT_SETTINGS: DeviceSettings = {
  theme: 'system',
  language: 'system',
  questionTextSize: 'medium',
  isReminderEnabled: false,
  reminderTime: { hour: 19, minute: 0 },
};

export async function openSettingsRepository(
  storage: KeyValueStorage,
): Promise<SettingsRepository> {
  const { state, updateValue } = await openStoredValue(
    createScopedStorage(storage, 'settings'),
    'values',
    DEFAULT_SETTINGS,
  );
  return {
    state,
    updateSettings: (changes) => updateValue((settings) => ({ ...settings, ...changes })),
  };
}
