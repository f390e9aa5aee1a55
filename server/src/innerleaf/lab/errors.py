from innerleaf.errors import ApiError, ErrorCode


class KitNotLinkedError(ApiError):
    status_code = 409
    error_code = ErrorCode.KIT_NOT_LINKED

    def __init__(self) -> None:
        super().__init__("The kit is not linked to a user yet; retry later.")


class KitRetiredError(ApiError):
    status_code = 410
    error_code = ErrorCode.KIT_RETIRED

    def __init__(self) -> None:
        super().__init__("The kit is retired because its owner deleted their account.")


class ReportConflictError(ApiError):
    status_code = 409
    error_code = ErrorCode.REPORT_CONFLICT
