import { buildGuide } from "@dev/testing/recipeFixtures";

import { rankCatalogInTimeSlices } from "./rankCatalogInTimeSlices";

const INDEX = { ingredientNames: ["rice", "salt", "garlic"], recipes: [], archivedRecipes: [] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each match takes 10 ms. */
function buildSlowGuide() {
  const guide = buildGuide();
  const assessText = jest.fn((text: string) => {
    jest.setSystemTime(Date.now() + 10);
    return guide.assessText(text);
  });
  return { ...guide, assessText };
}

test("matches nothing before the caller's task has ended", () => {
  const guide = buildSlowGuide();

  void rankCatalogInTimeSlices(INDEX, guide);

  expect(guide.assessText).not.toHaveBeenCalled();
});

test("lets another task run when a time slice is used up", async () => {
  const guide = buildSlowGuide();
  const otherTask = jest.fn(() => guide.assessText.mock.calls.length);

  void rankCatalogInTimeSlices(INDEX, guide);
  setTimeout(otherTask, 0);
  await jest.runAllTimersAsync();

  expect(otherTask).toHaveReturnedWith(2);
});
