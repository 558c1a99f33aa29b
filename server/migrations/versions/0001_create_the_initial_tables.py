"""Create the initial tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

TOTAL_SCORE_EXPRESSION = """round((
    (scores -> 'pain')::numeric + (scores -> 'clarity')::numeric + (scores -> 'value')::numeric
    + (scores -> 'momentum30')::numeric + (scores -> 'activity')::numeric
    + (scores -> 'freshness')::numeric
) / 6, 1)"""


def upgrade() -> None:
    op.create_table(
        "ingestion_run",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "succeeded", "partial", "failed", name="runstatus", native_enum=False, length=16
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("errors", sa.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "observed_day",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("unread_lists", sa.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("date"),
    )
    op.create_table(
        "repository",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("github_id", sa.BigInteger(), nullable=True),
        sa.Column("full_name", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=True),
        sa.Column("language", sa.String(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("forks", sa.Integer(), nullable=False),
        sa.Column("stars_gained_7_days", sa.Integer(), nullable=True),
        sa.Column("stars_gained_30_days", sa.Integer(), nullable=True),
        sa.Column("topics", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("is_unavailable", sa.Boolean(), nullable=False),
        sa.Column("recorded_on", sa.Date(), nullable=False),
        sa.Column("enriched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("summary", sa.String(), nullable=False),
        sa.Column("has_summary", sa.Boolean(), nullable=False),
        sa.Column("scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_score", sa.Float(), sa.Computed(TOTAL_SCORE_EXPRESSION, persisted=True)),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deep_dive", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_provisional", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("appearances", sa.Integer(), nullable=False),
        sa.Column("best_rank", sa.Integer(), nullable=True),
        sa.Column("streak_days", sa.Integer(), nullable=False),
        sa.Column("stars_gained_trending", sa.BigInteger(), nullable=False),
        sa.Column("rank_list_language", sa.String(), nullable=True),
        sa.Column("first_trending_date", sa.Date(), nullable=True),
        sa.Column("last_trending_date", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("github_id"),
    )
    op.create_index(
        op.f("ix_repository_last_trending_date"), "repository", ["last_trending_date"], unique=False
    )
    op.create_table(
        "trending_list",
        sa.Column(
            "period",
            sa.Enum("daily", "weekly", "monthly", name="period", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("list_language", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "ranking_source",
            sa.Enum("github", "computed", name="rankingsource", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("period", "list_language"),
    )
    op.create_table(
        "repository_name",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("repository_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["repository_id"], ["repository.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("name"),
    )
    op.create_index(
        op.f("ix_repository_name_repository_id"), "repository_name", ["repository_id"], unique=False
    )
    op.create_table(
        "trending_entry",
        sa.Column("repository_id", sa.Integer(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("daily", "weekly", "monthly", name="period", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("list_language", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_computed", sa.Boolean(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("period_stars", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["repository_id"], ["repository.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("repository_id", "period", "list_language", "date", "is_computed"),
    )
    op.create_index(
        "ix_trending_entry_day", "trending_entry", ["period", "date", "list_language"], unique=False
    )
    op.create_table(
        "trending_list_item",
        sa.Column(
            "period",
            sa.Enum("daily", "weekly", "monthly", name="period", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("list_language", sa.String(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("repository_id", sa.Integer(), nullable=False),
        sa.Column("period_stars", sa.Integer(), nullable=False),
        sa.Column("rank_change", sa.Integer(), nullable=True),
        sa.Column("is_first_appearance", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["repository_id"], ["repository.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("period", "list_language", "rank"),
    )
    op.create_index(
        op.f("ix_trending_list_item_repository_id"),
        "trending_list_item",
        ["repository_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_trending_list_item_repository_id"), table_name="trending_list_item")
    op.drop_table("trending_list_item")
    op.drop_index("ix_trending_entry_day", table_name="trending_entry")
    op.drop_table("trending_entry")
    op.drop_index(op.f("ix_repository_name_repository_id"), table_name="repository_name")
    op.drop_table("repository_name")
    op.drop_table("trending_list")
    op.drop_index(op.f("ix_repository_last_trending_date"), table_name="repository")
    op.drop_table("repository")
    op.drop_table("observed_day")
    op.drop_table("ingestion_run")
