import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "~/theme";

/** Returns the `refreshControl` of a list. The indicator shows until `onRefresh` settles. */
export default function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    return onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
