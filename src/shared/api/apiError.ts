import type { Schemas } from "./types";

/** The server's codes, and two for failures that come with no error body. */
export type ApiErrorCode = Schemas["ErrorCode"] | "network_unreachable" | "request_too_large";

export class ApiError extends Error {
  constructor(
    readonly errorCode: ApiErrorCode,
    message: string,
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = "ApiError";
  }

  /** Whether the same request can succeed later, unchanged. */
  get isRetryable(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, ...errorCodes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable;
}

export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  if (status === 413) return new ApiError("request_too_large", "HTTP 413", status);

  const body: Partial<Schemas["ErrorResponse"]> | null = await response.json().catch(() => null);
  // A response with no errorCode comes from a proxy or captive portal, so its status says nothing
  // about the request.
  if (!body?.errorCode)
    return new ApiError("service_unavailable", `HTTP ${status} has no errorCode.`);

  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || undefined;
  return new ApiError(body.errorCode, body.message ?? body.errorCode, status, retryAfterSeconds);
}
