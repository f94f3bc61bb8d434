from collections.abc import Iterable
from typing import Self

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelModel(BaseModel):
    """Base of every JSON schema: snake_case attributes, camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_row(cls, row: object) -> Self:
        """Read each field from the database row's attribute of the same name."""
        return cls.model_validate(row, from_attributes=True, by_alias=False, by_name=True)

    @classmethod
    def from_rows(cls, rows: Iterable[object]) -> list[Self]:
        return [cls.from_row(row) for row in rows]
