export { ChangesScreen as default } from "@/features/reports/ui/screens/ChangesScreen";
