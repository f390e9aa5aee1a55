import type { ReactNode } from "react";

import { Banner } from "@/shared/ui/Banner";

import { useSession } from "../../application/sessionStore";
import { getNoticeMessage } from "../../domain/sessionNotice";

export function SessionNoticeBanner(): ReactNode {
  const notice = useSession((state) => state.notice);
  const restoreSession = useSession((state) => state.restoreSession);
  if (!notice) return null;
  const isSuccess = notice.reason === "accountDeleted";
  return (
    <Banner
      tone={isSuccess ? "good" : "moderate"}
      icon={isSuccess ? "checkmark-circle-outline" : "alert-circle-outline"}
      message={getNoticeMessage(notice)}
      action={
        notice.reason === "restoreFailed" ? { label: "Retry", onPress: restoreSession } : undefined
      }
      isAlert
    />
  );
}
