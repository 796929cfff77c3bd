import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.catalogue.factories import create_lesson
from tests.support import get_error
from windway.app import create_app

TRUMPET_URL = "/catalogue?instrument=trumpet"


def list_ids(client, url=TRUMPET_URL):
    return [lesson["id"] for lesson in client.get(url).json()["lessons"]]


def fail_statements(engine):
    @event.listens_for(engine, "before_cursor_execute")
    def raise_connection_error(*_):
        raise OperationalError(None, None, ConnectionError())


def test_catalogue_is_empty_before_the_first_publication(client):
    assert client.get(TRUMPET_URL).json() == {"lessons": []}


def test_lesson_has_its_authored_and_derived_fields(client, publish_lessons, media_keys):
    exercise = {"kind": "longTone", "note": "Bb4", "durationSec": 8, "dynamic": "mf"}
    lesson = create_lesson(title="Étude in B♭ 𝄞", exercise=exercise)
    publish_lessons([lesson])

    thumb_path = f"/media/thumbnails/{media_keys['thumbnailKey']}"
    assert client.get(TRUMPET_URL).json()["lessons"] == [
        lesson | {"durationSec": 2, "free": True, "thumbPath": thumb_path}
    ]


def test_lessons_are_sorted_by_level_and_order(client, publish_lessons):
    publish_lessons([create_lesson(1, level="advanced"), create_lesson(10), create_lesson(2)])

    assert list_ids(client) == ["trumpet-2", "trumpet-10", "trumpet-1"]


def test_instrument_filters_the_lessons(client, publish_lessons):
    publish_lessons([create_lesson(), create_lesson(instrument="horn")])

    assert list_ids(client, "/catalogue?instrument=horn") == ["horn-1"]
    assert list_ids(client, "/catalogue") == ["trumpet-1", "horn-1"]


def test_unknown_instrument_is_refused(client):
    assert get_error(client.get("/catalogue?instrument=kazoo")) == (422, "invalid_request")


def test_first_three_of_each_category_and_instrument_are_free(client, publish_lessons):
    publish_lessons(
        [
            create_lesson(1, level="advanced"),
            create_lesson(2, level="intermediate"),
            create_lesson(3),
            create_lesson(4),
            create_lesson(5, category="technique", level="advanced"),
            create_lesson(6, instrument="horn", level="advanced"),
        ]
    )

    lessons = client.get("/catalogue").json()["lessons"]

    assert [lesson["id"] for lesson in lessons if not lesson["free"]] == ["trumpet-1"]


@pytest.mark.parametrize("template", ["W/{}", "{}", '"other", W/{}', "*"])
def test_matching_validator_gets_304(client, template):
    etag = client.get(TRUMPET_URL).headers["ETag"]

    validator = template.format(etag.removeprefix("W/"))
    response = client.get(TRUMPET_URL, headers={"If-None-Match": validator})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize(("instrument", "expected_status"), [("trumpet", 200), ("horn", 304)])
def test_etag_changes_only_with_its_instrument(
    client, publish_lessons, instrument, expected_status
):
    headers = {"If-None-Match": client.get(TRUMPET_URL).headers["ETag"]}

    publish_lessons([create_lesson(instrument=instrument)])

    assert client.get(TRUMPET_URL, headers=headers).status_code == expected_status


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None)],
)
def test_body_is_compressed_when_accepted(
    client, publish_lessons, accept_encoding, expected_encoding
):
    publish_lessons([create_lesson(order) for order in range(1, 11)])

    response = client.get(TRUMPET_URL, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert len(response.json()["lessons"]) == 10


def test_repeated_request_runs_no_statement(client, context):
    client.get(TRUMPET_URL)
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *args: statements.append(args[2]))

    client.get(TRUMPET_URL)

    assert statements == []


@pytest.mark.parametrize("elapsed_sec", [2, -3600])
def test_second_worker_serves_a_publication(
    settings, services, clock, publish_lessons, elapsed_sec
):
    with TestClient(create_app(settings, services)) as second_worker:
        assert list_ids(second_worker) == []

        publish_lessons([create_lesson()])
        clock.advance(seconds=elapsed_sec)

        assert list_ids(second_worker) == ["trumpet-1"]


def test_last_catalogue_is_served_while_the_database_fails(client, context, clock, publish_lessons):
    publish_lessons([create_lesson()])
    client.get(TRUMPET_URL)

    fail_statements(context.engine)
    clock.advance(minutes=1)

    assert list_ids(client) == ["trumpet-1"]


def test_database_failure_before_the_first_load_is_503(client, context):
    fail_statements(context.engine)

    assert get_error(client.get(TRUMPET_URL)) == (503, "service_unavailable")
