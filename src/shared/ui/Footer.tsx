import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { setFooterHeight } from "./toastStore";

/** A screen's fixed actions. It reports its height, so that a toast appears above it. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [isFocused, height]);

  return (
    <View
      className="gap-2 bg-surface px-5 pt-3"
      style={{ paddingBottom: Math.max(bottom, 16) }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
