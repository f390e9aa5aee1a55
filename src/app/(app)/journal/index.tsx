export { JournalScreen as default } from "@/features/journal/ui/screens/JournalScreen";
