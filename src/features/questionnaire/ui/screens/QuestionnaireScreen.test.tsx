import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "expo-router/testing-library";

import type { Schemas } from "@/shared/api/types";
import { pressButton, pressControl, typeText } from "@dev/testing/interactions";
import { ANSWERS, buildKit, KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

const url = `/kits/${KIT_CODE}/questionnaire`;
const FIRST_STEP_ANSWERS = { age: 34, sex: "female" } as const;

/** Opens the questionnaire, with a stored one on the server if `stored` is given. */
async function renderQuestionnaire(stored?: Partial<Schemas["KitQuestionnaire"]>) {
  const backend = createBackend();
  const updatedAt = new Date().toISOString();
  const defaults = {
    kitCode: KIT_CODE,
    answers: {},
    submitted: false,
    submittedAt: null,
    updatedAt,
  };
  backend.account.kits.push(buildKit());
  backend.account.questionnaires = stored ? [{ ...defaults, ...stored }] : [];
  return { ...backend, ...(await renderApp({ ...backend, url })) };
}

/** Makes reads of the keys that contain `keyPart` reject. Returns a function that undoes that. */
function failAsyncStorageReads(keyPart: string) {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation()!;
  getItem.mockImplementation((key) =>
    key.includes(keyPart) ? Promise.reject(new Error("Disk I/O error")) : readItem(key),
  );
  return () => getItem.mockImplementation(readItem);
}

async function pressSubmit() {
  await screen.findByRole("button", { name: "Submit", disabled: false });
  await pressButton("Submit");
}

test("an invalid answer keeps the step open and shows its limits", async () => {
  await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await typeText("Height", "231");

  await pressButton("Continue");

  expect(screen.getByText(/centimetres, from 100 to 230/)).toBeOnTheScreen();
});

test("each step saves a draft on the server", async () => {
  const { account } = await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await typeText("Height", "168");
  await typeText("Weight", "72,5");

  await pressButton("Continue");

  await waitFor(() =>
    expect(account.questionnaires[0].answers).toMatchObject({ age: 34, weightKg: 72.5 }),
  );
});

test("feet, inches and pounds are stored in cm and kg", async () => {
  const { account } = await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await pressControl("tab", "ft and lb");
  await typeText("Height, feet", "5");
  await typeText("Height, inches", "6");
  await typeText("Weight", "160");

  await pressButton("Continue");

  await waitFor(() =>
    expect(account.questionnaires[0].answers).toMatchObject({ heightCm: 167.6, weightKg: 72.6 }),
  );
});

test("switching units back and forth does not change a value", async () => {
  await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await typeText("Height", "168");

  await pressControl("tab", "ft and lb");
  await pressControl("tab", "cm and kg");

  expect(screen.getByLabelText("Height")).toHaveDisplayValue("168");
});

test("half-typed text is restored after an offline restart", async () => {
  const { server, unmount } = await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await typeText("Height", "16");
  await act(() => jest.advanceTimersByTimeAsync(0));
  unmount();
  server.isReachable = false;

  await renderApp({ server, url });

  expect(await screen.findByLabelText("Height")).toHaveDisplayValue("16");
});

test("Retry restores the draft after an I/O error in its read", async () => {
  const { server, unmount } = await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await typeText("Height", "16");
  unmount();
  const restoreReads = failAsyncStorageReads("questionnaire-draft");
  await renderApp({ server, url });
  await screen.findByText("That didn’t load");
  restoreReads();

  await pressButton("Retry");

  expect(await screen.findByLabelText("Height")).toHaveDisplayValue("16");
});

test("answers from another device appear beside this device's edits", async () => {
  const { server, account, unmount } = await renderQuestionnaire({ answers: FIRST_STEP_ANSWERS });
  await typeText("Height", "170");
  unmount();
  account.questionnaires[0].answers = { ...FIRST_STEP_ANSWERS, weightKg: 60 };

  await renderApp({ server, url });

  expect(await screen.findByDisplayValue("60")).toBeOnTheScreen();
  expect(screen.getByLabelText("Height")).toHaveDisplayValue("170");
});

test("steps continue offline, and the header says where the draft is", async () => {
  const { server } = await renderQuestionnaire({ answers: { ...ANSWERS, sleepHours: null } });
  await typeText("Sleep each night", "7");
  server.isReachable = false;

  await pressButton("Continue");

  expect(await screen.findByText("Saved on this phone")).toBeOnTheScreen();
  expect(screen.getByText("Any food allergies?")).toBeOnTheScreen();
});

test("None of these clears the chosen symptoms", async () => {
  await renderQuestionnaire({ answers: { ...ANSWERS, symptoms: null } });
  await pressControl("checkbox", "Bloating");

  await pressControl("checkbox", "None of these");

  expect(screen.getByRole("checkbox", { name: "Bloating" })).not.toBeChecked();
});

test("the allergy step needs an explicit answer", async () => {
  await renderQuestionnaire({ answers: { ...ANSWERS, allergies: null } });

  await pressButton("Continue");

  expect(screen.getByText(/Choose your allergies/)).toBeOnTheScreen();
});

test("a double tap on the last Continue does not submit", async () => {
  const { account } = await renderQuestionnaire({ answers: { ...ANSWERS, allergies: null } });
  await pressControl("checkbox", "I have no allergies");

  await pressButton("Continue");
  await pressButton("Submit");

  expect(account.questionnaires[0].submitted).toBe(false);
});

test("an allergy that is typed but not added is kept", async () => {
  await renderQuestionnaire({ answers: { ...ANSWERS, allergies: null } });
  await typeText("Other foods you can’t eat", "kiwi");

  await pressButton("Continue");

  expect(screen.getByRole("button", { name: "Kiwi" })).toBeOnTheScreen();
});

test("a change made from the review returns to the review", async () => {
  await renderQuestionnaire({ answers: ANSWERS });
  await pressButton(/34 years old/);
  await typeText("Age", "35");

  await pressButton("Continue");

  expect(await screen.findByText("35 years old · Female")).toBeOnTheScreen();
});

test("Submit opens a step whose answer has become invalid", async () => {
  await renderQuestionnaire({ answers: ANSWERS });
  await pressButton(/34 years old/);
  await typeText("Age", "");
  await pressButton("Previous step");

  await pressSubmit();

  expect(screen.getByText(/Enter your age/)).toBeOnTheScreen();
});

test("submitting leads to the kit, which can now be marked as sent", async () => {
  await renderQuestionnaire({ answers: ANSWERS });

  await pressSubmit();

  expect(await screen.findByRole("button", { name: "Mark as sent" })).toBeEnabled();
});

test("Retry after a connection failure submits the same answers", async () => {
  const { server, account } = await renderQuestionnaire({ answers: ANSWERS });
  await screen.findByText("Check your answers");
  server.isReachable = false;
  await pressSubmit();
  await screen.findByText(/can’t reach Innerleaf/);
  server.isReachable = true;

  await pressButton("Retry");

  await screen.findByRole("button", { name: "Mark as sent" });
  expect(account.questionnaires).toMatchObject([{ submitted: true, answers: ANSWERS }]);
});

test("submitted answers are read-only", async () => {
  await renderQuestionnaire({ answers: ANSWERS, submitted: true });

  expect(await screen.findByText("168 cm · 64.5 kg")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /168 cm|Submit/ })).toBeNull();
});

test("answers that another device submitted first replace the draft", async () => {
  const { account } = await renderQuestionnaire({ answers: ANSWERS });
  await screen.findByText("Check your answers");
  Object.assign(account.questionnaires[0], { submitted: true, answers: { ...ANSWERS, age: 50 } });

  await pressSubmit();

  await screen.findByRole("heading", { name: "Your answers" });
  expect(screen.getByText("50 years old · Female")).toBeOnTheScreen();
});

test("a second kit starts at the first step with the last answers", async () => {
  await renderQuestionnaire({ kitCode: "SAMPLE001D", answers: ANSWERS, submitted: true });

  expect(await screen.findByLabelText("Age")).toHaveDisplayValue("34");
});
