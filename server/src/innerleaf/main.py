"""The ASGI application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from redis.asyncio import Redis

from innerleaf.api import build_api
from innerleaf.auth.ip_limit import IpRateLimiter
from innerleaf.database import Database
from innerleaf.events.hub import EventHub
from innerleaf.logging_config import configure_logging
from innerleaf.recipes.snapshot import SnapshotCache
from innerleaf.settings import Settings

REDIS_TIMEOUT_SECONDS = 1
CANCEL_RETRY_SECONDS = 0.1

logger = structlog.get_logger()


async def cancel_task(task: asyncio.Task[None]) -> None:
    """Repeats, because `asyncio.wait_for` in Python 3.11 can swallow a cancellation."""
    while task.cancel():
        await asyncio.wait([task], timeout=CANCEL_RETRY_SECONDS)


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.database = Database(settings.database_url)
    app.state.redis = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    app.state.ip_rate_limiter = IpRateLimiter(settings, app.state.redis)
    app.state.snapshot_cache = SnapshotCache(app.state.database)
    app.state.event_hub = EventHub(app.state.redis)
    subscription = asyncio.create_task(app.state.event_hub.maintain_subscription())
    logger.info("api_started")
    yield
    await cancel_task(subscription)
    await app.state.redis.aclose()
    await app.state.database.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = build_api(manage_connections)
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app
