"""The job that generates a code and mails it."""

import asyncio
import logging
import secrets
from datetime import timedelta
from typing import Any

from arq import Retry
from sqlmodel import col, select, update

from windway.context import Context
from windway.email_sign_in.models import EmailCode
from windway.email_sign_in.service import CODE_LENGTH, CODE_LIFETIME, hash_code
from windway.error_handlers import DATABASE_OUTAGE_ERRORS
from windway.mail import MailDeliveryError

logger = logging.getLogger(__name__)

# With a delay of 1, 2, 3... seconds, the tries cover the lifetime of a code.
MAX_DELIVERY_TRIES = 35
MAIL_SUBJECT = "Your Windway sign-in code"
MAIL_TEXT = """\
Your Windway code is {code}

Enter it in the app within {minutes} minutes to sign in.

If you didn't ask for a code, you can ignore this email.
"""


async def send_code(ctx: dict[Any, Any], request_id: str) -> None:
    """Takes an id, because arq stores and logs job arguments. A second run sends nothing."""
    context: Context = ctx["context"]
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    try:
        email = await asyncio.to_thread(store_code, context, request_id, code)
        if email is None:
            return
        text = MAIL_TEXT.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
        await context.services.mailer.send_mail(email, MAIL_SUBJECT, text)
    except (MailDeliveryError, *DATABASE_OUTAGE_ERRORS) as error:
        logger.error("Could not send the code of request %s: %s", request_id, error)
        raise Retry(defer=ctx["job_try"]) from error
    await asyncio.to_thread(mark_sent, context, email, request_id)


def store_code(context: Context, request_id: str, code: str) -> str | None:
    """Return the address to mail, or None if the request is sent, replaced or expired."""
    with context.database.begin() as session:
        email = session.exec(
            select(EmailCode.email).where(EmailCode.request_id == request_id)
        ).first()
        result = session.exec(
            update(EmailCode)
            .where(
                col(EmailCode.email) == email,
                col(EmailCode.request_id) == request_id,
                ~col(EmailCode.is_sent),
                col(EmailCode.expires_at) > context.services.clock.now(),
            )
            .values(code_hash=hash_code(context, request_id, code))
        )
    return email if result.rowcount else None


def mark_sent(context: Context, email: str, request_id: str) -> None:
    with context.database.begin() as session:
        session.exec(
            update(EmailCode)
            .where(col(EmailCode.email) == email, col(EmailCode.request_id) == request_id)
            .values(is_sent=True)
        )
