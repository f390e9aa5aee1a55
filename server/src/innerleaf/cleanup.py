"""Deletes rows that have expired."""

from sqlalchemy import Engine, delete, exists, func

from innerleaf.account.models import CLEAR_PUSH_TOKEN, User
from innerleaf.attempt_limits import Attempt
from innerleaf.auth.models import AuthSession, VerificationCode


def delete_expired_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for model in (VerificationCode, AuthSession, Attempt):
            connection.execute(delete(model).where(model.expires_at <= func.now()))
        has_push_session = exists().where(AuthSession.id == User.push_session_id)
        connection.execute(CLEAR_PUSH_TOKEN.where(User.push_token.is_not(None), ~has_push_session))
