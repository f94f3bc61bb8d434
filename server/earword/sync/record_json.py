"""Has PostgreSQL serialise pulled rows, which is several times faster than doing it in Python."""

from sqlalchemy import ColumnElement, DateTime, FromClause, ScalarSelect, Text, cast, func, select

from earword.schemas import CamelModel

# The output of earword.field_types.format_timestamp.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: ColumnElement[object]) -> ColumnElement[object]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column


def select_record_json(
    record_type: type[CamelModel], table: FromClause, condition: ColumnElement[bool]
) -> ScalarSelect[str]:
    """Select the matching rows, by revision, as the text of a JSON array of record_type."""
    columns = [
        format_column(table.columns[name]).label(field.alias)
        for name, field in record_type.model_fields.items()
    ]
    records = select(*columns).where(condition).order_by(table.columns.revision).subquery()
    json_array = cast(func.json_agg(records.table_valued()), Text)
    return select(func.coalesce(json_array, "[]")).scalar_subquery()
