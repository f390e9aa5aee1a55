"""Tells a user's open apps, through Redis, which resource changed."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import BackgroundTasks, Depends, Request
from redis import RedisError
from redis.asyncio import Redis

CHANNEL_PREFIX = "events:"

logger = structlog.get_logger()


class Resource(StrEnum):
    SESSION = "session"
    PROFILE = "profile"
    KITS = "kits"
    REPORTS = "reports"
    FAVOURITES = "favourites"
    SHOPPING_ITEMS = "shopping-items"
    MEAL_PLAN = "meal-plan"
    JOURNAL = "journal"


def get_channel_name(user_id: UUID) -> str:
    return f"{CHANNEL_PREFIX}{user_id}"


class EventPublisher:
    def __init__(self, redis: Redis, background_tasks: BackgroundTasks) -> None:
        self._redis = redis
        self._background_tasks = background_tasks

    def publish_change(self, user_id: UUID, *resources: Resource) -> None:
        """Publish after the response, and therefore only if the transaction commits."""
        self._background_tasks.add_task(self._send_events, user_id, resources)

    async def _send_events(self, user_id: UUID, resources: tuple[Resource, ...]) -> None:
        try:
            for resource in resources:
                await self._redis.publish(get_channel_name(user_id), resource.value)
        except RedisError:
            # The app refetches when its WebSocket reconnects, so a lost event loses no data.
            logger.warning("event_not_published")


async def get_publisher(request: Request, background_tasks: BackgroundTasks) -> EventPublisher:
    return EventPublisher(request.app.state.redis, background_tasks)


Publisher = Annotated[EventPublisher, Depends(get_publisher)]
