import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatCount } from "@/shared/format/text";
import { IconButton } from "@/shared/ui/IconButton";

import { useUntickedCount } from "../../application/shoppingQueries";

export function ShoppingListButton(): ReactNode {
  const untickedCount = useUntickedCount();
  const detail = untickedCount > 0 ? `, ${formatCount(untickedCount, "item")} to buy` : "";
  return (
    <IconButton
      icon="bag-handle-outline"
      label={`Shopping list${detail}`}
      variant="header"
      badgeCount={untickedCount}
      onPress={() => router.push("/shopping")}
    />
  );
}
