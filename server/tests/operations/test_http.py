import json

import pytest
from fastapi.testclient import TestClient

from dev.sample_records import build_attempt
from tests.support import get_error
from windway.app import create_api
from windway.body_limit import DEFAULT_MAX_BODY_BYTES
from windway.sync.router import MAX_PUSH_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
TOO_LARGE = (413, "body_too_large")
BOUNDING_KEYWORDS = {"maxLength", "maxItems", "enum", "const", "format", "contentMediaType"}


def list_unbounded_fields(schema, components, path):
    """Yield the path of each string or list in `schema` that states no upper size."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        schema, path = components[name], name
    is_sized = schema.get("type") in ("string", "array")
    pattern = schema.get("pattern", "*")
    has_finite_pattern = pattern.startswith("^") and not {"*", "+"} & set(pattern)
    if is_sized and not has_finite_pattern and not BOUNDING_KEYWORDS & schema.keys():
        yield path
    for name, child in schema.get("properties", {}).items():
        yield from list_unbounded_fields(child, components, f"{path}.{name}")
    for child in [*schema.get("anyOf", []), *schema.get("oneOf", []), schema.get("items")]:
        if child:
            yield from list_unbounded_fields(child, components, path)


def test_every_string_and_list_in_a_request_body_states_a_limit():
    document = create_api().openapi()

    unbounded_fields = {
        field
        for path, operations in document["paths"].items()
        for operation in operations.values()
        for content in operation.get("requestBody", {}).get("content", {}).values()
        for field in list_unbounded_fields(
            content["schema"], document["components"]["schemas"], path
        )
    }

    assert unbounded_fields == set()


def test_body_past_the_default_limit_is_refused(client):
    body = b" " * (DEFAULT_MAX_BODY_BYTES + 1)

    assert get_error(client.post("/auth/oauth", content=body, headers=JSON_HEADERS)) == TOO_LARGE


def test_chunked_body_past_the_limit_is_refused(client):
    chunks = iter([b" " * DEFAULT_MAX_BODY_BYTES, b"{}"])

    assert get_error(client.post("/auth/oauth", content=chunks, headers=JSON_HEADERS)) == TOO_LARGE


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_route_can_state_a_larger_limit(client, player, excess_bytes, expected_status):
    body = b"{}".ljust(MAX_PUSH_BODY_BYTES + excess_bytes)

    response = client.post("/sync", content=body, headers=JSON_HEADERS | player.headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b"[" * 50_000, b"9" * 50_000, b'{"email": "\\ud800"}'],
    ids=["truncated", "not-utf8", "deeply-nested", "huge-number", "lone-surrogate"],
)
def test_malformed_json_is_an_invalid_request(client, body):
    response = client.post("/auth/email/start", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


def test_validation_error_names_the_field_and_does_not_echo_its_value(client):
    response = client.post("/auth/email/verify", json={"email": "a@example.com", "code": "7" * 33})

    assert [detail["field"] for detail in response.json()["details"]] == ["body.code"]
    assert "777" not in response.text


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_unexpected_exception_has_the_error_shape(app):
    app.get("/failing")(lambda: json.loads("secret"))

    response = TestClient(app, raise_server_exceptions=False).get("/failing")

    assert get_error(response) == (500, "internal_error")


def test_production_app_has_no_dev_route(client, guest):
    response = client.post(
        "/dev/purchase", json={"productId": "premium_yearly"}, headers=guest.headers
    )

    assert get_error(response) == (404, "not_found")


def test_large_json_response_is_compressed(client, player):
    client.post("/sync", json={"attempts": [build_attempt()]}, headers=player.headers)

    assert client.get("/sync", headers=player.headers).headers["Content-Encoding"] == "gzip"
