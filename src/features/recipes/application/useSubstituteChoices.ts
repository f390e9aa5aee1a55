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

function applyChoice(
  choices: SubstituteChoices,
  ingredientName: string,
  substituteName: string | null,
): SubstituteChoices {
  const nextChoices = { ...choices };
  if (substituteName === null) delete nextChoices[ingredientName];
  else nextChoices[ingredientName] = substituteName;
  return nextChoices;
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
    storedChoices.read().then(
      (value) => setChoices(value ?? {}),
      () => showToast({ message: "We couldn’t load your saved swaps." }),
    );
  }, [storedChoices]);

  return {
    choices,
    chooseSubstitute(ingredientName, substituteName) {
      setChoices(applyChoice(choices, ingredientName, substituteName));
      // `choices` lacks the stored swaps if their read failed, so the write starts from storage.
      storedChoices
        .read()
        .then((value = {}) =>
          storedChoices.write(applyChoice(value, ingredientName, substituteName)),
        )
        .catch(() => showToast({ message: "We couldn’t save that swap for next time." }));
    },
  };
}
