export { CheckInScreen as default } from "@/features/journal/ui/screens/CheckInScreen";
