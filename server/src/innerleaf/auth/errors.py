from innerleaf.errors import ApiError, ErrorCode


class InvalidVerificationCodeError(ApiError):
    status_code = 401
    error_code = ErrorCode.INVALID_VERIFICATION_CODE

    def __init__(self) -> None:
        super().__init__("verificationCode is wrong, expired or already used.")


class InvalidCredentialsError(ApiError):
    status_code = 401
    error_code = ErrorCode.INVALID_CREDENTIALS

    def __init__(self) -> None:
        super().__init__("email and password do not match an account.")


class MailUnavailableError(ApiError):
    status_code = 503
    error_code = ErrorCode.MAIL_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("The SMTP server did not accept the message.")
