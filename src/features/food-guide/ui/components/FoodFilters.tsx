import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { FOOD_GROUP_LABELS, FOOD_GROUPS } from "@/features/foods/domain/labels";
import { Chip } from "@/shared/ui/Chip";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";

import type { FoodFilter, FoodList } from "../../application/useFoodList";
import { selectGroup } from "../../domain/listItems";

interface FoodFiltersProps {
  filter: FoodFilter;
  list: FoodList;
  onChange: (changes: Partial<FoodFilter>) => void;
}

export function FoodFilters({ filter, list, onChange }: FoodFiltersProps): ReactNode {
  return (
    <>
      {!list.isSearching && (
        <SegmentedControl
          label="Food group"
          segments={FOOD_GROUPS.map((group) => ({
            value: group,
            label: FOOD_GROUP_LABELS[group],
            detail: String(selectGroup(list.matches, group).length),
          }))}
          value={filter.group}
          onChange={(group) => onChange({ group })}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
      >
        <View role="radiogroup" aria-label="Category" className="flex-row gap-2 px-5">
          {[null, ...list.categories].map((category) => (
            <Chip
              key={category ?? ""}
              role="radio"
              label={category ?? "All"}
              isSelected={category === filter.category}
              onPress={() => onChange({ category })}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
