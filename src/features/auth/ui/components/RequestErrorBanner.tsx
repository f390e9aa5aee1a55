import type { ReactNode } from "react";

import { isRetryableError } from "@/shared/api/apiError";
import { ErrorBanner } from "@/shared/ui/Banner";

/** Offers Retry only where the same request can succeed. */
export function RequestErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  return <ErrorBanner error={error} onRetry={isRetryableError(error) ? onRetry : undefined} />;
}
