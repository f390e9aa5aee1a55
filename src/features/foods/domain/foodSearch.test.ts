import { createFoodSearch } from "./foodSearch";

const searchFoods = createFoodSearch([
  { name: "Sweet potato", aliases: [] },
  { name: "Potato starch", aliases: [] },
  { name: "Potato", aliases: [] },
  { name: "Aubergine", aliases: ["eggplant"] },
  { name: "Egg", aliases: [] },
  { name: "Blueberries", aliases: [] },
  { name: "Jalapeño", aliases: [] },
  { name: "Soya beans", aliases: [] },
  { name: "Mayonnaise", aliases: [] },
  { name: "Liquorice", aliases: [] },
]);

test.each([
  ["potatoes", ["Potato", "Potato starch", "Sweet potato"]],
  ["egg", ["Egg", "Aubergine"]],
  ["berry", ["Blueberries"]],
  ["JALAPENO ", ["Jalapeño"]],
  ["swe pot", ["Sweet potato"]],
  ["soy", ["Soya beans"]],
  ["may", ["Mayonnaise"]],
  ["rice", []],
  ["%", []],
])("%j finds %j", (query, expectedNames) => {
  expect(searchFoods(query).map(({ name }) => name)).toEqual(expectedNames);
});
