import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";

import { SCORE_DEFINITIONS } from "@/features/reports/domain/scoreDefinitions";
import { createDevicePushGateway } from "@/shared/services/devicePushGateway";
import { resetDevice, tapNotification } from "@dev/testing/expoNotificationsMock";
import { pressButton } from "@dev/testing/interactions";
import { KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";
import { signInWithCode } from "@dev/testing/signIn";

jest.mock("expo-notifications", () => jest.requireActual("@dev/testing/expoNotificationsMock"));

beforeEach(resetDevice);

function launchApp(options: Parameters<typeof renderApp>[0]) {
  return renderApp({ ...options, services: { pushGateway: createDevicePushGateway() } });
}

async function tapReportNotification() {
  await act(async () => tapNotification("notification-1", { kitCode: KIT_CODE }));
}

async function expectOpenReport(reportId: string) {
  await waitFor(() => expect(screen).toHavePathnameWithParams(`/report?reportId=${reportId}`));
}

test("a tap opens the new report with all 15 scores and the similar profiles", async () => {
  const backend = createBackend();
  await launchApp(backend);
  addReport(backend.account);

  await tapReportNotification();

  expect(await screen.findByText("Irritable bowel syndrome")).toBeOnTheScreen();
  const scoreNames = Object.values(SCORE_DEFINITIONS).map(({ name }) => name);
  expect(scoreNames.filter((name) => screen.queryByText(name))).toHaveLength(15);
});

test("a tap opens that kit's report when a newer one exists", async () => {
  const backend = createBackend();
  const report = addReport(backend.account);
  addReport(backend.account, { kitCode: "SAMPLE001D" });
  await launchApp(backend);

  await tapReportNotification();

  await expectOpenReport(report.id);
});

test("a tap opens the report from a screen above the tabs", async () => {
  const backend = createBackend();
  const report = addReport(backend.account);
  await launchApp(backend);
  act(() => router.push("/settings"));
  act(() => router.push("/settings/password"));

  await tapReportNotification();

  await expectOpenReport(report.id);
});

test("a tap that launches the app opens the report", async () => {
  const backend = createBackend();
  const report = addReport(backend.account);
  await tapReportNotification();

  await launchApp(backend);

  await expectOpenReport(report.id);
});

test("a handled tap does not open the report at the next launch", async () => {
  const backend = createBackend();
  const report = addReport(backend.account);
  await tapReportNotification();
  const firstLaunch = await launchApp(backend);
  await expectOpenReport(report.id);
  firstLaunch.unmount();

  await launchApp(backend);
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen).toHavePathname("/");
});

test("a tap while signed out opens the report after sign-in", async () => {
  const { server, account } = createBackend();
  const report = addReport(account);
  await tapReportNotification();
  await launchApp({ server });

  await signInWithCode(server, account.profile.email);

  await expectOpenReport(report.id);
});

test("a tap for another user's kit opens no report", async () => {
  const backend = createBackend();
  addReport(backend.account, { kitCode: "SAMPLE001D" });
  await launchApp(backend);

  await tapReportNotification();

  expect(await screen.findByText("That report isn’t in this account.")).toBeOnTheScreen();
  expect(screen).toHavePathname("/");
});

test("a tap without a connection can be retried", async () => {
  const backend = createBackend();
  await launchApp(backend);
  await screen.findByRole("button", { name: "Link your kit" });
  const report = addReport(backend.account);
  backend.server.isReachable = false;
  await tapReportNotification();
  backend.server.isReachable = true;

  await pressButton("Retry");

  await expectOpenReport(report.id);
});
