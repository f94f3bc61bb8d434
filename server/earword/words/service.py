from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from earword.accounts.models import UserRow
from earword.database import is_any_of
from earword.dictionary.lookup import Dictionary
from earword.words.models import WordRow
from earword.words.word_text import normalize_word_text


def load_words(session: Session, user_id: UUID, word_ids: Collection[UUID]) -> dict[UUID, WordRow]:
    """Return the user's words, tombstones included, in the order of word_ids."""
    if not word_ids:
        return {}
    statement = select(WordRow).where(WordRow.user_id == user_id, is_any_of(WordRow.id, word_ids))
    words = {word.id: word for word in session.scalars(statement)}
    return {word_id: words[word_id] for word_id in word_ids if word_id in words}


def mark_word_changed(user: UserRow, word: WordRow) -> None:
    word.revision = user.allocate_revision()
    word.updated_at = datetime.now(UTC)


def enrich_word(user: UserRow, word: WordRow, dictionary: Dictionary) -> None:
    """Store the word's entry. A ready word keeps its entry, which its sense_index refers to."""
    if word.enrich_status == "ready":
        return
    normalized = normalize_word_text(word.text)
    word.entry = dictionary.look_up(normalized)
    word.enrich_status = "ready" if word.entry else "failed"
    word.spelling_suggestions = [] if word.entry else dictionary.suggest_spellings(normalized)
    mark_word_changed(user, word)
