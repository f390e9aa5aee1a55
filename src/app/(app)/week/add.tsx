export { AddToWeekScreen as default } from "@/features/meal-plan/ui/screens/AddToWeekScreen";
