import { useStore } from 'zustand';

import type { SubjectDownload } from '../../data/content/contentTypes';
import { useUserData } from '../../store/appContext';
import { useFocusedStore } from '../useFocusedStore';

/** By subject id, including downloads that have not finished. */
export function useDownloads(): Record<string, SubjectDownload> {
  return useFocusedStore(useUserData().content.state, (state) => state.downloads);
}

export function useIsDownloaded(subjectId: string): boolean {
  return useStore(useUserData().content.state, (state) =>
    Boolean(state.downloads[subjectId]?.pack),
  );
}
