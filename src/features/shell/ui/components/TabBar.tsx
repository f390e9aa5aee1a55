import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

import { QuickActions } from "./QuickActions";

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

export const TABS: Tab[] = [
  { routeName: "index", label: "Home", icon: "home-outline" },
  { routeName: "report", label: "Report", icon: "stats-chart-outline" },
  { routeName: "foods", label: "Food guide", icon: "nutrition-outline" },
  { routeName: "recipes", label: "Recipes", icon: "book-outline" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function renderTab({ routeName, label, icon }: Tab): ReactNode {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? "accent" : "textMuted";
    return (
      <Pressable
        key={routeName}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => {
          navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
          navigation.navigate(routeName);
        }}
        className="grow items-center pt-2 active:opacity-60"
      >
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${isSelected ? "bg-accent-surface" : "bg-surface"}`}
        >
          <Icon name={icon} size={22} color={color} />
        </View>
        <Text
          variant="caption"
          weight={isSelected ? "medium" : "regular"}
          color={color}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom - 8, 8) }}
    >
      <View role="tablist" className="flex-1 flex-row">
        {TABS.slice(0, 2).map(renderTab)}
      </View>
      <QuickActions />
      <View role="tablist" className="flex-1 flex-row">
        {TABS.slice(2).map(renderTab)}
      </View>
    </View>
  );
}
