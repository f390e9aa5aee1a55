import { z } from "zod";

import { readData } from "@/shared/api/client";
import { defineRecordCollection } from "@/shared/sync/recordCollection";

import { MEAL_TYPES, type PlannedMeal } from "../domain/plannedMeal";

const plannedMealSchema = z.object({
  date: z.string(),
  mealType: z.enum(MEAL_TYPES),
  recipeId: z.int(),
  servings: z.int(),
  cooked: z.boolean(),
});

export const mealCollection = defineRecordCollection<PlannedMeal>({
  name: "meal-plan",
  queryKey: ["meal-plan"],
  recordSchema: plannedMealSchema,
  getRecordKey: ({ date, mealType }) => `${date}/${mealType}`,
  fetchRecords: (api) => readData(api.GET("/v1/meal-plan")),
  postChanges: (api, body) => readData(api.POST("/v1/meal-plan/sync", { body })),
});
