import { fireEvent, screen } from "expo-router/testing-library";

import { buildFoodScore } from "@dev/testing/foodFixtures";
import { pressButton } from "@dev/testing/interactions";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport, buildScores } from "@dev/testing/reportFixtures";

function createBackendWithEarlierReport(earlierReport: Parameters<typeof addReport>[1]) {
  const backend = createBackend();
  addReport(backend.account, { issuedAt: "2026-03-12T12:00:00Z", ...earlierReport });
  addReport(backend.account, { foodScores: [buildFoodScore("garlic", 2.4)] });
  return backend;
}

test("the report leads to the scores that moved", async () => {
  const scores = buildScores({ sugar_index: [55, "moderate"] });
  await renderApp({ ...createBackendWithEarlierReport({ scores }), url: "/report" });

  await pressButton(/What changed/);

  expect(await screen.findByRole("heading", { name: "Moved the worse way" })).toBeOnTheScreen();
  expect(screen.getByText("From 55 to 80 · Up 25")).toBeOnTheScreen();
});

test("a small rise into a better band is not called progress", async () => {
  const scores = buildScores({ microbiome_diversity: [68, "moderate"] });

  await renderApp({ ...createBackendWithEarlierReport({ scores }), url: "/changes" });

  expect(await screen.findByText("From 68 to 74")).toBeOnTheScreen();
  expect(screen.queryByText("Moved the better way")).toBeNull();
});

test("a change of the lab's model is stated", async () => {
  await renderApp({ ...createBackendWithEarlierReport({ modelVersion: "1.8" }), url: "/changes" });

  expect(await screen.findByText(/model changed from version 1.8 to 2.1/)).toBeOnTheScreen();
});

test("a food that changed group is listed under its new group", async () => {
  const foodScores = [buildFoodScore("garlic", 7.5)];
  await renderApp({ ...createBackendWithEarlierReport({ foodScores }), url: "/changes" });

  fireEvent.press(await screen.findByRole("tab", { name: "Foods" }));

  expect(await screen.findByRole("heading", { name: "Moved to Avoid" })).toBeOnTheScreen();
  expect(screen.getByText("Was 7.5, Eat often")).toBeOnTheScreen();
});

test("the first report has nothing to compare", async () => {
  await renderApp({ ...createBackendWithEarlierReport({}), url: "/changes?reportId=report-1" });

  expect(await screen.findByText("Nothing to compare yet")).toBeOnTheScreen();
});
