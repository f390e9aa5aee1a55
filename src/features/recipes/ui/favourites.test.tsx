import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { buildRecipe } from "@dev/testing/recipeFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

const ADDED_AT = "2027-01-01T12:00:00Z";

function createRecipeBackend() {
  const backend = createBackend();
  backend.server.state.recipes = [
    buildRecipe(1, "Dal", ["lentils"], { steps: ["Simmer the lentils."] }),
  ];
  return { ...backend, url: "/recipes" };
}

const findHeart = () => screen.findByRole("checkbox", { name: "Favourite Dal" });

test("Favourites with none saved says how to add one", async () => {
  await renderApp(createRecipeBackend());

  fireEvent.press(await screen.findByRole("checkbox", { name: "Favourites only" }));

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

test("pressing a full heart removes the favourite on the server", async () => {
  const backend = createRecipeBackend();
  backend.account.favourites = [{ recipeId: 1, addedAt: ADDED_AT }];
  await renderApp(backend);

  fireEvent.press(await screen.findByRole("checkbox", { name: "Favourite Dal", checked: true }));

  await waitFor(() => expect(backend.account.favourites).toEqual([]));
});

test("a favourite added offline shows at once", async () => {
  const backend = createRecipeBackend();
  await renderApp(backend);
  const heart = await findHeart();
  backend.server.isReachable = false;

  fireEvent.press(heart);

  expect(await findHeart()).toBeChecked();
});

test("a favourite added offline reaches the server after a restart", async () => {
  const backend = createRecipeBackend();
  const { unmount } = await renderApp(backend);
  const heart = await findHeart();
  backend.server.isReachable = false;
  fireEvent.press(heart);
  await act(() => jest.advanceTimersByTimeAsync(100));
  unmount();
  backend.server.isReachable = true;

  await renderApp(backend);

  await waitFor(() => expect(backend.account.favourites).toMatchObject([{ recipeId: 1 }]));
});

test("a favourite that was never opened is readable offline after a restart", async () => {
  const backend = createRecipeBackend();
  const { unmount } = await renderApp(backend);
  fireEvent.press(await findHeart());
  await act(() => jest.advanceTimersByTimeAsync(100));
  unmount();
  backend.server.isReachable = false;

  await renderApp({ ...backend, url: "/recipe/1" });

  expect(await screen.findByText("Lentils")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Steps" }));
  expect(screen.getByText("Simmer the lentils.")).toBeOnTheScreen();
});

test("an archived favourite still opens", async () => {
  const backend = createRecipeBackend();
  backend.server.state.archivedRecipes = [buildRecipe(2, "Risotto", ["rice"])];
  backend.account.favourites = [{ recipeId: 2, addedAt: ADDED_AT }];
  await renderApp(backend);

  fireEvent.press(await screen.findByRole("checkbox", { name: "Favourites only" }));
  fireEvent.press(await screen.findByText("Risotto"));

  expect(await screen.findByRole("heading", { name: "Risotto" })).toBeOnTheScreen();
});
