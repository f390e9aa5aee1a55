"""The per-IP limit on sign-in routes, counted in Redis."""

import math
import time

import limits
import structlog
from fastapi import Request
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import Redis

from innerleaf.errors import RateLimitedError
from innerleaf.settings import Settings

logger = structlog.get_logger()


class IpRateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)
        self._limit = limits.parse(settings.sign_in_ip_limit)

    async def count_request(self, ip_address: str) -> None:
        try:
            if await self._limiter.hit(self._limit, ip_address):
                return
            window = await self._limiter.get_window_stats(self._limit, ip_address)
        except RedisError:
            # The per-address limits in PostgreSQL still apply, so sign-in stays available.
            logger.warning("ip_limit_unavailable")
            return
        raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))


async def enforce_ip_limit(request: Request) -> None:
    limiter: IpRateLimiter = request.app.state.ip_rate_limiter
    await limiter.count_request(request.client.host if request.client else "unknown")
