from fastapi.testclient import TestClient
from httpx2 import Response

from glassoff.main import app
from tests.support.mailbox import Mailbox

PASSWORD = "offshore at dawn"


def sign_up(email: str, password: str = PASSWORD, **fields: str) -> Response:
    body = {"email": email, "password": password, **fields}
    return TestClient(app).post("/auth/signup", json=body)


def sign_in(email: str, password: str = PASSWORD) -> Response:
    return TestClient(app).post("/auth/login", json={"email": email, "password": password})


def request_code(email: str, **fields: str) -> Response:
    return TestClient(app).post("/auth/code/request", json={"email": email, **fields})


def verify_code(email: str, code: str) -> Response:
    return TestClient(app).post("/auth/code/verify", json={"email": email, "code": code})


def sign_in_with_code(email: str, mailbox: Mailbox) -> Response:
    request_code(email).raise_for_status()
    return verify_code(email, mailbox.get_latest_code(email))


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


def create_client(auth_response: Response) -> TestClient:
    token = auth_response.raise_for_status().json()["accessToken"]
    return TestClient(app, headers={"Authorization": f"Bearer {token}"})
