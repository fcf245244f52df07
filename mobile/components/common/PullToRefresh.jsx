import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** A RefreshControl that spins until `onRefresh` resolves, and not during a background refetch. */
export default function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
