"""The model responder, over HTTP against a local fake of a chat-completions server."""

import json
from concurrent.futures import ThreadPoolExecutor
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

from tests.coach.support import (
    compose,
    create_long_tone_attempt,
    get_remaining_count,
    send_message,
)
from tests.support import get_error, wait_until
from windway.coach.prompt import MAX_PROMPT_BYTES, create_messages

MODEL_REPLY = "Play 3 slow long tones."


def create_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content} | message_fields
    return json.dumps({"choices": [{"message": message, "finish_reason": finish_reason}]})


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.path, body))
        self.server.may_respond.wait()
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body.encode())


@pytest.fixture
def model():
    with ThreadingHTTPServer(("127.0.0.1", 0), CompletionHandler) as server:
        server.requests, server.status, server.body = [], 200, create_completion(MODEL_REPLY)
        server.may_respond = Event()
        server.may_respond.set()
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.may_respond.set()
        server.shutdown()


@pytest.fixture
def timeout_sec():
    return 30


@pytest.fixture
def url_path():
    return ""


@pytest.fixture
def settings_overrides(model, timeout_sec, url_path):
    return {
        "coach_model_url": f"http://127.0.0.1:{model.server_port}{url_path}",
        "coach_model_timeout_sec": timeout_sec,
        "database_pool_size": 1,
    }


@pytest.mark.parametrize("url_path", ["", "/v1/", "/v1/chat/completions"])
def test_model_writes_the_reply(client, model, premium_guest):
    assert send_message(client, premium_guest).json()["text"] == MODEL_REPLY
    assert model.requests[0][0] == "/v1/chat/completions"


def test_prompt_has_the_summary_and_the_instruments_entry(client, model, premium_guest):
    send_message(client, premium_guest, attempts=[create_long_tone_attempt()])
    system_text = model.requests[0][1]["messages"][0]["content"]
    assert "long tone on G4 scored 79" in system_text
    assert "lip slurs between C4 and G4" in system_text


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (503, "{}"),
        (200, "<html>"),
        (200, '{"choices": []}'),
        (200, create_completion(None)),
        (200, create_completion(" \n")),
        (200, create_completion("<think>unfinished", "length")),
    ],
)
def test_unusable_response_fails_without_counting(client, model, premium_guest, status, body):
    model.status, model.body = status, body
    assert get_error(send_message(client, premium_guest)) == (503, "service_unavailable")
    assert get_remaining_count(client, premium_guest) == 50


@pytest.mark.parametrize("timeout_sec", [0.1])
def test_timeout_fails_without_counting(client, model, premium_guest):
    model.may_respond.clear()
    assert get_error(send_message(client, premium_guest)) == (503, "service_unavailable")
    assert get_remaining_count(client, premium_guest) == 50


def test_refusal_is_reported(client, model, premium_guest):
    model.body = create_completion(None, refusal="No.")
    assert get_error(send_message(client, premium_guest)) == (422, "reply_refused")


def test_truncated_reply_ends_at_a_sentence(client, model, premium_guest):
    model.body = create_completion("Breathe **low**. Then you", "length")
    assert send_message(client, premium_guest).json()["text"] == "Breathe low."


def test_invented_figure_is_replaced_by_the_composed_answer(client, model, premium_guest):
    model.body = create_completion("Your G4 was 37 cents flat.")
    text = send_message(client, premium_guest).json()["text"]
    assert text == compose("How do I warm up?").answer.text


def test_safety_question_never_reaches_the_model(client, model, premium_guest):
    text = send_message(client, premium_guest, text="My jaw hurts").json()["text"]
    assert text.startswith("Please stop playing")
    assert model.requests == []


def test_waiting_for_the_model_holds_no_connection_or_lock(client, model, premium_guest):
    model.may_respond.clear()
    with ThreadPoolExecutor() as executor:
        pending = executor.submit(send_message, client, premium_guest, "slow")
        wait_until(lambda: model.requests)
        other_response = send_message(client, premium_guest, "fast", text="I feel dizzy")
        model.may_respond.set()
    assert (other_response.status_code, pending.result().status_code) == (200, 200)


def test_player_text_stays_out_of_the_system_message():
    history = [{"role": "user", "text": "zebra"}, {"role": "coach", "text": "giraffe"}]
    messages = create_messages(compose("warm up, walrus", messages=history))
    assert [message["content"] for message in messages[1:]] == [
        "zebra",
        "giraffe",
        "warm up, walrus",
    ]
    assert not any(word in messages[0]["content"] for word in ("zebra", "giraffe", "walrus"))


def test_long_history_is_cut_to_the_prompt_budget():
    history = [{"role": role, "text": "é" * 500} for role in ["user", "coach"] * 10]
    messages = create_messages(compose("How do I warm up?", messages=history))
    assert sum(len(message["content"].encode()) for message in messages) <= MAX_PROMPT_BYTES
    assert messages[1]["role"] == "user"
