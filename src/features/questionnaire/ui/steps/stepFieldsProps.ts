import type { AnswerErrors } from "../../domain/answers";
import type { FormValues } from "../../domain/formValues";

export interface StepFieldsProps {
  values: FormValues;
  errors: AnswerErrors;
  onEdit: (edits: Partial<FormValues>) => void;
}
