"""A database written by the first release opens whole after the later migrations."""

from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config

from dev.databases import create_temporary_database
from earword.database import create_database_engine, create_session_factory
from earword.sync.schemas import PullResponse
from tests.factories import sign_in

TESTS_DIRECTORY = Path(__file__).parent
LESSON_ID = "e8d91ef7-e175-4440-96c9-f3819a7a3e8f"


@pytest.fixture(scope="module")
def database_url():
    dump_sql = (TESTS_DIRECTORY / "revision_0001.sql").read_text(encoding="utf-8")
    with create_temporary_database("earword_test", dump_sql) as url:
        yield url


@pytest.fixture
def session_factory(settings):
    """Unlike the shared fixture, this keeps the rows."""
    engine = create_database_engine(settings)
    yield create_session_factory(engine)
    engine.dispose()


@pytest.fixture
def learner(client):
    return sign_in(client, "learner")


def test_migrated_schema_matches_the_models(session_factory):
    config = Config(TESTS_DIRECTORY.parent / "alembic.ini")
    with session_factory() as session:
        config.attributes["connection"] = session.connection()

        command.check(config)


def test_every_row_matches_the_current_api_schema(learner):
    page = PullResponse.model_validate(learner.pull())

    assert (len(page.words), len(page.review_events), len(page.lessons)) == (5, 1, 1)


def test_word_keeps_its_id_entry_and_edits(learner):
    word = learner.pull_word(learner.get_word_id("candid"))

    assert word["entry"]["senses"][0]["definition"].startswith("honest and open")
    assert (word["note"], word["editedExamples"]) == ("from a podcast", ["Be candid with me."])


def test_lesson_keeps_its_position_and_transcript(learner):
    lesson = learner.get_lesson(LESSON_ID)

    assert (lesson["status"], lesson["positionSec"]) == ("ready", 7)
    assert [line["text"] for line in lesson["transcript"]][:2] == ["resilient", "candid"]


def test_settings_are_kept(learner):
    assert learner.pull()["settings"]["defaultSpeed"] == 1.5
