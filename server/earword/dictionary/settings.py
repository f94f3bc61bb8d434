"""Settings of the dictionary. They need no database, so the console commands can read them."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings

DEBIAN_WORDNET_DIRECTORY = Path("/usr/share/wordnet")
HOMEBREW_WORDNET_DIRECTORIES = (
    Path("/opt/homebrew/opt/wordnet/dict"),
    Path("/usr/local/opt/wordnet/dict"),
)


def find_wordnet_directory() -> Path:
    installed_directories = (path for path in HOMEBREW_WORDNET_DIRECTORIES if path.is_dir())
    return next(installed_directories, DEBIAN_WORDNET_DIRECTORY)


class DictionarySettings(BaseSettings):
    wordnet_directory: Path = Field(default_factory=find_wordnet_directory)
