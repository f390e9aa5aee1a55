export { EditDietScreen as default } from "@/features/settings/ui/screens/EditDietScreen";
