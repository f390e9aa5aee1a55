import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { getCategoryIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { Illustration } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";
import { useRefreshControl } from "@/shared/ui/useRefreshControl";

import { ItemRow } from "./ItemRow";
import { useItemActions } from "../../application/useItemActions";
import { formatQuantities } from "../../domain/quantities";
import { groupByCategory } from "../../domain/sections";
import type { ShoppingItem } from "../../domain/shoppingItem";

type ListEntry =
  | { type: "heading"; key: string; category: string }
  | { type: "item"; key: string; item: ShoppingItem; isFirst: boolean; isLast: boolean };

function buildEntries(allItems: ShoppingItem[]): ListEntry[] {
  return groupByCategory(allItems).flatMap(({ category, items }): ListEntry[] => [
    { type: "heading", key: `heading:${category}`, category },
    ...items.map((item, index) => ({
      type: "item" as const,
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

function CategoryHeading({ category }: { category: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 py-2.5">
      <Illustration source={getCategoryIllustration(category)} size={22} />
      <Text variant="subheading" role="heading" className="flex-1">
        {category}
      </Text>
    </View>
  );
}

interface ItemListProps {
  items: ShoppingItem[];
  guide: FoodGuide | undefined;
  header: ReactElement;
  onEdit: (id: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function ItemList({ items, guide, header, onEdit, onRefresh }: ItemListProps): ReactNode {
  const entries = useMemo(() => buildEntries(items), [items]);
  const { updateItem } = useItemActions();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise an item that sorts first is added above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
      renderItem={({ item: entry }) =>
        entry.type === "heading" ? (
          <CategoryHeading category={entry.category} />
        ) : (
          <ItemRow
            id={entry.item.id}
            text={entry.item.text}
            amounts={formatQuantities(entry.item.quantities)}
            isChecked={entry.item.checked}
            isFirst={entry.isFirst}
            isLast={entry.isLast}
            guide={guide}
            onUpdate={updateItem}
            onEdit={onEdit}
          />
        )
      }
    />
  );
}
