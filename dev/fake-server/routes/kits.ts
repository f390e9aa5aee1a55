import { hasReachedStatus, type Kit, MAX_SAMPLE_AGE_DAYS } from "@/features/kits/domain/kit";
import { countDaysBetween, toIsoDate } from "@/shared/format/dates";

import { defineRoute, FakeApiError } from "../route";
import type { FakeAccount } from "../state";

export function getOwnKit(account: FakeAccount, code: string): Kit {
  const kit = account.kits.find((candidate) => candidate.code === code);
  if (!kit) throw new FakeApiError(404, "kit_not_found");
  return kit;
}

export const kitRoutes = [
  defineRoute("get", "/v1/kits", ({ getAccount }) => getAccount().kits),

  defineRoute("post", "/v1/kits", ({ getAccount, state, body: { code, collectedOn } }) => {
    const account = getAccount();
    const owner = state.accounts.find(({ kits }) => kits.some((kit) => kit.code === code));
    if (owner === account) return getOwnKit(account, code);
    if (owner) throw new FakeApiError(409, "kit_linked_to_another_user");
    if (!state.registeredKitCodes.includes(code)) throw new FakeApiError(404, "kit_not_found");
    const sampleAgeDays = countDaysBetween(collectedOn, toIsoDate(new Date()));
    if (sampleAgeDays < 0 || sampleAgeDays > MAX_SAMPLE_AGE_DAYS) {
      throw new FakeApiError(422, "collection_date_out_of_range");
    }
    const now = new Date().toISOString();
    account.kits.unshift({
      code,
      collectedOn,
      status: "linked",
      linkedAt: now,
      updatedAt: now,
      sentOn: null,
      receivedOn: null,
      failureReason: null,
      questionnaireSubmitted: false,
      reportId: null,
    });
    return getOwnKit(account, code);
  }),

  defineRoute("post", "/v1/kits/{code}/sent", ({ getAccount, pathParameters, body }) => {
    const kit = getOwnKit(getAccount(), pathParameters.code);
    if (hasReachedStatus(kit, "sent")) return kit;
    if (!kit.questionnaireSubmitted) throw new FakeApiError(409, "questionnaire_not_submitted");
    kit.status = "sent";
    kit.sentOn = body.sentOn;
    return kit;
  }),

  defineRoute("delete", "/v1/kits/{code}", ({ getAccount, pathParameters: { code } }) => {
    const account = getAccount();
    const kit = getOwnKit(account, code);
    if (hasReachedStatus(kit, "received")) throw new FakeApiError(409, "kit_already_received");
    account.kits.splice(account.kits.indexOf(kit), 1);
    account.questionnaires = account.questionnaires.filter(({ kitCode }) => kitCode !== code);
  }),
];
