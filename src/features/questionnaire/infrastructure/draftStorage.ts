import { z } from "zod";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";
import { createStoredValue, type StoredValue } from "@/shared/storage/storedValue";

import { formValuesSchema } from "../domain/formValues";
import { REVIEW_INDEX } from "../domain/steps";

const deviceDraftSchema = z.object({
  /** Only the fields that were edited on this device, so that another device's answers show too. */
  edits: formValuesSchema.partial(),
  stepIndex: z.int().min(0).max(REVIEW_INDEX),
});

export type DeviceDraft = z.infer<typeof deviceDraftSchema>;

export function createDraftStorage(
  storage: KeyValueStorage,
  code: string,
): StoredValue<DeviceDraft> {
  return createStoredValue(storage, `questionnaire-draft.${code}`, deviceDraftSchema);
}
