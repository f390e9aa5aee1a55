import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildFoodScores } from "@dev/testing/foodFixtures";
import { buildRecipe } from "@dev/testing/recipeFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";

import * as rankedCatalog from "../domain/rankedCatalog";

function createRecipeBackend(profile?: Parameters<typeof createBackend>[0]) {
  const backend = createBackend(profile);
  backend.server.state.recipes = [
    buildRecipe(1, "Dal", ["lentils", "onion"], { cuisine: ["Indian"] }),
    buildRecipe(2, "Rice pudding", ["rice", "milk"]),
    buildRecipe(3, "Bruschetta", ["tomato", "garlic"]),
  ];
  return { ...backend, url: "/recipes" };
}

function createScoredBackend() {
  const backend = createRecipeBackend();
  addReport(backend.account, { foodScores: buildFoodScores() });
  return backend;
}

async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Search dishes or ingredients"), text);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test("the list says how many recipes are hidden and why", async () => {
  await renderApp(createScoredBackend());

  expect(await screen.findByText("1 recipe hidden for foods to avoid")).toBeOnTheScreen();
  expect(screen.queryByText("Bruschetta")).not.toBeOnTheScreen();
});

test("Show all lists a hidden recipe with a badge that names the cause", async () => {
  await renderApp(createScoredBackend());

  fireEvent.press(await screen.findByRole("checkbox", { name: "Show all" }));

  expect(await screen.findByText("Avoid: garlic")).toBeOnTheScreen();
});

test("Show all does not call an unsuitable recipe the best match", async () => {
  await renderApp(createScoredBackend());
  await searchFor("Bruschetta");

  fireEvent.press(await screen.findByRole("checkbox", { name: "Show all" }));

  expect(await screen.findByText("None suit you · closest titles first")).toBeOnTheScreen();
});

test("without a report, recipes are listed and allergies still apply", async () => {
  await renderApp(createRecipeBackend({ allergies: ["milk"] }));

  expect(await screen.findByText("Bruschetta")).toBeOnTheScreen();
  expect(screen.getByText("Your results will appear here")).toBeOnTheScreen();
  expect(screen.queryByText("Rice pudding")).not.toBeOnTheScreen();
});

test("without a report, a recipe outside the diet is hidden", async () => {
  await renderApp(createRecipeBackend({ dietType: "vegan" }));

  expect(await screen.findByText("1 recipe hidden for your diet")).toBeOnTheScreen();
  expect(screen.queryByText("Rice pudding")).not.toBeOnTheScreen();
});

test("a recipe with an allergen is rated Avoid whatever its score", async () => {
  const backend = createScoredBackend();
  backend.account.profile.excludedFoods = ["lentils"];
  await renderApp(backend);

  fireEvent.press(await screen.findByRole("checkbox", { name: "Show all" }));

  expect(await screen.findByLabelText("Score 8.0 out of 10, Avoid")).toBeOnTheScreen();
});

test("a well-scored recipe with an avoid food is not rated Eat often", async () => {
  const backend = createScoredBackend();
  const ingredientNames = ["lentils", "broccoli", "chives", "garlic"];
  backend.server.state.recipes = [buildRecipe(1, "Green dal", ingredientNames)];
  await renderApp(backend);

  fireEvent.press(await screen.findByRole("checkbox", { name: "Show all" }));

  expect(await screen.findByLabelText(/^Score 7.\d out of 10, with a warning$/)).toBeOnTheScreen();
});

test("choosing a cuisine narrows the list", async () => {
  await renderApp(createScoredBackend());
  await screen.findByText("Rice pudding");

  fireEvent.press(screen.getByRole("button", { name: "Cuisine" }));
  fireEvent.press(screen.getByRole("radio", { name: "Indian, 1 recipe" }));

  expect(screen.getByText("Dal")).toBeOnTheScreen();
  expect(screen.queryByText("Rice pudding")).not.toBeOnTheScreen();
});

test("a search whose matches are all hidden says so", async () => {
  await renderApp(createScoredBackend());

  await searchFor("garlic");

  expect(await screen.findByText("1 recipe is hidden")).toBeOnTheScreen();
});

test("a search whose matches lie outside the cuisine says so", async () => {
  await renderApp(createScoredBackend());
  await screen.findByText("Dal");
  fireEvent.press(screen.getByRole("button", { name: "Cuisine" }));
  fireEvent.press(screen.getByRole("radio", { name: "Indian, 1 recipe" }));

  await searchFor("rice");

  expect(await screen.findByText("Your filters hide 1 recipe.")).toBeOnTheScreen();
});

test("a slow earlier search does not replace a later one", async () => {
  const backend = createScoredBackend();
  const fetch = async (request: Request) => {
    const delayMs = request.url.endsWith("query=rice") ? 3_000 : 0;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return backend.server.fetch(request);
  };
  await renderApp({ ...backend, services: { fetch } });

  await searchFor("rice");
  await searchFor("lentils");
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText("Dal")).toBeOnTheScreen();
  expect(screen.queryByText("Rice pudding")).not.toBeOnTheScreen();
});

test("a search that failed without a connection can be retried", async () => {
  const backend = createScoredBackend();
  await renderApp(backend);
  await screen.findByText("Dal");
  backend.server.isReachable = false;
  await searchFor("rice");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  backend.server.isReachable = true;

  fireEvent.press(retryButton);

  expect(await screen.findByText("1 suits you")).toBeOnTheScreen();
});

test("the catalog is listed after a restart without a connection", async () => {
  const backend = createScoredBackend();
  const { unmount } = await renderApp(backend);
  await screen.findByText("Dal");
  unmount();
  backend.server.isReachable = false;

  await renderApp(backend);

  expect(await screen.findByText("Dal")).toBeOnTheScreen();
});

test("a catalog that never loaded offers Retry", async () => {
  const backend = createScoredBackend();
  backend.server.isReachable = false;

  await renderApp(backend);

  expect(await screen.findByText("That didn’t load")).toBeOnTheScreen();
});

test("Home's suggestions and the Recipes tab share one ranking", async () => {
  const rankCatalog = jest.spyOn(rankedCatalog, "rankCatalog");
  await renderApp({ ...createScoredBackend(), url: "/" });
  await screen.findByText("Dal");

  fireEvent.press(screen.getByRole("button", { name: "All recipes" }));
  await searchFor("rice");

  await screen.findByText("1 suits you");
  expect(rankCatalog).toHaveBeenCalledTimes(1);
});
