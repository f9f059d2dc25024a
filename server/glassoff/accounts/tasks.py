from datetime import UTC, datetime

from sqlmodel import col, delete

from glassoff.accounts.models import DeviceLogin, SignInCode
from glassoff.database import open_transaction
from glassoff.worker import celery_app


@celery_app.task
def delete_expired_credentials() -> None:
    now = datetime.now(UTC)
    with open_transaction() as db_session:
        db_session.exec(delete(SignInCode).where(col(SignInCode.expires_at) < now))
        db_session.exec(delete(DeviceLogin).where(col(DeviceLogin.expires_at) < now))
