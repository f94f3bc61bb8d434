from dataclasses import dataclass, field
from uuid import UUID

from celery import Celery

from earword.accounts.auth_sessions import delete_expired_auth_sessions
from earword.audio_storage.deletions import delete_due_audio
from earword.audio_storage.factory import create_audio_storage
from earword.audio_storage.storage import AudioStorage
from earword.billing.purchases import StoreClients
from earword.billing.revalidation import REVALIDATION_INTERVAL_SEC, revalidate_due_purchases
from earword.broker import create_celery_app, delete_delivered_messages
from earword.database import create_database_engine, create_session_factory
from earword.lessons.deadline import GENERATION_DEADLINE
from earword.lessons.generation import LessonGenerator, delete_abandoned_scratch_directories
from earword.lessons.leases import requeue_expired_lessons
from earword.lessons.queue import GENERATE_LESSON_TASK, CeleryLessonQueue
from earword.lessons.rendering import render_lesson
from earword.settings import DatabaseSettings, ServerSettings
from earword.speech import SpeechSettings, SpeechSynthesizer, create_speech_synthesizer
from earword.sync.push import delete_old_processed_operations

RECOVERY_INTERVAL_SEC = 10
PRUNE_INTERVAL_SEC = 600


@dataclass(frozen=True)
class WorkerAdapters:
    audio_storage: AudioStorage
    speech_synthesizer: SpeechSynthesizer
    store_clients: StoreClients = field(default_factory=dict)


def create_worker_adapters(settings: ServerSettings, store_clients: StoreClients) -> WorkerAdapters:
    return WorkerAdapters(
        audio_storage=create_audio_storage(settings),
        speech_synthesizer=create_speech_synthesizer(SpeechSettings()),
        store_clients=store_clients,
    )


def create_worker_app(settings: DatabaseSettings, adapters: WorkerAdapters) -> Celery:
    celery_app = create_celery_app(settings)
    celery_app.conf.update(
        # Speech engines run as subprocesses, so threads suffice; forked workers would also
        # share the PostgreSQL broker's connections.
        worker_pool="threads",
        worker_concurrency=2,
        # The schedule holds only intervals, so it needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    session_factory = create_session_factory(create_database_engine(settings))
    lesson_queue = CeleryLessonQueue(celery_app)
    generator = LessonGenerator(
        session_factory, adapters.audio_storage, adapters.speech_synthesizer, render_lesson
    )

    @celery_app.task(name=GENERATE_LESSON_TASK, shared=False)
    def generate_lesson(user_id: UUID, lesson_id: UUID) -> None:
        generator.generate_lesson(user_id, lesson_id)

    @celery_app.task(name="recover_lessons", shared=False)
    def recover_lessons() -> None:
        requeue_expired_lessons(session_factory, lesson_queue)
        delete_due_audio(session_factory, adapters.audio_storage)

    @celery_app.task(name="prune_expired_data", shared=False)
    def prune_expired_data() -> None:
        delete_abandoned_scratch_directories()
        with session_factory.begin() as session:
            delete_expired_auth_sessions(session)
            delete_old_processed_operations(session)
            if settings.redis_url is None:
                delete_delivered_messages(session)

    @celery_app.task(name="revalidate_purchases", shared=False)
    def revalidate_purchases() -> None:
        revalidate_due_purchases(session_factory, adapters.store_clients)

    # With an expiry, the messages that pile up while no worker runs are discarded. Recovery waits
    # in the same queue as lessons, so it must outlast any backlog that a lesson can survive.
    celery_app.add_periodic_task(
        RECOVERY_INTERVAL_SEC, recover_lessons.s(), expires=GENERATION_DEADLINE.total_seconds()
    )
    celery_app.add_periodic_task(
        PRUNE_INTERVAL_SEC, prune_expired_data.s(), expires=PRUNE_INTERVAL_SEC
    )
    celery_app.add_periodic_task(
        REVALIDATION_INTERVAL_SEC, revalidate_purchases.s(), expires=REVALIDATION_INTERVAL_SEC
    )
    return celery_app
