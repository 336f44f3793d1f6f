from collections import defaultdict
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert

from saakh.formatting import INDIA_TIME_ZONE
from saakh.models.activity import Activity, ActivityKind
from saakh.models.base import Base
from saakh.runtime import Transaction

SeedRow = dict[str, Any]

WORKDAY_START = time(10)
WORKDAY_MINUTES = 8 * 60


class SeedBatch:
    """Collects one rep's rows in memory, so that they can be inserted in bulk."""

    def __init__(self, transaction: Transaction, rep_id: UUID) -> None:
        self.now = transaction.now
        self.settings = transaction.settings
        self.rep_id = rep_id
        self._transaction = transaction
        self._rows_by_table: defaultdict[str, list[SeedRow]] = defaultdict(list)

    def add_row(self, model: type[Base], /, **values: object) -> SeedRow:
        """Return the new row, which the caller may modify until insert_rows runs."""
        defaults = {"id": uuid4(), "rep_id": self.rep_id}
        row = {name: value for name, value in defaults.items() if hasattr(model, name)} | values
        self.get_rows(model).append(row)
        return row

    def add_activity(self, kind: ActivityKind, created_at: datetime, **values: object) -> None:
        is_read = self.now - created_at > timedelta(days=2)
        read_at = created_at if is_read else None
        self.add_row(Activity, kind=kind, created_at=created_at, read_at=read_at, **values)

    def get_rows(self, model: type[Base]) -> list[SeedRow]:
        return self._rows_by_table[model.__tablename__]

    def get_timestamp(self, days_ago: int) -> datetime:
        """Return a time in that day's working hours, or a few minutes ago for days_ago=0."""
        if days_ago == 0:
            return self.now - timedelta(minutes=12)
        day = self.now.astimezone(INDIA_TIME_ZONE) - timedelta(days=days_ago)
        offset = timedelta(minutes=days_ago * 97 % WORKDAY_MINUTES)
        return datetime.combine(day, WORKDAY_START, INDIA_TIME_ZONE) + offset

    async def insert_rows(self) -> None:
        for table in Base.metadata.sorted_tables:
            # The rows of one executemany call must all name the same columns.
            rows_by_columns = defaultdict(list)
            for row in self._rows_by_table[table.name]:
                rows_by_columns[frozenset(row)].append(row)
            for rows in rows_by_columns.values():
                await self._transaction.execute(insert(table), rows)
