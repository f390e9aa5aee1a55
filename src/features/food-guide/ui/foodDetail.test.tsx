import { fireEvent, screen } from "expo-router/testing-library";

import type { Schemas } from "@/shared/api/types";
import { buildFoodScore, buildFoodScores } from "@dev/testing/foodFixtures";
import { pressButton } from "@dev/testing/interactions";
import { buildRecipe } from "@dev/testing/recipeFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";

async function openUrl(
  url: string,
  profile: Partial<Schemas["Profile"]> = {},
  foodScores = buildFoodScores(),
) {
  const backend = createBackend(profile);
  addReport(backend.account, { foodScores });
  backend.server.state.recipes = [
    buildRecipe(1, "Lemony lentils", ["lentils", "lemon"]),
    buildRecipe(2, "Garlicky lentils", ["lentils", "garlic powder"]),
    buildRecipe(3, "Roast broccoli", ["broccoli"]),
  ];
  await renderApp({ ...backend, url });
}

test("a row opens its food, whatever characters the lab's id has", async () => {
  await openUrl("/foods", {}, [buildFoodScore("kiwi", 8.8, { foodId: "fruit/kiwi #1?" })]);

  fireEvent.press(await screen.findByText("Kiwi"));

  expect(await screen.findByLabelText("Score 8.8 out of 10")).toBeOnTheScreen();
});

test("it names the food's allergens to any user", async () => {
  await openUrl("/food/pasta");

  expect(await screen.findByText(/^Gluten and wheat\./)).toBeOnTheScreen();
});

test("it says that an allergy outranks the score", async () => {
  await openUrl("/food/peanut", { allergies: ["peanuts"] });

  expect(await screen.findByText(/^Contains peanuts\..*whatever its score/)).toBeOnTheScreen();
});

test("a food outside the diet is not rated Eat often in its row", async () => {
  await openUrl("/foods", { dietType: "vegan" }, [buildFoodScore("milk", 8.8)]);

  expect(await screen.findByLabelText("Score 8.8 out of 10, with a warning")).toBeOnTheScreen();
});

test("it lists only the suitable recipes that use the food", async () => {
  await openUrl("/food/lentils");

  expect(await screen.findByText("Lemony lentils")).toBeOnTheScreen();
  expect(screen.queryByText(/Garlicky lentils|Roast broccoli/)).toBeNull();
});

test("an avoid food offers a substitute", async () => {
  await openUrl("/food/garlic");

  expect(await screen.findByText("Chives")).toBeOnTheScreen();
});

test("an excluded food is never offered as a substitute", async () => {
  await openUrl("/food/garlic", { excludedFoods: ["chives"] });
  await screen.findByText("Allergens");

  expect(screen.queryByText("Chives")).toBeNull();
});

test("a food that the newest report lacks leads back to the guide", async () => {
  await openUrl("/food/missing");

  await pressButton("Open the food guide");

  expect(screen).toHavePathname("/foods");
});
