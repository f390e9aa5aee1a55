export { HomeScreen as default } from "@/features/home/ui/screens/HomeScreen";
