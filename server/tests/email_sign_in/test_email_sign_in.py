import logging

import pytest
from sqlmodel import select

from tests.support import Player, get_error, wait_until
from windway.email_sign_in.delivery import send_code
from windway.email_sign_in.models import EmailCode
from windway.email_sign_in.service import MAX_GUESSES

EMAIL = "player@example.com"


def start_sign_in(client, email=EMAIL):
    return client.post("/auth/email/start", json={"email": email})


def verify_code(client, code, email=EMAIL, headers=None):
    return client.post("/auth/email/verify", json={"email": email, "code": code}, headers=headers)


def change_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def load_request(context):
    with context.database() as session:
        return session.exec(select(EmailCode)).one()


def test_mailed_code_signs_in_to_a_new_account(client, request_code):
    response = verify_code(client, request_code())

    player = Player.from_response(response)
    assert response.json()["account"] == {"id": player.account_id, "email": EMAIL, "isGuest": False}
    assert client.get("/sync", headers=player.headers).status_code == 200


def test_case_and_spaces_make_no_difference(client, request_code, player):
    code = request_code(" Player@Example.COM ")

    response = verify_code(client, f" {code[:3]} {code[3:]}\n", "PLAYER @example.com")

    assert Player.from_response(response).account_id == player.account_id


def test_full_width_digits_are_accepted(client, request_code):
    full_width_code = request_code().translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert verify_code(client, full_width_code).status_code == 200


def test_start_does_not_reveal_whether_an_account_exists(client, sign_in):
    before = start_sign_in(client)
    sign_in(EMAIL)
    after = start_sign_in(client)

    assert (before.status_code, before.json()) == (after.status_code, after.json())


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_expires_after_ten_minutes(client, request_code, clock):
    code = request_code()
    clock.advance(minutes=10)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_is_valid_only_for_its_address(client, request_code):
    code = request_code()

    assert get_error(verify_code(client, code, "other@example.com")) == (400, "code_expired")


def test_correct_code_is_accepted_as_the_last_guess(client, request_code):
    code = request_code()
    for _ in range(MAX_GUESSES - 1):
        assert get_error(verify_code(client, change_code(code))) == (400, "invalid_code")

    assert verify_code(client, code).status_code == 200


def test_correct_code_is_refused_after_too_many_guesses(client, request_code):
    code = request_code()
    for _ in range(MAX_GUESSES):
        verify_code(client, change_code(code))

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_new_request_invalidates_the_earlier_code(client, request_code):
    first_code = request_code()
    start_sign_in(client)

    assert get_error(verify_code(client, first_code)) == (400, "invalid_code")


def test_code_is_neither_stored_nor_logged(client, context, request_code, caplog):
    caplog.set_level(logging.INFO)
    code = request_code()

    assert code not in load_request(context).model_dump().values()
    assert "send_code" in caplog.text
    assert code not in caplog.text.split()


def test_job_that_runs_twice_sends_one_mail(client, context, inbox, request_code):
    request_code()
    wait_until(lambda: load_request(context).is_sent)

    client.portal.call(send_code, {"context": context}, load_request(context).request_id)

    assert inbox.latest_messages[EMAIL].message_count == 1


def test_guest_token_links_the_guest(client, request_code, premium_guest):
    response = verify_code(client, request_code(), headers=premium_guest.headers)

    player = Player.from_response(response)
    assert client.get("/entitlement", headers=player.headers).json()["active"] is True


def test_refused_token_does_not_block_sign_in(client, request_code):
    response = verify_code(client, request_code(), headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


def test_token_of_another_account_is_not_linked(client, request_code, sign_in):
    other = sign_in("other@example.com")

    verify_code(client, request_code(), headers=other.headers)

    assert client.get("/entitlement", headers=other.headers).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "player", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com"]
)
def test_invalid_address_is_refused(client, email):
    assert get_error(start_sign_in(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize("rates", [{"code_rate_per_email": "100/hour;1/day"}])
def test_requests_are_limited_per_address(client):
    start_sign_in(client)

    response = start_sign_in(client, EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0
    assert start_sign_in(client, "other@example.com").status_code == 202


@pytest.mark.parametrize("rates", [{"code_rate_per_client": "1/hour"}])
def test_requests_are_limited_per_client(client):
    start_sign_in(client)

    assert get_error(start_sign_in(client, "other@example.com")) == (429, "rate_limited")


@pytest.mark.parametrize("rates", [{"sign_in_rate_per_client": "1/hour"}])
def test_guesses_are_limited_per_client(client):
    verify_code(client, "123456")

    assert get_error(verify_code(client, "123456", "other@example.com")) == (429, "rate_limited")


def test_redis_keys_hold_no_email_address(client, context, settings):
    start_sign_in(client)

    keys = context.redis.keys(f"{settings.redis_prefix}:limits*")

    assert keys
    assert not [key for key in keys if EMAIL.encode() in key]
