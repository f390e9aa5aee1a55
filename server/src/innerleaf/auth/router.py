from fastapi import APIRouter, Depends, Response

from innerleaf.account.schemas import Profile
from innerleaf.account.service import get_user
from innerleaf.auth import service
from innerleaf.auth.dependencies import CurrentPrincipal
from innerleaf.auth.errors import (
    InvalidCredentialsError,
    InvalidVerificationCodeError,
    MailUnavailableError,
)
from innerleaf.auth.ip_limit import enforce_ip_limit
from innerleaf.auth.models import AuthSession
from innerleaf.auth.schemas import (
    CodeRequest,
    CodeSignInRequest,
    PasswordSignInRequest,
    PasswordUpdate,
    SignInResult,
)
from innerleaf.auth.sessions import renew_session, revoke_sessions
from innerleaf.database import Session
from innerleaf.errors import RateLimitedError, describe_errors
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.settings import AppSettings

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/code",
    status_code=202,
    response_class=Response,
    dependencies=[Depends(enforce_ip_limit)],
    responses=describe_errors(RateLimitedError, MailUnavailableError),
)
async def request_code(request: CodeRequest, session: Session, settings: AppSettings) -> None:
    await service.request_code(session, settings, request.email)


@router.post(
    "/auth/code/verify",
    dependencies=[Depends(enforce_ip_limit)],
    responses=describe_errors(RateLimitedError, InvalidVerificationCodeError),
)
async def sign_in_with_code(
    request: CodeSignInRequest, session: Session, settings: AppSettings
) -> SignInResult:
    return await service.sign_in_with_code(session, settings, request)


@router.post(
    "/auth/password/verify",
    dependencies=[Depends(enforce_ip_limit)],
    responses=describe_errors(RateLimitedError, InvalidCredentialsError),
)
async def sign_in_with_password(
    request: PasswordSignInRequest, session: Session, settings: AppSettings
) -> SignInResult:
    return await service.sign_in_with_password(session, settings, request)


@router.post("/auth/session/refresh")
async def refresh_session(
    principal: CurrentPrincipal, session: Session, settings: AppSettings
) -> SignInResult:
    user = await get_user(session, principal.user_id)
    token = await renew_session(session, settings, user, principal.session_id)
    return SignInResult(token=token, user=Profile.model_validate(user))


@router.delete("/auth/session", status_code=204)
async def sign_out(principal: CurrentPrincipal, session: Session, publisher: Publisher) -> None:
    await revoke_sessions(session, principal.user_id, AuthSession.id == principal.session_id)
    publisher.publish_change(principal.user_id, Resource.SESSION)


@router.put("/me/password", status_code=204)
async def set_password(
    request: PasswordUpdate, principal: CurrentPrincipal, session: Session, publisher: Publisher
) -> None:
    """Set the password and revoke the user's other tokens."""
    await service.set_password(session, principal, request.password)
    publisher.publish_change(principal.user_id, Resource.SESSION, Resource.PROFILE)
