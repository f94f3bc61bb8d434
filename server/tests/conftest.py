"""Shared fixtures. Only tests that request one of them touch PostgreSQL."""

import socket
import threading

import pytest
import uvicorn
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.identity import StandInIdentityProvider
from earword.adapters import ApiAdapters
from earword.app import create_app
from earword.audio_storage.factory import create_audio_storage
from earword.database import create_database_engine, create_session_factory
from earword.dictionary.lookup import load_dictionary
from earword.dictionary.settings import DictionarySettings
from earword.lessons.generation import LessonGenerator
from earword.settings import ServerSettings
from tests.factories import sign_in
from tests.fakes import FakeLessonQueue, FakeLessonRenderer, FakeMailer, FakeSpeechSynthesizer
from tests.polling import wait_until


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("earword_test") as url:
        yield url


@pytest.fixture(scope="session")
def dictionary():
    return load_dictionary(DictionarySettings().wordnet_directory)


@pytest.fixture
def settings(database_url, tmp_path):
    return ServerSettings(
        database_url=database_url,
        redis_url=None,
        s3_bucket=None,
        secret_key="a-secret-key-that-only-the-tests-use",
        audio_directory=tmp_path / "audio",
    )


@pytest.fixture
def session_factory(settings):
    """Connects to the test database, which it empties first."""
    engine = create_database_engine(settings)
    with engine.begin() as connection:
        for table_name in ("users", "deleted_users", "audio_deletions", "kombu_message"):
            connection.execute(text(f"DELETE FROM {table_name}"))
    yield create_session_factory(engine)
    engine.dispose()


@pytest.fixture
def adapters(settings, dictionary):
    return ApiAdapters(
        identity_provider=StandInIdentityProvider(),
        mailer=FakeMailer(),
        audio_storage=create_audio_storage(settings),
        lesson_queue=FakeLessonQueue(),
        dictionary=dictionary,
        speech_synthesizer=FakeSpeechSynthesizer(),
    )


@pytest.fixture
def app(settings, adapters, session_factory):
    return create_app(settings, adapters)


@pytest.fixture
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def server_url(app):
    """Serves the app with Uvicorn on loopback."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def learner(client):
    return sign_in(client, "ana")


@pytest.fixture
def other_learner(client):
    return sign_in(client, "ben")


@pytest.fixture
def renderer():
    return FakeLessonRenderer()


@pytest.fixture
def generator(session_factory, adapters, renderer):
    return LessonGenerator(
        session_factory, adapters.audio_storage, adapters.speech_synthesizer, renderer
    )


@pytest.fixture
def ready_lesson(learner, generator):
    """The LessonDetail of a lesson that `learner` has generated."""
    lesson_id = learner.create_lesson()
    generator.generate_lesson(learner.id, lesson_id)
    return learner.get_lesson(lesson_id)
