import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";
import { dismissToast, useToastStore } from "./toastStore";
import { useKeyboardHeight } from "./useKeyboardHeight";

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 7_000;
const FOOTER_CLEARANCE = 88;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="status"
      className="absolute inset-x-5 min-h-12 flex-row items-center rounded-tile bg-text px-4"
      style={{ bottom: bottom + keyboardHeight + FOOTER_CLEARANCE }}
    >
      <Text color="background" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-11 justify-center pl-4 active:opacity-60"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text weight="semibold" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
