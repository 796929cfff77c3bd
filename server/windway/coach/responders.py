"""The writers of a reply's text: the composer, or the operator's chat-completions server."""

import logging
from typing import Protocol

import anyio
import httpx
from pydantic import BaseModel, Field, ValidationError

from windway.coach.composer import Draft
from windway.coach.errors import ReplyRefusedError
from windway.coach.prompt import clean_reply, create_messages, has_invented_figure
from windway.errors import ServiceUnavailableError
from windway.settings import Settings

MAX_REPLY_TOKENS = 400
TEMPERATURE = 0.3
# A fixed seed makes a repeated request return the same reply.
SEED = 1

logger = logging.getLogger(__name__)


class CoachResponder(Protocol):
    async def write_reply(self, account_id: str, draft: Draft) -> str:
        """Return the reply's text, or raise an ApiError."""
        ...


class ComposerResponder:
    async def write_reply(self, account_id: str, draft: Draft) -> str:
        return draft.answer.text


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ModelResponder:
    def __init__(self, settings: Settings) -> None:
        base_url = str(settings.coach_model_url).rstrip("/").removesuffix("/chat/completions")
        self._url = f"{base_url.removesuffix('/v1')}/v1/chat/completions"
        self._model_name = settings.coach_model_name
        self._timeout_sec = settings.coach_model_timeout_sec
        key = settings.coach_model_key
        self._headers = {"Authorization": f"Bearer {key.get_secret_value()}"} if key else {}
        self._ssl_context = httpx.create_ssl_context()

    async def write_reply(self, account_id: str, draft: Draft) -> str:
        messages = create_messages(draft)
        choice = await self._request_completion(messages)
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise ReplyRefusedError
        text = clean_reply(choice.message.content or "", choice.finish_reason == "length")
        if not text:
            raise ServiceUnavailableError("The language model returned empty content.")
        if has_invented_figure(text, messages):
            logger.warning("The model stated a figure that is not in its prompt; using the draft.")
            return draft.answer.text
        return text

    async def _request_completion(self, messages: list[dict[str, str]]) -> _Choice:
        body = {
            "model": self._model_name,
            "messages": messages,
            "max_tokens": MAX_REPLY_TOKENS,
            "temperature": TEMPERATURE,
            "seed": SEED,
            "stream": False,
        }
        try:
            # httpx's own timeout restarts with every chunk, so it cannot bound the whole reply.
            with anyio.fail_after(self._timeout_sec):
                async with httpx.AsyncClient(timeout=None, verify=self._ssl_context) as client:
                    response = await client.post(self._url, json=body, headers=self._headers)
            response.raise_for_status()
            return _Completion.model_validate_json(response.content).choices[0]
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The error's own message can quote the reply, so only its type is logged.
            logger.warning("The request to COACH_MODEL_URL failed: %s", type(error).__name__)
            raise ServiceUnavailableError("The language model did not answer.") from None


def create_responder(settings: Settings) -> CoachResponder:
    return ModelResponder(settings) if settings.coach_model_url else ComposerResponder()
