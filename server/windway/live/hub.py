"""Delivery of account events to the WebSockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from pydantic import ValidationError
from redis import RedisError

from windway.accounts.tokens import Caller
from windway.context import Context
from windway.live.events import AccountEvent, EventType, get_event_channel

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 1
POLL_TIMEOUT_SEC = 10


class Subscription:
    """The undelivered events of one socket. Repeats collapse, so a slow reader costs no memory."""

    def __init__(self, device_session_id: str) -> None:
        self.device_session_id = device_session_id
        self.is_interrupted = False
        self._event_types: set[EventType] = set()
        self._has_update = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self._event_types.add(event_type)
        self._has_update.set()

    def interrupt(self) -> None:
        self.is_interrupted = True
        self._has_update.set()

    async def wait_for_events(self) -> set[EventType]:
        await self._has_update.wait()
        self._has_update.clear()
        event_types, self._event_types = self._event_types, set()
        return event_types


class EventHub:
    """Shares one Redis subscription among all sockets."""

    def __init__(self, context: Context) -> None:
        self.is_listening = asyncio.Event()
        self._context = context
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller.device_session_id)
        self._subscriptions[caller.account_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[caller.account_id].remove(subscription)
            if not self._subscriptions[caller.account_id]:
                del self._subscriptions[caller.account_id]

    async def run(self) -> None:
        """Listen until cancelled, reconnecting whenever Redis fails."""
        while True:
            try:
                await self._listen()
            except RedisError as error:
                if self.is_listening.is_set():
                    logger.error("Lost the event channel: %s", type(error).__name__)
                self.is_listening.clear()
                self._interrupt_subscriptions()
                await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _listen(self) -> None:
        async with self._context.async_redis.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel(self._context))
            while True:
                message = await pubsub.get_message(timeout=POLL_TIMEOUT_SEC)
                if message is None:
                    # Traffic makes a broken connection fail instead of staying silent.
                    await pubsub.ping()
                elif message["type"] == "subscribe":
                    self.is_listening.set()
                elif message["type"] == "message":
                    # During an upgrade, a newer process may publish a type that this one lacks.
                    with suppress(ValidationError):
                        self._deliver_event(AccountEvent.model_validate_json(message["data"]))

    def _deliver_event(self, event: AccountEvent) -> None:
        for subscription in self._subscriptions.get(event.account_id, ()):
            if subscription.device_session_id != event.source_session_id:
                subscription.add_event(event.type)

    def _interrupt_subscriptions(self) -> None:
        """Events may be missed from now on, so make every device reconnect and pull."""
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.interrupt()
