import asyncio
import socket

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from sqlalchemy import func, select

from earword.accounts.mail import create_mailer, send_deletion_confirmation
from earword.models import metadata
from earword.settings import SmtpSettings
from tests.factories import build_operation, build_review_event, sign_in


class RecordingSmtpHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address.startswith("unknown"):
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        free_port = listener.getsockname()[1]
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=free_port)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mailer(smtp_server):
    return create_mailer(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            smtp_security="none",
            smtp_username="",
            smtp_sender="earword@example.com",
        )
    )


def test_deletion_leaves_only_the_user_id(learner, ready_lesson, session_factory):
    event = build_review_event(ready_lesson["wordIds"][0])
    learner.push(build_operation("addReviewEvent", event=event))

    learner.delete("/account")

    with session_factory() as session:
        populated_tables = {
            table.name
            for table in metadata.sorted_tables
            if session.scalar(select(func.count()).select_from(table))
        }
    assert populated_tables == {"deleted_users", "sync_epoch"}


def test_deletion_erases_audio_without_a_worker(learner, ready_lesson, settings):
    learner.delete("/account")

    assert list(settings.audio_directory.iterdir()) == []


def test_other_device_receives_410(client, learner):
    second_device = sign_in(client, "ana")

    learner.delete("/account")

    response = second_device.get("/sync/pull?sinceRevision=0")
    assert (response.status_code, response.json()["code"]) == (410, "account_deleted")


def test_signing_in_after_deletion_creates_an_empty_account(client, learner):
    learner.add_word("candid")
    learner.delete("/account")

    new_learner = sign_in(client, "ana")

    assert new_learner.id != learner.id
    assert new_learner.pull()["words"] == []


def test_deletion_mails_the_account_address(learner, adapters):
    learner.delete("/account")

    (message,) = adapters.mailer.messages
    assert [recipient.email for recipient in message.recipients] == ["ana@example.com"]


def test_confirmation_is_delivered_over_smtp(mailer, smtp_server):
    asyncio.run(send_deletion_confirmation(mailer, "ana@example.com"))

    (message,) = smtp_server.handler.messages
    assert message["X-RcptTo"] == "ana@example.com"
    assert message["Subject"] == "Your Earword account has been deleted"


def test_refused_confirmation_is_logged_without_the_address(mailer, caplog):
    asyncio.run(send_deletion_confirmation(mailer, "unknown@example.com"))

    assert "was not sent" in caplog.text
    assert "unknown@example.com" not in caplog.text
