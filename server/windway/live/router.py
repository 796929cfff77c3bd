"""The /live WebSocket. The token comes in the first message, which keeps it out of URLs."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, ValidationError

from windway.accounts.tokens import authenticate_token
from windway.context import Context, ContextDep
from windway.error_handlers import DATABASE_OUTAGE_ERRORS
from windway.errors import AccountDeletedError, InvalidTokenError, ServiceUnavailableError
from windway.live.hub import EventHub, Subscription
from windway.schemas import ApiModel

MAX_MESSAGE_BYTES = 4096
HANDSHAKE_TIMEOUT_SEC = 10
HUB_TIMEOUT_SEC = 2
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class Handshake(ApiModel):
    token: str = Field(max_length=MAX_MESSAGE_BYTES)


@router.websocket("/live")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    await websocket.accept()
    async with anyio.create_task_group() as task_group:
        token = await receive_token(websocket)
        if token is None:
            return
        task_group.start_soon(serve_socket, websocket, context, token)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str | None:
    """Return the token of the first message, or None once the socket is closed."""
    try:
        message = await asyncio.wait_for(websocket.receive(), HANDSHAKE_TIMEOUT_SEC)
        if message["type"] == "websocket.disconnect":
            return None
        return Handshake.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION, "invalid_request")
        return None


async def serve_socket(websocket: WebSocket, context: Context, token: str) -> None:
    hub: EventHub = websocket.app.state.event_hub
    try:
        caller = await run_in_threadpool(authenticate_token, context, token)
        with hub.subscribe(caller) as subscription:
            await asyncio.wait_for(hub.is_listening.wait(), HUB_TIMEOUT_SEC)
            await websocket.send_json({"type": "ready"})
            await forward_events(websocket, context, token, subscription)
    except (InvalidTokenError, AccountDeletedError) as error:
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE, error.code)
    except (TimeoutError, ServiceUnavailableError, *DATABASE_OUTAGE_ERRORS):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, ServiceUnavailableError.code)
    except WebSocketDisconnect:
        pass


async def forward_events(
    websocket: WebSocket, context: Context, token: str, subscription: Subscription
) -> None:
    while True:
        event_types = await subscription.wait_for_events()
        if subscription.is_interrupted:
            raise ServiceUnavailableError
        if "session" in event_types:
            await run_in_threadpool(authenticate_token, context, token)
        for event_type in sorted(event_types - {"session"}):
            await websocket.send_json({"type": event_type})


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code, reason)
