"""Runs the migrations against DATABASE_URL, the only setting that they need."""

import os

from alembic import context

from glassoff.database import create_database_engine
from glassoff.tables import load_metadata

engine = create_database_engine(os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
