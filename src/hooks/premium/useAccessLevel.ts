import { useStore } from 'zustand';

import type { AccessLevel } from '../../domain/entitlement';
import { useUserData } from '../../store/appContext';

export function useAccessLevel(): AccessLevel {
  return useStore(useUserData().entitlement.state, (state) => state.access);
}
