import { readData } from "@/shared/api/client";
import { defineRecordCollection } from "@/shared/sync/recordCollection";

import { type PlannedMeal, plannedMealSchema } from "../domain/plannedMeal";

export const mealCollection = defineRecordCollection<PlannedMeal>({
  name: "meal-plan",
  queryKey: ["meal-plan"],
  recordSchema: plannedMealSchema,
  getRecordKey: ({ date, mealType }) => `${date}/${mealType}`,
  fetchRecords: (api) => readData(api.GET("/v1/meal-plan")),
  postChanges: (api, body) => readData(api.POST("/v1/meal-plan/sync", { body })),
});
