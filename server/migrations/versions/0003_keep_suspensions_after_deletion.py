"""Keep the suspension and the logged name of an account that is deleted while suspended"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "suspended_destinations",
        sa.Column("destination_digest", sa.Text(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("destination_digest", name=op.f("pk_suspended_destinations")),
    )
    op.add_column("editor_actions", sa.Column("deleted_editor_name", sa.Text(), nullable=True))
    op.add_column("editor_actions", sa.Column("deleted_account_name", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("editor_actions", "deleted_account_name")
    op.drop_column("editor_actions", "deleted_editor_name")
    op.drop_table("suspended_destinations")
