from dataclasses import dataclass, field

from earword.accounts.identity import IdentityProvider
from earword.accounts.mail import Mailer
from earword.audio_storage.factory import create_audio_storage
from earword.audio_storage.storage import AudioStorage
from earword.billing.purchases import StoreClients
from earword.broker import create_celery_app
from earword.dictionary.lookup import Dictionary, load_dictionary
from earword.dictionary.settings import DictionarySettings
from earword.lessons.queue import CeleryLessonQueue, LessonQueue
from earword.settings import ServerSettings
from earword.speech import SpeechSettings, SpeechSynthesizer, create_speech_synthesizer


@dataclass(frozen=True)
class ApiAdapters:
    """What an entry point passes to create_app()."""

    identity_provider: IdentityProvider
    mailer: Mailer | None
    audio_storage: AudioStorage
    lesson_queue: LessonQueue
    dictionary: Dictionary
    speech_synthesizer: SpeechSynthesizer
    store_clients: StoreClients = field(default_factory=dict)


def create_api_adapters(
    settings: ServerSettings,
    identity_provider: IdentityProvider,
    mailer: Mailer | None,
    store_clients: StoreClients,
) -> ApiAdapters:
    """Add the adapters that are the same in production and in development."""
    return ApiAdapters(
        identity_provider=identity_provider,
        mailer=mailer,
        audio_storage=create_audio_storage(settings),
        lesson_queue=CeleryLessonQueue(create_celery_app(settings)),
        dictionary=load_dictionary(DictionarySettings().wordnet_directory),
        speech_synthesizer=create_speech_synthesizer(SpeechSettings()),
        store_clients=store_clients,
    )
