import type { Schemas } from "@/shared/api/types";

import { INGREDIENTS } from "../testing/foodFixtures";

export interface FakeAccount {
  profile: Schemas["Profile"];
  checkIns: Schemas["CheckIn"][];
  plantEntries: Schemas["PlantEntry"][];
  plannedMeals: Schemas["PlannedMeal"][];
  password?: string;
  tokens: string[];
  favourites: Omit<Schemas["FavouriteRecipe"], "recipe">[];
  kits: Schemas["LinkedKit"][];
  questionnaires: Schemas["KitQuestionnaire"][];
  reports: Schemas["ReportSummary"][];
  foodScores: Schemas["FoodScore"][];
  shoppingItems: Schemas["ShoppingItem"][];
  supplements: Schemas["SupplementSuggestion"][];
}

export interface FakeState {
  verificationCodesByEmail: Record<string, string>;
  accounts: FakeAccount[];
  ingredients: Schemas["Ingredient"][];
  registeredKitCodes: string[];
  recipes: Schemas["RecipeDetail"][];
  archivedRecipes: Schemas["RecipeDetail"][];
}

export function createState(): FakeState {
  return {
    verificationCodesByEmail: {},
    accounts: [],
    ingredients: INGREDIENTS,
    registeredKitCodes: [],
    recipes: [],
    archivedRecipes: [],
  };
}

export function addAccount(
  state: FakeState,
  profile: Partial<Schemas["Profile"]> = {},
): FakeAccount {
  const id = `user-${Math.random().toString(36).slice(2)}`;
  const account: FakeAccount = {
    profile: {
      id,
      authSubject: id,
      email: `${id}@example.org`,
      displayName: null,
      birthYear: null,
      dietType: null,
      allergies: [],
      excludedFoods: [],
      advisoryAckAt: null,
      pushToken: null,
      notifyResults: true,
      hasPassword: false,
      createdAt: new Date().toISOString(),
      ...profile,
    },
    checkIns: [],
    plantEntries: [],
    plannedMeals: [],
    tokens: [`token-${id}`],
    favourites: [],
    kits: [],
    questionnaires: [],
    reports: [],
    foodScores: [],
    shoppingItems: [],
    supplements: [],
  };
  state.accounts.push(account);
  return account;
}
