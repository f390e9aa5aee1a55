import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

testContract("a new account has no reports", async (backend) => {
  const api = await backend.signUp();

  expect(await readData(api.GET("/v1/reports"))).toEqual([]);
});

for (const list of ["foods", "supplements"] as const) {
  const path = `/v1/reports/{report_id}/${list}` as const;

  testContract(`the ${list} of a report carry its id`, async (backend) => {
    const api = await backend.signUpWithReport();
    const [{ id }] = await readData(api.GET("/v1/reports"));

    const { data } = await api.GET(path, { params: { path: { report_id: id } } });

    expect(data?.[0]).toMatchObject({ reportId: id });
  });

  testContract(`the ${list} of another user's report are not found`, async (backend) => {
    const ownerApi = await backend.signUpWithReport();
    const [{ id }] = await readData(ownerApi.GET("/v1/reports"));
    const api = await backend.signUp();

    const request = api.GET(path, { params: { path: { report_id: id } } });

    await expect(request).rejects.toMatchObject({ status: 404, errorCode: "not_found" });
  });
}
