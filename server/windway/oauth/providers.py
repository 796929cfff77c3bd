"""The identity providers that the settings enable."""

from dataclasses import dataclass

import httpx
from joserfc.jwk import ECKey

from windway.clock import Clock
from windway.oauth.apple import AppleCredentials, AppleProvider
from windway.oauth.google import GoogleProvider
from windway.settings import Settings

PROVIDER_TIMEOUT_SEC = 5


@dataclass(frozen=True, kw_only=True)
class IdentityProviders:
    apple: AppleProvider | None = None
    google: GoogleProvider | None = None


def create_identity_providers(settings: Settings, clock: Clock) -> IdentityProviders:
    apple = google = None
    if settings.apple_client_id:
        credentials = AppleCredentials(
            client_id=settings.apple_client_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=ECKey.import_key(settings.apple_private_key.get_secret_value()),
        )
        apple = AppleProvider(credentials, httpx.Client(timeout=PROVIDER_TIMEOUT_SEC), clock)
    if settings.google_client_id:
        http_client = httpx.Client(timeout=PROVIDER_TIMEOUT_SEC)
        google = GoogleProvider(settings.google_client_id, http_client, clock)
    return IdentityProviders(apple=apple, google=google)
