export { EditPasswordScreen as default } from "@/features/settings/ui/screens/EditPasswordScreen";
