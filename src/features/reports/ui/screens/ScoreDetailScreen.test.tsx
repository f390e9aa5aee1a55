import { screen } from "expo-router/testing-library";

import { buildFoodScore, buildFoodScores } from "@dev/testing/foodFixtures";
import { pressButton } from "@dev/testing/interactions";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport, buildScores } from "@dev/testing/reportFixtures";

function createBackendWithTwoReports() {
  const backend = createBackend();
  addReport(backend.account, {
    issuedAt: "2026-03-12T12:00:00Z",
    scores: buildScores({ microbiome_diversity: [58, "moderate"], sugar_index: [84, "low"] }),
    foodScores: [buildFoodScore("garlic", 9.9)],
  });
  addReport(backend.account, { foodScores: buildFoodScores() });
  return backend;
}

test("a score card opens the score of the selected report", async () => {
  await renderApp({ ...createBackendWithTwoReports(), url: "/report?reportId=report-1" });

  await pressButton(/^Microbiome Diversity/);

  expect(
    await screen.findByRole("img", { name: "Microbiome Diversity, 58 of 100, Moderate" }),
  ).toBeOnTheScreen();
});

test("one report has no history", async () => {
  const backend = createBackend();
  addReport(backend.account);
  await renderApp({ ...backend, url: "/scores/sugar_index" });

  await screen.findByRole("heading", { name: "What it means" });

  expect(screen.queryByText("Your history")).toBeNull();
});

test("the history chart has a text equivalent", async () => {
  await renderApp({ ...createBackendWithTwoReports(), url: "/scores/microbiome_diversity" });

  const name = "History chart: 58 on 12 March 2026, 74 on 12 September 2026";
  expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
});

test.each([
  ["microbiome_diversity", "Up 16 since March 2026"],
  ["sugar_index", "About the same as in March 2026"],
])("the change of %s reads “%s”", async (key, expectedText) => {
  await renderApp({ ...createBackendWithTwoReports(), url: `/scores/${key}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("Gluten Sensitivity says not to stop eating gluten before a coeliac test", async () => {
  await renderApp({ ...createBackendWithTwoReports(), url: "/scores/gluten_sensitivity" });

  expect(
    await screen.findByText(/Do not stop eating gluten before a coeliac test/),
  ).toBeOnTheScreen();
});

test("fitting foods leave out the user's allergen", async () => {
  const backend = createBackendWithTwoReports();
  backend.account.profile.allergies = ["peanuts"];

  await renderApp({ ...backend, url: "/scores/protein_metabolism" });

  expect(await screen.findByRole("button", { name: "Lentils" })).toBeOnTheScreen();
  expect(screen.queryByText("Peanut")).toBeNull();
});

test("fitting foods follow the newest report while an earlier one is shown", async () => {
  await renderApp({
    ...createBackendWithTwoReports(),
    url: "/scores/microbiome_diversity?reportId=report-1",
  });

  expect(await screen.findByRole("button", { name: "Lentils" })).toBeOnTheScreen();
  expect(screen.queryByText("Garlic")).toBeNull();
});

test("an unknown score leads to the report", async () => {
  await renderApp({ ...createBackendWithTwoReports(), url: "/scores/constructor" });

  expect(await screen.findByRole("heading", { name: "Your report" })).toBeOnTheScreen();
});
