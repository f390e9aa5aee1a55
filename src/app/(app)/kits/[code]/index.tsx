export { KitDetailScreen as default } from "@/features/kits/ui/screens/KitDetailScreen";
