"""Run `python -m glassoff.sync.restore` after restoring a backup.

It replaces the sync epoch, on which every device sends all that it has and pulls from zero.
"""

from uuid import UUID, uuid4

from sqlmodel import update

from glassoff.database import open_transaction
from glassoff.sync.models import SyncEpoch


def replace_sync_epoch() -> UUID:
    sync_epoch = uuid4()
    with open_transaction() as db_session:
        db_session.exec(update(SyncEpoch).values(id=sync_epoch))
    return sync_epoch


if __name__ == "__main__":
    print(f"The sync epoch is now {replace_sync_epoch()}")
