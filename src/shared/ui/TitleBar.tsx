import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Goes to Home if a link or notification opened this screen with nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface TitleBarProps {
  title: string;
  /** A tab's title is larger and has no back button. */
  isTab?: boolean;
  onBack?: () => void;
  /** Shown under the title. */
  detail?: ReactNode;
  actions?: ReactNode;
}

export function TitleBar({
  title,
  isTab = false,
  onBack = navigateBack,
  detail,
  actions,
}: TitleBarProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {!isTab && <IconButton icon="chevron-back" label="Back" variant="header" onPress={onBack} />}
      <View className="flex-1">
        <Text
          variant={isTab ? "title" : "heading"}
          color="onHeader"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {detail}
      </View>
      {actions}
    </View>
  );
}
