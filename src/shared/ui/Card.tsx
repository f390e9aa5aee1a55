import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { shadows } from "@/shared/theme/theme";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  hasPadding?: boolean;
  className?: string;
}

const cardStyle = { boxShadow: shadows.card };

export function Card({
  children,
  onPress,
  accessibilityLabel,
  hasPadding = true,
  className = "",
}: CardProps): ReactNode {
  const cardClass = `rounded-card bg-surface ${hasPadding ? "p-4" : ""} ${className}`;
  if (!onPress) {
    return (
      <View className={cardClass} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${cardClass} active:opacity-80`}
      style={cardStyle}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each pair. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card hasPadding={false} className="px-4 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
