export { ReportScreen as default } from "@/features/reports/ui/screens/ReportScreen";
