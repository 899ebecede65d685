import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from '@/hooks/theme/useColors';

/** Returns a themed pull-to-refresh control that spins while `onRefresh` runs. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      colors={[colors.primary]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      progressBackgroundColor={colors.surface}
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
    />
  );
}
