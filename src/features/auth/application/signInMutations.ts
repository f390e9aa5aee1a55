import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { createApiClient, readData } from "@/shared/api/client";
import { useServices } from "@/shared/services/services";

import { useSession } from "./sessionStore";

type SignInCredentials =
  { email: string; verificationCode: string } | { email: string; password: string };

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (email) => createApiClient(services).POST("/v1/auth/code", { body: { email } }),
  });
}

export function useSignIn(): UseMutationResult<void, Error, SignInCredentials> {
  const services = useServices();
  const signIn = useSession((state) => state.signIn);
  return useMutation({
    async mutationFn(credentials) {
      const api = createApiClient(services);
      // The sign-in routes open only while the advisory is ticked. The server keeps the first time.
      const body = { ...credentials, advisoryAckAt: new Date().toISOString() };
      const call =
        "password" in body
          ? api.POST("/v1/auth/password/verify", { body })
          : api.POST("/v1/auth/code/verify", { body });
      await signIn(await readData(call));
    },
  });
}
