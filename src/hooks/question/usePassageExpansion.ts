import { create } from 'zustand';

/** A longer passage starts collapsed, so that the stem is visible without scrolling. */
const MAX_EXPANDED_LENGTH = 600;

const useExpansionStore = create<Record<string, boolean>>(() => ({}));

/** The state is keyed by `passage`, so the questions of a session that share one share its state. */
export function usePassageExpansion(sessionId: string, passage: string) {
  const entryKey = `${sessionId}/${passage}`;
  const isExpanded = useExpansionStore(
    (entries) => entries[entryKey] ?? passage.length <= MAX_EXPANDED_LENGTH,
  );
  const toggleExpansion = () => useExpansionStore.setState({ [entryKey]: !isExpanded });
  return { isExpanded, toggleExpansion };
}
