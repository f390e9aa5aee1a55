import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { formatDate } from "@/shared/format/dates";
import { pressButton, typeText } from "@dev/testing/interactions";
import { buildKit, buildSentKit, getPastDate, KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

import type { Kit } from "../../domain/kit";

async function renderKit(kit: Kit) {
  const backend = createBackend();
  backend.account.kits.push(kit);
  await renderApp({ ...backend, url: `/kits/${KIT_CODE}` });
  return backend;
}

function buildAnsweredKit(): Kit {
  const collectedOn = getPastDate(2);
  return buildKit({ status: "questionnaire_done", questionnaireSubmitted: true, collectedOn });
}

async function readDeviceStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("Mark as sent is disabled until the questionnaire is submitted", async () => {
  await renderKit(buildKit());

  expect(await screen.findByRole("button", { name: "Mark as sent" })).toBeDisabled();
  expect(screen.getByText("Submit the questionnaire first.")).toBeOnTheScreen();
});

test("the sent date can be any day from collection to today", async () => {
  await renderKit(buildAnsweredKit());
  await pressButton("Mark as sent");

  await pressButton(/When did you post/);

  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("marking as sent shows the date expected from the chosen day", async () => {
  await renderKit(buildAnsweredKit());
  await pressButton("Mark as sent");
  await pressButton(/When did you post/);
  fireEvent.press(screen.getByRole("radio", { name: formatDate(getPastDate(1)) }));

  await pressButton("Confirm");

  expect(await screen.findByText(`Expected ${formatDate(getPastDate(-27))}`)).toBeOnTheScreen();
});

test("marking as sent can be retried after a connection failure", async () => {
  const { server, account } = await renderKit(buildAnsweredKit());
  await screen.findByText("Submitted");
  await pressButton("Mark as sent");
  server.isReachable = false;
  await pressButton("Confirm");
  await screen.findByText(/can’t reach Innerleaf/);
  server.isReachable = true;

  await pressButton("Retry");

  await waitFor(() => expect(account.kits[0].status).toBe("sent"));
});

test("deleting the link returns to an empty Home", async () => {
  await renderKit(buildSentKit(1));
  await pressButton("Delete kit link");

  await pressButton("Delete link");

  expect(await screen.findByText("Start with your kit")).toBeOnTheScreen();
});

test("deleting the link erases its answers from the device", async () => {
  await renderKit(buildKit());
  await pressButton("Start questionnaire");
  await typeText("Age", "57");
  fireEvent(screen.getByLabelText("Sex"), "valueChange", "female");
  await pressButton("Continue");
  await pressButton("Finish later");
  await screen.findByText("1 of 7 steps done");
  await pressButton("Delete kit link");

  await pressButton("Delete link");

  await screen.findByText("Start with your kit");
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain("female"));
});

test("cancelling a deletion keeps the link", async () => {
  const { account } = await renderKit(buildKit());
  await pressButton("Delete kit link");

  await pressButton("Cancel");

  expect(account.kits).toHaveLength(1);
});

test("a deletion after the lab has received the kit says why it failed", async () => {
  const { account } = await renderKit(buildSentKit(3));
  await pressButton("Delete kit link");
  account.kits[0].status = "received";

  await pressButton("Delete link");

  expect(await screen.findByText(/The lab has your kit now/)).toBeOnTheScreen();
});

test("a received kit offers no deletion", async () => {
  await renderKit(buildSentKit(3, { status: "received", receivedOn: getPastDate(1) }));
  await screen.findByText("Received at the lab");

  expect(screen.queryByRole("button", { name: "Delete kit link" })).toBeNull();
});

test("a failed kit shows the reason and offers support", async () => {
  await renderKit(buildSentKit(9, { status: "failed", failureReason: "The tube leaked." }));

  expect(await screen.findByText("The tube leaked.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Contact support" })).toBeOnTheScreen();
});

test("a code that is not the user's shows no kit", async () => {
  await renderKit(buildKit({ code: "SAMPLE001D" }));

  expect(await screen.findByText("This kit isn’t linked")).toBeOnTheScreen();
});
