"""Distributes events from the process's one Redis subscription to its WebSockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from innerleaf.events.publisher import CHANNEL_PREFIX, get_channel_name

RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


class EventsUnavailableError(Exception):
    """The process has no Redis subscription, so a listener would miss events."""


class Listener:
    """Holds changed resource names in a set, so that a slow client uses bounded memory."""

    def __init__(self) -> None:
        self._resources: set[str] = set()
        self._is_interrupted = False
        self._has_update = asyncio.Event()

    def add_change(self, resource: str) -> None:
        self._resources.add(resource)
        self._has_update.set()

    def interrupt(self) -> None:
        self._is_interrupted = True
        self._has_update.set()

    async def wait_for_changes(self) -> set[str]:
        await self._has_update.wait()
        if self._is_interrupted:
            raise EventsUnavailableError
        self._has_update.clear()
        resources, self._resources = self._resources, set()
        return resources


class EventHub:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._listeners_by_channel: dict[str, set[Listener]] = {}
        self.is_subscribed = False

    @contextmanager
    def open_listener(self, user_id: UUID) -> Iterator[Listener]:
        if not self.is_subscribed:
            raise EventsUnavailableError
        channel, listener = get_channel_name(user_id), Listener()
        listeners = self._listeners_by_channel.setdefault(channel, set())
        listeners.add(listener)
        try:
            yield listener
        finally:
            listeners.remove(listener)
            if not listeners:
                del self._listeners_by_channel[channel]

    async def maintain_subscription(self) -> None:
        """Run until cancelled."""
        while True:
            try:
                await self._distribute_events()
            except RedisError:
                logger.warning("event_subscription_failed")
            # Events may be lost from here on. Each client reconnects, and then refetches.
            self.is_subscribed = False
            for listeners in self._listeners_by_channel.values():
                for listener in listeners:
                    listener.interrupt()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _distribute_events(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{CHANNEL_PREFIX}*")
            async for message in pubsub.listen():
                if message["type"] == "psubscribe":
                    self.is_subscribed = True
                    continue
                for listener in self._listeners_by_channel.get(message["channel"].decode(), ()):
                    listener.add_change(message["data"].decode())
