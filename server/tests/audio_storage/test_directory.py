from datetime import timedelta

from earword.audio_storage import directory
from tests.fakes import FAKE_AUDIO


def test_signed_url_serves_uncompressed_audio_without_a_header(client, ready_lesson):
    response = client.get(ready_lesson["audioUrl"])

    assert (response.headers["content-type"], response.content) == ("audio/mp4", FAKE_AUDIO)
    assert "content-encoding" not in response.headers


def test_signed_url_serves_ranges(client, ready_lesson):
    response = client.get(ready_lesson["audioUrl"], headers={"Range": "bytes=5-10"})

    assert (response.status_code, response.content) == (206, FAKE_AUDIO[5:11])


def test_head_gives_the_size(client, ready_lesson):
    assert client.head(ready_lesson["audioUrl"]).headers["content-length"] == str(len(FAKE_AUDIO))


def test_expired_url_returns_404(client, learner, ready_lesson, monkeypatch):
    monkeypatch.setattr(directory, "AUDIO_URL_LIFETIME", timedelta(seconds=-1))

    assert client.get(learner.get_lesson(ready_lesson["id"])["audioUrl"]).status_code == 404


def test_url_of_a_deleted_lesson_returns_404(client, learner, ready_lesson):
    learner.delete(f"/lessons/{ready_lesson['id']}")

    assert client.get(ready_lesson["audioUrl"]).status_code == 404
