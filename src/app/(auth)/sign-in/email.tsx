export { EmailScreen as default } from "@/features/auth/ui/screens/EmailScreen";
