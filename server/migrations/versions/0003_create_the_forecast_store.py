"""Create the forecast store"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "forecast_step",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("valid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quantity", sa.String(), nullable=False),
        sa.Column("first_lat", sa.Float(), nullable=False),
        sa.Column("first_lon", sa.Float(), nullable=False),
        sa.Column("lat_step", sa.Float(), nullable=False),
        sa.Column("lon_step", sa.Float(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("column_count", sa.Integer(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "valid_at",
            "quantity",
            "first_lat",
            "first_lon",
            "lat_step",
            "lon_step",
            "row_count",
            "column_count",
            name="uq_forecast_step_key",
        ),
    )
    op.create_table(
        "forecast_tile",
        sa.Column("step_id", sa.BigInteger(), nullable=False),
        sa.Column("tile_index", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["step_id"], ["forecast_step.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("step_id", "tile_index"),
    )


def downgrade() -> None:
    op.drop_table("forecast_tile")
    op.drop_table("forecast_step")
