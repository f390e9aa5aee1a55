import { fireEvent, screen } from "expo-router/testing-library";

import type { Kit } from "@/features/kits/domain/kit";
import { formatDate } from "@/shared/format/dates";
import { pressButton } from "@dev/testing/interactions";
import { buildKit, buildSentKit, getPastDate, KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";

async function renderHome(...kits: Kit[]) {
  const backend = createBackend({ displayName: "Maya" });
  backend.account.kits = kits;
  return { ...backend, ...(await renderApp(backend)) };
}

async function renderHomeWithReport() {
  const backend = createBackend();
  const report = addReport(backend.account, { issuedAt: "2020-09-12T12:00:00Z" });
  addReport(backend.account, { kitCode: "SAMPLE001D" });
  backend.account.kits = [buildSentKit(30, { status: "report_ready", reportId: report.id })];
  await renderApp(backend);
}

test("the header greets the user by name", async () => {
  await renderHome();

  expect(await screen.findByRole("heading", { name: "Hello, Maya" })).toBeOnTheScreen();
});

test("with no kit, Home leads to linking one", async () => {
  await renderHome();

  await pressButton("Link your kit");

  expect(screen).toHavePathname("/kits/link");
});

test("a card shows the status, the days since sending and the expected date", async () => {
  await renderHome(buildSentKit(19, { status: "analysing" }));

  const card = await screen.findByRole("button", { name: /Results expected/ });

  expect(card).toHaveTextContent(/Analysing/);
  expect(card).toHaveTextContent(/Sent 19 days ago/);
  expect(card).toHaveTextContent(formatDate(getPastDate(-9)), { exact: false });
});

test("a card still counts from the sent date once the lab has received the kit", async () => {
  await renderHome(buildSentKit(9, { status: "received", receivedOn: getPastDate(5) }));

  expect(await screen.findByText("Sent 9 days ago")).toBeOnTheScreen();
});

test("on day 29 a card says that it is taking longer than usual", async () => {
  await renderHome(buildSentKit(29));

  expect(await screen.findByText("Taking longer than usual")).toBeOnTheScreen();
});

test("a kit at the lab asks for its missing questionnaire", async () => {
  await renderHome(buildKit({ status: "received", receivedOn: getPastDate(1) }));

  expect(await screen.findByText("The lab needs your questionnaire")).toBeOnTheScreen();
});

test("each kit has a card", async () => {
  await renderHome(buildKit(), buildSentKit(3, { code: "SAMPLE001D" }));

  expect(await screen.findAllByText(/^Kit [0-9A-Z]{10}$/)).toHaveLength(2);
});

test("a card opens its kit", async () => {
  await renderHome(buildKit());

  await pressButton(/Answer the questionnaire/);

  expect(screen).toHavePathname(`/kits/${KIT_CODE}`);
});

test("a card with a report opens that report", async () => {
  await renderHomeWithReport();

  await pressButton("View report");

  expect(screen).toHavePathnameWithParams("/report?reportId=report-1");
});

test("a card with a report summarises that report", async () => {
  await renderHomeWithReport();

  const summary = await screen.findByRole("button", { name: /12 September 2020/ });

  expect(summary).toHaveTextContent(/Microbiome Age: 36\syears/);
  expect(summary).toHaveTextContent(/8 good.*5 moderate.*2 low/);
});

test("the summary of a report opens that report", async () => {
  await renderHomeWithReport();

  fireEvent.press(await screen.findByRole("button", { name: /12 September 2020/ }));

  expect(screen).toHavePathnameWithParams("/report?reportId=report-1");
});

test("the stored kits are shown when the server is unreachable", async () => {
  const { server, unmount } = await renderHome(buildSentKit(3));
  await screen.findByText("Sent 3 days ago");
  await jest.advanceTimersByTimeAsync(0);
  unmount();
  server.isReachable = false;

  await renderApp({ server });

  expect(await screen.findByText("Sent 3 days ago")).toBeOnTheScreen();
});

test("kits that cannot be loaded show the error state, and Retry loads them", async () => {
  const backend = createBackend();
  backend.server.isReachable = false;
  await renderApp(backend);
  await screen.findByRole("heading", { name: "That didn’t load" }, { timeout: 5_000 });
  backend.server.isReachable = true;

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Link your kit" })).toBeOnTheScreen();
});
