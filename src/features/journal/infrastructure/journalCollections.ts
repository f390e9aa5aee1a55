import { z } from "zod";

import { readData } from "@/shared/api/client";
import { defineRecordCollection } from "@/shared/sync/recordCollection";

import { type CheckIn, checkInSchema } from "../domain/checkIn";
import type { PlantEntry } from "../domain/plantEntry";

const plantEntrySchema = z.object({
  date: z.string(),
  name: z.string(),
  source: z.enum(["picker", "breakfast", "lunch", "dinner"]),
  species: z.string(),
});

export const checkInCollection = defineRecordCollection<CheckIn>({
  name: "journal-check-ins",
  queryKey: ["journal", "check-ins"],
  recordSchema: checkInSchema,
  getRecordKey: (checkIn) => checkIn.date,
  fetchRecords: (api) => readData(api.GET("/v1/journal/check-ins")),
  postChanges: (api, body) => readData(api.POST("/v1/journal/check-ins/sync", { body })),
});

export const plantEntryCollection = defineRecordCollection<PlantEntry>({
  name: "journal-plants",
  queryKey: ["journal", "plants"],
  recordSchema: plantEntrySchema,
  getRecordKey: ({ date, source, name }) => `${date}/${source}/${name}`,
  fetchRecords: (api) => readData(api.GET("/v1/journal/plants")),
  postChanges: (api, body) => readData(api.POST("/v1/journal/plants/sync", { body })),
});
