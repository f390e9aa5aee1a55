export { PlantPickerScreen as default } from "@/features/journal/ui/screens/PlantPickerScreen";
