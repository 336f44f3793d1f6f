"""Schemathesis sends valid and invalid input to each operation of openapi.json."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from dev.factory import LEAD_PHONE
from tests.live_server import serve_app

EXAMPLE_COUNT = 20
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# A generated Authorization header would end a case at 401, which test_authorization.py covers.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# A random string never passes these fields' validators, so it would never reach the database.
VALID_FIELD_VALUES = {
    "body": "Hello {link}",
    "email": "sana@example.com",
    "leadPhone": LEAD_PHONE,
    "phone": LEAD_PHONE,
    "upiId": "sana@okbank",
}


def build_case_strategy(operation, demo_ids):
    valid_values = VALID_FIELD_VALUES | demo_ids | {"referrerContactId": demo_ids["contact_id"]}

    def insert_valid_values(case):
        for values in (case.path_parameters, case.body):
            if isinstance(values, dict):
                values.update({name: valid_values[name] for name in values.keys() & valid_values})
        return case

    cases = strategies.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)
    return cases.map(insert_valid_values) | cases


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_operation_conforms_to_its_schema(operation, app, demo_client, demo_ids):
    headers = {"Authorization": demo_client.headers["Authorization"]}

    @hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(case=build_case_strategy(operation, demo_ids))
    def check_cases(base_url, case):
        case.validate_response(case.call(base_url, headers=headers), CHECKS)

    async with serve_app(app) as address:
        await asyncio.to_thread(check_cases, f"http://{address}")
