from datetime import timedelta
from pathlib import Path
from typing import Protocol

AUDIO_MEDIA_TYPE = "audio/mp4"
AUDIO_URL_LIFETIME = timedelta(hours=12)


class AudioStorage(Protocol):
    def save_file(self, audio_key: str, source_path: Path) -> None: ...

    def delete_file(self, audio_key: str) -> None:
        """Do nothing if the file does not exist."""
        ...

    def create_signed_url(self, audio_key: str, api_base_url: str) -> str:
        """Return an absolute URL that needs no header and expires after AUDIO_URL_LIFETIME."""
        ...
