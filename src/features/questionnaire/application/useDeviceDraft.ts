import { useCallback, useEffect, useMemo, useState } from "react";

import { useAccountScope } from "@/shared/account/accountScope";
import type { Loadable } from "@/shared/api/loadable";

import type { Questionnaire } from "./questionnaireQueries";
import type { FormValues } from "../domain/formValues";
import { findInitialStepIndex } from "../domain/steps";
import { createDraftStorage, type DeviceDraft } from "../infrastructure/draftStorage";

export interface DeviceDraftState extends DeviceDraft {
  hasWriteFailed: boolean;
  editValues(edits: Partial<FormValues>): void;
  setStepIndex(stepIndex: number): void;
}

/** The draft on this device, which is stored at each change once it has been read. */
export function useDeviceDraft(questionnaire: Questionnaire): Loadable<DeviceDraftState> {
  const { storage } = useAccountScope();
  const { kitCode } = questionnaire;
  const draftStorage = useMemo(() => createDraftStorage(storage, kitCode), [storage, kitCode]);
  const [initialStepIndex] = useState(findInitialStepIndex(questionnaire));
  const [draft, setDraft] = useState<DeviceDraft>();
  const [readError, setReadError] = useState<unknown>(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const loadDraft = useCallback(() => {
    const emptyDraft = { edits: {}, stepIndex: initialStepIndex };
    return draftStorage
      .read()
      .then((storedDraft) => setDraft(storedDraft ?? emptyDraft), setReadError);
  }, [draftStorage, initialStepIndex]);

  useEffect(() => void loadDraft(), [loadDraft]);

  useEffect(() => {
    if (!draft) return;
    draftStorage.write(draft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [draftStorage, draft]);

  const data: DeviceDraftState | undefined = draft && {
    ...draft,
    hasWriteFailed,
    editValues: (edits) =>
      setDraft((latest = draft) => ({ ...latest, edits: { ...latest.edits, ...edits } })),
    setStepIndex: (stepIndex) => setDraft((latest = draft) => ({ ...latest, stepIndex })),
  };
  return { data, error: readError, refetch: loadDraft };
}
