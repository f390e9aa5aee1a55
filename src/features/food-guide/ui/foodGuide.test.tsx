import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import type { Schemas } from "@/shared/api/types";
import { buildFoodScore, buildFoodScores } from "@dev/testing/foodFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";

async function openGuide(
  profile: Partial<Schemas["Profile"]> = {},
  foodScores = buildFoodScores(),
) {
  const backend = createBackend(profile);
  addReport(backend.account, { foodScores });
  const app = await renderApp({ ...backend, url: "/foods" });
  await screen.findByLabelText("Search foods");
  return { ...backend, ...app };
}

function listFoodNames() {
  return screen
    .getAllByLabelText(/^Add .+ to list$/)
    .map(({ props }) => props.accessibilityLabel.replace(/^Add | to list$/g, ""));
}

const search = (text: string) => fireEvent.changeText(screen.getByLabelText("Search foods"), text);
const openGroup = (name: RegExp) => fireEvent.press(screen.getByRole("tab", { name }));
const chooseCategory = (name: string) => fireEvent.press(screen.getByRole("radio", { name }));

test("without a report, it says that results will appear", async () => {
  await renderApp({ ...createBackend(), url: "/foods" });

  expect(await screen.findByText("Your results will appear here")).toBeOnTheScreen();
});

test("it opens on the best foods", async () => {
  await openGuide();

  expect(listFoodNames().slice(0, 3)).toEqual(["Lentils", "Broccoli", "Kiwi"]);
});

test("it follows the newest report", async () => {
  const backend = createBackend();
  addReport(backend.account, { foodScores: [buildFoodScore("kiwi", 9)] });
  addReport(backend.account, { foodScores: [buildFoodScore("lemon", 9)] });
  await renderApp({ ...backend, url: "/foods" });
  await screen.findByLabelText("Search foods");

  expect(listFoodNames()).toEqual(["Lemon"]);
});

test("Avoid lists allergies first, whatever their score, and then the lowest score", async () => {
  await openGuide({ allergies: ["peanuts"], excludedFoods: ["kiwi"] });

  openGroup(/Avoid/);

  expect(listFoodNames()).toEqual(["Peanut", "Kiwi", "Garlic", "Sugar"]);
  expect(screen.getByText("Contains peanuts")).toBeOnTheScreen();
});

test("a food outside the diet is labelled and listed last", async () => {
  await openGuide({ dietType: "vegan" }, [buildFoodScore("salmon", 9), buildFoodScore("kiwi", 8)]);

  expect(listFoodNames()).toEqual(["Kiwi", "Salmon"]);
  expect(screen.getByText("Not vegan")).toBeOnTheScreen();
});

test("a food that the reference lacks is marked for a user with allergies", async () => {
  await openGuide({ allergies: ["milk"] }, [buildFoodScore("protein bar", 9)]);

  expect(screen.getByText("Contents not checked")).toBeOnTheScreen();
});

test("search finds a food in another group", async () => {
  await openGuide();

  search("garl");

  expect(listFoodNames()).toEqual(["Garlic"]);
  expect(screen.getByRole("heading", { name: "Avoid (1)" })).toBeOnTheScreen();
});

test("search knows the reference's aliases", async () => {
  await openGuide();

  search("eggplant");

  expect(listFoodNames()).toEqual(["Aubergine"]);
});

test("a category narrows the list", async () => {
  await openGuide();

  chooseCategory("Fruit");

  expect(listFoodNames()).toEqual(["Kiwi", "Lemon"]);
});

test("a search says when the category hides its matches", async () => {
  await openGuide();
  chooseCategory("Fruit");

  search("garlic");

  expect(screen.getByText("The category filter hides 1 match.")).toBeOnTheScreen();
});

test("the add button puts a food on the shopping list", async () => {
  const { account } = await openGuide();

  fireEvent.press(screen.getByLabelText("Add Lentils to list"));

  await waitFor(() => expect(account.shoppingItems).toMatchObject([{ foodId: "lentils" }]));
});

test("a second press takes the food off the list", async () => {
  await openGuide();
  fireEvent.press(screen.getByLabelText("Add Lentils to list"));

  fireEvent.press(await screen.findByLabelText("Remove Lentils from list"));

  expect(await screen.findByLabelText("Add Lentils to list")).toBeOnTheScreen();
});

test("allergy flags remain after a restart without a connection", async () => {
  const { server, services, unmount } = await openGuide({ allergies: ["peanuts"] });
  // The cache is written from a timer, which fake timers hold back.
  await act(() => jest.advanceTimersByTimeAsync(10));
  unmount();
  server.isReachable = false;
  await renderApp({ server, url: "/foods", services });
  await screen.findByLabelText("Search foods");

  openGroup(/Avoid/);

  expect(screen.getByText("Contains peanuts")).toBeOnTheScreen();
});

test("Retry loads the guide after a failure", async () => {
  const backend = createBackend();
  addReport(backend.account, { foodScores: buildFoodScores() });
  backend.server.isReachable = false;
  await renderApp({ ...backend, url: "/foods" });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  backend.server.isReachable = true;

  fireEvent.press(retryButton);

  expect(await screen.findByText("Lentils")).toBeOnTheScreen();
});
