from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import select

from earword import database
from earword.accounts.users import lock_user
from tests.outages import interrupt_database


def test_migrations_match_the_models(session_factory):
    config = Config(Path(__file__).parents[1] / "alembic.ini")
    with session_factory() as session:
        config.attributes["connection"] = session.connection()

        command.check(config)


def test_health_returns_503_while_the_database_is_down(client, database_url):
    assert client.get("/health").json() == {"status": "ok"}

    with interrupt_database(database_url):
        assert client.get("/health").status_code == 503


def test_first_write_and_read_after_an_outage_succeed(learner, database_url):
    learner.pull_word(learner.add_word("candid"))

    with interrupt_database(database_url):
        pass

    assert learner.pull_word(learner.add_word("thrive"))["text"] == "thrive"


def test_websocket_signals_a_change_made_before_the_listener_reconnects(learner, database_url):
    with learner.connect_live() as websocket:
        with interrupt_database(database_url):
            pass
        learner.add_word("candid")

        assert websocket.receive_json() == {"type": "pull"}


@pytest.fixture
def stalled_session(learner, settings, monkeypatch):
    """A session that holds the lock of `learner` and has a short idle transaction timeout."""
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_MS", 500)
    engine = database.create_database_engine(settings)
    session = database.create_session_factory(engine)()
    lock_user(session, learner.id)
    yield session
    session.invalidate()
    engine.dispose()


def test_stalled_process_loses_the_lock_of_an_account(learner, stalled_session):
    (result,) = learner.push(learner.build_add_word("candid"))

    assert result["status"] == "applied"


@pytest.mark.parametrize(
    "use_session",
    [lambda session: session.execute(select(1)), lambda session: session.commit()],
    ids=["statement", "commit"],
)
def test_idle_transaction_timeout_is_raised_as_a_disconnect(learner, stalled_session, use_session):
    # The push waits for the lock, so it returns only after the timeout.
    learner.push(learner.build_add_word("candid"))

    with pytest.raises(database.DATABASE_UNAVAILABLE_ERRORS) as raised:
        use_session(stalled_session)

    assert raised.value.connection_invalidated
