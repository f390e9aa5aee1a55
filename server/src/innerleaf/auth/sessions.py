"""Issues, checks and revokes session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.models import CLEAR_PUSH_TOKEN, User
from innerleaf.auth.models import AuthSession
from innerleaf.errors import UnauthorizedError
from innerleaf.settings import Settings

SESSION_LIFETIME = timedelta(days=60)
JWT_ALGORITHM = "HS256"

COLUMNS = AuthSession.__table__.columns
SELECT_SESSION_OWNER = select(COLUMNS.user_id).where(
    COLUMNS.id == bindparam("session_id"), COLUMNS.expires_at > func.now()
)


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, JWT_ALGORITHM)


def encode_token(settings: Settings, user: User, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(user.auth_subject), "sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret.get_secret_value()))


def create_session(session: AsyncSession, settings: Settings, user: User) -> str:
    """Return the token of a new sign-in."""
    session_id, expires_at = uuid4(), datetime.now(UTC) + SESSION_LIFETIME
    session.add(AuthSession(id=session_id, user_id=user.id, expires_at=expires_at))
    return encode_token(settings, user, session_id, expires_at)


async def renew_session(
    session: AsyncSession, settings: Settings, user: User, session_id: UUID
) -> str:
    """Return a new token. The previous one stays valid, so a lost response signs nobody out."""
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    await session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(expires_at=expires_at)
    )
    return encode_token(settings, user, session_id, expires_at)


@lru_cache(maxsize=4096)
def decode_token(token: str, secret: str) -> tuple[UUID, datetime]:
    """Return the session id and expiry time of a correctly signed token."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    """Only the signature check is cached. Expiry and revocation are checked on every call."""
    session_id, expires_at = decode_token(token, settings.jwt_secret.get_secret_value())
    if expires_at <= datetime.now(UTC):
        raise UnauthorizedError
    user_id = await session.scalar(SELECT_SESSION_OWNER, {"session_id": session_id})
    if user_id is None:
        raise UnauthorizedError
    return Principal(user_id=user_id, session_id=session_id)


async def revoke_sessions(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    """Delete the user's sessions that meet `condition`, and a push token that they registered."""
    is_revoked = (AuthSession.user_id == user_id) & condition
    # The user is locked before the sessions, in the same order as in account deletion.
    await session.execute(
        CLEAR_PUSH_TOKEN.where(
            User.id == user_id, User.push_session_id.in_(select(AuthSession.id).where(is_revoked))
        )
    )
    await session.execute(delete(AuthSession).where(is_revoked))
