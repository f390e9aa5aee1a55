import { setStringAsync } from "expo-clipboard";
import { fireEvent, screen } from "expo-router/testing-library";

import { buildFoodScores } from "@dev/testing/foodFixtures";
import { advanceTime, pressButton } from "@dev/testing/interactions";
import { renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";
import { buildShoppingItem, getTicksByText } from "@dev/testing/shoppingFixtures";
import {
  addItem,
  createListBackend,
  findRow,
  toggleRow,
  typeItem,
} from "@dev/testing/shoppingScreen";

import * as foodMarks from "../domain/foodMarks";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const TICKED_RICE = buildShoppingItem("Rice", { checked: true });
const LEMONS = buildShoppingItem("Lemon", { quantities: { a: [{ amount: 2, unit: null }] } });

test("the Home header shows the unticked count and opens the list", async () => {
  await renderApp({ ...createListBackend("Milk", "Foil", TICKED_RICE), url: "/" });

  await pressButton("Shopping list, 2 items to buy");

  expect(screen).toHavePathname("/shopping");
});

test("the quick action's link focuses the add field", async () => {
  await renderApp({ ...createListBackend(), url: "/shopping?focus=input" });

  expect(await screen.findByLabelText("Add an item")).toHaveProp("autoFocus", true);
});

test("a list that failed to load loads on Retry", async () => {
  const backend = createListBackend("Milk");
  backend.server.isReachable = false;
  await renderApp(backend);
  await screen.findByText("That didn’t load");
  backend.server.isReachable = true;

  await pressButton("Retry");

  expect(await findRow("Milk")).toBeOnTheScreen();
});

test("a typed food is listed under its category", async () => {
  await renderApp(createListBackend());
  await screen.findByText("Your list is empty");

  await addItem("broccoli");

  expect(await screen.findByRole("heading", { name: "Vegetables" })).toBeOnTheScreen();
});

test("a suggestion adds its food", async () => {
  const backend = createListBackend();
  addReport(backend.account, { foodScores: buildFoodScores() });
  await renderApp(backend);
  await typeItem("len");

  await pressButton(/^Add Lentils/);

  expect(backend.account.shoppingItems).toMatchObject([{ text: "Lentils", foodId: "lentils" }]);
});

test("a food that the user is allergic to is not suggested", async () => {
  const backend = createListBackend();
  backend.account.profile.allergies = ["gluten"];
  await renderApp(backend);

  await typeItem("p");

  await screen.findByRole("button", { name: /^Add Peanut/ });
  expect(screen.queryByRole("button", { name: /^Add Pasta/ })).toBeNull();
});

test("typing an item again after ticking it leaves one unticked row", async () => {
  await renderApp(createListBackend());
  await addItem("milk");
  fireEvent.press(await screen.findByRole("checkbox", { name: /^milk/i }));

  await addItem("Milk");

  expect(screen.getByRole("checkbox", { name: /^milk/i })).not.toBeChecked();
});

test("text over 80 characters stays in the field, with the reason", async () => {
  await renderApp(createListBackend());

  await addItem("x".repeat(81));

  expect(screen.getByText("Keep it to 80 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Add an item")).toHaveDisplayValue("x".repeat(81));
});

test.each([
  ["Broccoli", "Broccoli, score 9.1 out of 10"],
  ["Garlic", "Garlic, A food to avoid, score 2.4 out of 10"],
  ["Garlic powder", "Garlic powder, Has a food to avoid: garlic, score 2.4 out of 10"],
  ["Milk", /^Milk, Contains milk/],
  ["Egg holders", "Egg holders, Contents not checked"],
])("the row of %s carries its marks", async (text, name) => {
  const backend = createListBackend(text);
  backend.account.profile.allergies = ["milk"];
  addReport(backend.account, { foodScores: buildFoodScores() });

  await renderApp(backend);

  expect(await screen.findByRole("checkbox", { name })).toBeOnTheScreen();
});

test("renaming an item finds its new food and category", async () => {
  const backend = createListBackend("Brocoli");
  addReport(backend.account, { foodScores: buildFoodScores() });
  await renderApp(backend);
  await pressButton("Edit or delete Brocoli");
  fireEvent.changeText(screen.getByLabelText("Item"), "Broccoli");

  await pressButton("Save");

  expect(backend.account.shoppingItems).toMatchObject([
    { text: "Broccoli", foodId: "broccoli", category: "Vegetables" },
  ]);
});

test("an item can be moved to another category", async () => {
  const backend = createListBackend("Kombucha");
  await renderApp(backend);
  await pressButton("Edit or delete Kombucha");
  await pressButton("Change category, Other");
  fireEvent.press(screen.getByRole("radio", { name: "Drinks" }));

  await pressButton("Save");

  expect(backend.account.shoppingItems).toMatchObject([{ category: "Drinks" }]);
});

test("an item's amount can be removed", async () => {
  const backend = createListBackend(LEMONS);
  await renderApp(backend);
  await pressButton("Edit or delete Lemon");
  await pressButton("Remove amount, 2");

  await pressButton("Save");

  expect(backend.account.shoppingItems[0]?.quantities).toEqual({});
});

test("Undo restores a deleted item with its amount", async () => {
  await renderApp(createListBackend(LEMONS));
  await pressButton("Edit or delete Lemon");
  await pressButton("Delete item");
  await screen.findByText("Your list is empty");

  await pressButton("Undo");

  expect(await screen.findByRole("checkbox", { name: "Lemon, 2" })).toBeOnTheScreen();
});

test("Clear ticked keeps the unticked items", async () => {
  const backend = createListBackend("Milk", TICKED_RICE);
  await renderApp(backend);

  await pressButton("Clear ticked");

  expect(getTicksByText(backend.account.shoppingItems)).toEqual({ Milk: false });
});

test("Copy list puts the list on the clipboard", async () => {
  await renderApp(createListBackend("Milk"));
  await findRow("Milk");

  await pressButton("Copy list");

  expect(setStringAsync).toHaveBeenCalledWith("Other\n☐ Milk");
});

test("ticking one of 1,000 items renders one row again, once, through the whole sync", async () => {
  const texts = Array.from({ length: 1_000 }, (_, index) => `Item ${1_000 + index}`);
  const backend = createListBackend(...texts);
  await renderApp(backend);
  await findRow("Item 1002");
  await advanceTime(1_000);
  // Each render of a row calls this once.
  const getFoodMarks = jest.spyOn(foodMarks, "getFoodMarks");

  await toggleRow("Item 1002");
  await advanceTime(1_000);

  expect(getTicksByText(backend.account.shoppingItems)["Item 1002"]).toBe(true);
  expect(getFoodMarks.mock.calls.map(([text]) => text)).toEqual(["Item 1002"]);
});
