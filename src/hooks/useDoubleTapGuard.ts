import { useDebounce } from 'use-debounce';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Returns true for `DOUBLE_TAP_TIMEOUT_MS` after `isButtonShown` changes. Disable a button that
 * replaces another for that time, so that it does not receive the second tap of a double tap.
 */
export function useDoubleTapGuard(isButtonShown: boolean): boolean {
  const [wasButtonShown] = useDebounce(isButtonShown, DOUBLE_TAP_TIMEOUT_MS);
  return isButtonShown !== wasButtonShown;
}
