"""Create the journal"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "board",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("length_in", sa.Float(), nullable=True),
        sa.Column("retired", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_board_owner", "board", ["owner_id", "created_at", "id"], unique=False)
    op.create_table(
        "spot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("tide_station_id", sa.String(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_spot_owner", "spot", ["owner_id", "created_at", "id"], unique=False)
    op.create_table(
        "surf_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("spot_id", sa.String(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("wave_height_ft", sa.Float(), nullable=True),
        sa.Column("board_id", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("note_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "replaced_note_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("capture_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "captured_conditions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("manual_tide_ft", sa.Float(), nullable=True),
        sa.Column("manual_tide_trend", sa.String(), nullable=True),
        sa.Column("manual_next_tide_type", sa.String(), nullable=True),
        sa.Column("manual_next_tide_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("manual_wind_kn", sa.Float(), nullable=True),
        sa.Column("manual_wind_dir_deg", sa.Float(), nullable=True),
        sa.Column("manual_gust_kn", sa.Float(), nullable=True),
        sa.Column("manual_swell_ft", sa.Float(), nullable=True),
        sa.Column("manual_swell_period_s", sa.Float(), nullable=True),
        sa.Column("manual_swell_dir_deg", sa.Float(), nullable=True),
        sa.ForeignKeyConstraint(["board_id"], ["board.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["owner_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_surf_session_board_id"), "surf_session", ["board_id"], unique=False)
    op.create_index(
        "ix_surf_session_owner", "surf_session", ["owner_id", "start_at", "id"], unique=False
    )
    op.create_index(op.f("ix_surf_session_start_at"), "surf_session", ["start_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_surf_session_start_at"), table_name="surf_session")
    op.drop_index("ix_surf_session_owner", table_name="surf_session")
    op.drop_index(op.f("ix_surf_session_board_id"), table_name="surf_session")
    op.drop_table("surf_session")
    op.drop_index("ix_spot_owner", table_name="spot")
    op.drop_table("spot")
    op.drop_index("ix_board_owner", table_name="board")
    op.drop_table("board")
