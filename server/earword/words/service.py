from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, defer

from earword.accounts.models import UserRow
from earword.database import is_in_ids
from earword.dictionary.lookup import Dictionary
from earword.words.models import WordRow
from earword.words.word_text import normalize_word_text

SELECT_WORDS = select(WordRow).where(WordRow.user_id == bindparam("user_id"), is_in_ids(WordRow.id))
SELECT_WORDS_WITHOUT_ENTRY = SELECT_WORDS.options(defer(WordRow.entry))


def load_words(
    session: Session, user_id: UUID, word_ids: Collection[UUID], *, defer_entry: bool = False
) -> dict[UUID, WordRow]:
    """Return the user's words, tombstones included, in the order of word_ids."""
    if not word_ids:
        return {}
    statement = SELECT_WORDS_WITHOUT_ENTRY if defer_entry else SELECT_WORDS
    rows = session.scalars(statement, {"user_id": user_id, "ids": list(word_ids)})
    words = {word.id: word for word in rows}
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
