"""The event socket. The client's first message is `{token}`, which keeps it out of URLs."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import InterfaceError, OperationalError

from saakh.auth.errors import UnauthenticatedError
from saakh.auth.sessions import authenticate_token
from saakh.dependencies import RuntimeDep
from saakh.events.hub import EventHub, EventQueue
from saakh.events.schemas import Event, EventType, SocketCredentials
from saakh.runtime import Runtime

CREDENTIALS_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 30
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def open_event_socket(websocket: WebSocket, runtime: RuntimeDep) -> None:
    await websocket.accept()
    close_code = None
    try:
        await stream_events(websocket, runtime, await receive_token(websocket))
    except* UnauthenticatedError:
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except* (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* (InterfaceError, OperationalError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, which raises KeyError, return "" for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
        return SocketCredentials.model_validate_json(await receive_text(websocket)).token


async def stream_events(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    session = await authenticate_token(runtime, token)
    event_hub: EventHub = websocket.app.state.event_hub
    with event_hub.open_queue(session.rep_id) as queue:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(forward_events(websocket, runtime, token, queue))
            task_group.create_task(send_heartbeats(websocket, runtime, token))
            # The client sends nothing more; receiving is what detects a disconnect.
            while True:
                await receive_text(websocket)


async def forward_events(
    websocket: WebSocket, runtime: Runtime, token: str, queue: EventQueue
) -> None:
    while True:
        event = await queue.get()
        if event.type is EventType.SESSION_REVOKED:
            # The revoked session may be this one, or one on another of the rep's devices.
            await authenticate_token(runtime, token)
        else:
            await websocket.send_text(event.model_dump_json())


async def send_heartbeats(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    """Let the app detect a dead connection; JavaScript cannot observe WebSocket pings."""
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        # This catches an expired session, and a revocation whose event was lost.
        await authenticate_token(runtime, token)
        await websocket.send_text(Event(type=EventType.HEARTBEAT).model_dump_json())
