"""Removes the files that no row refers to."""

import logging
import time
from pathlib import Path
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlmodel import select

from glassoff.accounts.models import DeletedAccount, User
from glassoff.config import get_settings
from glassoff.database import open_transaction
from glassoff.media.models import Media
from glassoff.media.storage import get_owner_directory, remove_owner_directory
from glassoff.worker import celery_app

logger = logging.getLogger(__name__)

# An upload's files exist before its row does.
MIN_ORPHAN_AGE_S = 24 * 60 * 60


@celery_app.task(autoretry_for=(OSError,), retry_backoff=True)
def remove_account_media(owner_id: str) -> None:
    remove_owner_directory(UUID(owner_id))


def schedule_account_media_removal(owner_id: UUID) -> None:
    try:
        remove_account_media.delay(str(owner_id))
    except OperationalError as error:
        logger.warning("media of account %s is left to the orphan task: %s", owner_id, error)


def remove_file_if_older(path: Path, timestamp: float) -> None:
    try:
        if path.stat().st_mtime < timestamp:
            path.unlink()
    except FileNotFoundError:
        logger.debug("%s was renamed or removed by a request", path)


def remove_owner_orphans(owner_id: UUID) -> None:
    with open_transaction() as db_session:
        is_deleted = db_session.get(DeletedAccount, owner_id) is not None
        is_known = db_session.get(User, owner_id) is not None
        storage_keys = db_session.exec(select(Media.storage_key).where(Media.owner_id == owner_id))
        referenced_names = {str(storage_key) for storage_key in storage_keys}
    if is_deleted:
        remove_owner_directory(owner_id)
    # An unknown account's files stay: the database may be an older backup, or the wrong one.
    elif is_known:
        for path in get_owner_directory(owner_id).iterdir():
            if path.name.partition(".")[0] not in referenced_names:
                remove_file_if_older(path, time.time() - MIN_ORPHAN_AGE_S)


@celery_app.task
def remove_orphaned_files() -> None:
    for directory in get_settings().media_directory.glob("????????-????-????-????-????????????"):
        try:
            remove_owner_orphans(UUID(directory.name))
        except OSError as error:
            logger.error("could not remove orphans from %s: %s", directory, error)
