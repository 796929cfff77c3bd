"""Authentication of the content editor."""

import hmac
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import APIKeyHeader

from windway.context import get_context
from windway.errors import ApiError

EDITOR_KEY_HEADER = "X-Editor-Key"

editor_key_scheme = APIKeyHeader(name=EDITOR_KEY_HEADER, scheme_name="EditorKey", auto_error=False)


class PublishingDisabledError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "publishing_disabled"
    default_message = "Publishing is disabled, because the server has no EDITOR_KEY."


class InvalidEditorKeyError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_editor_key"
    default_message = "The editor key is missing or differs from the server's EDITOR_KEY."


class EditorRoute(APIRoute):
    """Checks the key before the body is read. FastAPI runs a dependency only after reading it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_editor_request(request: Request) -> Response:
            await verify_editor_key(request)
            return await handle_request(request)

        return handle_editor_request


async def verify_editor_key(request: Request) -> None:
    expected_key = (await get_context(request)).settings.editor_key
    if expected_key is None:
        raise PublishingDisabledError
    key = await editor_key_scheme(request) or ""
    if not hmac.compare_digest(key.encode(), expected_key.get_secret_value().encode()):
        raise InvalidEditorKeyError
