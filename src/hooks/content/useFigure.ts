import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../../store/appContext';

export function useFigure(hash: string) {
  const { content } = useUserData();
  return useQuery({ queryKey: ['figure', hash], queryFn: () => content.loadFigure(hash) });
}
