"""A stand-in for gorush. It holds each message until the app's fake push gateway collects it."""

import os
from collections import defaultdict
from typing import Any, Literal

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import BaseModel, Field


class RelayNotification(BaseModel):
    tokens: list[str] = Field(min_length=1)
    platform: Literal[1, 2]
    title: str
    message: str
    data: dict[str, Any]


class PushRequest(BaseModel):
    notifications: list[RelayNotification] = Field(min_length=1)


def create_relay_app() -> FastAPI:
    notifications_by_token: defaultdict[str, list[RelayNotification]] = defaultdict(list)
    app = FastAPI()
    app.add_middleware(CORSMiddleware, allow_origins=os.environ["CORS_ORIGINS"].split(","))

    @app.post("/api/push")
    async def accept_notifications(request: PushRequest) -> dict[str, Any]:
        for notification in request.notifications:
            print(f"Push notification: {notification.title}", flush=True)
            for token in notification.tokens:
                notifications_by_token[token].append(notification)
        token_count = sum(len(notification.tokens) for notification in request.notifications)
        return {"success": "ok", "counts": token_count, "logs": []}

    @app.post("/devices/{token}/collect")
    async def collect_notifications(token: str) -> list[RelayNotification]:
        """Return and remove the messages for `token`. gorush has no such route."""
        return notifications_by_token.pop(token, [])

    return app
