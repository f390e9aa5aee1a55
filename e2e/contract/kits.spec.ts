import { expect } from "@playwright/test";

import { type ApiClient, readData } from "@/shared/api/client";
import { getTimeZone } from "@/shared/format/dates";
import { ANSWERS, getPastDate } from "@dev/testing/kitFixtures";

import { type Backend, testContract } from "../support/contract";
import { generateKitCode } from "../support/kits";

const timeZone = getTimeZone();

function linkKit(api: ApiClient, code: string, collectedOn = getPastDate(0)) {
  return readData(api.POST("/v1/kits", { body: { code, collectedOn, timeZone } }));
}

async function createLinkedKit(backend: Backend) {
  const api = await backend.signUp();
  const { code } = await linkKit(api, await backend.registerKit());
  return { api, code, params: { path: { code } } };
}

testContract("linking an unknown code is a 404", async (backend) => {
  const request = linkKit(await backend.signUp(), generateKitCode());

  await expect(request).rejects.toMatchObject({ status: 404, errorCode: "kit_not_found" });
});

testContract("linking another user's kit is a 409", async (backend) => {
  const { code } = await createLinkedKit(backend);

  await expect(linkKit(await backend.signUp(), code)).rejects.toMatchObject({
    status: 409,
    errorCode: "kit_linked_to_another_user",
  });
});

testContract("linking a sample from 15 days ago is a 422", async (backend) => {
  const request = linkKit(await backend.signUp(), await backend.registerKit(), getPastDate(15));

  await expect(request).rejects.toMatchObject({ errorCode: "collection_date_out_of_range" });
});

testContract("a kit can be marked as sent after its questionnaire", async (backend) => {
  const { api, params } = await createLinkedKit(backend);
  await api.POST("/v1/kits/{code}/questionnaire/submit", { params, body: { answers: ANSWERS } });
  const body = { sentOn: getPastDate(0), timeZone };

  const kit = await readData(api.POST("/v1/kits/{code}/sent", { params, body }));

  expect(kit).toMatchObject({ status: "sent", sentOn: body.sentOn, questionnaireSubmitted: true });
});

testContract("a submitted questionnaire rejects a draft", async (backend) => {
  const { api, params } = await createLinkedKit(backend);
  await api.POST("/v1/kits/{code}/questionnaire/submit", { params, body: { answers: ANSWERS } });

  const request = api.PUT("/v1/kits/{code}/questionnaire", { params, body: { answers: {} } });

  await expect(request).rejects.toMatchObject({ status: 409, errorCode: "questionnaire_locked" });
});

testContract("a second kit's questionnaire starts from the last answers", async (backend) => {
  const { api, params } = await createLinkedKit(backend);
  await api.POST("/v1/kits/{code}/questionnaire/submit", { params, body: { answers: ANSWERS } });
  const { code } = await linkKit(api, await backend.registerKit());

  const questionnaire = await readData(
    api.GET("/v1/kits/{code}/questionnaire", { params: { path: { code } } }),
  );

  expect(questionnaire).toMatchObject({ answers: ANSWERS, submitted: false, updatedAt: null });
});
