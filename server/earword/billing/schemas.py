from typing import Literal

from pydantic import Field

from earword.field_types import StorableText
from earword.schemas import CamelModel

Store = Literal["app_store", "google_play"]


class ReceiptRequest(CamelModel):
    store: Store
    receipt: StorableText = Field(min_length=1, max_length=20_000)
