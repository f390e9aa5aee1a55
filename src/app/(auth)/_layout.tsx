export { AuthLayout as default } from "@/features/auth/ui/layouts/AuthLayout";

export const unstable_settings = { anchor: "welcome" };
