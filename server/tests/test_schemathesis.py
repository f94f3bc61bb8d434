"""Sends generated valid and invalid requests to every operation of the OpenAPI document."""

import httpx2
import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from earword.app import build_api
from tests.factories import sign_in

schema = schemathesis.openapi.from_dict(build_api().openapi())


@pytest.fixture
def token(server_url, settings):
    settings.requests_per_minute = settings.sign_ins_per_minute = 100_000
    with httpx2.Client(base_url=server_url) as client:
        return sign_in(client, "ana").token


@schema.parametrize()
@hypothesis.settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, server_url, token):
    case.call_and_validate(
        base_url=server_url,
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
