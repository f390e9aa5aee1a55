import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { INGREDIENTS as mockIngredients } from "@dev/testing/foodFixtures";

import { AllergyPicker, type AllergySelection } from "./AllergyPicker";

jest.mock("../../application/foodQueries", () => ({
  useIngredients: () => ({ data: mockIngredients }),
}));

async function renderPicker(excludedFoods: string[] = []) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState<AllergySelection>({ allergies: [], excludedFoods });
    return (
      <AllergyPicker
        value={value}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange(nextValue);
        }}
      />
    );
  }
  render(<Form />);
  // Icons load their font asynchronously.
  await act(async () => {});
  return (): AllergySelection => onChange.mock.lastCall[0];
}

function typeFood(text: string) {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText("Other foods you can’t eat"), text.slice(0, length));
  }
}

test("an allergen chip selects its allergen", async () => {
  const getValue = await renderPicker();

  fireEvent.press(screen.getByRole("checkbox", { name: "Tree nuts" }));

  expect(getValue().allergies).toEqual(["tree_nuts"]);
});

test("a suggestion replaces the typed text", async () => {
  const getValue = await renderPicker();
  typeFood("ki");

  fireEvent.press(screen.getByRole("button", { name: "Add kiwi" }));

  expect(getValue().excludedFoods).toEqual(["kiwi"]);
});

test("typed foods count without a press on Add", async () => {
  const getValue = await renderPicker();

  typeFood("kiwi, lemon");

  expect(getValue().excludedFoods).toEqual(["kiwi", "lemon"]);
});

test("typing past the name of a listed food keeps that food", async () => {
  const getValue = await renderPicker(["egg"]);

  typeFood("eggplant");

  expect(getValue().excludedFoods).toEqual(["egg", "eggplant"]);
});

test("a food is not listed twice under two names", async () => {
  const getValue = await renderPicker(["aubergine"]);

  typeFood("Eggplants");

  expect(getValue().excludedFoods).toEqual(["aubergine"]);
});

test("a food that the reference lacks gets a note", async () => {
  await renderPicker();
  typeFood("kiwwi");

  fireEvent.press(screen.getByRole("button", { name: "Add" }));

  expect(screen.getByText(/We don’t know “kiwwi”/)).toBeOnTheScreen();
});

test("a listed food can be removed", async () => {
  const getValue = await renderPicker(["kiwi"]);

  fireEvent.press(screen.getByRole("button", { name: "Remove kiwi" }));

  expect(getValue().excludedFoods).toEqual([]);
});
