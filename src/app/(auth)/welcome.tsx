export { WelcomeScreen as default } from "@/features/auth/ui/screens/WelcomeScreen";
