import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import type { PlannedMeal } from "@/features/meal-plan/domain/plannedMeal";
import { addIsoDays, toIsoDate } from "@/shared/format/dates";
import type { FakeAccount } from "@dev/fake-server/state";
import { buildFoodScores } from "@dev/testing/foodFixtures";
import { pressButton, pressControl } from "@dev/testing/interactions";
import { buildPlantEntry } from "@dev/testing/journalFixtures";
import { buildMeal, buildRecipes } from "@dev/testing/mealPlanFixtures";
import { buildRecipe } from "@dev/testing/recipeFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";
import { addItem } from "@dev/testing/shoppingScreen";

const today = toIsoDate(new Date());
const tomorrow = addIsoDays(today, 1);
const SOUP = buildRecipe(1, "Tomato soup", ["tomato", "onion", "water"]);
const PASTA = buildRecipe(2, "Garlic pasta", ["pasta", "garlic"]);

function createWeekBackend(meals: PlannedMeal[], profile?: Partial<FakeAccount["profile"]>) {
  const backend = createBackend(profile);
  backend.server.state.recipes = [SOUP, PASTA];
  backend.account.plannedMeals = meals;
  return { ...backend, url: "/week" };
}

function listRecipeIds({ account }: { account: FakeAccount }) {
  return account.plannedMeals.map((meal) => meal.recipeId);
}

test("one tap plans 21 meals before there is a report", async () => {
  const backend = createWeekBackend([]);
  backend.server.state.recipes = [
    ...buildRecipes(1, 14),
    ...buildRecipes(15, 7, { course: "breakfast" }),
  ];
  await renderApp(backend);

  await pressButton("Plan my week");

  await waitFor(() => expect(backend.account.plannedMeals).toHaveLength(21));
});

test("too few suitable recipes leave gaps and say so", async () => {
  await renderApp(createWeekBackend([], { allergies: ["gluten"] }));

  await pressButton("Plan my week");

  expect(await screen.findByText(/Too few recipes suit you to fill 20 meals/)).toBeOnTheScreen();
});

test("a replaced meal keeps its servings", async () => {
  const backend = createWeekBackend([buildMeal(today, SOUP.id, { servings: 5 })]);
  await renderApp(backend);

  await pressButton("Replace dinner");

  await waitFor(() =>
    expect(backend.account.plannedMeals).toEqual([buildMeal(today, PASTA.id, { servings: 5 })]),
  );
});

test("a meal with no suitable replacement stays", async () => {
  await renderApp(createWeekBackend([buildMeal(today, SOUP.id)], { allergies: ["gluten"] }));

  await pressButton("Replace dinner");

  expect(await screen.findByText("No other recipe fits this meal.")).toBeOnTheScreen();
});

test("Undo restores a removed meal", async () => {
  const backend = createWeekBackend([buildMeal(today, SOUP.id)]);
  await renderApp(backend);
  await pressButton(/Tomato soup/);
  await pressButton("Remove from my week");
  await waitFor(() => expect(listRecipeIds(backend)).toEqual([]));

  await pressButton("Undo");

  await waitFor(() => expect(listRecipeIds(backend)).toEqual([SOUP.id]));
});

test("the week's options set the servings of every meal", async () => {
  const backend = createWeekBackend([buildMeal(today, SOUP.id), buildMeal(tomorrow, PASTA.id)]);
  await renderApp(backend);

  await pressButton("Week options");
  await pressButton("More servings");

  await waitFor(() =>
    expect(backend.account.plannedMeals.map((meal) => meal.servings)).toEqual([3, 3]),
  );
});

test("marking a meal as cooked logs its plants", async () => {
  const backend = createWeekBackend([buildMeal(today, SOUP.id)]);
  await renderApp(backend);

  await pressButton(/Tomato soup/);
  await pressButton("Mark as cooked");

  await waitFor(() =>
    expect(backend.account.plantEntries.map((entry) => entry.name)).toEqual(["tomato", "onion"]),
  );
});

test("unmarking a cooked meal keeps a plant that was also picked by hand", async () => {
  const backend = createWeekBackend([buildMeal(today, SOUP.id, { cooked: true })]);
  const pickedEntry = buildPlantEntry(today, "onion");
  backend.account.plantEntries = [pickedEntry, { ...pickedEntry, source: "dinner" }];
  await renderApp(backend);

  await pressControl("checkbox", "Cooked dinner");

  await waitFor(() => expect(backend.account.plantEntries).toEqual([pickedEntry]));
});

test("a stored meal is flagged when an allergy is added", async () => {
  await renderApp(createWeekBackend([buildMeal(today, PASTA.id)], { allergies: ["gluten"] }));

  expect(await screen.findByText("Contains gluten")).toBeOnTheScreen();
});

