import { z } from "zod";

import { SYMPTOMS } from "@/features/questionnaire/domain/answerLabels";
import { addIsoDays } from "@/shared/format/dates";

export const RED_FLAGS = ["blood_in_stool", "black_stool", "weight_loss"] as const;
export const MAX_COMFORT = 5;

const RED_FLAG_REMINDER_DAYS = 14;

export const checkInSchema = z.object({
  date: z.string(),
  stoolType: z.int({ error: "Choose the closest type, or None." }).min(1).max(7).nullable(),
  comfort: z.int({ error: "Choose how your gut felt." }).min(1).max(MAX_COMFORT),
  symptoms: z.array(z.object({ symptom: z.enum(SYMPTOMS), severity: z.int().min(1).max(3) })),
  redFlags: z.array(z.enum(RED_FLAGS)),
});

export type CheckIn = z.infer<typeof checkInSchema>;
export type SymptomRating = CheckIn["symptoms"][number];
export type Symptom = SymptomRating["symptom"];
export type RedFlag = (typeof RED_FLAGS)[number];

/** The red flags of the last two weeks, for which the journal keeps prompting a doctor's visit. */
export function listRecentRedFlags(checkIns: CheckIn[], today: string): RedFlag[] {
  const cutoffDate = addIsoDays(today, -RED_FLAG_REMINDER_DAYS);
  const recentCheckIns = checkIns.filter((checkIn) => checkIn.date > cutoffDate);
  return RED_FLAGS.filter((redFlag) =>
    recentCheckIns.some((checkIn) => checkIn.redFlags.includes(redFlag)),
  );
}
