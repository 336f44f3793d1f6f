"""Walks every paged route, so a new list is checked by default."""

import pytest
from sqlalchemy import event

from dev import main

PAGED_PATHS = [
    path
    for path, operations in main.app.openapi()["paths"].items()
    for parameter in operations.get("get", {}).get("parameters", [])
    if parameter["name"] == "limit"
]


@pytest.fixture
def statements(runtime):
    """The SQL of each statement that the application has executed."""
    statements = []

    def record_statement(statement, **arguments):
        statements.append(statement)

    for pool in (runtime.read_pool, runtime.write_pool):
        event.listen(pool.engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    return statements


async def test_query_count_is_independent_of_page_size(demo_client, demo_ids, statements):
    async def count_queries(path, limit):
        statements.clear()
        response = await demo_client.get(path.format_map(demo_ids), params={"limit": limit})
        response.raise_for_status()
        return len(statements)

    expected = {path: await count_queries(path, limit=1) for path in PAGED_PATHS}

    assert min(expected.values()) > 0
    assert {path: await count_queries(path, limit=100) for path in PAGED_PATHS} == expected
