import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { View } from "react-native";

import { fonts, usePalette } from "@/shared/theme/theme";
import { Field, type FieldProps } from "@/shared/ui/Field";

interface PickerFieldProps extends FieldProps {
  labelsByValue: Record<string, string>;
  /** "" while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}

/** A wheel on iOS and a dropdown on Android. */
export function PickerField({
  labelsByValue,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { text, surface } = usePalette();
  const textStyle = { color: text, fontFamily: fonts.regular, fontSize: 16 };
  return (
    <Field {...fieldProps}>
      <View
        className={`overflow-hidden rounded-tile border px-3 ${fieldProps.error ? "border-low" : "border-outline/50"}`}
      >
        <Picker
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={text}
          itemStyle={textStyle}
          style={{ ...textStyle, minHeight: 56, borderWidth: 0, backgroundColor: surface }}
        >
          <Picker.Item value="" label="Choose…" />
          {Object.entries(labelsByValue).map(([itemValue, label]) => (
            <Picker.Item key={itemValue} value={itemValue} label={label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
