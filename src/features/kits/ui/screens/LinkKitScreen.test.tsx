import { openURL } from "expo-linking";
import { fireEvent, screen } from "expo-router/testing-library";

import { formatDate } from "@/shared/format/dates";
import type { BarcodeScanner } from "@/shared/services/barcodeScanner";
import { Button } from "@/shared/ui/Button";
import { addAccount } from "@dev/fake-server/state";
import { fakeBarcodeScanner } from "@dev/fakes/fakeBarcodeScanner";
import { pressButton, typeText } from "@dev/testing/interactions";
import { buildKit, buildSentKit, getPastDate, KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

async function renderLinkScreen(scanner: Partial<BarcodeScanner> = {}) {
  const backend = createBackend();
  backend.server.state.registeredKitCodes.push(KIT_CODE);
  const services = { barcodeScanner: { ...fakeBarcodeScanner, ...scanner } };
  await renderApp({ ...backend, url: "/kits/link", services });
  return backend;
}

async function submitCode(text: string) {
  await typeText("Kit code", text);
  await pressButton("Link kit");
}

test("a code typed with spaces and hyphens is linked and leads to the questionnaire", async () => {
  await renderLinkScreen();

  await submitCode("7kq2-m9xa 4p");

  await screen.findByText("First, about you");
  expect(screen).toHavePathname(`/kits/${KIT_CODE}/questionnaire`);
});

test.each([
  ["7KQ2M9XA4B", "That code has a typo. Check the box."],
  ["7KQ2", "Enter the 10 characters on the box."],
  ["7KQ2_M9XA4P", "A kit code has only letters and numbers."],
])("%s is rejected without a request", async (text, expectedMessage) => {
  const { server } = await renderLinkScreen();

  await submitCode(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.requests).not.toContain("POST /v1/kits");
});

test("a letter O in place of a zero gets a hint that names it", async () => {
  await renderLinkScreen();

  await typeText("Kit code", "AOB222222X");

  expect(await screen.findByText(/letter O be the number 0/)).toBeOnTheScreen();
});

test("an unknown code gets the hint when its confusions keep the check digit valid", async () => {
  await renderLinkScreen();

  await submitCode("OOO222222C");

  await screen.findByText("Code not found");
  expect(screen.getByText(/letter O be the number 0/)).toBeOnTheScreen();
});

test("a corrected typo can be linked", async () => {
  await renderLinkScreen();
  await submitCode("7KQ2M9XA4B");
  await screen.findByText(/has a typo/);

  await submitCode(KIT_CODE);

  expect(await screen.findByText("First, about you")).toBeOnTheScreen();
});

test("an unknown code is not found", async () => {
  await renderLinkScreen();

  await submitCode("0000000000");

  expect(await screen.findByText("Code not found")).toBeOnTheScreen();
});

test("another user's code says so", async () => {
  const { server } = await renderLinkScreen();
  addAccount(server.state).kits.push(buildKit());

  await submitCode(KIT_CODE);

  expect(await screen.findByText("This kit is linked to another account")).toBeOnTheScreen();
});

test("linking an own, answered kit again opens it", async () => {
  const { account } = await renderLinkScreen();
  account.kits.push(buildSentKit(3));

  await submitCode(KIT_CODE);

  expect(await screen.findByText("Sent to the lab")).toBeOnTheScreen();
});

test("the calendar offers today and the 14 days before", async () => {
  await renderLinkScreen();

  await pressButton(/When did you collect/);

  expect(screen.getAllByRole("radio")).toHaveLength(15);
});

test("an older sample leads to support", async () => {
  await renderLinkScreen();

  await pressButton(/Contact support/);

  expect(openURL).toHaveBeenCalledWith("https://example.org/support");
});

test("Retry after a connection failure sends the same code and date", async () => {
  const { server, account } = await renderLinkScreen();
  await pressButton(/When did you collect/);
  fireEvent.press(screen.getByRole("radio", { name: formatDate(getPastDate(14)) }));
  server.isReachable = false;
  await submitCode(KIT_CODE);
  await screen.findByText(/can’t reach Innerleaf/);
  server.isReachable = true;

  await pressButton("Retry");

  await screen.findByText("First, about you");
  expect(account.kits).toMatchObject([{ code: KIT_CODE, collectedOn: getPastDate(14) }]);
});

test("a scanned code is linked with one request", async () => {
  const { server } = await renderLinkScreen();
  await pressButton(/Scan the barcode/);
  await pressButton("Scan the sample kit");

  await pressButton("Link kit");

  await screen.findByText("First, about you");
  expect(server.requests.filter((request) => request === "POST /v1/kits")).toHaveLength(1);
});

test("the scanner is hidden while the code is typed", async () => {
  await renderLinkScreen();

  fireEvent(await screen.findByLabelText("Kit code"), "focus");

  expect(screen.queryByText("Scan the barcode")).toBeNull();
});

test("the scanner can be shown again after typing", async () => {
  await renderLinkScreen();
  fireEvent(await screen.findByLabelText("Kit code"), "focus");

  await pressButton("Scan instead");

  expect(screen.getByText("Scan the barcode")).toBeOnTheScreen();
});

test("scanning another barcode leaves the code empty and says why", async () => {
  await renderLinkScreen({
    Viewfinder: ({ onScan }) => <Button label="Scan" onPress={() => onScan("5012345678900")} />,
  });
  await pressButton(/Scan the barcode/);

  await pressButton("Scan");

  expect(screen.getByText(/isn’t a kit barcode/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Kit code")).toHaveDisplayValue("");
});

test("the code can be typed when the camera is denied", async () => {
  await renderLinkScreen({ requestPermission: async () => false });
  await pressButton(/Scan the barcode/);
  await screen.findByText(/Camera access is off/);

  await submitCode(KIT_CODE);

  expect(await screen.findByText("First, about you")).toBeOnTheScreen();
});
