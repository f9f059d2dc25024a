from sqlalchemy import text

from glassoff.database import get_engine

COUNT_BLOCKED = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


def count_blocked_transactions() -> int:
    with get_engine().connect() as connection:
        count: int = connection.scalar(COUNT_BLOCKED)
        return count
