export { RecipeDetailScreen as default } from "@/features/recipes/ui/screens/RecipeDetailScreen";
