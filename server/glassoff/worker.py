"""The Celery application: `celery -A glassoff.worker worker` and `... beat`."""

from datetime import timedelta
from typing import Any

from celery import Celery
from celery.signals import worker_process_init

from glassoff.config import get_settings
from glassoff.database import get_engine

TASK_MODULES: list[str] = [
    "glassoff.accounts.tasks",
    "glassoff.conditions.tasks",
    "glassoff.media.tasks",
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "import-forecasts": {
        "task": "glassoff.conditions.tasks.import_forecasts",
        "schedule": timedelta(seconds=30),
        "options": {"expires": 300},
    },
    "fill-late-conditions": {
        "task": "glassoff.conditions.tasks.fill_late_conditions",
        "schedule": timedelta(minutes=10),
        "options": {"expires": 600},
    },
    "delete-expired-forecasts": {
        "task": "glassoff.conditions.tasks.delete_expired_forecasts",
        "schedule": timedelta(hours=1),
    },
    "remove-orphaned-files": {
        "task": "glassoff.media.tasks.remove_orphaned_files",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-credentials": {
        "task": "glassoff.accounts.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}


def get_celery_settings() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": str(settings.redis_url),
        "broker_transport_options": {"global_keyprefix": f"{settings.redis_prefix}:"},
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "task_acks_late": True,
        "beat_schedule": BEAT_SCHEDULE,
    }


@worker_process_init.connect
def discard_inherited_connections(**signal_arguments: object) -> None:
    get_engine().dispose(close=False)


celery_app = Celery("glassoff", include=TASK_MODULES)
# Celery calls the function on first use, so importing a task needs no environment.
celery_app.add_defaults(get_celery_settings)
