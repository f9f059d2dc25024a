from collections.abc import Callable, Iterator
from pathlib import Path

import pytest
from sqlmodel import delete

from glassoff.conditions.forecasts.models import ForecastStep
from glassoff.database import open_transaction


@pytest.fixture
def empty_store() -> Iterator[None]:
    """The forecast store is shared by all accounts, so its tests leave it empty."""
    yield
    with open_transaction() as db_session:
        db_session.exec(delete(ForecastStep))


@pytest.fixture
def forecast_directory(
    tmp_path: Path, override_settings: Callable[..., None], empty_store: None
) -> Path:
    override_settings(forecast_directory=tmp_path)
    return tmp_path
