"""Notes are a multi-value register. models/notes.ts is the app's twin."""

from typing import Annotated

from pydantic import Field

from glassoff.schemas import STORABLE_TEXT, ApiModel
from glassoff.sync.timestamps import Timestamp

NoteText = Annotated[str, Field(max_length=5000), STORABLE_TEXT]


class NoteVersion(ApiModel):
    text: NoteText
    timestamp: Timestamp


class NoteHistory(ApiModel):
    """The texts that no edit has replaced, and the timestamps of those that one has."""

    note_versions: list[NoteVersion] = Field(default_factory=list)
    replaced_note_timestamps: list[Timestamp] = Field(default_factory=list)


def merge_notes(stored: NoteHistory, incoming: NoteHistory) -> dict[str, object]:
    """Return a record's note fields: the union of the versions, without the replaced ones."""
    replaced = {*stored.replaced_note_timestamps, *incoming.replaced_note_timestamps}
    by_timestamp = {
        version.timestamp: version for version in (*incoming.note_versions, *stored.note_versions)
    }
    versions = [by_timestamp[timestamp] for timestamp in sorted(by_timestamp.keys() - replaced)]
    return {
        "notes": versions[-1].text if versions else "",
        "note_versions": versions,
        "replaced_note_timestamps": sorted(replaced),
    }
