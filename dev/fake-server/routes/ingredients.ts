import { defineRoute } from "../route";

export const ingredientRoutes = [
  defineRoute("get", "/v1/ingredients", ({ state, getAccount }) => {
    getAccount();
    return state.ingredients;
  }),
];
