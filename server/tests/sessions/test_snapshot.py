from datetime import datetime

import pytest

from glassoff.sessions.schemas import SessionRecord
from glassoff.sessions.snapshot import get_conditions_snapshot
from tests.support.records import (
    Json,
    load_vectors,
)

VECTORS = load_vectors("conditions-snapshot")


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_snapshot_matches_the_shared_vector(case: Json) -> None:
    defaults = VECTORS["defaults"]
    capture = None if case["capture"] is None else defaults["capture"] | case["capture"]
    record = SessionRecord.model_validate(
        defaults["session"] | case["session"] | {"capturedConditions": capture}
    )

    snapshot = get_conditions_snapshot(record, datetime.fromisoformat(case["now"]))

    assert snapshot == snapshot.model_validate(snapshot.model_dump() | case["expected"])
