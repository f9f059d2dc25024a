from functools import reduce

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from glassoff.boards.schemas import BoardRecord
from glassoff.sessions.schemas import SessionRecord
from glassoff.spots.schemas import SpotRecord
from glassoff.sync.merge import SyncedRecord
from tests.support.records import (
    Json,
    create_timestamp,
    load_vectors,
)

VECTORS = load_vectors("merge")
RECORD_CLASSES = {"session": SessionRecord, "board": BoardRecord, "spot": SpotRecord}


def create_record(entity: str, fields: Json) -> SyncedRecord:
    return RECORD_CLASSES[entity].model_validate(VECTORS["defaults"][entity] | fields)


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_merge_matches_the_shared_vector(case: Json) -> None:
    stored, incoming, expected = (
        create_record(case["entity"], case[side]) for side in ("stored", "incoming", "expected")
    )

    assert stored.merge_record(incoming) == expected


@st.composite
def draw_write(draw: st.DrawFn) -> SyncedRecord:
    """As on real devices, a timestamp identifies its value."""
    duration_ms, height_ms, note_ms, replaced_ms = (draw(st.integers(1, 9)) for _ in range(4))
    fields = {
        "durationMin": duration_ms,
        "waveHeightFt": height_ms,
        "fieldTimestamps": {
            "durationMin": create_timestamp(duration_ms),
            "waveHeightFt": create_timestamp(height_ms),
        },
        "noteVersions": [{"text": str(note_ms), "timestamp": create_timestamp(note_ms)}],
        "replacedNoteTimestamps": [create_timestamp(replaced_ms)],
    }
    return create_record("session", fields)


@settings(deadline=None, derandomize=True)
@given(st.lists(draw_write(), max_size=5), st.data())
def test_order_and_repetition_of_writes_do_not_matter(
    writes: list[SyncedRecord], data: st.DataObject
) -> None:
    initial = create_record("session", {})
    shuffled_writes = data.draw(st.permutations(writes * 2))

    merged = reduce(SessionRecord.merge_record, shuffled_writes, initial)

    assert merged == reduce(SessionRecord.merge_record, writes, initial)
