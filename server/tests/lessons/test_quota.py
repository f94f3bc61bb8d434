from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

from earword.accounts.models import UserRow
from earword.lessons.models import LessonRow
from earword.lessons.quota import FREE_LESSONS_PER_WEEK, MAX_ACTIVE_LESSON_COUNT
from tests.factories import build_lesson_request, update_rows


def create_lessons(learner, lesson_count):
    return [learner.create_lesson() for _ in range(lesson_count)]


def test_fourth_lesson_returns_402_with_the_next_available_time(learner, session_factory):
    create_lessons(learner, FREE_LESSONS_PER_WEEK)
    started_at = datetime.now(UTC).replace(microsecond=0) - timedelta(days=2)
    update_rows(session_factory, LessonRow, status="ready", generation_started_at=started_at)

    response = learner.request_lesson()

    assert response.status_code == 402
    next_available_at = datetime.fromisoformat(response.json()["nextAvailableAt"])
    assert next_available_at == started_at + timedelta(days=7)


def test_lessons_older_than_a_week_do_not_count(learner, session_factory):
    create_lessons(learner, FREE_LESSONS_PER_WEEK)
    started_at = datetime.now(UTC) - timedelta(days=7)
    update_rows(session_factory, LessonRow, status="ready", generation_started_at=started_at)

    assert learner.get_remaining_lesson_count() == FREE_LESSONS_PER_WEEK


def test_another_learners_lessons_do_not_count(learner, other_learner):
    create_lessons(other_learner, FREE_LESSONS_PER_WEEK)

    assert learner.get_remaining_lesson_count() == FREE_LESSONS_PER_WEEK


def test_deleting_a_ready_lesson_refunds_nothing(learner, ready_lesson):
    learner.delete(f"/lessons/{ready_lesson['id']}")

    assert learner.get_remaining_lesson_count() == FREE_LESSONS_PER_WEEK - 1


def test_limit_holds_under_concurrent_requests(learner):
    word_ids = learner.add_ready_words()

    def request_lesson(_index):
        return learner.post("/lessons", json=build_lesson_request(word_ids)).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = sorted(executor.map(request_lesson, range(8)))

    assert status_codes == [201] * 3 + [402] * 5


def test_limit_holds_under_concurrent_retries(learner, session_factory):
    lesson_ids = []
    for _ in range(2):
        lesson_ids += create_lessons(learner, FREE_LESSONS_PER_WEEK)
        update_rows(session_factory, LessonRow, status="failed")

    def retry_lesson(lesson_id):
        return learner.post(f"/lessons/{lesson_id}/retry").status_code

    with ThreadPoolExecutor(6) as executor:
        status_codes = sorted(executor.map(retry_lesson, lesson_ids))

    assert status_codes == [200] * 3 + [402] * 3


def test_premium_has_no_weekly_limit(learner, session_factory):
    update_rows(session_factory, UserRow, has_premium_grant=True)
    create_lessons(learner, FREE_LESSONS_PER_WEEK)
    update_rows(session_factory, LessonRow, status="ready")

    assert learner.request_lesson().status_code == 201


def test_premium_account_cannot_fill_the_queue(learner, other_learner, session_factory):
    update_rows(session_factory, UserRow, has_premium_grant=True)
    create_lessons(learner, MAX_ACTIVE_LESSON_COUNT)

    response = learner.request_lesson()

    assert (response.status_code, response.json()["code"]) == (429, "too_many_active_lessons")
    assert other_learner.request_lesson().status_code == 201
