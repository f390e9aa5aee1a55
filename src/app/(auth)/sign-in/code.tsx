export { CodeScreen as default } from "@/features/auth/ui/screens/CodeScreen";
