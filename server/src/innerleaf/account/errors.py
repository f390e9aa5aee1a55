from innerleaf.errors import ApiError, ErrorCode


class ReportDeletionUnconfirmedError(ApiError):
    status_code = 409
    error_code = ErrorCode.REPORT_DELETION_UNCONFIRMED

    def __init__(self) -> None:
        super().__init__("The account has reports; repeat the request with deleteReports=true.")
