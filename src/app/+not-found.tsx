export { NotFoundScreen as default } from "@/features/shell/ui/screens/NotFoundScreen";
