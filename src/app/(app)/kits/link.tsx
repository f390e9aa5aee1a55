export { LinkKitScreen as default } from "@/features/kits/ui/screens/LinkKitScreen";
