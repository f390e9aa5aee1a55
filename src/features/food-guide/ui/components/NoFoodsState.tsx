import searchIllustration from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import type { ReactNode } from "react";

import { FOOD_GROUP_LABELS } from "@/features/foods/domain/labels";
import { formatCount } from "@/shared/format/text";
import { EmptyState } from "@/shared/ui/EmptyState";

import type { FoodFilter, FoodList } from "../../application/useFoodList";

interface NoFoodsStateProps {
  filter: FoodFilter;
  list: FoodList;
  onChange: (changes: Partial<FoodFilter>) => void;
}

export function NoFoodsState({ filter, list, onChange }: NoFoodsStateProps): ReactNode {
  const showAllAction = {
    label: "Show all categories",
    onPress: () => onChange({ category: null }),
  };

  if (!list.isSearching) {
    const scope = filter.category ? `No food in ${filter.category}` : "No food in your report";
    return (
      <EmptyState
        illustration={searchIllustration}
        title="Nothing in this group"
        message={`${scope} is listed under “${FOOD_GROUP_LABELS[filter.group]}”.`}
        action={filter.category ? showAllAction : undefined}
      />
    );
  }
  if (list.hiddenCount > 0) {
    return (
      <EmptyState
        illustration={searchIllustration}
        title={`No match in ${filter.category}`}
        message={`The category filter hides ${formatCount(list.hiddenCount, "match", "matches")}.`}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      illustration={searchIllustration}
      title="No food by that name"
      message={`Your report has no score for “${filter.searchText.trim()}”. Check the spelling, or try what it is made from.`}
      action={{ label: "Clear search", onPress: () => onChange({ searchText: "" }) }}
    />
  );
}
