export { AccountLayout as default } from "@/features/shell/ui/layouts/AccountLayout";

export const unstable_settings = { anchor: "(tabs)" };
