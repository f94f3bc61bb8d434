import logging

import httpx2

from tests.factories import sign_in


def test_logs_hold_no_token_signed_url_or_email_address(server_url, generator, caplog):
    caplog.set_level(logging.INFO, logger="uvicorn")
    caplog.set_level(logging.DEBUG, logger="earword")

    with httpx2.Client(base_url=server_url) as client:
        learner = sign_in(client, "ana")
        lesson_id = learner.create_lesson()
        generator.generate_lesson(learner.id, lesson_id)
        audio_url = learner.get_lesson(lesson_id)["audioUrl"]
        client.get(audio_url).raise_for_status()
        learner.delete("/account")

    assert "GET /audio/" in caplog.text
    for secret in (learner.token, audio_url.partition("token=")[2], "ana@example.com"):
        assert secret not in caplog.text
