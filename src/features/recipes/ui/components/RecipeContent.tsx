import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Button } from "@/shared/ui/Button";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";
import { Stepper } from "@/shared/ui/Stepper";
import { Text } from "@/shared/ui/Text";

import { AddIngredientsButton } from "./AddIngredientsButton";
import { IngredientList } from "./IngredientList";
import { NoScoresNotice } from "./NoScoresNotice";
import { RecipeCredit } from "./RecipeCredit";
import { RecipeFrame } from "./RecipeFrame";
import { RecipeHeading } from "./RecipeHeading";
import { RecipeWarningBanners } from "./RecipeWarnings";
import { StepList } from "./StepList";
import { useSubstituteChoices } from "../../application/useSubstituteChoices";
import { buildIngredientLines } from "../../domain/ingredientLines";
import type { RecipeDetail } from "../../domain/recipe";
import { assessRecipe } from "../../domain/recipeAssessment";
import { listRecipeWarnings } from "../../domain/recipeWarnings";

const MAX_SCALE = 12;
const SECTIONS = [
  { value: "ingredients", label: "Ingredients" },
  { value: "steps", label: "Steps" },
] as const;

interface RecipeContentProps {
  recipe: RecipeDetail;
  guide: FoodGuide;
}

export function RecipeContent({ recipe, guide }: RecipeContentProps): ReactNode {
  // A recipe that states no servings is scaled in whole batches.
  const baseCount = recipe.servings ?? 1;
  const countLabel = recipe.servings === null ? "Batches" : "Servings";
  const [count, setCount] = useState(baseCount);
  const [section, setSection] = useState<(typeof SECTIONS)[number]["value"]>("ingredients");
  const { choices, chooseSubstitute } = useSubstituteChoices(recipe.id);

  const { dietType } = guide.restrictions;
  const lines = buildIngredientLines(recipe, guide, choices, count / baseCount);
  const assessment = assessRecipe(lines.map((line) => line.assessment));
  const servings = recipe.servings === null ? null : count;
  const isScaled = count !== baseCount;

  function openAddToWeek(): void {
    // Unless the user chose a number here, the week's usual servings apply.
    const servingsParams = isScaled && servings ? { servings } : {};
    router.push({ pathname: "/week/add", params: { recipeId: recipe.id, ...servingsParams } });
  }

  return (
    <RecipeFrame
      recipe={recipe}
      footer={<AddIngredientsButton recipeId={recipe.id} lines={lines} />}
    >
      <RecipeHeading
        recipe={recipe}
        servings={servings}
        assessment={assessment}
        hasReport={guide.hasReport}
      />
      <ConnectionBanner />
      <RecipeWarningBanners warnings={listRecipeWarnings(assessment, dietType)} />
      {!guide.hasReport && <NoScoresNotice />}
      <SegmentedControl label="Recipe" segments={SECTIONS} value={section} onChange={setSection} />
      {section === "steps" ? (
        <StepList steps={recipe.steps} lines={lines} isScaled={isScaled} />
      ) : (
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subheading">{countLabel}</Text>
            <Stepper
              noun={countLabel.toLowerCase()}
              value={count}
              min={1}
              max={baseCount * MAX_SCALE}
              onChange={setCount}
            />
          </View>
          <IngredientList lines={lines} dietType={dietType} onChooseSubstitute={chooseSubstitute} />
        </>
      )}
      <Button
        label="Add to my week"
        icon="calendar-outline"
        variant="secondary"
        onPress={openAddToWeek}
      />
      {recipe.credit && <RecipeCredit credit={recipe.credit} />}
    </RecipeFrame>
  );
}
