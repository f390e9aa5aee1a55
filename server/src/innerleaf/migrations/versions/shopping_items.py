"""Create shopping items."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "shopping_items"
down_revision = "recipes"


def upgrade() -> None:
    op.create_table(
        "shopping_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("food_id", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("quantities", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("alias_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("receipts", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopping_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_shopping_items")),
    )
    op.create_index(
        "ix_shopping_items_live",
        "shopping_items",
        ["user_id"],
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(
        "ix_shopping_items_aliased",
        "shopping_items",
        ["user_id"],
        postgresql_where=sa.text("alias_ids <> '{}'"),
    )
