import pytest
from fastapi import WebSocketDisconnect

from tests.factories import sign_in


def receive_close_code(websocket):
    while (message := websocket.receive())["type"] != "websocket.close":
        pass
    return message["code"]


def test_push_signals_a_pull(learner):
    with learner.connect_live() as websocket:
        learner.add_word("candid")

        assert websocket.receive_json() == {"type": "pull"}


def test_generation_progress_is_signalled_and_pulled(learner, generator, renderer):
    lesson_id = learner.create_lesson()
    observed_progress = []

    with learner.connect_live() as websocket:

        def pull_after_signal():
            websocket.receive_json()
            (lesson,) = learner.pull()["lessons"]
            observed_progress.append((lesson["generationStep"], lesson["progressPercent"]))

        renderer.interruption = pull_after_signal
        generator.generate_lesson(learner.id, lesson_id)

    assert observed_progress == [("audio", 40)]


@pytest.mark.parametrize(
    ("first_message", "expected_code"), [('{"token": "invalid"}', 4401), ("not json", 1008)]
)
def test_socket_without_a_valid_token_is_closed(client, first_message, expected_code):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_text(first_message)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == expected_code


def test_revoked_session_is_disconnected_at_the_next_change(client, learner):
    with learner.connect_live() as websocket:
        learner.post("/auth/signout")
        sign_in(client, "ana").add_word("candid")

        assert receive_close_code(websocket) == 4401


def test_account_deletion_disconnects_with_4410(learner):
    with learner.connect_live() as websocket:
        learner.delete("/account")

        assert receive_close_code(websocket) == 4410
