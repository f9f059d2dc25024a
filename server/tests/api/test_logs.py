import re

from websockets.sync.client import connect

from tests.accounts.support import (
    PASSWORD,
)
from tests.support.accounts import create_email
from tests.support.mailbox import Mailbox
from tests.support.network import wait_until
from tests.support.processes import ApiProcess
from tests.support.records import (
    create_session,
    create_spot,
)


def test_log_holds_no_tokens_codes_notes_coordinates_or_query_strings(
    api: ApiProcess, mailbox: Mailbox
) -> None:
    email = create_email()
    with api.create_client() as client:
        client.post("/auth/signup", json={"email": email, "password": PASSWORD})
        wait_until(lambda: email in mailbox.messages)
        code = mailbox.get_latest_code(email)
        response = client.post("/auth/code/verify", json={"email": email, "code": code})
        token = response.json()["accessToken"]
        client.headers["Authorization"] = f"Bearer {token}"
        create_session(client, notes="Secret reef", spotId=create_spot(client, lat=34.3719)["id"])
        with connect(f"ws://127.0.0.1:{api.port}/events?token={token}", proxy=None):
            client.get("/conditions?lat=34.3719&lon=-119.47&at=2026-03-07T15:00:00Z")

    wait_until(lambda: "GET /conditions" in api.log_path.read_text())

    log = api.log_path.read_text()
    assert "WebSocket /events" in log
    assert not re.search(rf"\b{code}\b", log)
    for value in (token, email, PASSWORD, "Secret reef", "34.3719", "?"):
        assert value not in log
