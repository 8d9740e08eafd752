import { useStore } from 'zustand';

import type { Profile } from '@certame/contract';

import { useUserData } from '../../store/appContext';

export function useProfile(): Profile {
  return useStore(useUserData().profile.state, (state) => state.profile);
}
