"""Publication of account events to every API process, through one Redis channel."""

import logging
from typing import Literal

from pydantic import BaseModel
from redis import RedisError

from windway.context import Context

logger = logging.getLogger(__name__)

# "session" makes each socket check its token again; the other two are sent on to the device.
EventType = Literal["sync", "entitlement", "session"]


class AccountEvent(BaseModel):
    account_id: str
    type: EventType
    # The device that caused the event, which needs no notice of it.
    source_session_id: str | None


def get_event_channel(context: Context) -> str:
    return f"{context.settings.redis_prefix}:events"


def publish_event(
    context: Context, account_id: str, event_type: EventType, source_session_id: str | None = None
) -> None:
    """Call after the commit. A failure is only logged, since devices also pull on reconnect."""
    event = AccountEvent(
        account_id=account_id, type=event_type, source_session_id=source_session_id
    )
    try:
        context.redis.publish(get_event_channel(context), event.model_dump_json())
    except RedisError as error:
        logger.warning("Could not publish a %s event: %s", event_type, type(error).__name__)
