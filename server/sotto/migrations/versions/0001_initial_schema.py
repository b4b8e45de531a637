"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_snapshots",
        sa.Column("revision", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("gzip_body", mysql.LONGBLOB(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_catalog_snapshots")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_catalog_snapshots_created_at"), "catalog_snapshots", ["created_at"], unique=False
    )
    op.create_table(
        "catalog_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_state")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "faq_entries",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("question", sa.String(length=500), nullable=False),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("alternative_phrasings", sa.JSON(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_faq_entries")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "filtered_words",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("text", sa.String(length=100, collation="utf8mb4_0900_bin"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_filtered_words")),
        sa.UniqueConstraint("text", name=op.f("uq_filtered_words_text")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "import_uploads",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column(
            "importer_name", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False
        ),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("compressed_table", mysql.LONGBLOB(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_uploads")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_import_uploads_created_at"), "import_uploads", ["created_at"], unique=False
    )
    op.create_table(
        "media_assets",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "IMAGE", "FLOOR", "AUDIO", "VIDEO", name="mediakind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column(
            "thumbnail_file_name", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column("thumbnail_byte_count", sa.Integer(), nullable=False),
        sa.Column("poster_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.ForeignKeyConstraint(
            ["poster_id"], ["media_assets.id"], name=op.f("fk_media_assets_poster_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_assets")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column(
            "tier",
            sa.Enum(
                "NONE", "FRIEND", "PATRON", name="membershiptier", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("member_no", sa.String(length=40), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("email", name=op.f("uq_memberships_email")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("code_hash", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_accounts_email")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "unanswered_questions",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("text", sa.String(length=500), nullable=False),
        sa.Column("ask_count", sa.Integer(), nullable=False),
        sa.Column("last_asked_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unanswered_questions")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_unanswered_questions_last_asked_on"),
        "unanswered_questions",
        ["last_asked_on"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("display_name", sa.String(length=40), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column("can_comment", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "access_tokens",
        sa.Column("token_hash", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("is_issued_for_code", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_access_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_access_tokens")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_access_tokens_expires_at"), "access_tokens", ["expires_at"], unique=False
    )
    op.create_table(
        "map_floors",
        sa.Column("level", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_assets.id"], name=op.f("fk_map_floors_image_id")
        ),
        sa.PrimaryKeyConstraint("level", name=op.f("pk_map_floors")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "museum",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("time_zone", sa.String(length=200), nullable=False),
        sa.Column("weekly_hours", sa.JSON(), nullable=False),
        sa.Column("hours_exceptions", sa.JSON(), nullable=False),
        sa.Column("wing_a_name", sa.String(length=200), nullable=True),
        sa.Column("wing_b_name", sa.String(length=200), nullable=True),
        sa.Column("address", sa.String(length=200), nullable=True),
        sa.Column("contact_email", sa.String(length=200), nullable=True),
        sa.Column("contact_phone", sa.String(length=200), nullable=True),
        sa.Column("privacy_url", sa.String(length=1000), nullable=True),
        sa.Column("notice", sa.String(length=1000), nullable=True),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["image_id"], ["media_assets.id"], name=op.f("fk_museum_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_museum")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "search_entries",
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("query_hash", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("query", sa.String(length=200), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("changed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_search_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "query_hash", name=op.f("pk_search_entries")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("account_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["staff_accounts.id"],
            name=op.f("fk_staff_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_sessions")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "user_blocks",
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column(
            "blocked_user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_user_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_user_blocks")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "map_pins",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column(
            "wing", sa.Enum("A", "B", name="wing", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "category",
            sa.Enum(
                "EXHIBITION",
                "OUTLET",
                "FACILITY",
                "STOP",
                "VENUE",
                name="pincategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "facility_type",
            sa.Enum("TOILET", "LIFT", name="facilitytype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["level"], ["map_floors.level"], name=op.f("fk_map_pins_level")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_pins")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "events",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("price_note", sa.String(length=200), nullable=True),
        sa.Column(
            "location_pin_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["image_id"], ["media_assets.id"], name=op.f("fk_events_image_id")),
        sa.ForeignKeyConstraint(
            ["location_pin_id"], ["map_pins.id"], name=op.f("fk_events_location_pin_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "exhibitions",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("LONG_TERM", "SPECIAL", name="exhibitionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("price_note", sa.String(length=200), nullable=True),
        sa.Column("pin_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_assets.id"], name=op.f("fk_exhibitions_image_id")
        ),
        sa.ForeignKeyConstraint(["pin_id"], ["map_pins.id"], name=op.f("fk_exhibitions_pin_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exhibitions")),
        sa.UniqueConstraint("pin_id", name=op.f("uq_exhibitions_pin_id")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "outlets",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column(
            "type",
            sa.Enum("RESTAURANT", "CAFE", "SHOP", name="outlettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("hours", sa.String(length=200), nullable=False),
        sa.Column("booking_note", sa.String(length=200), nullable=True),
        sa.Column("pin_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_assets.id"], name=op.f("fk_outlets_image_id")
        ),
        sa.ForeignKeyConstraint(["pin_id"], ["map_pins.id"], name=op.f("fk_outlets_pin_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outlets")),
        sa.UniqueConstraint("pin_id", name=op.f("uq_outlets_pin_id")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "artworks",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column(
            "accession_number", sa.String(length=200, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column("title", sa.String(length=1000), nullable=False),
        sa.Column("artist", sa.String(length=1000), nullable=False),
        sa.Column("year", sa.String(length=200), nullable=False),
        sa.Column("medium", sa.String(length=1000), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("qr_code", sa.String(length=12, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("exclusive", sa.Boolean(), nullable=False),
        sa.Column(
            "silhouette_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column(
            "exhibition_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column("pin_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["exhibition_id"], ["exhibitions.id"], name=op.f("fk_artworks_exhibition_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_assets.id"], name=op.f("fk_artworks_image_id")
        ),
        sa.ForeignKeyConstraint(["pin_id"], ["map_pins.id"], name=op.f("fk_artworks_pin_id")),
        sa.ForeignKeyConstraint(
            ["silhouette_id"], ["media_assets.id"], name=op.f("fk_artworks_silhouette_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_artworks")),
        sa.UniqueConstraint("accession_number", name=op.f("uq_artworks_accession_number")),
        sa.UniqueConstraint("qr_code", name=op.f("uq_artworks_qr_code")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "tours",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "DISPLAY",
                "SPECIAL",
                "BUILDING",
                "KIDS",
                name="tourcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "exhibition_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["exhibition_id"], ["exhibitions.id"], name=op.f("fk_tours_exhibition_id")
        ),
        sa.ForeignKeyConstraint(["image_id"], ["media_assets.id"], name=op.f("fk_tours_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tours")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("artwork_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("body", sa.String(length=500), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "VISIBLE", "HIDDEN", "DELETED", name="commentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["artwork_id"], ["artworks.id"], name=op.f("fk_comments_artwork_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_comments_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_comments_artwork_id_created_at"),
        "comments",
        ["artwork_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_comments_created_at"), "comments", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_comments_user_id_artwork_id_created_at"),
        "comments",
        ["user_id", "artwork_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("artwork_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column("changed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["artwork_id"],
            ["artworks.id"],
            name=op.f("fk_favourites_artwork_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "artwork_id", name=op.f("pk_favourites")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "stops",
        sa.Column("id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("tour_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("label_number", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("transcript", sa.Text(), nullable=False),
        sa.Column("media_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("artwork_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("pin_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("quiz_question", sa.JSON(), nullable=True),
        sa.Column("timeline_year", sa.Integer(), nullable=True),
        sa.Column(
            "historic_image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True
        ),
        sa.Column("historic_image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("image_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=True),
        sa.Column("image_alt_text", sa.String(length=1000), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["artwork_id"], ["artworks.id"], name=op.f("fk_stops_artwork_id")),
        sa.ForeignKeyConstraint(
            ["historic_image_id"], ["media_assets.id"], name=op.f("fk_stops_historic_image_id")
        ),
        sa.ForeignKeyConstraint(["image_id"], ["media_assets.id"], name=op.f("fk_stops_image_id")),
        sa.ForeignKeyConstraint(["media_id"], ["media_assets.id"], name=op.f("fk_stops_media_id")),
        sa.ForeignKeyConstraint(["pin_id"], ["map_pins.id"], name=op.f("fk_stops_pin_id")),
        sa.ForeignKeyConstraint(["tour_id"], ["tours.id"], name=op.f("fk_stops_tour_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
        sa.UniqueConstraint("label_number", name=op.f("uq_stops_label_number")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "unlocks",
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("artwork_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("unlocked_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["artwork_id"], ["artworks.id"], name=op.f("fk_unlocks_artwork_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unlocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "artwork_id", name=op.f("pk_unlocks")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "comment_reports",
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column("comment_id", sa.String(length=64, collation="utf8mb4_0900_bin"), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "OFFENSIVE", "SPAM", "OTHER", name="reportreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_resolved", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_comment_reports_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_comment_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "comment_id", name=op.f("pk_comment_reports")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_comment_reports_is_resolved"), "comment_reports", ["is_resolved"], unique=False
    )
