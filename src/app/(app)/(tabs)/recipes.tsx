export { RecipesScreen as default } from "@/features/recipes/ui/screens/RecipesScreen";
