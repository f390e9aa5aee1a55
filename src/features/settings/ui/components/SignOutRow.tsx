import { type ReactNode, useState } from "react";

import { useSession } from "@/features/auth/application/sessionStore";
import { formatCount } from "@/shared/format/text";
import { usePendingChangeCount } from "@/shared/sync/useSyncQueue";
import { ConfirmSheet } from "@/shared/ui/ConfirmSheet";
import { Row } from "@/shared/ui/Row";

import { RowIcon } from "./RowIcon";

/** Always asks first, because drafts can be unsent too and the sync queue does not count them. */
export function SignOutRow(): ReactNode {
  const signOut = useSession((state) => state.signOut);
  const pendingChangeCount = usePendingChangeCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation =
    pendingChangeCount > 0
      ? {
          title: "Sign out without syncing?",
          message: `You have ${formatCount(pendingChangeCount, "change")} waiting to sync. Stay signed in until you are back online, or sign out and lose what is waiting.`,
          confirmLabel: "Sign out anyway",
        }
      : {
          title: "Sign out?",
          message:
            "Your reports and lists stay in your account. We remove them from this phone, along with any drafts you haven’t sent.",
          confirmLabel: "Yes, sign out",
        };

  return (
    <>
      <Row
        title="Sign out"
        leading={<RowIcon name="log-out-outline" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
