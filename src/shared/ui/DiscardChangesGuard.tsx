import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before the back button or gesture leaves a form with unsaved changes. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard changes"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
