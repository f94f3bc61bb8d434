"""Walks every route: none gives one learner anything of another's."""

import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

from tests.factories import (
    TIMESTAMP,
    build_lesson_request,
    build_operation,
    build_review_event,
    build_sign_in_request,
    sign_in,
)

PUBLIC_PATHS = {"/health", "/openapi.json", "/auth/signin", "/audio/{audio_key}"}


def list_http_routes(app):
    return {
        (method, route.path)
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
    }


def build_foreign_requests(owner, lesson):
    """Map each route to request options that name the owner's ids wherever the route takes one."""
    word_ids = lesson["wordIds"]
    operations = [
        owner.build_add_word("resilient", note="overwritten"),
        build_operation("updateWord", wordId=word_ids[0], fields={"note": "overwritten"}),
        build_operation("updateWord", wordId=word_ids[0], fields="malformed"),
        build_operation("deleteWord", wordId=word_ids[0]),
        build_operation("restoreWord", wordId=word_ids[0]),
        build_operation("addReviewEvent", event=build_review_event(word_ids[0])),
        build_operation(
            "updateLessonProgress",
            lessonId=lesson["id"],
            positionSec=9,
            listenedAt=TIMESTAMP,
            completedAt=None,
        ),
        build_operation("deleteLesson", lessonId=lesson["id"]),
    ]
    receipt = {"store": "app_store", "receipt": f"dev-receipt:{owner.id}:premium"}
    return {
        ("GET", "/health"): {},
        ("GET", "/openapi.json"): {},
        ("POST", "/auth/signin"): {"json": build_sign_in_request("ben")},
        ("POST", "/auth/signout"): {},
        ("GET", "/account"): {},
        ("DELETE", "/account"): {},
        ("POST", "/billing/receipts"): {"json": receipt},
        ("POST", "/sync/push"): {"json": {"operations": operations}},
        ("GET", "/sync/pull"): {"params": {"sinceRevision": 0}},
        ("POST", "/words/enrich"): {"json": {"wordIds": word_ids}},
        ("GET", "/words/{word_id}/pronunciation"): {},
        ("POST", "/lessons"): {"json": build_lesson_request(word_ids, id=lesson["id"])},
        ("POST", "/lessons/estimate"): {"json": {"wordIds": word_ids, "targetMinutes": 5}},
        ("GET", "/lessons/{lesson_id}"): {},
        ("POST", "/lessons/{lesson_id}/retry"): {},
        ("DELETE", "/lessons/{lesson_id}"): {},
        ("GET", "/audio/{audio_key}"): {"params": {"token": owner.token}},
        ("HEAD", "/audio/{audio_key}"): {"params": {"token": owner.token}},
    }


def get_audio_key(lesson):
    return re.search(r"/audio/([^?]+)", lesson["audioUrl"])[1]


def test_no_route_reads_or_changes_another_learners_data(app, client, learner, ready_lesson):
    requests = build_foreign_requests(learner, ready_lesson)
    assert requests.keys() == list_http_routes(app)
    path_values = {
        "word_id": ready_lesson["wordIds"][0],
        "lesson_id": ready_lesson["id"],
        "audio_key": get_audio_key(ready_lesson),
    }
    original_state = (learner.pull(), learner.get_account())

    for (method, path), options in requests.items():
        response = sign_in(client, "ben").request(method, path.format(**path_values), **options)

        assert response.status_code == 404 if "{" in path else response.status_code < 500, path
        assert not re.search(f"resilient|ana@example|{learner.id}", response.text, re.I), path

    assert (learner.pull(), learner.get_account()) == original_state
    assert client.get(ready_lesson["audioUrl"]).status_code == 200


def test_every_private_route_requires_a_token(app, client):
    for method, path in list_http_routes(app):
        if path not in PUBLIC_PATHS:
            response = client.request(method, path.format(word_id=uuid4(), lesson_id=uuid4()))

            assert response.status_code == 401, path


def test_every_private_route_refuses_a_revoked_token(learner, ready_lesson):
    requests = build_foreign_requests(learner, ready_lesson)
    path_values = {"word_id": ready_lesson["wordIds"][0], "lesson_id": ready_lesson["id"]}
    learner.post("/auth/signout")

    for (method, path), options in requests.items():
        if path not in PUBLIC_PATHS:
            response = learner.request(method, path.format(**path_values), **options)

            assert response.status_code == 401, path


def test_audio_token_opens_only_its_own_file(client, ready_lesson, other_learner, generator):
    lesson_id = other_learner.create_lesson()
    generator.generate_lesson(other_learner.id, lesson_id)
    own_lesson = other_learner.get_lesson(lesson_id)

    url = own_lesson["audioUrl"].replace(get_audio_key(own_lesson), get_audio_key(ready_lesson))

    assert client.get(url).status_code == 404


def test_websocket_is_not_signalled_by_another_learners_change(client, learner, other_learner):
    listener = client.app_state["app_state"].revision_listener

    with learner.connect_live() as websocket:
        # Once a signal has arrived, the listener has connected and sent its catch-up signals.
        learner.add_word("candid")
        websocket.receive_json()
    with learner.connect_live() as websocket, listener.subscribe(other_learner.id) as change_event:
        learner.add_word("thrive")
        websocket.receive_json()

        assert not change_event.is_set()
