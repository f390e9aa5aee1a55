"""Typed API errors. Each domain subclasses ApiError for its own business facts."""

from enum import StrEnum
from typing import Any, ClassVar

from innerleaf.schemas import ApiModel


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformed_request"
    VALIDATION_FAILED = "validation_failed"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    MAIL_UNAVAILABLE = "mail_unavailable"
    INVALID_VERIFICATION_CODE = "invalid_verification_code"
    INVALID_CREDENTIALS = "invalid_credentials"
    REPORT_DELETION_UNCONFIRMED = "report_deletion_unconfirmed"

    KIT_NOT_FOUND = "kit_not_found"
    KIT_LINKED_TO_ANOTHER_USER = "kit_linked_to_another_user"
    KIT_NOT_LINKED = "kit_not_linked"
    KIT_ALREADY_RECEIVED = "kit_already_received"
    KIT_RETIRED = "kit_retired"
    COLLECTION_DATE_OUT_OF_RANGE = "collection_date_out_of_range"
    SENT_DATE_OUT_OF_RANGE = "sent_date_out_of_range"
    QUESTIONNAIRE_NOT_SUBMITTED = "questionnaire_not_submitted"
    QUESTIONNAIRE_LOCKED = "questionnaire_locked"
    REPORT_CONFLICT = "report_conflict"


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str
    field_errors: list[FieldError] | None = None


class ApiError(Exception):
    status_code: ClassVar[int]
    error_code: ClassVar[ErrorCode]

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers: dict[str, str] = {}
        self.field_errors: list[FieldError] | None = None


class MalformedRequestError(ApiError):
    status_code = 400
    error_code = ErrorCode.MALFORMED_REQUEST


class UnauthorizedError(ApiError):
    status_code = 401
    error_code = ErrorCode.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("The bearer token is missing, invalid, expired or revoked.")
        self.headers = {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status_code = 404
    error_code = ErrorCode.NOT_FOUND


class InvalidFieldError(ApiError):
    status_code = 422
    error_code = ErrorCode.VALIDATION_FAILED

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"{field}: {message}")
        self.field_errors = [FieldError(field=field, message=message)]


class RateLimitedError(ApiError):
    status_code = 429
    error_code = ErrorCode.RATE_LIMITED

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} seconds.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    error_code = ErrorCode.SERVICE_UNAVAILABLE


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the errors that it can raise."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.error_code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(error_codes)}
        for status_code, error_codes in codes_by_status.items()
    }
