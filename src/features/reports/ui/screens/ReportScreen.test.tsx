import { onlineManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { buildFoodScore } from "@dev/testing/foodFixtures";
import { pressButton } from "@dev/testing/interactions";
import { buildSentKit } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport, buildScores } from "@dev/testing/reportFixtures";

const SCORE_CARD_NAME = /, \d+ (of 100|years), (Good|Moderate|Low)/;
const EARLIER_REPORT = {
  issuedAt: "2026-03-12T12:00:00Z",
  scores: buildScores({ sugar_index: [35, "good"] }),
};

function createBackendWithReport() {
  const backend = createBackend();
  addReport(backend.account);
  return backend;
}

function createBackendWithTwoReports() {
  const backend = createBackend();
  addReport(backend.account, EARLIER_REPORT);
  addReport(backend.account);
  return backend;
}

test("without a kit the empty state offers to link one", async () => {
  await renderApp({ ...createBackend(), url: "/report" });

  expect(await screen.findByRole("button", { name: "Link your kit" })).toBeOnTheScreen();
  expect(screen.getByText("Your results will appear here")).toBeOnTheScreen();
});

test("with a sent kit the empty state gives the expected date", async () => {
  const backend = createBackend();
  backend.account.kits.push(buildSentKit(2));

  await renderApp({ ...backend, url: "/report" });

  expect(await screen.findByText(/We expect your report around \d+ \w+/)).toBeOnTheScreen();
});

test("all 15 scores are shown with their bands", async () => {
  await renderApp({ ...createBackendWithReport(), url: "/report" });

  expect(await screen.findAllByRole("button", { name: SCORE_CARD_NAME })).toHaveLength(15);
});

test("Microbiome Age is compared with the age at sampling", async () => {
  await renderApp({ ...createBackendWithReport(), url: "/report" });

  expect(await screen.findByText(/2 years above your age at sampling, 34/)).toBeOnTheScreen();
});

test("Similar Profiles shows the similarity with the advisory", async () => {
  await renderApp({ ...createBackendWithReport(), url: "/report" });

  expect(await screen.findByText("34% similar")).toBeOnTheScreen();
  expect(screen.getByText(/^Similarity is not risk/)).toBeOnTheScreen();
  expect(screen.getByText(HEALTH_ADVISORY)).toBeOnTheScreen();
});

test("the report states the limits of the evidence", async () => {
  await renderApp({ ...createBackendWithReport(), url: "/report" });

  expect(await screen.findByText(/evidence for gut microbiome tests is limited/)).toBeOnTheScreen();
  expect(screen.getByText(/Results vary between samples/)).toBeOnTheScreen();
});

test("one report has no picker", async () => {
  await renderApp({ ...createBackendWithReport(), url: "/report" });

  await screen.findByText("12 September 2026");

  expect(screen.queryByRole("button", { name: /choose another report/ })).toBeNull();
});

test("the picker switches to an earlier report", async () => {
  await renderApp({ ...createBackendWithTwoReports(), url: "/report" });

  await pressButton(/choose another report/);
  fireEvent.press(screen.getByRole("radio", { name: /12 March 2026/ }));

  expect(await screen.findByRole("button", { name: /^Sugar Index, 35 of/ })).toBeOnTheScreen();
});

test("the picker switches back to the newest report", async () => {
  await renderApp({ ...createBackendWithTwoReports(), url: "/report?reportId=report-1" });

  await pressButton(/choose another report/);
  fireEvent.press(screen.getByRole("radio", { name: /12 September 2026/ }));

  expect(await screen.findByRole("button", { name: /^Sugar Index, 80 of/ })).toBeOnTheScreen();
});

test("the Food guide follows the newest report while an earlier one is selected", async () => {
  const backend = createBackend();
  addReport(backend.account, { ...EARLIER_REPORT, foodScores: [buildFoodScore("kiwi", 9)] });
  addReport(backend.account, { foodScores: [buildFoodScore("lentils", 9)] });
  await renderApp({ ...backend, url: "/report?reportId=report-1" });
  await screen.findByText("12 March 2026");

  fireEvent.press(screen.getByRole("tab", { name: "Food guide" }));

  expect(await screen.findByText("Lentils")).toBeOnTheScreen();
  expect(screen.queryByText("Kiwi")).toBeNull();
});

test("a reportId that the cached list lacks is fetched", async () => {
  const backend = createBackendWithReport();
  await renderApp({ ...backend, url: "/report" });
  await screen.findByText("12 September 2026");
  const { id } = addReport(backend.account, { issuedAt: "2026-12-01T12:00:00Z" });

  act(() => router.navigate({ pathname: "/report", params: { reportId: id } }));

  expect(screen.queryByText("12 September 2026")).toBeNull();
  expect(await screen.findByText("1 December 2026")).toBeOnTheScreen();
});

test("a reportId that the server lacks falls back to the newest report and says so", async () => {
  await renderApp({ ...createBackendWithReport(), url: "/report?reportId=missing" });

  expect(await screen.findByText(/We couldn’t load that report/)).toBeOnTheScreen();
  expect(screen.getByText("12 September 2026")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const backend = createBackendWithReport();
  backend.server.isReachable = false;
  await renderApp({ ...backend, url: "/report" });
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  backend.server.isReachable = true;
  fireEvent.press(retryButton);

  expect(await screen.findByText("12 September 2026")).toBeOnTheScreen();
});

test("the report is readable after a restart with no connection", async () => {
  const backend = createBackendWithReport();
  const { unmount } = await renderApp({ ...backend, url: "/report" });
  await screen.findByText("12 September 2026");
  await act(() => jest.advanceTimersByTimeAsync(100));
  unmount();
  backend.server.isReachable = false;

  await renderApp({ ...backend, url: "/report" });
  act(() => onlineManager.setOnline(false));

  expect(await screen.findAllByRole("button", { name: SCORE_CARD_NAME })).toHaveLength(15);
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});
