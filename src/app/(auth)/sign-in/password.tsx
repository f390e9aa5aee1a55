export { PasswordSignInScreen as default } from "@/features/auth/ui/screens/PasswordSignInScreen";
