import type { Kit } from "@/features/kits/domain/kit";
import type { Schemas } from "@/shared/api/types";
import { addIsoDays, toIsoDate } from "@/shared/format/dates";

export const KIT_CODE = "7KQ2M9XA4P";

export const ANSWERS: Schemas["Answers"] = {
  age: 34,
  sex: "female",
  heightCm: 168,
  weightKg: 64.5,
  dietType: "omnivore",
  recentAntibiotics: "no",
  symptoms: ["bloating"],
  sleepHours: 7,
  allergies: [],
  excludedFoods: [],
};

export function getPastDate(daysAgo: number): string {
  return addIsoDays(toIsoDate(new Date()), -daysAgo);
}

export function buildKit(overrides: Partial<Kit> = {}): Kit {
  const now = new Date().toISOString();
  return {
    code: KIT_CODE,
    status: "linked",
    linkedAt: now,
    collectedOn: getPastDate(0),
    sentOn: null,
    receivedOn: null,
    failureReason: null,
    updatedAt: now,
    questionnaireSubmitted: false,
    reportId: null,
    ...overrides,
  };
}

export function buildSentKit(daysAgo: number, overrides: Partial<Kit> = {}): Kit {
  const sentOn = getPastDate(daysAgo);
  return buildKit({
    status: "sent",
    questionnaireSubmitted: true,
    collectedOn: sentOn,
    sentOn,
    ...overrides,
  });
}
