"""Schemathesis sends valid and invalid requests to every route of the OpenAPI document."""

import schemathesis
from fastapi.testclient import TestClient
from httpx2 import Client
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from glassoff.main import app
from tests.support.accounts import create_account
from tests.support.processes import ApiProcess
from tests.support.records import (
    create_board,
    create_session,
    create_spot,
)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# The coverage phase enumerates thousands of boundary cases, which takes minutes.
CONFIG = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})

schema = schemathesis.openapi.from_dict(app.openapi(), config=CONFIG)


def use_stored_records(case: schemathesis.Case, client: Client) -> None:
    """Random ids would all end at a 404, before the code that reads and writes records."""
    creators = {"session_id": create_session, "board_id": create_board, "spot_id": create_spot}
    for name in creators.keys() & (case.path_parameters or {}).keys():
        case.path_parameters[name] = creators[name](client)["id"]
    if isinstance(case.body, dict):
        if isinstance(case.body.get("spotId"), str):
            case.body["spotId"] = "us-rincon"
        if isinstance(case.body.get("timeZone"), str):
            case.body["timeZone"] = "Asia/Makassar"


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_route_has_no_server_error_and_matches_its_schema(
    case: schemathesis.Case, api: ApiProcess
) -> None:
    account = create_account()
    use_stored_records(case, TestClient(app, headers=account.headers))

    case.call_and_validate(base_url=api.url, headers=account.headers, checks=CHECKS)
