import { formatCount } from "@/shared/format/text";

import { ApiError, type ApiErrorCode } from "./apiError";

const GENERAL_MESSAGE = "Something went wrong. Please try again.";

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_unreachable: "We can’t reach Innerleaf. Check your connection and try again.",
  service_unavailable: "Innerleaf is unavailable just now. Please try again shortly.",
  request_too_large: "That is too much to send at once.",
  validation_failed: "Something you entered isn’t valid. Please check it and try again.",
  unauthorized: "Please sign in again.",
  not_found: "We couldn’t find that. It may have been removed.",

  mail_unavailable: "We couldn’t send the email. Please try again shortly.",
  invalid_verification_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  invalid_credentials: "That email and password don’t match. You can sign in with a code instead.",

  kit_not_found: "Code not found",
  kit_linked_to_another_user: "This kit is linked to another account",
  kit_already_received: "The lab has your kit now, so the link can’t be deleted.",
  collection_date_out_of_range:
    "We can link a sample from the last 14 days. If yours is older, please contact support.",
  sent_date_out_of_range: "Choose a day between collecting your sample and today.",
  questionnaire_not_submitted: "Submit the questionnaire first.",
  questionnaire_locked: "These answers have already been submitted.",
};

/** The one function that turns an error into the user's words. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return GENERAL_MESSAGE;
  if (error.errorCode === "rate_limited") {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return `Too many tries. Please try again in ${formatCount(minuteCount, "minute")}.`;
  }
  return MESSAGES[error.errorCode] ?? GENERAL_MESSAGE;
}
