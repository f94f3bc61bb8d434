"""Checks the server's prerequisites, then creates and migrates the database at DATABASE_URL."""

import sys

import psycopg
from sqlalchemy.exc import ArgumentError

from dev.databases import create_database_if_missing
from earword.dictionary.settings import DictionarySettings
from earword.dictionary.wordnet import WordNet
from earword.schema_migration import migrate_database
from earword.settings import DatabaseSettings
from earword.speech import SpeechError, SpeechSettings, create_speech_synthesizer
from earword.speech.synthesizer import Utterance


def check_prerequisites() -> None:
    try:
        WordNet(DictionarySettings().wordnet_directory)
        create_speech_synthesizer(SpeechSettings()).synthesize(
            [Utterance("narrator", "Hello."), Utterance("second", "Hello.")]
        )
    except (FileNotFoundError, SpeechError) as error:
        sys.exit(str(error))


def prepare_database() -> None:
    settings = DatabaseSettings()
    try:
        create_database_if_missing(settings.database_url)
    except ArgumentError:
        sys.exit("Set DATABASE_URL to a URL such as postgresql://user:password@localhost/earword.")
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("Create the database named in DATABASE_URL, or grant CREATEDB to its role.")
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL and give your user a role (`createuser --createdb $USER`), "
            f"or set DATABASE_URL to a server that accepts you ({reason})."
        )
    migrate_database(settings)


if __name__ == "__main__":
    check_prerequisites()
    prepare_database()
