from io import BytesIO

import av
import pytest
from fastapi.testclient import TestClient

from tests.support.accounts import Account
from tests.support.media import (
    create_media,
    download_file,
    download_image,
    has_color,
    list_stored_files,
    post_media,
)
from tests.support.media_files import BLUE, RED, VIDEO_LOCATION, create_video


def test_video_properties_come_from_its_content(client: TestClient) -> None:
    record = create_media(client, create_video(3))
    assert (record["kind"], record["durationS"]) == ("video", 3)
    assert (record["width"], record["height"]) == (64, 48)


def test_portrait_video_has_an_upright_poster(client: TestClient) -> None:
    record = create_media(client, create_video(rotation=-90))
    poster = download_image(client, record, "thumbnail")
    assert poster.size == (record["width"], record["height"]) == (48, 64)
    assert has_color(poster, 0.5, 0.25, RED)
    assert has_color(poster, 0.5, 0.75, BLUE)


@pytest.mark.parametrize(
    ("container_format", "content_type"), [("mp4", "video/mp4"), ("mov", "video/quicktime")]
)
def test_video_is_served_with_its_real_type(
    client: TestClient, container_format: str, content_type: str
) -> None:
    record = create_media(client, create_video(container_format=container_format))
    assert client.get(f"/media/{record['id']}/file").headers["Content-Type"] == content_type


def test_recording_that_runs_a_frame_over_60_s_is_accepted(client: TestClient) -> None:
    assert create_media(client, create_video(60.5))["durationS"] == 60.5


def test_video_of_61_s_is_422_and_leaves_no_file(client: TestClient, account: Account) -> None:
    response = post_media(client, create_video(61))
    assert (response.status_code, response.json()["code"]) == (422, "video_too_long")
    assert list_stored_files(account.id) == []


@pytest.mark.parametrize(
    ("container_format", "location_tag", "container_options"),
    [
        ("mp4", "location", {}),
        ("mov", "location", {}),
        ("mov", "com.apple.quicktime.location.ISO6709", {"movflags": "use_metadata_tags"}),
    ],
)
def test_video_loses_its_location_and_still_plays(
    client: TestClient, container_format: str, location_tag: str, container_options: dict[str, str]
) -> None:
    video = create_video(
        container_format=container_format,
        location_tag=location_tag,
        container_options=container_options,
    )
    with av.open(BytesIO(video), "r") as container:
        assert location_tag in container.metadata

    stored_video = download_file(client, create_media(client, video))

    assert VIDEO_LOCATION.encode() not in stored_video
    with av.open(BytesIO(stored_video), "r") as container:
        assert not [name for name in container.metadata if "location" in name]
        assert len(list(container.decode(video=0))) == 4


def test_video_with_a_vendor_trailer_is_accepted(client: TestClient) -> None:
    assert post_media(client, create_video() + b"\xff\xff\xff\xffSEFT data").status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        create_video()[:200],
        create_video(container_format="matroska"),
        b"\0\0\0\x18ftypheic\0\0\0\0mif1heic",
        b"\0\0\0\x08ftyp" + b"\0\0\0\x08free" * 20_000,
    ],
    ids=["truncated", "matroska", "heic", "too-many-boxes"],
)
def test_unsupported_video_is_415(client: TestClient, content: bytes) -> None:
    assert post_media(client, content).status_code == 415


def test_video_is_served_in_ranges(client: TestClient) -> None:
    record = create_media(client, create_video())
    response = client.get(f"/media/{record['id']}/file", headers={"Range": "bytes=100-199"})
    assert response.status_code == 206
    assert response.content == download_file(client, record)[100:200]
