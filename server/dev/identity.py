"""A local stand-in for Apple's and Google's sign-in servers.

The production providers run unchanged; their HTTP client is answered here, in process.
"""

import hashlib
import secrets
from typing import Any
from urllib.parse import parse_qsl

import httpx
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey

from windway.clock import Clock
from windway.oauth.apple import (
    APPLE_ISSUER,
    APPLE_KEYS_URL,
    APPLE_REVOKE_URL,
    APPLE_TOKEN_URL,
    AppleCredentials,
    AppleProvider,
)
from windway.oauth.google import GOOGLE_ISSUERS, GOOGLE_KEYS_URL, GoogleProvider
from windway.oauth.providers import IdentityProviders
from windway.oauth.schemas import Provider

CLIENT_ID = "app.windway.development"
ID_TOKEN_LIFETIME_SEC = 600


def generate_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


class LocalIdentityServer:
    def __init__(self, clock: Clock, signing_key: RSAKey) -> None:
        self.signing_key = signing_key
        self.is_available = True
        self.requests: list[httpx.Request] = []
        self.revoked_tokens: list[str] = []
        self.apple_credentials = AppleCredentials(
            client_id=CLIENT_ID, team_id="TEAM", key_id="KEY", private_key=ECKey.generate_key()
        )
        self._clock = clock
        self._unused_codes: set[str] = set()

    def create_providers(self) -> IdentityProviders:
        http_client = httpx.Client(transport=httpx.MockTransport(self._handle_request))
        return IdentityProviders(
            apple=AppleProvider(self.apple_credentials, http_client, self._clock),
            google=GoogleProvider(CLIENT_ID, http_client, self._clock),
        )

    def issue_id_token(self, provider: Provider, email: str, /, **overrides: Any) -> str:
        """Sign a token for `email`. An override of None removes that claim."""
        issued_at = int(self._clock.now().timestamp())
        claims: dict[str, Any] = {
            "iss": APPLE_ISSUER if provider == "apple" else GOOGLE_ISSUERS[0],
            "sub": hashlib.sha256(email.encode()).hexdigest(),
            "aud": CLIENT_ID,
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_SEC,
            "email": email,
            "email_verified": "true" if provider == "apple" else True,
            "hd": email.partition("@")[2] if provider == "google" else None,
        }
        claims = {name: value for name, value in (claims | overrides).items() if value is not None}
        return jwt.encode({"alg": "RS256", "kid": self.signing_key.kid}, claims, self.signing_key)

    def issue_authorization_code(self) -> str:
        code = secrets.token_hex()
        self._unused_codes.add(code)
        return code

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        if not self.is_available:
            return httpx.Response(503)
        url = str(request.url)
        form = dict(parse_qsl(request.content.decode()))
        if url in (APPLE_KEYS_URL, GOOGLE_KEYS_URL):
            return httpx.Response(200, json=KeySet([self.signing_key]).as_dict(private=False))
        if url == APPLE_REVOKE_URL:
            self.revoked_tokens.append(form["token"])
            return httpx.Response(200)
        if url == APPLE_TOKEN_URL and form["code"] in self._unused_codes:
            self._unused_codes.remove(form["code"])
            return httpx.Response(200, json={"refresh_token": f"refresh-{form['code']}"})
        return httpx.Response(400, json={"error": "invalid_grant"})
