import { type ReactNode, useState } from "react";

import { useDeleteAccount } from "@/features/account/application/accountMutations";
import { hasErrorCode } from "@/shared/api/apiError";
import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { Checkbox } from "@/shared/ui/Checkbox";
import { Sheet } from "@/shared/ui/Sheet";
import { Text } from "@/shared/ui/Text";

const ACCOUNT_STEP = {
  title: "Delete your account?",
  message:
    "This removes your profile, answers, lists, favourites, meal plans and journal for good. A kit you have already posted is cancelled, and you won’t get its results.",
  confirmLabel: "Delete my account",
};
const REPORTS_STEP = {
  title: "Delete your reports too?",
  message:
    "Nothing has been deleted yet. Your reports go with your account, and we can’t bring them back. To keep a copy, cancel and choose Export my data.",
  confirmLabel: "Delete reports and account",
};

/** The server decides whether the second step is needed, as a report can arrive at any time. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { mutate, isPending, error, variables } = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isUnconfirmed = hasErrorCode(error, "report_deletion_unconfirmed");
  const isReportsStep = isUnconfirmed || variables?.deleteReports === true;
  const { title, message, confirmLabel } = isReportsStep ? REPORTS_STEP : ACCOUNT_STEP;

  // A request in flight cannot be cancelled, so the sheet stays open until it is answered.
  function closeIfIdle(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet title={title} onClose={closeIfIdle}>
      <Text color="textMuted">{message}</Text>
      {isReportsStep && (
        <Checkbox
          label="I understand this can’t be undone"
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
      <ErrorBanner error={isUnconfirmed ? null : error} />
      <Button
        label={confirmLabel}
        variant="danger"
        onPress={() => mutate({ deleteReports: isReportsStep })}
        isDisabled={isReportsStep && !isAcknowledged}
        isBusy={isPending}
        className="mt-2"
      />
      <Button label="Cancel" variant="link" onPress={onClose} isDisabled={isPending} />
    </Sheet>
  );
}
