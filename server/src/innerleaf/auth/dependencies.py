"""Route dependencies for the three roles: user, lab and admin."""

import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr

from innerleaf.auth.sessions import Principal, authenticate_token
from innerleaf.database import Session
from innerleaf.errors import UnauthorizedError
from innerleaf.settings import AppSettings

Credentials = HTTPAuthorizationCredentials | None

user_scheme = HTTPBearer(scheme_name="UserToken", auto_error=False)
lab_scheme = HTTPBearer(scheme_name="LabKey", auto_error=False)
admin_scheme = HTTPBearer(scheme_name="AdminKey", auto_error=False)


async def get_principal(
    credentials: Annotated[Credentials, Depends(user_scheme)],
    session: Session,
    settings: AppSettings,
) -> Principal:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(session, settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_user_id(principal: CurrentPrincipal) -> UUID:
    return principal.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


def verify_api_key(credentials: Credentials, expected_key: SecretStr) -> None:
    if credentials is None or not secrets.compare_digest(
        credentials.credentials.encode(), expected_key.get_secret_value().encode()
    ):
        raise UnauthorizedError


async def require_lab_key(
    credentials: Annotated[Credentials, Depends(lab_scheme)], settings: AppSettings
) -> None:
    verify_api_key(credentials, settings.lab_api_key)


async def require_admin_key(
    credentials: Annotated[Credentials, Depends(admin_scheme)], settings: AppSettings
) -> None:
    verify_api_key(credentials, settings.admin_api_key)
