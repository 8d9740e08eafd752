import { useAction } from '../useAction';

/** Shows a new value while it is being stored. A failed write restores `storedValue`, with a toast. */
export function useOptimisticValue<Value>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<void>,
) {
  const mutation = useAction(saveValue);
  const value = mutation.isPending ? mutation.variables : storedValue;
  const setValue = (nextValue: Value) => mutation.mutate(nextValue);
  return [value, setValue] as const;
}
