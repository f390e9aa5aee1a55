export { SupplementsScreen as default } from "@/features/food-guide/ui/screens/SupplementsScreen";
