import { formatFoodScore, getScoreGroup } from "./labels";

test.each([
  [7, "7.0", "eat"],
  [6.96, "6.9", "moderate"],
  [4, "4.0", "moderate"],
  [3.99, "3.9", "avoid"],
])("a score of %d shows as %s in the group %s", (score, expectedText, expectedGroup) => {
  expect([formatFoodScore(score), getScoreGroup(score)]).toEqual([expectedText, expectedGroup]);
});
