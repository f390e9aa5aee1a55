"""The local stand-ins' process: the SMTP server, and HTTP routes for people and browser tests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from fastapi import FastAPI, HTTPException
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_mail import FakeMailServer
from dev.sample_accounts import SampleState, create_sample_account, load_sample_data
from innerleaf.account.schemas import Profile
from innerleaf.auth.schemas import SignInResult
from innerleaf.auth.sessions import create_session
from innerleaf.database import Database
from innerleaf.settings import Settings


def print_code(email: str, verification_code: str) -> None:
    print(f"Sign-in code for {email}: {verification_code}", flush=True)


def create_inbox_app() -> FastAPI:
    settings = Settings()
    database = Database(settings.database_url)
    mail_server = FakeMailServer(settings.smtp_port, on_code=print_code)

    @asynccontextmanager
    async def run_stand_ins(_: FastAPI) -> AsyncIterator[None]:
        async with database.create_session.begin() as session:
            await load_sample_data(session)
        mail_server.controller.start()
        yield
        mail_server.controller.stop()
        await database.engine.dispose()

    app = FastAPI(lifespan=run_stand_ins)
    app.add_middleware(CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"])

    @app.get("/codes/{email}")
    async def get_latest_code(email: str) -> str:
        if email not in mail_server.codes_by_email:
            raise HTTPException(404, "No code was sent to this address.")
        return mail_server.codes_by_email[email]

    @app.post("/accounts/{state}")
    async def create_account(state: SampleState) -> SignInResult:
        """Create a signed-in account with a unique address, so that tests share no data."""
        async with database.create_session.begin() as session:
            email = f"maya.{uuid4().hex[:8]}@example.org"
            user = await create_sample_account(session, state, email)
            token = create_session(session, settings, user)
            return SignInResult(token=token, user=Profile.model_validate(user))

    return app
