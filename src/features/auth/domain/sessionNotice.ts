import { formatCount } from "@/shared/format/text";

/** Why the user is at the welcome screen, when it is more than an ordinary sign-out. */
export type SessionNotice =
  | { reason: "expired"; pendingChangeCount: number }
  | { reason: "accountDeleted" | "restoreFailed" | "eraseFailed" };

export function getNoticeMessage(notice: SessionNotice): string {
  switch (notice.reason) {
    case "expired": {
      const cause = "Your sign-in expired, or was ended from another device.";
      return notice.pendingChangeCount > 0
        ? `${cause} Sign in with the same email to sync ${formatCount(notice.pendingChangeCount, "change")}.`
        : `${cause} Please sign in again.`;
    }
    case "accountDeleted":
      return "Your account and its data have been deleted.";
    case "restoreFailed":
      return "We couldn’t read what is saved on this phone. Try again, or sign in below.";
    case "eraseFailed":
      return "You are signed out, but we couldn’t remove everything from this phone. Deleting the app removes the rest.";
  }
}
