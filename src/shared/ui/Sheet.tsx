import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is rendered. iOS cannot present one modal while another
 * closes, so a two-step flow changes the content of one Sheet.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="grow"
          style={{ minHeight: top + 24 }}
        />
        <View className="shrink rounded-t-sheet bg-surface" onAccessibilityEscape={onClose}>
          <View className="flex-row items-center gap-3 pb-2 pl-6 pr-4 pt-5">
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-3 px-6" style={{ paddingBottom: Math.max(bottom, 20) }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
