import { type ReactNode, useEffect } from "react";

import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { DiscardChangesGuard } from "@/shared/ui/DiscardChangesGuard";
import { FormScreen } from "@/shared/ui/Screen";
import { navigateBack, TitleBar } from "@/shared/ui/TitleBar";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

interface SettingsFormProps {
  title: string;
  savedMessage: string;
  hasChanges: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSave: () => void;
  children: ReactNode;
}

/** The frame of an edit screen. It goes back once `mutation` has succeeded. */
export function SettingsForm({
  title,
  savedMessage,
  hasChanges,
  mutation: { isPending, isSuccess, error },
  onSave,
  children,
}: SettingsFormProps): ReactNode {
  // An effect, so that the guard below is released before the navigation.
  useEffect(() => {
    if (!isSuccess) return;
    playSuccessHaptic();
    showToast({ message: savedMessage });
    navigateBack();
  }, [isSuccess, savedMessage]);

  return (
    <FormScreen
      header={<TitleBar title={title} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save" onPress={onSave} isBusy={isPending || isSuccess} />
        </>
      }
    >
      {children}
      <DiscardChangesGuard hasChanges={hasChanges && !isSuccess} />
    </FormScreen>
  );
}
