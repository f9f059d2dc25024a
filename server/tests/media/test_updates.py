from fastapi.testclient import TestClient

from tests.support.media import create_media
from tests.support.records import pull_page

CHANGES = {"createdAt": "2026-03-07T16:00:00Z"}


def test_patch_changes_only_created_at_and_is_pulled(client: TestClient) -> None:
    record = create_media(client)

    response = client.patch(f"/media/{record['id']}", json={**CHANGES, "width": 1})

    assert response.json() == {**record, **CHANGES}
    assert client.get(f"/media/{record['id']}").json() == response.json()
    assert pull_page(client)["changes"][-1]["record"] == response.json()


def test_patch_without_a_change_gets_no_new_version(client: TestClient) -> None:
    record = create_media(client, **CHANGES)
    page = pull_page(client)

    client.patch(f"/media/{record['id']}", json=CHANGES).raise_for_status()

    assert pull_page(client) == page


def test_patch_of_a_deleted_item_changes_nothing(client: TestClient) -> None:
    path = f"/media/{create_media(client)['id']}"
    client.delete(path).raise_for_status()

    assert client.patch(path, json=CHANGES).status_code == 204
    assert pull_page(client)["changes"][-1]["record"] is None
