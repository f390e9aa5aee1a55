export { RootLayout as default } from "@/features/shell/ui/layouts/RootLayout";
export { CrashScreen as ErrorBoundary } from "@/features/shell/ui/screens/CrashScreen";
