import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { PROFILE_KEY, useProfile } from "@/features/account/application/profileQueries";
import { useApi } from "@/shared/account/accountScope";
import type { PushPermission, PushRegistration } from "@/shared/services/pushGateway";
import { useServices } from "@/shared/services/services";

const PUSH_PERMISSION_KEY = ["push-permission"];

/** Read again at each return to the foreground, since the phone's settings can change it. */
export function usePushPermission(): UseQueryResult<PushPermission> {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: "always",
    refetchOnMount: false,
    persister: undefined,
  });
}

/** Stores the registration on the server, or with null removes the one that this device stored. */
export function useSavePushToken(): UseMutationResult<unknown, Error, PushRegistration | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      body ? api.PUT("/v1/me/push-token", { body }) : api.DELETE("/v1/me/push-token"),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILE_KEY }),
  });
}

/** Shows the system's prompt and stores the token. A refusal succeeds and stores nothing. */
export function useRequestPush(): UseMutationResult<void, Error, void> {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync: saveToken } = useSavePushToken();
  return useMutation({
    async mutationFn() {
      const registration = await pushGateway.register();
      if (registration) await saveToken(registration);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_KEY }),
  });
}

export function useShouldOfferPush(): boolean {
  const { data: profile } = useProfile();
  return usePushPermission().data === "requestable" && Boolean(profile?.notifyResults);
}

export function useIsPushActive(): boolean {
  const { data: profile } = useProfile();
  const isGranted = usePushPermission().data === "granted";
  return isGranted && Boolean(profile?.notifyResults && profile.pushToken);
}
