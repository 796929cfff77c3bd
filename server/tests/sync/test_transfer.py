from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.sample_records import build_attempt, build_profile, build_progress, build_session
from tests.support import get_error
from tests.sync.support import NO_CHANGES, SyncDevice, format_offset
from windway.sync.schemas import PullResult, PushResult


def build_sessions(count, prefix="session"):
    return [build_session(id=f"{prefix}-{index}") for index in range(count)]


def build_changes():
    return {
        "profile": build_profile(),
        "sessions": [build_session()],
        "attempts": [build_attempt(pitchTrace=[1.5, None, -0.1])],
        "lessonProgress": [build_progress()],
    }


def test_every_collection_reaches_another_device_unchanged(phone, tablet):
    phone.push(**build_changes())

    assert tablet.pull() == {"changes": build_changes(), "cursor": 4, "remainingCount": 0}


def test_responses_match_their_declared_schemas(phone):
    changes = build_changes() | {"sessions": [build_session(updatedAt=format_offset(days=1)), {}]}
    push_result, pull_result = phone.push(**changes), phone.pull()

    assert PushResult.model_validate(push_result).model_dump(mode="json") == push_result
    assert PullResult.model_validate(pull_result).model_dump(mode="json") == pull_result


def test_repeated_push_changes_nothing(phone):
    phone.push(**build_changes())

    assert phone.push(**build_changes()) == {
        "corrections": NO_CHANGES,
        "rejected": [],
        "previousRevision": 4,
        "revision": 4,
    }


@pytest.mark.parametrize(
    "note",
    ["🎺 良い音が出た", "josé", "'); DROP TABLE account; --", "a\x00b\\n\n%s", "\x01" * 500],
    ids=["emoji-and-japanese", "accent", "sql", "control-characters", "longest-escaped"],
)
def test_note_survives_the_round_trip(phone, tablet, note):
    phone.push(sessions=[build_session(note=note)])

    assert tablet.pull_single("sessions")["note"] == note


def test_ids_that_differ_in_case_or_accent_are_different_records(phone):
    ids = ["jose", "Jose", "josé"]
    phone.push(sessions=[build_session(id=record_id) for record_id in ids])

    assert [session["id"] for session in phone.pull()["changes"]["sessions"]] == ids


def test_accounts_with_the_same_record_id_do_not_share_it(client, sign_in, phone):
    other = SyncDevice(client, sign_in("other@example.com"))
    phone.push(sessions=[build_session(minutes=25)])

    assert other.pull()["changes"] == NO_CHANGES
    other.push(sessions=[{"id": "session-1", "deletedAt": format_offset()}])
    assert phone.pull_single("sessions") == build_session(minutes=25)


def test_guest_cannot_sync(client, guest):
    assert get_error(client.get("/sync", headers=guest.headers)) == (403, "account_required")


def test_pull_is_paged_with_a_remaining_count(phone):
    phone.push(sessions=build_sessions(5))

    pages = [phone.pull(since=since, limit=2) for since in (0, 2, 4)]

    assert [(page["cursor"], page["remainingCount"]) for page in pages] == [(2, 3), (4, 1), (5, 0)]
    assert [row for page in pages for row in page["changes"]["sessions"]] == build_sessions(5)


def test_pull_returns_only_what_changed_after_the_cursor(phone):
    cursor = phone.push(sessions=build_sessions(3))["revision"]
    edited = build_session(id="session-0", minutes=40, updatedAt=format_offset())
    phone.push(sessions=[edited])

    assert phone.pull(since=cursor)["changes"]["sessions"] == [edited]


def test_cursor_ahead_of_the_server_restarts_from_the_beginning(phone):
    phone.push(sessions=build_sessions(2))

    assert phone.pull(since=99) == phone.pull(since=0)


@pytest.mark.parametrize(
    "invalid_record",
    [
        build_session(minutes=601),
        build_session(note="x" * 501),
        build_session(id="trailing space "),
        build_session(updatedAt="2026-03-01T18:00:00"),
        build_session(updatedAt="0001-01-01T00:00:00+14:00"),
        {"deletedAt": "yesterday", "id": "session-9"},
        "text",
        None,
    ],
)
def test_invalid_record_is_reported_and_does_not_block_the_others(phone, invalid_record):
    valid_record = build_session(id="valid")

    (rejected,) = phone.push(sessions=[valid_record, invalid_record])["rejected"]

    assert (rejected["collection"], rejected["index"]) == ("sessions", 1)
    assert phone.pull_single("sessions") == valid_record


@pytest.mark.parametrize(
    "changes",
    [
        {"profile": build_profile(transposition="horn")},
        {
            "attempts": [
                build_attempt(exercise=build_attempt()["exercise"] | {"instrument": "horn"})
            ]
        },
    ],
    ids=["profile", "attempt"],
)
def test_transposition_of_another_instrument_is_rejected(phone, changes):
    (rejected,) = phone.push(**changes, sessions=[build_session()])["rejected"]

    assert [detail["field"] for detail in rejected["details"]] == ["transposition"]
    assert phone.pull()["changes"] == NO_CHANGES | {"sessions": [build_session()]}


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ('{"sessions": [{"note": "\\ud83c"}]}', "note"),
        ('{"attempts": [{"durationSec": NaN}]}', "durationSec"),
    ],
)
def test_value_that_mysql_cannot_store_is_rejected(client, player, body, field):
    headers = player.headers | {"Content-Type": "application/json"}

    (rejected,) = client.post("/sync", content=body, headers=headers).json()["rejected"]

    assert field in [detail["field"] for detail in rejected["details"]]


def test_list_past_the_limit_is_refused(client, player):
    response = client.post("/sync", json={"sessions": build_sessions(101)}, headers=player.headers)

    assert get_error(response) == (422, "invalid_request")


def test_pull_during_concurrent_pushes_skips_no_record(phone, tablet):
    pulled_ids, cursor = [], 0
    with ThreadPoolExecutor(8) as executor:
        pushes = [
            executor.submit(phone.push, sessions=build_sessions(5, prefix=f"batch-{index}"))
            for index in range(40)
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            page = tablet.pull(since=cursor, limit=500)
            pulled_ids += [session["id"] for session in page["changes"]["sessions"]]
            cursor = page["cursor"]

    assert len(pulled_ids) == len(set(pulled_ids)) == 200
