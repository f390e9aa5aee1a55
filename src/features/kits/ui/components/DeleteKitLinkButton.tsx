import { type ReactNode, useState } from "react";

import { Button } from "@/shared/ui/Button";
import { ConfirmSheet } from "@/shared/ui/ConfirmSheet";
import { navigateBack } from "@/shared/ui/TitleBar";
import { showToast } from "@/shared/ui/toastStore";

import { useDeleteKitLink } from "../../application/kitQueries";
import type { Kit } from "../../domain/kit";

const UNSENT_KIT_MESSAGE =
  "This deletes your answers and dates for this kit. You or someone else can then link it again.";
const SENT_KIT_MESSAGE =
  "This deletes your answers and dates for this kit. Your sample is on its way, and you won’t get results unless you link it again.";

export function DeleteKitLinkButton({ kit }: { kit: Kit }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteKitLink(kit.code, () => {
    setIsConfirming(false);
    showToast({ message: "Kit link deleted." });
    navigateBack();
  });
  return (
    <>
      <Button
        label="Delete kit link"
        icon="trash-outline"
        variant="dangerLink"
        isCompact
        onPress={() => {
          deletion.reset();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this kit link?"
          message={kit.status === "sent" ? SENT_KIT_MESSAGE : UNSENT_KIT_MESSAGE}
          confirmLabel="Delete link"
          onConfirm={deletion.mutate}
          onCancel={() => setIsConfirming(false)}
          isBusy={deletion.isPending}
          error={deletion.error}
        />
      )}
    </>
  );
}
