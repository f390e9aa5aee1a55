import searchIllustration from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodScore } from "@/features/foods/domain/types";
import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { NoReportState } from "@/features/reports/ui/components/NoReportState";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Button } from "@/shared/ui/Button";
import { RowCard } from "@/shared/ui/Card";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useListedFoods } from "../../application/useListedFoods";
import { buildFoodEntry, listAlternatives } from "../../domain/foodEntries";
import { FoodRecipeList } from "../components/FoodRecipeList";
import { FoodRow } from "../components/FoodRow";
import { FoodSummary } from "../components/FoodSummary";

export function FoodDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const guideQuery = useNewestFoodGuide();
  const { data: guide, refetch } = guideQuery;
  const food = guide?.foodScores.find(({ foodId }) => foodId === id);
  if (guide && food) return <FoodDetail food={food} guide={guide} onRefresh={refetch} />;

  return (
    <ScrollScreen header={<TitleBar title="Food" />}>
      <QueryState query={guideQuery}>
        {({ hasReport }) =>
          hasReport ? (
            <EmptyState
              illustration={searchIllustration}
              title="Not in your food guide"
              message="Your newest report has no score for this food."
              action={{ label: "Open the food guide", onPress: () => router.dismissTo("/foods") }}
            />
          ) : (
            <NoReportState />
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}

interface FoodDetailProps {
  food: FoodScore;
  guide: FoodGuide;
  onRefresh: () => Promise<unknown>;
}

function FoodDetail({ food, guide, onRefresh }: FoodDetailProps): ReactNode {
  const listedFoods = useListedFoods(guide);
  const entry = buildFoodEntry(food, guide);
  const alternatives = listAlternatives(entry, guide);
  const isListed = listedFoods.isListed(food);
  return (
    <ScrollScreen
      header={<TitleBar title={entry.name} />}
      onRefresh={onRefresh}
      footer={
        <Button
          label={isListed ? "Remove from list" : "Add to list"}
          icon={isListed ? "checkmark" : "add"}
          variant={isListed || !entry.assessment.isSuitable ? "secondary" : "primary"}
          onPress={() => listedFoods.toggleFood(food)}
        />
      }
    >
      <ConnectionBanner />
      <FoodSummary entry={entry} />
      {alternatives.length > 0 && (
        <>
          <SectionHeading title="Try instead" />
          <RowCard>
            {alternatives.map((alternative) => (
              <FoodRow
                key={alternative.food.foodId}
                entry={alternative}
                listedFoods={listedFoods}
              />
            ))}
          </RowCard>
        </>
      )}
      <SectionHeading title="Recipes" />
      <FoodRecipeList food={food} />
    </ScrollScreen>
  );
}
