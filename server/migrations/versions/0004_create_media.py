"""Create media"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Float(), nullable=True),
        sa.Column("edited_from_id", sa.Uuid(), nullable=True),
        sa.Column(
            "photo_edit", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("storage_key", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["account.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["session_id"], ["surf_session.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_media_owner_created", "media", ["owner_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_media_session_id"), "media", ["session_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_session_id"), table_name="media")
    op.drop_index("ix_media_owner_created", table_name="media")
    op.drop_table("media")
