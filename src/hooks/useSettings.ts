import { useStore } from 'zustand';

import type { DeviceSettings } from '../data/settings/settingsRepository';
import { useAppContext } from '../store/appContext';
import { READING_TEXT_STYLES } from '../theme/tokens';
import { useAction } from './useAction';

export function useSetting<Name extends keyof DeviceSettings>(name: Name): DeviceSettings[Name] {
  return useStore(useAppContext().settings.state, (settings) => settings[name]);
}

export function useUpdateSettings() {
  return useAction(useAppContext().settings.updateSettings);
}

/** The style of question and guide text at the size that the user chose. */
export function useReadingTextStyle() {
  return READING_TEXT_STYLES[useSetting('questionTextSize')];
}
