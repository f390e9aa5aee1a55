export { ShoppingListScreen as default } from "@/features/shopping/ui/screens/ShoppingListScreen";
