export { FoodDetailScreen as default } from "@/features/food-guide/ui/screens/FoodDetailScreen";
