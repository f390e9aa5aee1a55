import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FOOD_GROUP_LABELS } from "@/features/foods/domain/labels";
import { formatCount } from "@/shared/format/text";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Banner } from "@/shared/ui/Banner";
import { Divider } from "@/shared/ui/Card";
import { useContentBottomPadding } from "@/shared/ui/Screen";
import { Text } from "@/shared/ui/Text";
import { useRefreshControl } from "@/shared/ui/useRefreshControl";

import { FoodFilters } from "./FoodFilters";
import { FoodRow } from "./FoodRow";
import { NoFoodsState } from "./NoFoodsState";
import { type FoodFilter, useFoodList } from "../../application/useFoodList";
import { useListedFoods } from "../../application/useListedFoods";
import type { FoodListItem } from "../../domain/listItems";

const GUTTER = 20;

interface FoodBrowserProps {
  guide: FoodGuide;
  filter: FoodFilter;
  onChange: (changes: Partial<FoodFilter>) => void;
  onRefresh: () => Promise<unknown>;
}

export function FoodBrowser({ guide, filter, onChange, onRefresh }: FoodBrowserProps): ReactNode {
  const list = useFoodList(guide, filter);
  const listedFoods = useListedFoods(guide);
  const listRef = useRef<FlashListRef<FoodListItem>>(null);
  const paddingBottom = useContentBottomPadding(false);
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.searchText]);

  function renderItem({ item }: { item: FoodListItem }): ReactElement {
    if (item.type === "heading") {
      return (
        <Text variant="subheading" weight="semibold" role="heading" className="pb-2 pt-1">
          {`${FOOD_GROUP_LABELS[item.group]} (${item.count})`}
        </Text>
      );
    }
    // The rows of a virtualised list cannot share one Card, so each draws its part of it.
    const topClass = item.isFirst ? "rounded-t-card border-t pt-1" : "";
    const bottomClass = item.isLast ? "mb-3 rounded-b-card border-b pb-1" : "";
    return (
      <View className={`border-x border-border/60 bg-surface px-3.5 ${topClass} ${bottomClass}`}>
        {!item.isFirst && <Divider />}
        <FoodRow entry={item.entry} listedFoods={listedFoods} />
      </View>
    );
  }

  const hasHiddenMatches = list.isSearching && list.items.length > 0 && list.hiddenCount > 0;
  const header = (
    <View className="gap-3 pb-3 pt-4">
      <ConnectionBanner />
      <FoodFilters filter={filter} list={list} onChange={onChange} />
      {hasHiddenMatches && (
        <Banner
          message={`${formatCount(list.hiddenCount, "more match", "more matches")} in other categories.`}
          action={{ label: "Show", onPress: () => onChange({ category: null }) }}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoFoodsState filter={filter} list={list} onChange={onChange} />}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}
