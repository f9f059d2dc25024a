"""Registers every table in SQLModel's metadata, for Alembic."""

from importlib import import_module

from sqlalchemy import MetaData
from sqlmodel import SQLModel

MODEL_MODULES = [
    "glassoff.accounts.models",
    "glassoff.sync.models",
    "glassoff.boards.models",
    "glassoff.spots.models",
    "glassoff.sessions.models",
    "glassoff.media.models",
    "glassoff.conditions.forecasts.models",
]


def load_metadata() -> MetaData:
    for module_name in MODEL_MODULES:
        import_module(module_name)
    return SQLModel.metadata
