"""Email addresses in the one spelling under which accounts are stored."""

import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from windway.accounts.models import MAX_EMAIL_LENGTH


def normalize_typed_text(text: str) -> str:
    """Remove whitespace, and fold the full-width characters of a Japanese keyboard."""
    return "".join(unicodedata.normalize("NFKC", text).split())


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII form of an address, or raise ValueError."""
    address = validate_email(
        normalize_typed_text(text), check_deliverability=False, allow_smtputf8=False
    )
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, examples=["player@example.com"]),
    AfterValidator(normalize_email),
]
