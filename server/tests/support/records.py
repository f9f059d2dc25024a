"""Request bodies and shortcuts for the journal's routes. Keyword names are the JSON names."""

import json
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from httpx2 import Client

from tests.support.environment import SERVER_DIRECTORY

Json = dict[str, Any]


def create_timestamp(milliseconds: int, device_id: str = "phone") -> str:
    return f"{milliseconds:015d}:{device_id}"


def get_current_milliseconds() -> int:
    return int(datetime.now(UTC).timestamp() * 1000)


def create_session_body(**fields: object) -> Json:
    required = {"spotId": "us-rincon", "startAt": "2026-03-07T15:00:00Z", "stars": 4}
    return {"id": str(uuid4()), **required, **fields}


def create_board_body(**fields: object) -> Json:
    return {"id": str(uuid4()), "name": "Twin", "type": "fish", **fields}


def create_spot_body(**fields: object) -> Json:
    location = {"lat": 34.37, "lon": -119.47, "timeZone": "America/Los_Angeles"}
    return {"id": str(uuid4()), "name": "Reef", **location, **fields}


def post_record(client: Client, path: str, body: Json) -> Json:
    record: Json = client.post(path, json=body).raise_for_status().json()
    return record


def create_session(client: Client, **fields: object) -> Json:
    return post_record(client, "/sessions", create_session_body(**fields))


def create_board(client: Client, **fields: object) -> Json:
    return post_record(client, "/boards", create_board_body(**fields))


def create_spot(client: Client, **fields: object) -> Json:
    return post_record(client, "/spots", create_spot_body(**fields))


def pull_page(client: Client, cursor: int = 0, limit: int = 1000) -> Json:
    response = client.get("/sync", params={"cursor": cursor, "limit": limit})
    page: Json = response.raise_for_status().json()
    return page


def load_vectors(name: str) -> Json:
    """The app's tests run the same files."""
    path = SERVER_DIRECTORY.parent / "test" / "vectors" / f"{name}.json"
    vectors: Json = json.loads(path.read_text(encoding="utf-8"))
    return vectors
