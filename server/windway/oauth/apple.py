import hashlib
import logging
from dataclasses import dataclass, field
from http import HTTPStatus

import httpx
from joserfc import jwt
from joserfc.jwk import ECKey

from windway.clock import Clock
from windway.errors import ServiceUnavailableError
from windway.oauth.id_tokens import (
    Identity,
    IdTokenVerifier,
    InvalidIdTokenError,
    RemoteKeySet,
    find_verified_email,
)
from windway.oauth.schemas import AppleSignInRequest

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = f"{APPLE_ISSUER}/auth/keys"
APPLE_TOKEN_URL = f"{APPLE_ISSUER}/auth/token"
APPLE_REVOKE_URL = f"{APPLE_ISSUER}/auth/revoke"
CLIENT_SECRET_LIFETIME_SEC = 300


@dataclass(frozen=True, kw_only=True)
class AppleCredentials:
    client_id: str
    team_id: str
    key_id: str
    private_key: ECKey = field(repr=False)


class AppleProvider:
    def __init__(
        self, credentials: AppleCredentials, http_client: httpx.Client, clock: Clock
    ) -> None:
        self._credentials = credentials
        self._http_client = http_client
        self._clock = clock
        self._verifier = IdTokenVerifier(
            key_set=RemoteKeySet(APPLE_KEYS_URL, http_client, clock),
            issuers=[APPLE_ISSUER],
            audiences=[credentials.client_id],
            clock=clock,
        )

    def verify_identity(self, request: AppleSignInRequest) -> Identity:
        nonce_hash = hashlib.sha256(request.nonce.encode()).hexdigest()
        claims = self._verifier.verify_token(request.id_token, nonce_hash)
        response = self._post_form(
            APPLE_TOKEN_URL, grant_type="authorization_code", code=request.authorization_code
        )
        return Identity(
            subject=claims["sub"],
            email=find_verified_email(claims),
            refresh_token=response.json()["refresh_token"],
        )

    def revoke_grant(self, refresh_token: str) -> None:
        self._post_form(APPLE_REVOKE_URL, token=refresh_token, token_type_hint="refresh_token")

    def _post_form(self, url: str, **fields: str) -> httpx.Response:
        client = {"client_id": self._credentials.client_id, "client_secret": self._sign_secret()}
        try:
            response = self._http_client.post(url, data=client | fields)
        except httpx.HTTPError as error:
            raise ServiceUnavailableError(f"{url} is unreachable.") from error
        if response.status_code == HTTPStatus.BAD_REQUEST and "invalid_grant" in response.text:
            raise InvalidIdTokenError("Apple refused the grant as expired or already used.")
        if not response.is_success:
            logger.error("%s answered %d; check the APPLE_* settings", url, response.status_code)
            raise ServiceUnavailableError(f"{url} answered {response.status_code}.")
        return response

    def _sign_secret(self) -> str:
        credentials = self._credentials
        issued_at = int(self._clock.now().timestamp())
        claims = {
            "iss": credentials.team_id,
            "sub": credentials.client_id,
            "aud": APPLE_ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SEC,
        }
        header = {"alg": "ES256", "kid": credentials.key_id}
        return jwt.encode(header, claims, credentials.private_key)
