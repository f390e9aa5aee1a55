import plateIllustration from "@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { hasErrorCode } from "@/shared/api/apiError";
import { combineLoadables } from "@/shared/api/loadable";
import { EmptyState, ErrorState } from "@/shared/ui/EmptyState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/shared/ui/Skeleton";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useRecipe } from "../../application/recipeQueries";
import { RecipeContent } from "../components/RecipeContent";
import { RecipeFrame } from "../components/RecipeFrame";

function RecipeSkeleton(): ReactNode {
  return (
    <RecipeFrame>
      <Skeleton className="gap-4">
        <SkeletonBlock className="h-7 w-3/4 rounded-full" />
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
        <SkeletonBlock className="my-2 h-12 rounded-tile" />
        {Array.from({ length: 6 }, (_, index) => (
          <SkeletonBlock key={index} className="my-1 h-6 rounded-full" />
        ))}
      </Skeleton>
    </RecipeFrame>
  );
}

function RecipeErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  if (hasErrorCode(error, "not_found", "validation_failed")) {
    return (
      <EmptyState
        illustration={plateIllustration}
        title="We can’t find this recipe"
        message="The link may be wrong or out of date."
        action={{ label: "Browse recipes", onPress: () => router.dismissTo("/recipes") }}
      />
    );
  }
  if (hasErrorCode(error, "network_unreachable")) {
    return (
      <EmptyState
        illustration={plateIllustration}
        title="This recipe needs a connection"
        message="Favourites and recipes you have opened before are saved on your phone."
        action={{ label: "Retry", onPress: onRetry }}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}

export function RecipeDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(Number(id));
  // The recipe waits for the guide, so that it is never shown without its allergy flags.
  const guide = useNewestFoodGuide();
  if (recipe.data && guide.data) {
    return <RecipeContent key={id} recipe={recipe.data} guide={guide.data} />;
  }

  const { error, refetch } = combineLoadables(undefined, [recipe, guide]);
  if (!error) return <RecipeSkeleton />;
  return (
    <ScrollScreen header={<TitleBar title="Recipe" />}>
      <RecipeErrorState error={error} onRetry={refetch} />
    </ScrollScreen>
  );
}
