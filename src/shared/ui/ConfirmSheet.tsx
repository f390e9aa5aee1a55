import type { ReactNode } from "react";

import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
  error?: unknown;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isBusy,
  error,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textMuted">{message}</Text>
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant="danger"
        onPress={onConfirm}
        isBusy={isBusy}
        className="mt-2"
      />
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </Sheet>
  );
}
