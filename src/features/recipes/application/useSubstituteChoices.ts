import { useEffect, useMemo, useState } from "react";
import { z } from "zod";

import { useAccountScope } from "@/shared/account/accountScope";
import { createStoredValue } from "@/shared/storage/storedValue";
import { showToast } from "@/shared/ui/toastStore";

import type { SubstituteChoices } from "../domain/ingredientLines";

const choicesSchema = z.record(z.string(), z.string());

interface SubstituteChoicesState {
  choices: SubstituteChoices;
  /** A null `substituteName` restores the recipe's own ingredient. */
  chooseSubstitute(ingredientName: string, substituteName: string | null): void;
}

/** Kept on the device, so that the swaps the user shopped for still apply when they cook. */
export function useSubstituteChoices(recipeId: number): SubstituteChoicesState {
  const { storage } = useAccountScope();
  const storedChoices = useMemo(
    () => createStoredValue(storage, `substitutes.${recipeId}`, choicesSchema),
    [storage, recipeId],
  );
  const [choices, setChoices] = useState<SubstituteChoices>({});

  useEffect(() => {
    void storedChoices.read().then((value) => setChoices(value ?? {}));
  }, [storedChoices]);

  return {
    choices,
    chooseSubstitute(ingredientName, substituteName) {
      const nextChoices = { ...choices };
      if (substituteName === null) delete nextChoices[ingredientName];
      else nextChoices[ingredientName] = substituteName;
      setChoices(nextChoices);
      storedChoices
        .write(nextChoices)
        .catch(() => showToast({ message: "We couldn’t save that swap for next time." }));
    },
  };
}
