import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { addIsoDays, toIsoDate } from "@/shared/format/dates";
import { buildIngredient, INGREDIENTS } from "@dev/testing/foodFixtures";
import { buildPlantEntry } from "@dev/testing/journalFixtures";
import { buildSentKit } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

const today = toIsoDate(new Date());
const url = "/journal/plants";

test("a picked plant is logged for today", async () => {
  const backend = createBackend();
  await renderApp({ ...backend, url });

  fireEvent.press(await screen.findByRole("checkbox", { name: "Onion" }));

  await waitFor(() =>
    expect(backend.account.plantEntries).toEqual([buildPlantEntry(today, "onion")]),
  );
});

test("a second food of one species does not raise the count", async () => {
  const backend = createBackend();
  const kale = buildIngredient("kale", "Vegetables", { plantSpecies: "Brassica oleracea" });
  backend.server.state.ingredients = [...INGREDIENTS, kale];
  await renderApp({ ...backend, url });

  fireEvent.press(await screen.findByRole("checkbox", { name: "Broccoli" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Kale" }));

  expect(await screen.findByText(/Kale and broccoli come from the same plant/)).toBeOnTheScreen();
  expect(screen.getByText("1 different plant")).toBeOnTheScreen();
});

test("unpicking a plant removes it from its own week only", async () => {
  const backend = createBackend();
  const lastWeekEntry = buildPlantEntry(addIsoDays(today, -7), "onion");
  backend.account.plantEntries.push(lastWeekEntry, buildPlantEntry(today, "onion"));
  await renderApp({ ...backend, url });
  fireEvent.press(await screen.findByRole("tab", { name: "Logged" }));

  fireEvent.press(await screen.findByRole("checkbox", { name: "Onion" }));

  await waitFor(() => expect(backend.account.plantEntries).toEqual([lastWeekEntry]));
});

test("an allergen or excluded food is not suggested, even one logged earlier", async () => {
  const backend = createBackend({ allergies: ["peanuts"], excludedFoods: ["kiwi"] });
  backend.account.plantEntries.push(
    ...["peanut", "kiwi", "lemon"].map((name) => buildPlantEntry(addIsoDays(today, -7), name)),
  );

  await renderApp({ ...backend, url });

  await screen.findByRole("heading", { name: "Your usual plants" });
  expect(screen.queryAllByRole("checkbox", { name: /Peanut|Kiwi/ })).toEqual([]);
});

test("a search for an allergen says why it shows nothing", async () => {
  await renderApp({ ...createBackend({ allergies: ["peanuts"] }), url });

  fireEvent.changeText(await screen.findByLabelText("Search plants"), "Peanuts");

  expect(await screen.findByText(/hidden because of your allergies/)).toBeOnTheScreen();
});

test("a search finds a plant by its alias", async () => {
  await renderApp({ ...createBackend(), url });

  fireEvent.changeText(await screen.findByLabelText("Search plants"), " eggpl");

  await screen.findByRole("heading", { name: "Matches" });
  expect(screen.getByRole("checkbox")).toHaveAccessibleName("Aubergine");
});

test("Home states a count above the target without the target", async () => {
  const backend = createBackend();
  backend.account.kits = [buildSentKit(2)];
  backend.account.plantEntries = Array.from({ length: 34 }, (_, index) => ({
    ...buildPlantEntry(today, "onion"),
    name: `plant ${index}`,
    species: `species ${index}`,
  }));

  await renderApp(backend);

  expect(await screen.findByLabelText("34 plants")).toBeOnTheScreen();
  expect(screen.queryByText(/of 30/)).toBeNull();
});
