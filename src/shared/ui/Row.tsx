import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ColorName } from "@/shared/theme/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useHasLargeText } from "./useHasLargeText";

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Decoration, which large text leaves no room for. */
  leading?: ReactNode;
  /**
   * On a pressable row it replaces the chevron, and must not be another control. On any other row
   * it moves below large text.
   */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 py-2.5";

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isTrailingBelow = hasLargeText && !onPress;
  const content = (
    <>
      {!hasLargeText && leading}
      <View className="flex-1">
        <Text variant="subheading" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
        {isTrailingBelow && trailing ? <View className="mt-2 items-start">{trailing}</View> : null}
      </View>
      {!isTrailingBelow &&
        (trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />))}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
