import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../theme';

/** The bottom padding that lets content scroll clear of the distress button. */
export function useBottomClearance(): number {
  return sizes.distressClearance + useSafeAreaInsets().bottom;
}

/** Spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(refetch: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.accentText]}
      tintColor={colors.accentText}
    />
  );
}
