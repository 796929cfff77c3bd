"""Keys derived from SECRET_KEY."""

import hmac

from windway.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key, so that a value signed for one `purpose` is invalid for another."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
