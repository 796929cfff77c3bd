import hashlib
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from urllib.parse import parse_qsl

import pytest
from fastapi.testclient import TestClient
from joserfc import jwt
from joserfc.jwk import OctKey, RSAKey

from dev.identity import CLIENT_ID, LocalIdentityServer, generate_signing_key
from tests.support import START_TIME, Player, count_rows, get_error
from windway.app import create_app
from windway.oauth.providers import IdentityProviders
from windway.oauth.revocations import revoke_pending_grants

EMAIL = "player@example.com"
NONCE = "0123456789abcdef"
SIGNING_KEY = generate_signing_key()
INVALID = (400, "invalid_id_token")

each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def identity_server(clock):
    return LocalIdentityServer(clock, SIGNING_KEY)


@pytest.fixture
def services(services, identity_server):
    return replace(services, identity_providers=identity_server.create_providers())


@pytest.fixture
def build_body(identity_server):
    def build_sign_in_body(provider, **claims):
        claims = {"nonce": hashlib.sha256(NONCE.encode()).hexdigest()} | claims
        return {
            "provider": provider,
            "idToken": identity_server.issue_id_token(provider, EMAIL, **claims),
            "nonce": NONCE,
            "authorizationCode": identity_server.issue_authorization_code(),
        }

    return build_sign_in_body


@pytest.fixture
def post_token(client, build_body):
    return lambda provider, **claims: client.post(
        "/auth/oauth", json=build_body(provider, **claims)
    )


@each_provider
def test_verified_address_joins_the_existing_account(post_token, player, provider):
    assert Player.from_response(post_token(provider)).account_id == player.account_id


@each_provider
def test_identity_keeps_its_account_when_the_address_changes(post_token, provider):
    first = Player.from_response(post_token(provider))

    second = Player.from_response(post_token(provider, email="new@example.com"))

    assert second.account_id == first.account_id


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": None}),
        ("google", {"email_verified": False}),
        ("google", {"hd": None}),
    ],
)
def test_unvouched_address_gets_a_separate_account(post_token, player, provider, claims):
    account = post_token(provider, **claims).json()["account"]

    assert account["id"] != player.account_id
    assert account["email"] is None


def test_google_vouches_for_gmail_addresses(post_token):
    response = post_token("google", email="Player@gmail.com", hd=None)

    assert response.json()["account"]["email"] == "player@gmail.com"


def test_google_issuer_without_a_scheme_is_accepted(post_token):
    assert post_token("google", iss="accounts.google.com").status_code == 200


@each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example.com"},
        {"aud": "another.app"},
        {"aud": None},
        {"exp": int(START_TIME.timestamp()) - 120},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_invalid_claim_is_refused(post_token, provider, claims):
    assert get_error(post_token(provider, **claims)) == INVALID


@pytest.mark.parametrize("nonce", [None, NONCE, "0" * 64])
def test_apple_token_needs_the_hash_of_the_nonce(post_token, nonce):
    assert get_error(post_token("apple", nonce=nonce)) == INVALID


def test_apple_sign_in_cannot_be_replayed(client, build_body):
    body = build_body("apple")
    client.post("/auth/oauth", json=body)

    assert get_error(client.post("/auth/oauth", json=body)) == INVALID


@pytest.mark.parametrize(
    ("algorithm", "key"), [("RS256", RSAKey.generate_key()), ("HS256", OctKey.generate_key())]
)
def test_token_signed_by_another_key_is_refused(client, build_body, algorithm, key):
    body = build_body("google")
    claims = jwt.decode(body["idToken"], SIGNING_KEY).claims
    body["idToken"] = jwt.encode({"alg": algorithm, "kid": SIGNING_KEY.kid}, claims, key)

    assert get_error(client.post("/auth/oauth", json=body)) == INVALID


def test_rotated_key_is_downloaded(post_token, identity_server, clock):
    post_token("google")
    identity_server.signing_key = generate_signing_key()
    clock.advance(minutes=1)

    assert post_token("google").status_code == 200


def test_unknown_keys_do_not_cause_a_download_each(post_token, identity_server):
    post_token("google")
    identity_server.signing_key = generate_signing_key()

    assert get_error(post_token("google")) == INVALID
    assert len(identity_server.requests) == 1


@each_provider
def test_sign_in_recovers_after_a_provider_outage(post_token, identity_server, provider):
    identity_server.is_available = False
    assert get_error(post_token(provider)) == (503, "service_unavailable")

    identity_server.is_available = True
    assert post_token(provider).status_code == 200


def test_concurrent_first_sign_ins_share_one_account(post_token):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: post_token("google", hd=None), range(6)))

    assert len({Player.from_response(response).account_id for response in responses}) == 1


def test_configured_providers_are_listed(client):
    assert client.get("/auth/providers").json() == {"providers": ["apple", "google"]}


@each_provider
def test_unconfigured_provider_is_hidden_and_refused(settings, services, build_body, provider):
    app = create_app(settings, replace(services, identity_providers=IdentityProviders()))
    with TestClient(app) as client:
        response = client.post("/auth/oauth", json=build_body(provider))

        assert get_error(response) == (400, "provider_disabled")
        assert client.get("/auth/providers").json() == {"providers": []}


def test_apple_receives_a_client_secret_signed_with_the_team_key(post_token, identity_server):
    post_token("apple")

    form = dict(parse_qsl(identity_server.requests[-1].content.decode()))
    secret = jwt.decode(form["client_secret"], identity_server.apple_credentials.private_key)
    assert secret.header["kid"] == "KEY"
    assert (secret.claims["iss"], secret.claims["sub"]) == ("TEAM", CLIENT_ID)


def test_deletion_revokes_the_apple_grant_once_apple_answers(
    client, context, build_body, identity_server
):
    body = build_body("apple")
    player = Player.from_response(client.post("/auth/oauth", json=body))
    identity_server.is_available = False
    client.delete("/account", headers=player.headers)
    revoke_pending_grants(context)

    identity_server.is_available = True
    revoke_pending_grants(context)

    assert identity_server.revoked_tokens == [f"refresh-{body['authorizationCode']}"]
    assert count_rows(context) == {"deleted_account": 1}
