import httpx

from windway.clock import Clock
from windway.oauth.id_tokens import Identity, IdTokenVerifier, RemoteKeySet, find_verified_email
from windway.oauth.schemas import GoogleSignInRequest

GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleProvider:
    def __init__(self, client_id: str, http_client: httpx.Client, clock: Clock) -> None:
        self._verifier = IdTokenVerifier(
            key_set=RemoteKeySet(GOOGLE_KEYS_URL, http_client, clock),
            issuers=GOOGLE_ISSUERS,
            audiences=[client_id],
            clock=clock,
        )

    def verify_identity(self, request: GoogleSignInRequest) -> Identity:
        claims = self._verifier.verify_token(request.id_token)
        email = find_verified_email(claims)
        # Any other address was verified once, and may have changed hands since.
        is_hosted_by_google = email is not None and (email.endswith("@gmail.com") or "hd" in claims)
        return Identity(subject=claims["sub"], email=email if is_hosted_by_google else None)
