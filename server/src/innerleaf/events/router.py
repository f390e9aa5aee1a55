"""WS /v1/events.

The client sends `{"token": …}` first. The server then sends `{"type": "ready"}`,
`{"type": "changed", "resource": …}` for each change, and `{"type": "heartbeat"}` when idle.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy import exc as database_errors

from innerleaf.auth.sessions import Principal, authenticate_token
from innerleaf.database import SESSION_TIMEOUT_SECONDS, Database
from innerleaf.errors import UnauthorizedError
from innerleaf.events.hub import EventHub, EventsUnavailableError, Listener
from innerleaf.events.publisher import Resource

TOKEN_TIMEOUT_SECONDS = 5.0
HEARTBEAT_INTERVAL_SECONDS = 25.0
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()


class TokenMessage(BaseModel):
    token: str


class ProtocolError(Exception):
    """The client did not send exactly one TokenMessage within TOKEN_TIMEOUT_SECONDS."""


async def receive_text(websocket: WebSocket) -> str:
    """Return an empty string for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            return TokenMessage.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError):
        raise ProtocolError from None


async def check_token(websocket: WebSocket, token: str) -> Principal:
    """Hold a database connection for one statement only."""
    database: Database = websocket.app.state.database
    async with asyncio.timeout(SESSION_TIMEOUT_SECONDS), database.create_read_session() as session:
        return await authenticate_token(session, websocket.app.state.settings, token)


async def send_changes(websocket: WebSocket, listener: Listener, token: str) -> None:
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                resources = await listener.wait_for_changes()
        except TimeoutError:
            await websocket.send_json({"type": "heartbeat"})
            continue
        # Checked for every change, so a revoked token gets none even if its SESSION event is lost.
        await check_token(websocket, token)
        for resource in sorted(resources - {Resource.SESSION}):
            await websocket.send_json({"type": "changed", "resource": resource})


async def watch_client(websocket: WebSocket) -> None:
    """Raise when the client disconnects or sends a second message."""
    await receive_text(websocket)
    raise ProtocolError


async def serve_client(websocket: WebSocket) -> None:
    hub: EventHub = websocket.app.state.event_hub
    token = await receive_token(websocket)
    principal = await check_token(websocket, token)
    with hub.open_listener(principal.user_id) as listener:
        # The token may have been revoked before the listener existed.
        await check_token(websocket, token)
        await websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_changes(websocket, listener, token))
            await watch_client(websocket)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code: int | None = None
    try:
        await serve_client(websocket)
    except* ProtocolError:
        close_code = status.WS_1008_POLICY_VIOLATION
    except* UnauthorizedError:
        close_code = CLOSE_UNAUTHORIZED
    except* (EventsUnavailableError, database_errors.OperationalError, TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
