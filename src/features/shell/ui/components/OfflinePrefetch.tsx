import type { ReactNode } from "react";

import { useProfile } from "@/features/account/application/profileQueries";
import {
  useFoodScores,
  useIngredients,
  useSupplements,
} from "@/features/foods/application/foodQueries";
import { useKits } from "@/features/kits/application/kitQueries";
import { useQuestionnaire } from "@/features/questionnaire/application/questionnaireQueries";
import { useSyncedFavourites } from "@/features/recipes/application/favouriteQueries";
import { useRecipeIndex } from "@/features/recipes/application/recipeQueries";
import { useReports } from "@/features/reports/application/reportQueries";
import { useShoppingList } from "@/features/shopping/application/shoppingQueries";

function QuestionnairePrefetch({ kitCode }: { kitCode: string }): ReactNode {
  useQuestionnaire(kitCode);
  return null;
}

/**
 * Subscribes to everything that must be readable without a network, so that it is fetched, stored
 * and kept current even if its screen is never opened.
 */
export function OfflinePrefetch(): ReactNode {
  const newestReport = useReports().data?.[0];
  useFoodScores(newestReport?.id);
  useSupplements(newestReport?.id);
  useProfile();
  useKits();
  useIngredients();
  useRecipeIndex();
  useSyncedFavourites();
  useShoppingList();
  return newestReport && <QuestionnairePrefetch kitCode={newestReport.kitCode} />;
}
