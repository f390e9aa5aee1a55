import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from innerleaf.account.schemas import DeviceTimestamp, Profile
from innerleaf.schemas import WITHOUT_NUL, ApiModel

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128


def remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH, pattern=WITHOUT_NUL)]


class CodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    advisory_ack_at: DeviceTimestamp | None = None


class CodeSignInRequest(SignInRequest):
    verification_code: Annotated[
        str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_separators)
    ]


class PasswordSignInRequest(SignInRequest):
    password: Password


class PasswordUpdate(ApiModel):
    password: Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class SignInResult(ApiModel):
    token: str
    user: Profile
