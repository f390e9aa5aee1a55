import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

testContract("a wrong code is rejected", async (backend) => {
  const api = await backend.signUp();
  const { email } = await readData(api.GET("/v1/me"));

  const call = api.POST("/v1/auth/code/verify", { body: { email, verificationCode: "000000" } });

  await expect(call).rejects.toMatchObject({ status: 401, errorCode: "invalid_verification_code" });
});

testContract("a saved password signs in to its account", async (backend) => {
  const api = await backend.signUp();
  const { id, email } = await readData(api.GET("/v1/me"));
  const password = "correct horse battery";
  await api.PUT("/v1/me/password", { body: { password } });

  const { user } = await readData(
    api.POST("/v1/auth/password/verify", { body: { email, password } }),
  );

  expect(user).toMatchObject({ id, hasPassword: true });
});

testContract("sign-out revokes the token", async (backend) => {
  const api = await backend.signUp();

  await api.DELETE("/v1/auth/session");

  await expect(api.GET("/v1/me")).rejects.toMatchObject({ errorCode: "unauthorized" });
});
