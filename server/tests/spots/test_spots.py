import pytest
from fastapi.testclient import TestClient

from glassoff.conditions.built_in_spots import load_built_in_spots
from tests.support.records import (
    create_session,
    create_spot,
    create_spot_body,
    create_timestamp,
    post_record,
)


def test_server_sets_the_nearest_tide_station(client: TestClient) -> None:
    rincon = load_built_in_spots()["us-rincon"]

    spot = create_spot(client, lat=rincon.lat, lon=rincon.lon, tideStationId="ignored")

    assert spot["tideStationId"] == rincon.tide_station_id


def test_moving_a_spot_inland_clears_its_station(client: TestClient) -> None:
    path = f"/spots/{create_spot(client)['id']}"

    assert client.patch(path, json={"lat": 39.0, "lon": -105.0}).json()["tideStationId"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", ""), ("name", "x" * 61), ("lat", 91), ("lon", -181), ("timeZone", "Ocean/Deep")],
)
def test_invalid_field_is_named(client: TestClient, field: str, value: object) -> None:
    response = client.post("/spots", json=create_spot_body(**{field: value}))

    assert response.json()["fields"][0]["field"] == field


def test_built_in_spot_cannot_be_edited(client: TestClient) -> None:
    assert client.patch("/spots/us-rincon", json={"name": "Mine"}).status_code == 422


def test_duplicate_names_get_numeric_suffixes(client: TestClient) -> None:
    names = [create_spot(client, name=name)["name"] for name in ("Reef", " reef ", "REEF")]

    assert names == ["Reef", "reef 2", "REEF 3"]


def test_suffix_fits_within_60_characters(client: TestClient) -> None:
    create_spot(client, name="x" * 60)

    assert create_spot(client, name="x" * 60)["name"] == "x" * 58 + " 2"


def test_suffix_is_timestamped_just_above_the_name_and_survives_a_retry(client: TestClient) -> None:
    create_spot(client)
    body = create_spot_body(fieldTimestamps={"name": create_timestamp(50)})

    spot = post_record(client, "/spots", body)

    assert spot["fieldTimestamps"]["name"] == create_timestamp(50, "phone0")
    assert post_record(client, "/spots", body) == spot


def test_next_rename_from_a_device_whose_clock_is_behind_beats_the_suffix(
    client: TestClient,
) -> None:
    create_spot(client)
    spot_id = create_spot(client, fieldTimestamps={"name": create_timestamp(50)})["id"]

    spot = create_spot(
        client, id=spot_id, name="Point", fieldTimestamps={"name": create_timestamp(51)}
    )

    assert spot["name"] == "Point"


def test_rename_to_a_taken_name_gets_a_suffix(client: TestClient) -> None:
    create_spot(client, name="Reef")
    path = f"/spots/{create_spot(client, name='Point')['id']}"

    assert client.patch(path, json={"name": "Reef"}).json()["name"] == "Reef 2"


def test_names_are_unique_per_account(client: TestClient, other_client: TestClient) -> None:
    create_spot(other_client, name="Reef")

    assert create_spot(client, name="Reef")["name"] == "Reef"


def test_session_restores_its_deleted_spot_under_a_free_name(client: TestClient) -> None:
    spot_id = create_spot(client, name="Reef")["id"]
    client.delete(f"/spots/{spot_id}")
    assert create_spot(client, name="Reef")["name"] == "Reef"

    create_session(client, spotId=spot_id)

    assert client.get(f"/spots/{spot_id}").json()["name"] == "Reef 2"


def test_synced_delete_of_a_spot_in_use_is_corrected(client: TestClient) -> None:
    spot_id = create_spot(client)["id"]
    create_session(client, spotId=spot_id.upper())

    assert client.patch(f"/spots/{spot_id}", json={"deleted": True}).json()["deleted"] is False


def test_delete_route_refuses_a_spot_in_use(client: TestClient) -> None:
    spot_id = create_spot(client)["id"]
    create_session(client, spotId=spot_id)

    assert client.delete(f"/spots/{spot_id}").json()["code"] == "in_use"
