"""Celery's connection to its broker: the PostgreSQL database, or Redis if configured."""

from celery import Celery
from kombu import Queue
from sqlalchemy import text
from sqlalchemy.orm import Session

from earword.database import CONNECT_TIMEOUT_SEC, format_libpq_url
from earword.settings import DatabaseSettings

TASK_QUEUE_NAME = "earword"
# Longer than the one second for which a worker's BRPOP blocks.
REDIS_SOCKET_TIMEOUT_SEC = 3


def create_celery_app(settings: DatabaseSettings) -> Celery:
    celery_app = Celery("earword", set_as_current=False)
    celery_app.conf.update(
        task_default_queue=TASK_QUEUE_NAME,
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
    )
    if settings.redis_url:
        celery_app.conf.update(
            broker_url=settings.redis_url,
            broker_transport_options={
                "socket_connect_timeout": CONNECT_TIMEOUT_SEC,
                "socket_timeout": REDIS_SOCKET_TIMEOUT_SEC,
            },
            # A busy worker must not reserve a lesson that an idle worker could start.
            worker_disable_prefetch=True,
        )
    else:
        celery_app.conf.update(
            broker_url=format_libpq_url(settings.database_url),
            broker_transport="earword.broker_transport:PostgresTransport",
            broker_transport_options={"pool_pre_ping": True},
        )
    return celery_app


def declare_task_queue(settings: DatabaseSettings) -> None:
    """Create the broker's tables and queue; processes that start together would race to."""
    with create_celery_app(settings).connection_for_write() as connection:
        Queue(TASK_QUEUE_NAME, channel=connection.channel()).declare()


def delete_delivered_messages(session: Session) -> None:
    """The PostgreSQL transport only marks a delivered message as invisible."""
    session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
