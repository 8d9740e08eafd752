import { useAction } from '../useAction';
import { useOpenSession } from './useOpenSession';

/** Stores a practice session and opens it in the player. */
export function useStartSession() {
  return useAction(useOpenSession('navigate'));
}
