import logging
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, ValidationError

from earword.settings import SmtpSettings

logger = logging.getLogger(__name__)

DELETION_SUBJECT = "Your Earword account has been deleted"
DELETION_BODY = """\
We have deleted your Earword account, with all of its words, lessons and progress.

If you pay for Premium, cancel the subscription in the App Store or on Google Play. \
Deleting your account does not cancel it.

Thank you for learning with Earword.
"""


class Mailer(Protocol):
    async def send_message(self, message: MessageSchema) -> None: ...


def create_mailer(settings: SmtpSettings) -> Mailer | None:
    if settings.smtp_host is None:
        return None
    if settings.smtp_sender is None:
        raise ValueError("EARWORD_SMTP_SENDER is required when EARWORD_SMTP_HOST is set")
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_sender,
            MAIL_FROM_NAME="Earword",
        )
    )


async def send_deletion_confirmation(mailer: Mailer, email: str) -> None:
    try:
        await mailer.send_message(
            MessageSchema(
                recipients=[NameEmail("", email)],
                subject=DELETION_SUBJECT,
                body=DELETION_BODY,
                subtype=MessageType.plain,
            )
        )
    except (ConnectionErrors, SMTPException, ValidationError) as error:
        # The error's message can contain the address.
        logger.error("The deletion confirmation was not sent: %s", type(error).__name__)
