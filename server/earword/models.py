"""Imports every feature's tables, so that `metadata` is complete."""

import earword.accounts.models
import earword.audio_storage.models
import earword.billing.models
import earword.lessons.models
import earword.sync.models
import earword.words.models  # noqa: F401
from earword.database import Base

metadata = Base.metadata
