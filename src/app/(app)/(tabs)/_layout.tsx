export { TabLayout as default } from "@/features/shell/ui/layouts/TabLayout";
