"""A real API process loses PostgreSQL, Redis and SMTP in turn, and recovers by itself."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

import pytest
from httpx2 import Client, TransportError
from sqlalchemy import text

from glassoff.database import get_engine
from tests.accounts.support import (
    PASSWORD,
    verify_code,
)
from tests.support.accounts import Account, create_email
from tests.support.locks import count_blocked_transactions
from tests.support.mailbox import Mailbox
from tests.support.network import wait_until
from tests.support.processes import ApiProcess, run_api
from tests.support.proxy import Proxy, run_proxy
from tests.support.records import (
    create_session,
    create_session_body,
    post_record,
    pull_page,
)
from tests.support.sockets import open_socket, receive_close_code, receive_event


@pytest.fixture(scope="module")
def postgres_proxy(environment: dict[str, str]) -> Iterator[Proxy]:
    with run_proxy(environment["DATABASE_URL"], default_port=5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(environment: dict[str, str]) -> Iterator[Proxy]:
    with run_proxy(environment["REDIS_URL"], default_port=6379) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def smtp_proxy(environment: dict[str, str]) -> Iterator[Proxy]:
    with run_proxy(environment["SMTP_URL"], default_port=25) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def api(
    environment: dict[str, str], postgres_proxy: Proxy, redis_proxy: Proxy, smtp_proxy: Proxy
) -> Iterator[ApiProcess]:
    urls = {
        "DATABASE_URL": postgres_proxy.url,
        "REDIS_URL": redis_proxy.url,
        "SMTP_URL": smtp_proxy.url,
    }
    with run_api(environment | urls) as api:
        yield api


@pytest.fixture
def client(api: ApiProcess, account: Account) -> Iterator[Client]:
    with api.create_client(account.headers) as client:
        yield client


def test_write_is_a_503_without_postgresql_and_succeeds_afterwards(
    client: Client, postgres_proxy: Proxy
) -> None:
    create_session(client)
    body = create_session_body()

    with postgres_proxy.cut_off():
        response = client.post("/sessions", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert client.post("/sessions", json=body).status_code == 200


def test_health_is_a_503_without_postgresql(client: Client, postgres_proxy: Proxy) -> None:
    with postgres_proxy.cut_off():
        assert client.get("/health").status_code == 503


def test_socket_asks_for_a_retry_without_postgresql(
    api: ApiProcess, account: Account, postgres_proxy: Proxy
) -> None:
    with postgres_proxy.cut_off(), open_socket(api, account.token) as connection:
        assert receive_close_code(connection) == 1013


def test_sync_works_without_redis(client: Client, redis_proxy: Proxy) -> None:
    with redis_proxy.cut_off():
        session_id = create_session(client)["id"]

        assert [change["id"] for change in pull_page(client)["changes"]] == [session_id]


def test_health_is_degraded_until_redis_returns(client: Client, redis_proxy: Proxy) -> None:
    with redis_proxy.cut_off():
        assert client.get("/health").json()["status"] == "degraded"

    assert client.get("/health").json()["status"] == "ok"


def test_socket_gets_events_during_and_after_a_redis_outage(
    api: ApiProcess, account: Account, client: Client, redis_proxy: Proxy
) -> None:
    with open_socket(api, account.token) as connection:
        receive_event(connection)

        with redis_proxy.cut_off():
            create_session(client)
            assert receive_event(connection)["syncVersion"] == 1

        create_session(client)
        assert receive_event(connection)["syncVersion"] == 2


def test_rate_limit_holds_without_redis(client: Client, redis_proxy: Proxy) -> None:
    body = {"email": create_email()}

    with redis_proxy.cut_off():
        responses = [client.post("/auth/code/request", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_account_is_deleted_without_redis(client: Client, redis_proxy: Proxy) -> None:
    with redis_proxy.cut_off():
        assert client.delete("/account").status_code == 204

    assert client.get("/account").status_code == 410


def test_sign_up_works_without_smtp_and_its_code_arrives_afterwards(
    api: ApiProcess, client: Client, smtp_proxy: Proxy, mailbox: Mailbox
) -> None:
    email = create_email()
    with smtp_proxy.cut_off():
        client.post("/auth/signup", json={"email": email, "password": PASSWORD}).raise_for_status()
        wait_until(lambda: "A code was not sent" in api.log_path.read_text())

    wait_until(lambda: email in mailbox.messages)
    assert verify_code(email, mailbox.get_latest_code(email)).status_code == 200


def test_api_that_is_killed_mid_write_stores_nothing_until_the_retry(
    environment: dict[str, str], account: Account, client: Client
) -> None:
    body = create_session_body()
    with (
        run_api(environment) as killed_api,
        killed_api.create_client(account.headers) as killed_client,
        ThreadPoolExecutor() as executor,
        get_engine().begin() as connection,
    ):
        # The write gets its version, and then waits to insert its row.
        connection.execute(text("LOCK TABLE surf_session IN SHARE MODE"))
        write = executor.submit(killed_client.post, "/sessions", json=body)
        wait_until(count_blocked_transactions)
        killed_api.process.kill()
        assert isinstance(write.exception(), TransportError)
    assert pull_page(client)["changes"] == []

    session = post_record(client, "/sessions", body)

    assert client.get("/sessions").json()["items"] == [session]
    assert pull_page(client)["nextCursor"] == 1
