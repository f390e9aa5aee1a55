import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";

export type Profile = Schemas["Profile"];

export const PROFILE_KEY = ["profile"];

export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => readData(api.GET("/v1/me")) });
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, Schemas["ProfileUpdate"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH("/v1/me", { body })),
    async onSuccess(profile, changes) {
      // The server derives the band of Microbiome Age from birthYear when a kit has no answers.
      if ("birthYear" in changes) void queryClient.invalidateQueries({ queryKey: ["reports"] });
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
    },
  });
}
