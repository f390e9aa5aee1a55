import { MAX_SERVINGS, parseServings } from "./plannedMeal";

test("servings above the limit are reduced to it", () => {
  expect(parseServings("48")).toBe(MAX_SERVINGS);
});

test.each([undefined, "", "0", "-2", "1.5", "many"])("%j is not a number of servings", (text) => {
  expect(parseServings(text)).toBeUndefined();
});
