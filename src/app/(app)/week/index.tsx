export { MyWeekScreen as default } from "@/features/meal-plan/ui/screens/MyWeekScreen";
