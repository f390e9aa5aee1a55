export { ScoreDetailScreen as default } from "@/features/reports/ui/screens/ScoreDetailScreen";