test("a meal that a new report rules out can be replaced", async () => {
  const backend = createWeekBackend([buildMeal(tomorrow, PASTA.id)]);
  addReport(backend.account, { foodScores: buildFoodScores() });
  await renderApp(backend);

  await pressButton("Replace");

  await waitFor(() => expect(listRecipeIds(backend)).toEqual([SOUP.id]));
});

describe("the shopping list", () => {
  async function addWeekToList() {
    await pressButton("Add this week to my list");
    await screen.findByText(/on your list/);
  }

  function listItemTexts({ account }: { account: FakeAccount }) {
    return account.shoppingItems.map((item) => item.text).sort();
  }

  test("sums a recipe that is on several days, scaled to each day's servings", async () => {
    await renderApp(
      createWeekBackend([buildMeal(today, SOUP.id), buildMeal(tomorrow, SOUP.id, { servings: 8 })]),
    );

    await addWeekToList();
    await pressButton("View list");

    expect(await screen.findAllByText("250 g")).toHaveLength(2);
  });

  test("keeps its amounts when the week is added twice", async () => {
    await renderApp(createWeekBackend([buildMeal(today, SOUP.id)]));

    await addWeekToList();
    await addWeekToList();
    await pressButton("View list");

    expect(await screen.findAllByText("50 g")).toHaveLength(2);
  });

  test("keeps a tick when the same week is added again", async () => {
    await renderApp(createWeekBackend([buildMeal(today, SOUP.id)]));
    await addWeekToList();
    await pressButton("View list");
    fireEvent.press(await screen.findByRole("checkbox", { name: /^Onion/ }));
    act(() => router.back());

    await addWeekToList();

    expect(screen.getByText("2 items on your list, 1 already ticked")).toBeOnTheScreen();
    await pressButton("View list");
    expect(await screen.findByRole("checkbox", { name: /^Onion/ })).toBeChecked();
  });

  test("loses the ingredients of a replaced meal when the week is added again", async () => {
    const backend = createWeekBackend([buildMeal(today, SOUP.id)]);
    await renderApp(backend);
    await addWeekToList();
    await pressButton("Replace dinner");

    await addWeekToList();

    await waitFor(() => expect(listItemTexts(backend)).toEqual(["Garlic", "Pasta"]));
  });

  test("keeps a typed item that a replaced meal also needed", async () => {
    const backend = createWeekBackend([buildMeal(today, SOUP.id)]);
    await renderApp({ ...backend, url: "/shopping" });
    await addItem("Onion");
    act(() => router.replace("/week"));
    await addWeekToList();
    await pressButton("Replace dinner");

    await addWeekToList();

    await waitFor(() => expect(listItemTexts(backend)).toEqual(["Garlic", "Onion", "Pasta"]));
  });

  test("gets nothing from a meal with an allergen", async () => {
    const meals = [buildMeal(today, SOUP.id), buildMeal(tomorrow, PASTA.id)];
    await renderApp(createWeekBackend(meals, { allergies: ["gluten"] }));

    await addWeekToList();

    expect(
      screen.getByText("2 items on your list. 1 meal with a warning left out."),
    ).toBeOnTheScreen();
  });

  test("gets a week that was opened before going offline", async () => {
    const backend = createWeekBackend([buildMeal(today, SOUP.id)]);
    await renderApp(backend);
    await waitFor(() => expect(backend.server.requests).toContain("GET /v1/recipes/1"));
    backend.server.isReachable = false;

    await addWeekToList();

    expect(screen.getByText("2 items on your list")).toBeOnTheScreen();
  });
});

describe("adding from a recipe", () => {
  test("uses the first free dinner", async () => {
    const backend = createWeekBackend([buildMeal(today, SOUP.id)]);
    await renderApp({ ...backend, url: `/week/add?recipeId=${PASTA.id}` });

    await pressButton("Add meal");

    await waitFor(() =>
      expect(backend.account.plannedMeals[1]).toEqual(buildMeal(tomorrow, PASTA.id)),
    );
  });

  test("keeps the servings that were chosen on the recipe", async () => {
    const backend = createWeekBackend([]);
    await renderApp({ ...backend, url: `/recipe/${PASTA.id}` });
    await pressButton("More servings");
    await pressButton("Add to my week");

    await pressButton("Add meal");

    await waitFor(() => expect(backend.account.plannedMeals).toMatchObject([{ servings: 5 }]));
  });

  test("is refused for a recipe with an allergen", async () => {
    const backend = createWeekBackend([], { allergies: ["gluten"] });

    await renderApp({ ...backend, url: `/week/add?recipeId=${PASTA.id}` });

    expect(await screen.findByText(/^Contains gluten/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add meal" })).toBeNull();
  });

  test("says so if the recipe is unknown", async () => {
    await renderApp({ ...createWeekBackend([]), url: "/week/add?recipeId=soup" });

    expect(await screen.findByText(/We couldn’t find it/)).toBeOnTheScreen();
  });
});
