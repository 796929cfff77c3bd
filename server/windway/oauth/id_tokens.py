"""Verification of OpenID Connect ID tokens against a provider's published keys."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any

import httpx
from authlib.oidc.core import IDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from windway.accounts.emails import normalize_email
from windway.clock import Clock
from windway.errors import ApiError, ServiceUnavailableError

ID_TOKEN_ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SEC = 60
KEY_SET_MAX_AGE = timedelta(hours=1)
# An unknown key id may mean rotation, but forged ids must not cause a download each.
KEY_SET_MIN_AGE = timedelta(minutes=1)


class InvalidIdTokenError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_id_token"
    default_message = "The identity provider's token is not valid for this app."


@dataclass(frozen=True, kw_only=True)
class Identity:
    subject: str
    # Set only when the provider vouches for the address.
    email: str | None
    refresh_token: str | None = None


class RemoteKeySet:
    """A cached copy of the JSON Web Key Set at `url`."""

    def __init__(self, url: str, http_client: httpx.Client, clock: Clock) -> None:
        self._url = url
        self._http_client = http_client
        self._clock = clock
        self._cached: tuple[KeySet, datetime] | None = None

    def get_keys(self, max_age: timedelta) -> KeySet:
        now = self._clock.now()
        cached = self._cached
        if cached is None or now - cached[1] >= max_age:
            cached = self._cached = (self._download_keys(), now)
        return cached[0]

    def _download_keys(self) -> KeySet:
        try:
            return KeySet.import_key_set(self._http_client.get(self._url).raise_for_status().json())
        except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
            raise ServiceUnavailableError(f"The keys at {self._url} are unavailable.") from error


@dataclass(frozen=True, kw_only=True)
class IdTokenVerifier:
    key_set: RemoteKeySet
    issuers: list[str]
    audiences: list[str]
    clock: Clock

    def verify_token(self, id_token: str, nonce: str | None = None) -> dict[str, Any]:
        """Return the claims after checking signature, issuer, audience, expiry and `nonce`."""
        try:
            token = self._decode_token(id_token)
            claims = IDToken(
                token.claims,
                token.header,
                options={
                    "iss": {"essential": True, "values": self.issuers},
                    "aud": {"essential": True, "values": self.audiences},
                },
                params={"nonce": nonce},
            )
            claims.validate(now=int(self.clock.now().timestamp()), leeway=CLOCK_LEEWAY_SEC)
        except (JoseError, ValueError) as error:
            raise InvalidIdTokenError from error
        return token.claims

    def _decode_token(self, id_token: str) -> jwt.Token:
        try:
            return jwt.decode(id_token, self.key_set.get_keys(KEY_SET_MAX_AGE), ID_TOKEN_ALGORITHMS)
        except InvalidKeyIdError:
            return jwt.decode(id_token, self.key_set.get_keys(KEY_SET_MIN_AGE), ID_TOKEN_ALGORITHMS)


def find_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple may send the flag as a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalize_email(claims.get("email", ""))
    except ValueError:
        return None
