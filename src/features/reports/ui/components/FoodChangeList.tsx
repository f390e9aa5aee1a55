import basketIllustration from "@lobehub/fluent-emoji-3d/assets/1f9fa.webp";
import { type ReactNode, useState } from "react";

import { useFoodScores } from "@/features/foods/application/foodQueries";
import { useFoodGuide } from "@/features/foods/application/useFoodGuide";
import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FOOD_GROUP_LABELS, FOOD_GROUPS, formatFoodScore } from "@/features/foods/domain/labels";
import type { FoodGroup } from "@/features/foods/domain/types";
import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { FoodScoreBadge } from "@/features/foods/ui/components/FoodScoreBadge";
import { combineLoadables } from "@/shared/api/loadable";
import { Button } from "@/shared/ui/Button";
import { RowCard } from "@/shared/ui/Card";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { Row } from "@/shared/ui/Row";
import { SectionHeading } from "@/shared/ui/SectionHeading";

import { type FoodChange, listFoodChanges } from "../../domain/foodChanges";

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PRESS = 20;

interface FoodGroupChangesProps {
  group: FoodGroup;
  changes: FoodChange[];
  guide: FoodGuide;
}

function FoodGroupChanges({ group, changes, guide }: FoodGroupChangesProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeading title={`Moved to ${FOOD_GROUP_LABELS[group]}`} />
      <RowCard>
        {changes.slice(0, rowCount).map(({ previous, current }) => (
          <Row
            key={current.foodId}
            title={current.name}
            subtitle={`Was ${formatFoodScore(previous.score)}, ${FOOD_GROUP_LABELS[previous.group]}`}
            leading={
              <FoodIllustration
                ingredient={guide.findIngredient(current.name)}
                category={current.category}
                size={44}
              />
            }
            trailing={<FoodScoreBadge score={current.score} group={group} />}
          />
        ))}
        {changes.length > rowCount && (
          <Button
            label={`Show more (${changes.length - rowCount})`}
            variant="link"
            isCompact
            onPress={() => setRowCount(rowCount + ROWS_PER_PRESS)}
          />
        )}
      </RowCard>
    </>
  );
}

export function FoodChangeList({
  previousReportId,
  reportId,
}: {
  previousReportId: string;
  reportId: string;
}): ReactNode {
  const previousFoods = useFoodScores(previousReportId);
  const foodGuide = useFoodGuide(reportId);
  const comparison = previousFoods.data &&
    foodGuide.data && {
      guide: foodGuide.data,
      changes: listFoodChanges(previousFoods.data, foodGuide.data),
    };
  return (
    <QueryState query={combineLoadables(comparison, [previousFoods, foodGuide])}>
      {({ guide, changes }) =>
        changes.length === 0 ? (
          <EmptyState
            illustration={basketIllustration}
            title="Your foods are much the same"
            message="No food that suits your diet and allergies moved to another group by a point or more."
          />
        ) : (
          FOOD_GROUPS.map((group) => (
            <FoodGroupChanges
              key={group}
              group={group}
              changes={changes.filter(({ current }) => current.group === group)}
              guide={guide}
            />
          ))
        )
      }
    </QueryState>
  );
}
