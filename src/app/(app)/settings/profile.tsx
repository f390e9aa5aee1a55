export { EditProfileScreen as default } from "@/features/settings/ui/screens/EditProfileScreen";
