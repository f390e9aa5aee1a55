import { fireEvent, screen } from "expo-router/testing-library";

import type { ShoppingItem } from "@/features/shopping/domain/shoppingItem";

import { advanceTime } from "./interactions";
import { createBackend } from "./renderApp";
import { buildShoppingItem } from "./shoppingFixtures";

/** Options for `renderApp` that open a list with these items. */
export function createListBackend(...items: (string | ShoppingItem)[]) {
  const { server, account } = createBackend();
  account.shoppingItems = items.map((item) =>
    typeof item === "string" ? buildShoppingItem(item) : item,
  );
  return { server, account, url: "/shopping" };
}

export function findRow(text: string) {
  return screen.findByRole("checkbox", { name: new RegExp(`^${text}(,|$)`) });
}

export async function toggleRow(text: string) {
  fireEvent.press(await findRow(text));
  await advanceTime();
}

export async function typeItem(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Add an item"), text);
}

export async function addItem(text: string) {
  await typeItem(text);
  fireEvent(screen.getByLabelText("Add an item"), "submitEditing");
  await advanceTime();
}
