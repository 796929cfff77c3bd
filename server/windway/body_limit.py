"""The request body size limit.

FastAPI's `max_body_size` answers in plain text; this one answers in the API's error shape.
"""

from collections.abc import Callable
from http import HTTPStatus
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 128 * 1024

Endpoint = TypeVar("Endpoint", bound=Callable[..., object])

_max_body_bytes_by_endpoint: dict[object, int] = {}


def limit_body_size(max_bytes: int) -> Callable[[Endpoint], Endpoint]:
    """Decorate an endpoint to replace DEFAULT_MAX_BODY_BYTES with `max_bytes`."""

    def register_limit(endpoint: Endpoint) -> Endpoint:
        _max_body_bytes_by_endpoint[endpoint] = max_bytes
        return endpoint

    return register_limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def check_body_size(scope: Scope, byte_count: int) -> None:
    # The router has put the endpoint in the scope by the time the body is read.
    max_bytes = _max_body_bytes_by_endpoint.get(scope.get("endpoint"), DEFAULT_MAX_BODY_BYTES)
    if byte_count > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes."
        )
