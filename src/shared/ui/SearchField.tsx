import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
}

export function SearchField({
  label,
  icon = "search-outline",
  ...inputProps
}: SearchFieldProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 rounded-tile border border-border bg-surface pl-4 pr-1">
      <Icon name={icon} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        className="min-h-12 flex-1 font-regular text-input text-text placeholder:text-text-muted"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear text"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
