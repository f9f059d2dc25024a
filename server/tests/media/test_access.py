from collections.abc import Iterator
from http.client import HTTPConnection

import pytest
from fastapi.testclient import TestClient

from glassoff.media.routes import MAX_UPLOAD_BODY_BYTES
from tests.support.accounts import Account
from tests.support.media import create_media, download_file, list_stored_files, post_media
from tests.support.media_files import create_photo
from tests.support.processes import REQUEST_TIMEOUT_S, ApiProcess, run_api
from tests.support.records import create_session


@pytest.fixture(scope="module")
def api(environment: dict[str, str]) -> Iterator[ApiProcess]:
    with run_api(environment) as api:
        yield api


def get_status_before_body(api: ApiProcess, headers: dict[str, str], content_length: int) -> int:
    """Announce an upload and send none of it."""
    body_headers = {
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(content_length),
    }
    connection = HTTPConnection("127.0.0.1", api.port, timeout=REQUEST_TIMEOUT_S)
    try:
        connection.request("POST", "/media", headers=headers | body_headers)
        return connection.getresponse().status
    finally:
        connection.close()


def test_token_is_checked_before_the_body_is_read(api: ApiProcess) -> None:
    assert get_status_before_body(api, {"Authorization": "Bearer wrong"}, 1_000_000) == 401


def test_oversize_body_is_refused_before_it_is_read(api: ApiProcess, account: Account) -> None:
    assert get_status_before_body(api, account.headers, MAX_UPLOAD_BODY_BYTES + 1) == 413


@pytest.mark.parametrize("suffix", ["", "/file", "/thumbnail"])
def test_item_is_readable_only_by_its_owner(
    client: TestClient, other_client: TestClient, anonymous_client: TestClient, suffix: str
) -> None:
    path = f"/media/{create_media(client)['id']}{suffix}"
    statuses = [reader.get(path).status_code for reader in (client, other_client, anonymous_client)]
    assert statuses == [200, 404, 401]


def test_list_omits_another_owners_items(client: TestClient, other_client: TestClient) -> None:
    create_media(client)
    assert other_client.get("/media").json()["items"] == []


def test_other_owner_cannot_delete_an_item(client: TestClient, other_client: TestClient) -> None:
    record = create_media(client)
    assert other_client.delete(f"/media/{record['id']}").status_code == 404
    assert download_file(client, record) == create_photo()


@pytest.mark.parametrize("field", ["id", "sessionId", "editedFromId"])
def test_upload_that_names_another_owners_record_is_404(
    client: TestClient, other_client: TestClient, other_account: Account, field: str
) -> None:
    record = create_session(client) if field == "sessionId" else create_media(client)
    assert post_media(other_client, **{field: record["id"]}).status_code == 404
    assert list_stored_files(other_account.id) == []
