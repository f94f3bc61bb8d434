import time
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from earword.body_size_limit import MAX_BODY_SIZE_BYTES
from earword.errors import RateLimitedError
from earword.lessons import routes as lesson_routes
from earword.rate_limiter import WINDOW_SEC, RateLimiter
from earword.words.routes import MAX_CONCURRENT_PRONUNCIATION_COUNT
from tests.factories import build_sign_in_request

OVERSIZED_BODY = b" " * (MAX_BODY_SIZE_BYTES + 1)


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_returns_413(learner, content):
    response = learner.post("/sync/push", content=content)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "field"), [("/sync/push", "operations"), ("/words/enrich", "wordIds")]
)
def test_oversized_batch_returns_422_naming_the_limit(learner, path, field):
    response = learner.post(path, json={field: [str(uuid4())] * 501})

    assert response.status_code == 422
    assert f"{field}: List should have at most 500 items" in response.json()["message"]


def test_request_rate_is_limited_per_account(settings, learner, other_learner):
    settings.requests_per_minute = 2

    responses = [learner.get("/account") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 0 < int(responses[-1].headers["retry-after"]) <= WINDOW_SEC
    assert other_learner.get("/account").status_code == 200


def test_sign_in_rate_is_limited(settings, client):
    settings.sign_ins_per_minute = 1

    responses = [client.post("/auth/signin", json=build_sign_in_request("ana")) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


def test_estimate_rate_is_limited(learner, monkeypatch):
    monkeypatch.setattr(lesson_routes, "ESTIMATES_PER_MINUTE", 1)
    body = {"wordIds": learner.add_ready_words(), "targetMinutes": 5}

    responses = [learner.post("/lessons/estimate", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


def test_lesson_creation_rate_is_limited(learner, monkeypatch):
    monkeypatch.setattr(lesson_routes, "LESSONS_PER_MINUTE", 1)
    learner.delete(f"/lessons/{learner.create_lesson()}")

    assert learner.request_lesson().json()["code"] == "rate_limited"


def test_concurrent_pronunciations_are_limited(learner, adapters, monkeypatch):
    synthesize = adapters.speech_synthesizer.synthesize
    active_calls, active_counts = [], []

    def synthesize_slowly(utterances):
        active_calls.append(utterances)
        active_counts.append(len(active_calls))
        time.sleep(0.2)
        active_calls.pop()
        return synthesize(utterances)

    monkeypatch.setattr(adapters.speech_synthesizer, "synthesize", synthesize_slowly)
    url = f"/words/{learner.add_word('candid')}/pronunciation"

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(learner.get, [url] * 6))

    assert max(active_counts) <= MAX_CONCURRENT_PRONUNCIATION_COUNT


def test_rate_limit_resets_with_the_window():
    times = iter([0, 1, 2, WINDOW_SEC])
    rate_limiter = RateLimiter(get_time=lambda: next(times))
    rate_limiter.count_request("key", limit=1)
    with pytest.raises(RateLimitedError):
        rate_limiter.count_request("key", limit=1)

    rate_limiter.count_request("key", limit=1)
