"""Converts exceptions to the API's error body."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from innerleaf.errors import ApiError, ErrorCode, ErrorResponse, FieldError, UnauthorizedError

MAX_FIELD_ERRORS = 20

logger = structlog.get_logger()


def build_error_response(
    status_code: int,
    error_code: ErrorCode,
    message: str,
    field_errors: list[FieldError] | None = None,
) -> JSONResponse:
    body = ErrorResponse(error_code=error_code, message=message, field_errors=field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def is_missing_user_violation(error: database_errors.IntegrityError) -> bool:
    """Whether a write referenced an account that was deleted after its token was checked."""
    if not isinstance(error.orig, ForeignKeyViolation):
        return False
    return (error.orig.diag.constraint_name or "").endswith("_user_id")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        response = build_error_response(
            error.status_code, error.error_code, str(error), error.field_errors
        )
        response.headers.update(error.headers)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input is left out: it can be a secret, or a value that JSON cannot encode.
        field_errors = [
            FieldError(
                field=".".join(map(str, detail["loc"][1:] or detail["loc"])), message=detail["msg"]
            )
            for detail in error.errors()[:MAX_FIELD_ERRORS]
        ]
        message = f"{field_errors[0].field}: {field_errors[0].message}"
        return build_error_response(422, ErrorCode.VALIDATION_FAILED, message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == 404
        error_code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.MALFORMED_REQUEST
        response = build_error_response(error.status_code, error_code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(database_errors.IntegrityError)
    async def handle_integrity_error(
        request: Request, error: database_errors.IntegrityError
    ) -> JSONResponse:
        if not is_missing_user_violation(error):
            raise error
        return await handle_api_error(request, UnauthorizedError())

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return build_error_response(
            503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable; retry the request."
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "Internal server error.")
