import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import { FormTextField, type FormTextFieldProps } from "@/shared/ui/FormTextField";
import { IconButton } from "@/shared/ui/IconButton";

export function PasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View className="-mr-2.5">
          <IconButton
            icon={isVisible ? "eye-off-outline" : "eye-outline"}
            label={isVisible ? "Hide password" : "Show password"}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
