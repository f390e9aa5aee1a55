"""Sign-in by e-mailed code or password.

Each function commits before it hashes or sends mail, which returns the connection to the pool.
"""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.models import User
from innerleaf.account.schemas import Profile
from innerleaf.account.service import get_user
from innerleaf.attempt_limits import Attempt, AttemptLimit, release_attempt, reserve_attempt
from innerleaf.auth.errors import (
    InvalidCredentialsError,
    InvalidVerificationCodeError,
    MailUnavailableError,
)
from innerleaf.auth.hashing import hash_secret, verify_secret
from innerleaf.auth.mail import send_verification_code
from innerleaf.auth.models import AuthSession, VerificationCode
from innerleaf.auth.schemas import (
    CodeSignInRequest,
    PasswordSignInRequest,
    SignInRequest,
    SignInResult,
)
from innerleaf.auth.sessions import Principal, create_session, revoke_sessions
from innerleaf.errors import UnauthorizedError
from innerleaf.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
CODE_REQUEST_LIMIT = AttemptLimit("code_request", 6)
CODE_FAILURE_LIMIT = AttemptLimit("code_failure", 10)
PASSWORD_FAILURE_LIMIT = AttemptLimit("password_failure", 10)


async def delete_expired_records(session: AsyncSession) -> None:
    """Keep neither the address of someone who never signed in nor attempts that no longer count."""
    await session.execute(delete(VerificationCode).where(VerificationCode.expires_at < func.now()))
    await session.execute(delete(Attempt).where(Attempt.expires_at < func.now()))
    await session.commit()


async def request_code(session: AsyncSession, settings: Settings, email: str) -> None:
    await delete_expired_records(session)
    attempt_id = await reserve_attempt(session, settings, CODE_REQUEST_LIMIT, email)
    verification_code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": await hash_secret(verification_code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    try:
        await send_verification_code(settings, email, verification_code, CODE_LIFETIME)
    except MailUnavailableError:
        await release_attempt(session, attempt_id)
        await session.commit()
        raise
    await session.execute(
        insert(VerificationCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[VerificationCode.email], set_=values)
    )


async def sign_in_with_code(
    session: AsyncSession, settings: Settings, request: CodeSignInRequest
) -> SignInResult:
    attempt_id = await reserve_attempt(session, settings, CODE_FAILURE_LIMIT, request.email)
    code_hash = await session.scalar(
        update(VerificationCode)
        .where(
            VerificationCode.email == request.email,
            VerificationCode.expires_at > func.now(),
            VerificationCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode.code_hash)
    )
    await session.commit()
    if not await verify_secret(request.verification_code, code_hash):
        raise InvalidVerificationCodeError
    consumed_email = await session.scalar(
        delete(VerificationCode)
        .where(VerificationCode.email == request.email, VerificationCode.code_hash == code_hash)
        .returning(VerificationCode.email)
    )
    if consumed_email is None:
        raise InvalidVerificationCodeError
    await release_attempt(session, attempt_id)
    user = await lock_or_create_user(session, request.email)
    return complete_sign_in(session, settings, user, request)


async def lock_or_create_user(session: AsyncSession, email: str) -> User:
    """One statement, so that a concurrent account deletion cannot remove the row in between."""
    users = await session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return users.one()


async def sign_in_with_password(
    session: AsyncSession, settings: Settings, request: PasswordSignInRequest
) -> SignInResult:
    password_hash = await session.scalar(
        select(User.password_hash).where(User.email == request.email)
    )
    attempt_id = await reserve_attempt(session, settings, PASSWORD_FAILURE_LIMIT, request.email)
    if not await verify_secret(request.password, password_hash):
        raise InvalidCredentialsError
    # Matching the hash again rejects a password that was replaced during verification.
    user = await session.scalar(
        select(User)
        .where(User.email == request.email, User.password_hash == password_hash)
        .with_for_update(key_share=True)
    )
    if user is None:
        raise InvalidCredentialsError
    await release_attempt(session, attempt_id)
    return complete_sign_in(session, settings, user, request)


def complete_sign_in(
    session: AsyncSession, settings: Settings, user: User, request: SignInRequest
) -> SignInResult:
    user.advisory_ack_at = user.advisory_ack_at or request.advisory_ack_at
    token = create_session(session, settings, user)
    return SignInResult(token=token, user=Profile.model_validate(user))


async def set_password(session: AsyncSession, principal: Principal, password: str) -> None:
    await session.commit()
    password_hash = await hash_secret(password)
    user = await get_user(session, principal.user_id, for_update=True)
    # Another password change can have revoked this token while the password was hashed.
    if await session.get(AuthSession, principal.session_id) is None:
        raise UnauthorizedError
    user.password_hash = password_hash
    await revoke_sessions(session, principal.user_id, AuthSession.id != principal.session_id)
