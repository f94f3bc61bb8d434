from earword.audio_storage.directory import DirectoryAudioStorage
from earword.audio_storage.s3 import S3AudioStorage
from earword.audio_storage.storage import AudioStorage
from earword.settings import ServerSettings


def create_audio_storage(settings: ServerSettings) -> AudioStorage:
    if settings.s3_bucket:
        return S3AudioStorage(settings.s3_bucket, settings.s3_endpoint_url)
    return DirectoryAudioStorage(settings.audio_directory, settings.secret_key)
