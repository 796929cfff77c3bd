"""Outgoing mail."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from windway.settings import Settings

SMTP_TIMEOUT_SEC = 15


class MailDeliveryError(Exception):
    """The message names only the kind of failure, since a server's reply may quote the mail."""


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, text: str) -> None:
        """Raise MailDeliveryError if the message was not accepted."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, recipient: str, subject: str, text: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].split("@")[-1])
        message.set_content(text)
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() or None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SEC,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from None
