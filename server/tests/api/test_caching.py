import pytest
from fastapi.testclient import TestClient

from tests.support.media import create_media


@pytest.mark.parametrize(
    "path", ["/sync", "/sessions", "/account", "/account/export", "/media/{id}/file", "/health"]
)
def test_response_is_not_cacheable(client: TestClient, path: str) -> None:
    response = client.get(path.format(id=create_media(client)["id"])).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"
