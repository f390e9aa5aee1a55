from innerleaf.errors import ApiError, ErrorCode, InvalidFieldError


class KitNotFoundError(ApiError):
    status_code = 404
    error_code = ErrorCode.KIT_NOT_FOUND

    def __init__(self) -> None:
        super().__init__("No kit with this code was found.")


class KitLinkedToAnotherUserError(ApiError):
    status_code = 409
    error_code = ErrorCode.KIT_LINKED_TO_ANOTHER_USER

    def __init__(self) -> None:
        super().__init__("The kit is linked to another user or holds another user's sample.")


class KitAlreadyReceivedError(ApiError):
    status_code = 409
    error_code = ErrorCode.KIT_ALREADY_RECEIVED

    def __init__(self) -> None:
        super().__init__("The link cannot be deleted after the lab has received the kit.")


class QuestionnaireNotSubmittedError(ApiError):
    status_code = 409
    error_code = ErrorCode.QUESTIONNAIRE_NOT_SUBMITTED

    def __init__(self) -> None:
        super().__init__("The questionnaire must be submitted before the kit is marked as sent.")


class CollectionDateOutOfRangeError(InvalidFieldError):
    error_code = ErrorCode.COLLECTION_DATE_OUT_OF_RANGE


class SentDateOutOfRangeError(InvalidFieldError):
    error_code = ErrorCode.SENT_DATE_OUT_OF_RANGE
