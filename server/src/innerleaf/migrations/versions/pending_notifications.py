"""Create pending notifications."""

import sqlalchemy as sa
from alembic import op

revision = "pending_notifications"
down_revision = "journal_and_meal_plan"


def upgrade() -> None:
    op.create_table(
        "pending_notifications",
        sa.Column("report_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_pending_notifications_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_pending_notifications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", name=op.f("pk_pending_notifications")),
    )
    op.create_index(
        op.f("ix_pending_notifications_next_attempt_at"),
        "pending_notifications",
        ["next_attempt_at"],
    )
