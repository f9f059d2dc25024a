import logging
from datetime import timedelta

from glassoff.conditions.forecasts.directory import delete_old_imported_files, import_directory
from glassoff.conditions.forecasts.store import delete_expired_steps
from glassoff.conditions.late_data import fill_recent_sessions
from glassoff.config import get_settings
from glassoff.database import open_transaction
from glassoff.worker import celery_app

logger = logging.getLogger(__name__)


@celery_app.task
def import_forecasts() -> None:
    with open_transaction() as db_session:
        step_count = import_directory(db_session, get_settings().forecast_directory)
    if step_count:
        fill_late_conditions()


@celery_app.task
def fill_late_conditions() -> None:
    """Also scheduled, for a capture that was made before an import and synced after it."""
    logger.info("Filled wind or swell of %d sessions", fill_recent_sessions())


@celery_app.task
def delete_expired_forecasts() -> None:
    settings = get_settings()
    retention = timedelta(days=settings.forecast_retention_days)
    with open_transaction() as db_session:
        logger.info("Deleted %d forecast steps", delete_expired_steps(db_session, retention))
    delete_old_imported_files(settings.forecast_directory)
