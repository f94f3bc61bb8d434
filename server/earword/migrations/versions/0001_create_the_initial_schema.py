"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "audio_deletions",
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("audio_key", name=op.f("pk_audio_deletions")),
    )
    op.create_index(op.f("ix_audio_deletions_due_at"), "audio_deletions", ["due_at"], unique=False)
    op.create_table(
        "deleted_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_users")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("epoch", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_issuer", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("has_premium_grant", sa.Boolean(), nullable=False),
        sa.Column("premium_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settings", postgresql.JSONB(), nullable=True),
        sa.Column("settings_revision", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("word_row_count", sa.Integer(), nullable=False),
        sa.Column("review_event_count", sa.Integer(), nullable=False),
        sa.Column("processed_operation_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "auth_issuer", "auth_subject", name=op.f("uq_users_auth_issuer_auth_subject")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_auth_sessions")),
    )
    op.create_table(
        "lessons",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("word_snapshots", postgresql.JSONB(), nullable=False),
        sa.Column("target_minutes", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("generation_step", sa.Text(), nullable=True),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("generation_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transcript", postgresql.JSONB(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("audio_key", sa.Text(), nullable=True),
        sa.Column("audio_size_bytes", sa.Integer(), nullable=True),
        sa.Column("audio_sha256", sa.Text(), nullable=True),
        sa.Column("position_sec", sa.Double(), nullable=False),
        sa.Column("listened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lessons_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_lessons")),
    )
    op.create_index(
        "ix_lessons_generating",
        "lessons",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'generating'"),
    )
    op.create_index(
        op.f("ix_lessons_user_id_revision"), "lessons", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "processed_operations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column(
            "processed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_processed_operations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_processed_operations")),
    )
    op.create_index(
        op.f("ix_processed_operations_processed_at"),
        "processed_operations",
        ["processed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_processed_operations_user_id_sequence_number"),
        "processed_operations",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "review_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("word_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("target_event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_review_events")),
    )
    op.create_index(
        op.f("ix_review_events_user_id_revision"),
        "review_events",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "words",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("gloss", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("sense_index", sa.Integer(), nullable=False),
        sa.Column("edited_definition", sa.Text(), nullable=True),
        sa.Column("edited_examples", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("entry", postgresql.JSONB(), nullable=True),
        sa.Column("enrich_status", sa.Text(), nullable=False),
        sa.Column("spelling_suggestions", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_local_date", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_words_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_words")),
    )
    op.create_index(
        op.f("ix_words_user_id_revision"), "words", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "purchases",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("premium_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_purchase_id", sa.Text(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("pk_purchases")),
    )
    for column in ("user_id", "replaced_purchase_id", "next_check_at"):
        op.create_index(op.f(f"ix_purchases_{column}"), "purchases", [column], unique=False)
    op.execute("INSERT INTO sync_epoch VALUES (gen_random_uuid())")
    op.execute(
        """
        CREATE FUNCTION notify_user_changed() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('user_changed', OLD.id::text);
            RETURN NULL;
        END $$
        """
    )
    op.execute(
        "CREATE TRIGGER user_changed AFTER UPDATE OF revision OR DELETE ON users"
        " FOR EACH ROW EXECUTE FUNCTION notify_user_changed()"
    )


def downgrade() -> None:
    raise NotImplementedError("Revision 0001 is the initial schema; drop the database instead.")
