import { screen } from "expo-router/testing-library";

import type { Schemas } from "@/shared/api/types";
import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";

const SUPPLEMENTS = [
  { type: "prebiotic", name: "Inulin", reason: "Feeds bifidobacteria." },
  { type: "prebiotic", name: "Soya fibre", reason: "A gentle fibre." },
  { type: "probiotic", name: "Lactobacillus casei", reason: "Grown on milk." },
] as const;

async function openSupplements(profile: Partial<Schemas["Profile"]> = {}) {
  const backend = createBackend(profile);
  addReport(backend.account, { supplements: [...SUPPLEMENTS] });
  await renderApp({ ...backend, url: "/supplements" });
  await screen.findByText("Inulin");
}

test("it shows each reason and the advisory", async () => {
  await openSupplements();

  expect(screen.getByText("Feeds bifidobacteria.")).toBeOnTheScreen();
  expect(screen.getByText(HEALTH_ADVISORY)).toBeOnTheScreen();
});

test("it flags an allergen in a name", async () => {
  await openSupplements({ allergies: ["soy"] });

  expect(screen.getByText("Contains soy")).toBeOnTheScreen();
});

test("it flags an allergen in a reason", async () => {
  await openSupplements({ allergies: ["milk"] });

  expect(screen.getByText("May contain milk")).toBeOnTheScreen();
});

test("it tells a user with an excluded food to check labels", async () => {
  await openSupplements({ excludedFoods: ["kiwi"] });

  expect(screen.getByText(/check every label/)).toBeOnTheScreen();
});

test("it has no label note for a user without allergies", async () => {
  await openSupplements();

  expect(screen.queryByText(/check every label/)).toBeNull();
});

test("without a report, it says that results will appear", async () => {
  await renderApp({ ...createBackend(), url: "/supplements" });

  expect(await screen.findByText("Your results will appear here")).toBeOnTheScreen();
});
