"""Inserts many rows with one constant statement, which executemany would run once per row."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert

from saakh.models.base import Base


def build_bulk_insert(model: type[Base]) -> Insert:
    """Execute the result with encode_rows(rows). An omitted column is NULL, not its default."""
    columns = [column(each.name, each.type) for each in model.__table__.c if not each.computed]
    records = func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
    source = records.table_valued(*columns).render_derived(with_types=True)
    return insert(model).from_select(source.c.keys(), select(source))


def encode_rows(rows: Sequence[Mapping[str, object]]) -> dict[str, str]:
    return {"rows": to_json(rows).decode()}
