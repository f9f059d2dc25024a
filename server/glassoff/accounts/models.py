from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    """Every table of an account's data references this row with ON DELETE CASCADE."""

    __tablename__ = "account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    is_email_confirmed: bool = False
    password_hash: str | None = None
    theme_id: str = "dawn"
    height_unit: str = "ft"
    wind_unit: str = "kn"
    sync_version: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class DeviceLogin(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes the tokens that name it."""

    __tablename__ = "device_login"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class SignInCode(SQLModel, table=True):
    """The newest code that was sent to an address."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class DeletedAccount(SQLModel, table=True):
    __tablename__ = "deleted_account"

    id: UUID = Field(primary_key=True)
