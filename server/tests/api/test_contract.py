"""Schemathesis generates valid and invalid requests for every operation of openapi.json."""

import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.openapi import OPENAPI_DOCUMENT

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
schema.config.phases.coverage.enabled = False


# The examples of one operation share a company, so each meets the state that earlier ones left.
@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_no_reply_is_a_server_error_or_outside_the_schema(case, app, admin, path_values):
    # Generated ids name nothing, so real ones take their place to reach the code behind a lookup.
    case.path_parameters = {name: path_values[name] for name in case.path_parameters or {}}

    response = case.call(app=app, headers={"Authorization": f"Bearer {admin.token}"})

    case.validate_response(response, checks=CHECKS)
