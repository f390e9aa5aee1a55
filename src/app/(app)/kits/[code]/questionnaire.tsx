export { QuestionnaireScreen as default } from "@/features/questionnaire/ui/screens/QuestionnaireScreen";
