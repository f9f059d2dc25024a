"""Fills an account with the demo journal through the API. A second run adds only what is new."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import UUID, uuid5

import httpx2
from journal import BOARDS, CUSTOM_SPOTS, DemoSession, invent_sessions
from pictures import draw_picture

WORKER_COUNT = 4
TIMEOUT_S = 60


class JournalWriter:
    def __init__(self, client: httpx2.Client, user_id: UUID) -> None:
        self.client = client
        self.user_id = user_id

    def create_id(self, name: str) -> str:
        """Ids are global on the server, so they depend on the account as well as on `name`."""
        return str(uuid5(self.user_id, name))

    def create_session_id(self, session: DemoSession) -> str:
        return self.create_id(session.start_at.isoformat())

    def list_ids(self, route: str) -> set[str]:
        ids: set[str] = set()
        parameters = {}
        while True:
            page = self.client.get(route, params=parameters).raise_for_status().json()
            ids |= {item["id"] for item in page["items"]}
            if page["nextCursor"] is None:
                return ids
            parameters = {"cursor": page["nextCursor"]}

    def write_named_records(self, route: str, records: dict[str, dict]) -> None:
        for name, fields in records.items():
            record = {"id": self.create_id(name), "name": name, **fields}
            self.client.post(route, json=record).raise_for_status()

    def fetch_conditions(self, session: DemoSession, spot_id: str) -> dict:
        """Combines the server's real tide with the invented wind and swell."""
        start_at = session.start_at.isoformat()
        query = {"lat": session.location.lat, "lon": session.location.lon, "at": start_at}
        report = self.client.get("/conditions", params=query).raise_for_status().json()
        return {
            **report,
            **session.wind_and_swell,
            "status": "complete",
            "windMissingReason": None,
            "swellMissingReason": None,
            "isSampleForecast": True,
            "spotId": spot_id,
            "startAt": start_at,
            "fetchedAt": start_at,
        }

    def write_session(self, session: DemoSession) -> None:
        session_id = self.create_session_id(session)
        spot_id = self.create_id(session.spot) if session.spot in CUSTOM_SPOTS else session.spot
        record = {
            "id": session_id,
            "spotId": spot_id,
            "startAt": session.start_at.isoformat(),
            "durationMin": session.duration_min,
            "stars": session.stars,
            "waveHeightFt": session.wave_height_ft,
            "boardId": self.create_id(session.board),
            "notes": session.notes,
            "captureRequestedAt": session.start_at.isoformat(),
            "capturedConditions": self.fetch_conditions(session, spot_id),
        }
        self.client.post("/sessions", json=record).raise_for_status()
        for index in range(session.photo_count):
            name = f"{session.start_at.isoformat()} photo {index}"
            self.client.post(
                "/media",
                data={"id": self.create_id(name), "sessionId": session_id},
                files={"file": ("photo.jpg", draw_picture(name, session.start_at.hour))},
            ).raise_for_status()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("api_url")
    parser.add_argument("access_token")
    arguments = parser.parse_args()

    headers = {"Authorization": f"Bearer {arguments.access_token}"}
    with httpx2.Client(
        base_url=arguments.api_url, headers=headers, timeout=TIMEOUT_S, trust_env=False
    ) as client:
        writer = JournalWriter(client, UUID(client.get("/account").raise_for_status().json()["id"]))
        writer.write_named_records("/boards", BOARDS)
        writer.write_named_records("/spots", CUSTOM_SPOTS)
        stored_ids = writer.list_ids("/sessions")
        new_sessions = [
            session
            for session in invent_sessions(datetime.now(UTC))
            if writer.create_session_id(session) not in stored_ids
        ]
        with ThreadPoolExecutor(WORKER_COUNT) as executor:
            list(executor.map(writer.write_session, new_sessions))


if __name__ == "__main__":
    main()
