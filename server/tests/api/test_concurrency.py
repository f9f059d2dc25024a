import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient
from httpx2 import AsyncClient, Limits

from tests.support.accounts import Account, create_account
from tests.support.processes import ApiProcess, run_api
from tests.support.records import (
    create_session,
    create_session_body,
    pull_page,
)

ACCOUNT_COUNT = 200


async def write_and_pull(client: AsyncClient, account: Account) -> list[int]:
    write = await client.post("/sessions", json=create_session_body(), headers=account.headers)
    pull = await client.get("/sync", headers=account.headers)
    return [write.status_code, len(pull.json()["changes"])]


async def write_and_pull_concurrently(url: str, accounts: list[Account]) -> list[list[int]]:
    async with AsyncClient(base_url=url, timeout=120, limits=Limits()) as client:
        return await asyncio.gather(*(write_and_pull(client, account) for account in accounts))


def test_more_accounts_than_threads_and_connections_get_no_errors(api: ApiProcess) -> None:
    accounts = [create_account() for _ in range(ACCOUNT_COUNT)]

    results = asyncio.run(write_and_pull_concurrently(api.url, accounts))

    assert results == [[200, 1]] * ACCOUNT_COUNT


def test_pulls_see_every_write_that_two_processes_make_for_one_account(
    api: ApiProcess, environment: dict[str, str], account: Account, client: TestClient
) -> None:
    pulled_ids: list[str] = []
    page = pull_page(client)
    with (
        run_api(environment) as second_api,
        api.create_client(account.headers) as first_client,
        second_api.create_client(account.headers) as second_client,
        ThreadPoolExecutor(max_workers=8) as executor,
    ):
        writes = [
            executor.submit(create_session, writer) for writer in [first_client, second_client] * 30
        ]
        is_done = False
        while not is_done:
            is_done = all(write.done() for write in writes)
            page = pull_page(client, page["nextCursor"])
            pulled_ids += [change["id"] for change in page["changes"]]

    assert sorted(pulled_ids) == sorted(write.result()["id"] for write in writes)
