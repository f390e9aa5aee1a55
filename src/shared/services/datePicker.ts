/** A calendar that is open while it is rendered. Dates are ISO calendar dates. */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
