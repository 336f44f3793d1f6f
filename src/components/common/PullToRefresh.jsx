import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/useConnectivity';
import { COLORS } from '../../theme';

/** A RefreshControl that spins only for the rep's own pull, not for background refetches. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // An offline refetch is paused, and settles only after reconnecting.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      colors={[COLORS.teal]}
      tintColor={COLORS.teal}
      {...controlProps}
    />
  );
}
