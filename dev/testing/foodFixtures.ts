import { DIET_TYPES, getScoreGroup } from "@/features/foods/domain/labels";
import type {
  DietType,
  FoodScore,
  Ingredient,
  IngredientCategory,
} from "@/features/foods/domain/types";
import { capitalize } from "@/shared/format/text";

/** `diet` is the strictest diet that the entry suits. */
export function buildIngredient(
  name: string,
  category: IngredientCategory,
  { diet = "vegan", ...overrides }: Partial<Ingredient> & { diet?: DietType } = {},
): Ingredient {
  return {
    name,
    aliases: [],
    category,
    allergens: [],
    diets: DIET_TYPES.slice(0, DIET_TYPES.indexOf(diet) + 1),
    baseFoods: [],
    plantSpecies: null,
    illustration: "1f966",
    substitutes: [],
    ...overrides,
  };
}

/** The in-memory server's reference, unless a test replaces `server.state.ingredients`. */
export const INGREDIENTS: Ingredient[] = [
  buildIngredient("garlic", "Vegetables", {
    aliases: ["garlic clove"],
    plantSpecies: "Allium sativum",
    substitutes: ["chives"],
  }),
  buildIngredient("garlic powder", "Herbs and spices", { baseFoods: ["garlic"] }),
  buildIngredient("chives", "Herbs and spices", { plantSpecies: "Allium schoenoprasum" }),
  buildIngredient("onion", "Vegetables", { plantSpecies: "Allium cepa" }),
  buildIngredient("tomato", "Vegetables", { plantSpecies: "Solanum lycopersicum" }),
  buildIngredient("broccoli", "Vegetables", { plantSpecies: "Brassica oleracea" }),
  buildIngredient("aubergine", "Vegetables", {
    aliases: ["eggplant"],
    plantSpecies: "Solanum melongena",
  }),
  buildIngredient("lemon", "Fruit", { plantSpecies: "Citrus limon" }),
  buildIngredient("kiwi", "Fruit", { plantSpecies: "Actinidia deliciosa" }),
  buildIngredient("lentils", "Legumes", { plantSpecies: "Lens culinaris" }),
  buildIngredient("rice", "Grains"),
  buildIngredient("pasta", "Grains", { allergens: ["gluten", "wheat"] }),
  buildIngredient("peanut", "Nuts and seeds", {
    allergens: ["peanuts"],
    plantSpecies: "Arachis hypogaea",
  }),
  buildIngredient("milk", "Dairy and eggs", { allergens: ["milk"], diet: "vegetarian" }),
  buildIngredient("egg", "Dairy and eggs", { allergens: ["eggs"], diet: "vegetarian" }),
  buildIngredient("chicken", "Meat", { diet: "omnivore" }),
  buildIngredient("salmon", "Fish and seafood", { allergens: ["fish"], diet: "pescatarian" }),
  buildIngredient("olive oil", "Oils and fats"),
  buildIngredient("sugar", "Baking and sweets"),
  buildIngredient("salt", "Herbs and spices"),
  buildIngredient("water", "Other"),
];

const SCORES_BY_NAME = {
  lentils: 9.6,
  broccoli: 9.1,
  kiwi: 8.8,
  "olive oil": 8.4,
  chives: 8.3,
  peanut: 8,
  tomato: 7.8,
  lemon: 7.6,
  salmon: 7.4,
  aubergine: 7.2,
  onion: 6.4,
  chicken: 6,
  egg: 5.5,
  rice: 5.2,
  pasta: 5,
  milk: 4.2,
  sugar: 3.1,
  garlic: 2.4,
};

/** buildFoodScore("olive oil", 8.4) has the name "Olive oil" and the foodId "olive-oil". */
export function buildFoodScore(
  name: string,
  score: number,
  overrides: Partial<FoodScore> = {},
): FoodScore {
  return {
    reportId: "report-1",
    foodId: name.toLowerCase().replaceAll(" ", "-"),
    name: capitalize(name),
    category: INGREDIENTS.find((ingredient) => ingredient.name === name)?.category ?? "Other",
    score,
    group: getScoreGroup(score),
    aliases: [],
    ...overrides,
  };
}

/** Ten foods to eat, six in moderation, and sugar and garlic to avoid. */
export function buildFoodScores(reportId: string = "report-1"): FoodScore[] {
  return Object.entries(SCORES_BY_NAME).map(([name, score]) =>
    buildFoodScore(name, score, { reportId }),
  );
}
