import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../../theme/usePalette';

type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** Spins until `onRefresh` settles. On Android the scroll view passes itself in as a child. */
export function PullToRefresh({ onRefresh, ...controlProps }: Props) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void runRefresh()}
      tintColor={palette.action.text}
      colors={[palette.action.text]}
      progressBackgroundColor={palette.panel}
      {...controlProps}
    />
  );
}
