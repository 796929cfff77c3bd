"""A local SMTP server that keeps the latest message of each recipient."""

import asyncio
import re
import socket
from collections.abc import Callable
from email import message_from_bytes, policy
from typing import Annotated

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, Query, Request

from windway.accounts.emails import Email
from windway.email_sign_in.service import CODE_LENGTH
from windway.errors import NotFoundError
from windway.schemas import ApiModel

router = APIRouter(prefix="/dev")


class InboxMessage(ApiModel):
    email: str
    code: str
    text: str
    # Counts the messages to this address, so that a test can wait for a resent code.
    message_count: int


class Inbox:
    def __init__(self, on_message: Callable[[InboxMessage], None] = lambda _: None) -> None:
        self.latest_messages: dict[str, InboxMessage] = {}
        self._on_message = on_message

    async def start_server(self, listener: socket.socket) -> asyncio.Server:
        loop = asyncio.get_running_loop()
        return await loop.create_server(lambda: SMTP(self, hostname="localhost"), sock=listener)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = mail.get_content()
        code_match = re.search(rf"\b\d{{{CODE_LENGTH}}}\b", text)
        if code_match is None:
            return "554 The message holds no sign-in code"
        for email in envelope.rcpt_tos:
            previous = self.latest_messages.get(email)
            message_count = previous.message_count + 1 if previous else 1
            message = InboxMessage(
                email=email, code=code_match[0], text=text, message_count=message_count
            )
            self.latest_messages[email] = message
            self._on_message(message)
        return "250 OK"


@router.get("/inbox")
async def get_latest_message(request: Request, email: Annotated[Email, Query()]) -> InboxMessage:
    inbox: Inbox = request.app.state.inbox
    if email not in inbox.latest_messages:
        raise NotFoundError(f"No mail has arrived for {email}.")
    return inbox.latest_messages[email]
