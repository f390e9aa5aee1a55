import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";
import { dismissToast, useToastStore } from "./toastStore";
import { useHasLargeText } from "./useHasLargeText";
import { useKeyboardHeight } from "./useKeyboardHeight";

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 7_000;
const TAB_BAR_CLEARANCE = 88;
const FOOTER_GAP = 12;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const footerHeight = useToastStore((state) => state.footerHeight);
  const hasLargeText = useHasLargeText();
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
  const clearance = Math.max(bottom + TAB_BAR_CLEARANCE, footerHeight + FOOTER_GAP);
  return (
    <View
      role="status"
      className={`absolute inset-x-5 min-h-12 rounded-tile bg-text px-4 ${hasLargeText ? "" : "flex-row items-center"}`}
      style={{ bottom: keyboardHeight + clearance }}
    >
      <Text color="background" className="shrink grow py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className={`min-h-11 justify-center pl-4 active:opacity-60 ${hasLargeText ? "self-end pb-2" : ""}`}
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
