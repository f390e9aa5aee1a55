import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { type ColorName, usePalette } from "@/shared/theme/theme";

/** A `refreshControl` that spins only for a pull, not for background refetches. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
  color: ColorName = "accent",
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={palette[color]}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
