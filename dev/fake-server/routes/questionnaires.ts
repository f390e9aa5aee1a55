import type { Schemas } from "@/shared/api/types";

import { defineRoute, FakeApiError } from "../route";
import type { FakeAccount } from "../state";
import { getOwnKit } from "./kits";

type Questionnaire = Schemas["KitQuestionnaire"];

function getQuestionnaire(account: FakeAccount, code: string): Questionnaire {
  const { questionnaireSubmitted } = getOwnKit(account, code);
  return (
    account.questionnaires.find(({ kitCode }) => kitCode === code) ?? {
      kitCode: code,
      answers: account.questionnaires.find(({ submitted }) => submitted)?.answers ?? {},
      submitted: questionnaireSubmitted,
      submittedAt: null,
      updatedAt: null,
    }
  );
}

function storeAnswers(
  account: FakeAccount,
  code: string,
  answers: Questionnaire["answers"],
): Questionnaire {
  const current = getQuestionnaire(account, code);
  if (current.submitted) throw new FakeApiError(409, "questionnaire_locked");
  const stored = { ...current, answers, updatedAt: new Date().toISOString() };
  account.questionnaires = [stored, ...account.questionnaires.filter((other) => other !== current)];
  return stored;
}

export const questionnaireRoutes = [
  defineRoute("get", "/v1/kits/{code}/questionnaire", ({ getAccount, pathParameters }) =>
    getQuestionnaire(getAccount(), pathParameters.code),
  ),

  defineRoute("put", "/v1/kits/{code}/questionnaire", ({ getAccount, pathParameters, body }) =>
    storeAnswers(getAccount(), pathParameters.code, body.answers),
  ),

  defineRoute(
    "post",
    "/v1/kits/{code}/questionnaire/submit",
    ({ getAccount, pathParameters: { code }, body: { answers } }) => {
      const account = getAccount();
      const questionnaire = storeAnswers(account, code, answers);
      questionnaire.submitted = true;
      questionnaire.submittedAt = questionnaire.updatedAt;

      const kit = getOwnKit(account, code);
      kit.questionnaireSubmitted = true;
      if (kit.status === "linked") kit.status = "questionnaire_done";

      const { profile } = account;
      const { dietType, allergies, excludedFoods = [] } = answers;
      profile.dietType = dietType;
      profile.allergies = [...new Set([...profile.allergies, ...allergies])];
      profile.excludedFoods = [...new Set([...profile.excludedFoods, ...excludedFoods])];
      return questionnaire;
    },
  ),
];
