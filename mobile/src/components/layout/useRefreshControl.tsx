import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemeColors } from '../../theme';

/** Returns the `refreshControl` of a ScrollView or FlashList. It spins for a pull only, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch does not settle until the connection returns.
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
