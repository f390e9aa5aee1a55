import { screen, waitFor } from "expo-router/testing-library";

import { addIsoDays, toIsoDate } from "@/shared/format/dates";
import { pressControl } from "@dev/testing/interactions";
import { buildCheckIn } from "@dev/testing/journalFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

const today = toIsoDate(new Date());

async function answerRequiredQuestions() {
  await pressControl("radio", "Good");
  await pressControl("radio", /^Type 3/);
}

async function saveOfflineAndCloseApp() {
  const backend = createBackend();
  backend.server.isReachable = false;
  const app = await renderApp({ ...backend, url: "/journal/check-in" });
  await answerRequiredQuestions();
  await pressControl("button", "Save");
  await screen.findByText("Check-in saved");
  app.unmount();
  return backend;
}

test("a check-in is saved with each symptom's severity", async () => {
  const backend = createBackend();
  await renderApp({ ...backend, url: "/journal/check-in" });

  await answerRequiredQuestions();
  await pressControl("checkbox", "Bloating");
  await pressControl("tab", "Severe");
  await pressControl("button", "Save");

  const symptoms = [{ symptom: "bloating" as const, severity: 3 }];
  await waitFor(() =>
    expect(backend.account.checkIns).toEqual([
      buildCheckIn(today, { comfort: 4, stoolType: 3, symptoms }),
    ]),
  );
});

test("saving without a stool type asks for one", async () => {
  await renderApp({ ...createBackend(), url: "/journal/check-in" });

  await pressControl("radio", "Good");
  await pressControl("button", "Save");

  expect(await screen.findByText("Choose the closest type, or None.")).toBeOnTheScreen();
});

test.each(["Blood in your stool", "Black stool", "Unexplained weight loss"])(
  "%s prompts seeing a doctor",
  async (label) => {
    await renderApp({ ...createBackend(), url: "/journal/check-in" });

    await answerRequiredQuestions();
    await pressControl("checkbox", label);
    await pressControl("button", "Save");

    expect(await screen.findByRole("heading", { name: "Please see a doctor" })).toBeOnTheScreen();
  },
);

test("editing an earlier day keeps the answers that were not changed", async () => {
  const backend = createBackend();
  const earlierCheckIn = buildCheckIn(addIsoDays(today, -9), { stoolType: null, comfort: 1 });
  backend.account.checkIns.push(earlierCheckIn);
  await renderApp({ ...backend, url: `/journal/check-in?date=${earlierCheckIn.date}` });
  await screen.findByRole("radio", { name: "Awful", checked: true });

  await pressControl("radio", "Great");
  await pressControl("button", "Save");

  await waitFor(() =>
    expect(backend.account.checkIns).toEqual([{ ...earlierCheckIn, comfort: 5 }]),
  );
});

test("a stored check-in that loads late keeps the answer already given", async () => {
  const backend = createBackend();
  backend.account.checkIns.push(buildCheckIn(today, { comfort: 1, stoolType: 7 }));
  let releaseResponses = () => {};
  const responseGate = new Promise<void>((resolve) => (releaseResponses = resolve));
  const fetch = (request: Request) => responseGate.then(() => backend.server.fetch(request));
  await renderApp({ ...backend, url: "/journal/check-in", services: { fetch } });
  await pressControl("radio", "Great");

  releaseResponses();

  await screen.findByRole("radio", { name: /^Type 7/, checked: true });
  expect(screen.getByRole("radio", { name: "Great" })).toBeChecked();
});

test("a check-in saved offline with an empty cache syncs after a restart", async () => {
  const backend = await saveOfflineAndCloseApp();

  backend.server.isReachable = true;
  await renderApp({ ...backend, url: "/journal" });

  await waitFor(() => expect(backend.account.checkIns).toHaveLength(1));
});

test("the journal shows a check-in saved offline with an empty cache", async () => {
  const backend = await saveOfflineAndCloseApp();

  await renderApp({ ...backend, url: "/journal" });

  expect(await screen.findByText("Felt good")).toBeOnTheScreen();
});

test("Undo restores a deleted check-in", async () => {
  const backend = createBackend();
  backend.account.checkIns.push(buildCheckIn(today));
  await renderApp({ ...backend, url: "/journal" });
  await pressControl("button", "Delete check-in");
  await waitFor(() => expect(backend.account.checkIns).toEqual([]));

  await pressControl("button", "Undo");

  await waitFor(() => expect(backend.account.checkIns).toEqual([buildCheckIn(today)]));
});

test("the twelve-week chart has a text equivalent that includes earlier weeks", async () => {
  const backend = createBackend();
  backend.account.checkIns.push(buildCheckIn(addIsoDays(today, -60), { comfort: 2 }));
  await renderApp({ ...backend, url: "/journal" });

  await pressControl("tab", "12 weeks");

  expect(screen.getByLabelText(/^Average comfort.*: 2\.0\./)).toBeOnTheScreen();
});
