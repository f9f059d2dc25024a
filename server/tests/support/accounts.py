from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from glassoff.accounts.models import User
from glassoff.accounts.tokens import issue_token
from glassoff.database import open_transaction


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def create_email() -> str:
    return f"surfer-{uuid4().hex}@example.com"


def create_account() -> Account:
    """Store a confirmed account directly, which saves the 0.3 s of a password hash."""
    user = User(email=create_email(), is_email_confirmed=True, created_at=datetime.now(UTC))
    with open_transaction() as db_session:
        db_session.add(user)
        db_session.flush()
        return Account(user.id, user.email, issue_token(db_session, user.id))
