import { expect } from "@playwright/test";

import { testContract } from "../support/contract";
import { readTicksByText, syncItems } from "../support/shopping";

testContract("a duplicate merges into the listed item", async (backend) => {
  const api = await backend.signUp();
  await syncItems(api, [{ id: "a", text: "Limes", checked: true }]);

  const result = await syncItems(api, [{ id: "b", text: "limes" }]);

  expect(result).toMatchObject({
    items: [{ id: "a", checked: false, aliasIds: ["b"] }],
    mergedIds: { b: "a" },
  });
});

testContract("a change with invalid text is rejected alone", async (backend) => {
  const api = await backend.signUp();

  const result = await syncItems(api, [{ id: "a", text: " " }, { text: "Milk" }]);

  expect(result.rejectedChanges).toMatchObject([{ id: "a", reason: "invalid_text" }]);
  expect(await readTicksByText(api)).toEqual({ Milk: false });
});

testContract("a deleted item leaves the list", async (backend) => {
  const api = await backend.signUp();
  await syncItems(api, [{ id: "a", text: "Milk" }]);

  await syncItems(api, [{ id: "a", text: "Milk", deleted: true }]);

  expect(await readTicksByText(api)).toEqual({});
});
