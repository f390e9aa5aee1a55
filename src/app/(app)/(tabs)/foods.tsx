export { FoodGuideScreen as default } from "@/features/food-guide/ui/screens/FoodGuideScreen";
