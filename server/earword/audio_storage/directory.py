import shutil
from datetime import UTC, datetime
from pathlib import Path

from pydantic import SecretStr

from earword.audio_storage.storage import AUDIO_URL_LIFETIME
from earword.errors import NotFoundError
from earword.tokens import decode_token, encode_token


class DirectoryAudioStorage:
    """Stores files in a directory that the API and the workers share; the API serves them."""

    def __init__(self, directory: Path, secret_key: SecretStr) -> None:
        self._directory = directory
        self._secret_key = secret_key

    def save_file(self, audio_key: str, source_path: Path) -> None:
        # No URL names the key until the copy has finished, so it needs no staging file.
        self._directory.mkdir(parents=True, exist_ok=True)
        shutil.copyfile(source_path, self._directory / audio_key)

    def delete_file(self, audio_key: str) -> None:
        (self._directory / audio_key).unlink(missing_ok=True)

    def create_signed_url(self, audio_key: str, api_base_url: str) -> str:
        claims = {"sub": audio_key, "exp": datetime.now(UTC) + AUDIO_URL_LIFETIME}
        token = encode_token(claims, "earword:audio", self._secret_key)
        return f"{api_base_url.rstrip('/')}/audio/{audio_key}?token={token}"

    def resolve_signed_path(self, audio_key: str, token: str) -> Path:
        claims = decode_token(token, "earword:audio", self._secret_key)
        if claims is None or claims["sub"] != audio_key:
            raise NotFoundError("The audio URL is invalid or has expired.")
        return self._directory / audio_key
