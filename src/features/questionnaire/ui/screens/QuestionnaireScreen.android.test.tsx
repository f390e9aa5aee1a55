import { act, screen } from "expo-router/testing-library";
import { BackHandler } from "react-native";

import { buildKit, KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

test("the back button opens the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const backend = createBackend();
  backend.account.kits.push(buildKit());
  backend.account.questionnaires.push({
    kitCode: KIT_CODE,
    answers: { age: 34, sex: "female" },
    submitted: false,
    submittedAt: null,
    updatedAt: new Date().toISOString(),
  });
  await renderApp({ ...backend, url: `/kits/${KIT_CODE}/questionnaire` });
  await screen.findByText("Your height and weight?");
  const [, handleBackPress] = addListener.mock.lastCall!;

  await act(async () => handleBackPress());

  expect(screen.getByText("First, about you")).toBeOnTheScreen();
});
