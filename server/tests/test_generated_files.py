import json

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.export_openapi import OPENAPI_PATH
from saakh.models.base import Base


def compare_schema(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_produce_the_schema_of_the_models(runtime):
    async with runtime.read_pool.connect() as connection:
        differences = await connection.run_sync(compare_schema)

    assert differences == []


def test_openapi_file_describes_the_current_routes(app):
    is_current = json.loads(OPENAPI_PATH.read_text()) == app.openapi()

    assert is_current, "openapi.json is stale; run `npm run generate:api`"
