import pytest
from fastapi.testclient import TestClient

from tests.support.records import (
    Json,
    create_board,
    create_board_body,
    create_session,
    create_timestamp,
    post_record,
    pull_page,
)


def post_deleted(client: TestClient, board: Json, milliseconds: int) -> Json:
    timestamps = {"deleted": create_timestamp(milliseconds)}
    return post_record(client, "/boards", board | {"deleted": True, "fieldTimestamps": timestamps})


def test_created_board_is_listed_with_a_trimmed_name(client: TestClient) -> None:
    board = create_board(client, name="  Twin ", lengthIn=70)

    assert (board["name"], board["lengthIn"]) == ("Twin", 70)
    assert client.get("/boards").json()["items"] == [board]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "x" * 41), ("type", "kayak"), ("lengthIn", 47), ("lengthIn", 145)],
)
def test_invalid_field_is_named(client: TestClient, field: str, value: object) -> None:
    response = client.post("/boards", json=create_board_body(**{field: value}))

    assert response.json()["fields"][0]["field"] == field


def test_retiring_can_be_undone(client: TestClient) -> None:
    path = f"/boards/{create_board(client)['id']}"

    assert client.patch(path, json={"retired": True}).json()["retired"] is True
    assert client.patch(path, json={"retired": False}).json()["retired"] is False


def test_deleted_board_is_hidden_but_pulled(client: TestClient) -> None:
    path = f"/boards/{create_board(client)['id']}"

    client.delete(path)

    assert (client.get(path).status_code, client.get("/boards").json()["items"]) == (404, [])
    assert pull_page(client)["changes"][0]["record"]["deleted"] is True


def test_delete_route_refuses_a_board_in_use(client: TestClient) -> None:
    board = create_board(client)
    create_session(client, boardId=board["id"])

    response = client.delete(f"/boards/{board['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "in_use")


def test_board_of_a_deleted_session_can_be_deleted(client: TestClient) -> None:
    board = create_board(client)
    client.delete(f"/sessions/{create_session(client, boardId=board['id'])['id']}")

    assert client.delete(f"/boards/{board['id']}").status_code == 204


def test_synced_delete_of_a_board_in_use_is_corrected_to_retired(client: TestClient) -> None:
    board = create_board(client)
    create_session(client, boardId=board["id"])

    corrected = post_deleted(client, board, milliseconds=50)

    assert (corrected["deleted"], corrected["retired"]) == (False, True)
    assert corrected["fieldTimestamps"]["deleted"] == create_timestamp(50, "phone0")


def test_session_restores_its_deleted_board_as_retired(client: TestClient) -> None:
    board = post_deleted(client, create_board(client), milliseconds=50)
    cursor = pull_page(client)["nextCursor"]

    create_session(client, boardId=board["id"])

    records = {change["id"]: change["record"] for change in pull_page(client, cursor)["changes"]}
    assert (records[board["id"]]["deleted"], records[board["id"]]["retired"]) == (False, True)


def test_outdated_reference_does_not_restore_a_board(client: TestClient) -> None:
    board = post_deleted(client, create_board(client), milliseconds=50)
    session = create_session(client, fieldTimestamps={"boardId": create_timestamp(9)})

    create_session(client, id=session["id"], boardId=board["id"])

    assert client.get("/boards").json()["items"] == []
