import { useEffect, useMemo, useState } from "react";

import { useAccountScope } from "@/shared/account/accountScope";

import type { Questionnaire } from "./questionnaireQueries";
import type { FormValues } from "../domain/formValues";
import { findInitialStepIndex } from "../domain/steps";
import { createDraftStorage, type DeviceDraft } from "../infrastructure/draftStorage";

export interface DeviceDraftState extends DeviceDraft {
  hasWriteFailed: boolean;
  editValues(edits: Partial<FormValues>): void;
  setStepIndex(stepIndex: number): void;
}

/** The draft on this device, which is stored at each change. Undefined while it is being read. */
export function useDeviceDraft(questionnaire: Questionnaire): DeviceDraftState | undefined {
  const { storage } = useAccountScope();
  const { kitCode } = questionnaire;
  const draftStorage = useMemo(() => createDraftStorage(storage, kitCode), [storage, kitCode]);
  const [initialStepIndex] = useState(findInitialStepIndex(questionnaire));
  const [draft, setDraft] = useState<DeviceDraft>();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    const emptyDraft = { edits: {}, stepIndex: initialStepIndex };
    void draftStorage.read().then((storedDraft) => setDraft(storedDraft ?? emptyDraft));
  }, [draftStorage, initialStepIndex]);

  useEffect(() => {
    if (!draft) return;
    draftStorage.write(draft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [draftStorage, draft]);

  if (!draft) return undefined;
  return {
    ...draft,
    hasWriteFailed,
    editValues: (edits) =>
      setDraft((latest = draft) => ({ ...latest, edits: { ...latest.edits, ...edits } })),
    setStepIndex: (stepIndex) => setDraft((latest = draft) => ({ ...latest, stepIndex })),
  };
}
