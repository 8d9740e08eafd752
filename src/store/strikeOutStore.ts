import { create } from 'zustand';

import type { OptionKey } from '@certame/contract';

const NO_KEYS: OptionKey[] = [];

const useStrikeOutStore = create<Record<string, OptionKey[]>>(() => ({}));

/** The options struck out on a question. They are kept in memory while moving between questions. */
export function useStruckKeys(sessionId: string, questionId: string) {
  const entryKey = `${sessionId}/${questionId}`;
  const struckKeys = useStrikeOutStore((entries) => entries[entryKey] ?? NO_KEYS);

  function setKeyStruck(key: OptionKey, isStruck: boolean): void {
    const otherKeys = struckKeys.filter((struckKey) => struckKey !== key);
    useStrikeOutStore.setState({ [entryKey]: isStruck ? [...otherKeys, key] : otherKeys });
  }

  return { struckKeys, setKeyStruck };
}
