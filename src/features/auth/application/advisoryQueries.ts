import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { createStoredValue } from "@/shared/storage/storedValue";

const ADVISORY_KEY = ["advisory"];
const storedAcknowledgement = createStoredValue(AsyncStorage, "advisory-acknowledged", z.boolean());

/** Whether the advisory's box is ticked on this device. */
export function useIsAdvisoryAcknowledged(): boolean {
  const { data = false } = useQuery({
    queryKey: ADVISORY_KEY,
    queryFn: async () => (await storedAcknowledgement.read()) ?? false,
  });
  return data;
}

/** Applies at once. If the write fails, the next start only asks again. */
export function useSetAdvisoryAcknowledged(): (isAcknowledged: boolean) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: storedAcknowledgement.write,
    onMutate: (isAcknowledged) => queryClient.setQueryData(ADVISORY_KEY, isAcknowledged),
  }).mutate;
}
