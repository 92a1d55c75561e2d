"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "authority_addresses",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_authority_addresses")),
    )
    op.create_table(
        "municipalities",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name_he", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_municipalities")),
    )
    op.create_geospatial_table(
        "municipality_parts",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "geometry",
            Geometry(
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_municipality_parts")),
    )
    op.create_geospatial_index(
        "ix_municipality_parts_geometry",
        "municipality_parts",
        ["geometry"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_geospatial_table(
        "protected_area_parts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "geometry",
            Geometry(
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_protected_area_parts")),
    )
    op.create_geospatial_index(
        "ix_protected_area_parts_geometry",
        "protected_area_parts",
        ["geometry"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("destination_digest", sa.Text(), nullable=True),
        sa.Column("address_digest", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_address_digest_created_at"),
        "sign_in_codes",
        ["address_digest", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_destination_digest_created_at"),
        "sign_in_codes",
        ["destination_digest", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "north",
                "center",
                "jerusalem",
                "south",
                "arava",
                name="region",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                "pro",
                name="riderlevel",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("roles", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(display_name, ''))",
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_users_display_name_id"), "users", ["display_name", "id"], unique=False)
    op.create_index(
        op.f("ix_users_region_created_at_id"), "users", ["region", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_users_search_text",
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "ads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "board",
            sa.Enum("horses", "equipment", name="adboard", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_ils", sa.Integer(), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "north",
                "center",
                "jerusalem",
                "south",
                "arava",
                name="region",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "sold",
                "removed",
                "expired",
                name="adstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_expiry_notified", sa.Boolean(), nullable=False),
        sa.Column("age_years", sa.Integer(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("mare", "gelding", "stallion", name="horsesex", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("height_cm", sa.Integer(), nullable=True),
        sa.Column(
            "rider_level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                "pro",
                name="riderlevel",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(title, '') || ' ' || coalesce(breed, '') || ' ' || coalesce(description, ''))",
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
    )
    op.create_index(
        "ix_ads_board",
        "ads",
        ["board", "expires_at", "id", "price_ils"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_ads_category",
        "ads",
        ["board", "category", "expires_at", "id", "price_ils"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index("ix_ads_created_at", "ads", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_ads_expires_at",
        "ads",
        ["expires_at", "id", "price_ils"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_ads_region",
        "ads",
        ["board", "region", "expires_at", "id", "price_ils"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_ads_region_category",
        "ads",
        ["board", "region", "category", "expires_at", "id", "price_ils"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_ads_search_text",
        "ads",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("ix_ads_user_id", "ads", ["user_id", "created_at", "id"], unique=False)
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "riding",
                "grooming",
                "competition",
                "news",
                "interview",
                name="articlecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("blocks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("video_id", sa.Text(), nullable=True),
        sa.Column("is_lead", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_articles_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(op.f("ix_articles_author_id"), "articles", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_articles_is_lead_published_at_id"),
        "articles",
        ["is_lead", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_published_at_id"), "articles", ["published_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_articles_updated_at_id"), "articles", ["updated_at", "id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_geospatial_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "farrier",
                "vet",
                "trainer",
                "boarding",
                "shop",
                "transport",
                "other",
                name="businesstype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "point",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            sa.Computed(
                "ST_Point(lng, lat, 4326)::geography",
            ),
            nullable=False,
        ),
        sa.Column("service_area", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(name, '') || ' ' || coalesce(service_area, '') || ' ' || coalesce(description, ''))",
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_businesses_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_index(
        "ix_businesses_map",
        "businesses",
        ["lat", "lng"],
        unique=False,
        postgresql_include=["id", "owner_id", "hidden_at", "type"],
    )
    op.create_index("ix_businesses_name", "businesses", ["name", "id"], unique=False)
    op.create_index(op.f("ix_businesses_owner_id"), "businesses", ["owner_id"], unique=False)
    op.create_geospatial_index(
        "ix_businesses_point",
        "businesses",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        "ix_businesses_search_text",
        "businesses",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("ix_businesses_type", "businesses", ["type", "name", "id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "first_user_id < second_user_id", name=op.f("ck_conversations_ordered_users")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"],
            ["users.id"],
            name=op.f("fk_conversations_first_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"],
            ["users.id"],
            name=op.f("fk_conversations_second_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_first_user_id_second_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False
    )
    op.create_table(
        "distress_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "dialed_number",
            sa.Enum("101", "100", "102", name="emergencynumber", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("accuracy_m", sa.Float(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nulls(lat, lng, accuracy_m) IN (0, 3)",
            name=op.f("ck_distress_events_complete_position"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_distress_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_distress_events")),
    )
    op.create_index(
        op.f("ix_distress_events_user_id_created_at_id"),
        "distress_events",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "editor_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["users.id"],
            name=op.f("fk_editor_actions_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["users.id"],
            name=op.f("fk_editor_actions_editor_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editor_actions")),
    )
    op.create_index(
        op.f("ix_editor_actions_account_id"), "editor_actions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_editor_actions_created_at_id"),
        "editor_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_editor_actions_editor_id"), "editor_actions", ["editor_id"], unique=False
    )
    op.create_index(
        op.f("ix_editor_actions_target_id"), "editor_actions", ["target_id"], unique=False
    )
    op.create_table(
        "emergency_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_emergency_contacts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_contacts")),
    )
    op.create_index(
        op.f("ix_emergency_contacts_user_id"), "emergency_contacts", ["user_id"], unique=False
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "competition",
                "show",
                "funday",
                "workshop",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "north",
                "center",
                "jerusalem",
                "south",
                "arava",
                name="region",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_events_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_author_id"), "events", ["author_id"], unique=False)
    op.create_index(op.f("ix_events_starts_at_id"), "events", ["starts_at", "id"], unique=False)
    op.create_index(op.f("ix_events_updated_at_id"), "events", ["updated_at", "id"], unique=False)
    op.create_table(
        "friend_request_quotas",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("israel_date", sa.Date(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_friend_request_quotas_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_friend_request_quotas")),
    )
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="friendshipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "requester_id <> addressee_id", name=op.f("ck_friendships_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["users.id"],
            name=op.f("fk_friendships_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
        sa.UniqueConstraint(
            "requester_id", "addressee_id", name=op.f("uq_friendships_requester_id_addressee_id")
        ),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id"), "friendships", ["addressee_id"], unique=False
    )
    op.create_geospatial_table(
        "hazard_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "fence",
                "blocked",
                "waste",
                "danger",
                "other",
                name="hazardcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "point",
            Geometry(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            sa.Computed(
                "ST_Point(lng, lat, 4326)",
            ),
            nullable=False,
        ),
        sa.Column("media_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "authority_kind",
            sa.Enum(
                "municipality",
                "parks",
                "editors",
                name="authoritykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("authority_code", sa.Text(), nullable=True),
        sa.Column("authority_name_he", sa.Text(), nullable=False),
        sa.Column("authority_name_en", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "forwarded",
                "resolved",
                "rejected",
                name="hazardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("forward_failure_count", sa.Integer(), nullable=False),
        sa.Column("next_forward_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmation_count", sa.Integer(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_count", sa.Integer(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hazard_reports_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hazard_reports")),
    )
    op.create_index(
        "ix_hazard_reports_open_created_at",
        "hazard_reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_geospatial_index(
        "ix_hazard_reports_open_point",
        "hazard_reports",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("closed_at IS NULL"),
        postgresql_ops={},
    )
    op.create_index(
        "ix_hazard_reports_status", "hazard_reports", ["status", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_hazard_reports_user_id", "hazard_reports", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "horses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "sex",
            sa.Enum("mare", "gelding", "stallion", name="horsesex", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("color", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_horses_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horses")),
    )
    op.create_index(op.f("ix_horses_owner_id"), "horses", ["owner_id"], unique=False)
    op.create_table(
        "live_rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("he", "en", name="liveridelanguage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("return_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_token", sa.Text(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_live_rides_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_rides")),
        sa.UniqueConstraint("alert_token", name=op.f("uq_live_rides_alert_token")),
        sa.UniqueConstraint("share_token", name=op.f("uq_live_rides_share_token")),
    )
    op.create_index(
        "ix_live_rides_armed",
        "live_rides",
        ["return_at"],
        unique=False,
        postgresql_where=sa.text("alert_token IS NULL"),
    )
    op.create_index(op.f("ix_live_rides_expires_at"), "live_rides", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_live_rides_user_id_created_at"),
        "live_rides",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("url", name=op.f("uq_media_url")),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "friend_request",
                "friend_accepted",
                "join_request",
                "join_approved",
                "ride_proposal",
                "ride_cancelled",
                "trip_participant",
                "report_status",
                "ad_expiring",
                "claim_approved",
                "claim_rejected",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_geospatial_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "north",
                "center",
                "jerusalem",
                "south",
                "arava",
                name="region",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "difficulty",
            sa.Enum("easy", "medium", "hard", name="difficulty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "riding_type",
            sa.Enum(
                "trail",
                "endurance",
                "family",
                "night",
                name="ridingtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum(
                "private", "friends", "public", name="visibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("facts", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("start_lat", sa.Float(), nullable=False),
        sa.Column("start_lng", sa.Float(), nullable=False),
        sa.Column(
            "start_point",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            sa.Computed(
                "ST_Point(start_lng, start_lat, 4326)::geography",
            ),
            nullable=False,
        ),
        sa.Column("title_en", sa.Text(), nullable=True),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("source_credit", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(title, '') || ' ' || coalesce(title_en, '') || ' ' || coalesce(description, ''))",
            ),
            nullable=False,
        ),
        sa.Column(
            "geometry",
            Geometry(
                geometry_type="LINESTRING",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.Column("altitudes_m", sa.LargeBinary(), nullable=True),
        sa.Column("segment_start_indexes", sa.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("distance_km", sa.Float(), nullable=False),
        sa.Column("elevation_m", sa.Integer(), nullable=True),
        sa.Column("outline", sa.LargeBinary(), nullable=False),
        sa.Column("outline_start_indexes", sa.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_routes_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
    )
    op.create_index(
        "ix_routes_author_id", "routes", ["author_id", "created_at", "id"], unique=False
    )
    op.create_index("ix_routes_created_at", "routes", ["created_at", "id"], unique=False)
    op.create_geospatial_index(
        "ix_routes_geometry",
        "routes",
        ["geometry"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        "ix_routes_map",
        "routes",
        ["start_lat", "start_lng"],
        unique=False,
        postgresql_include=[
            "id",
            "author_id",
            "visibility",
            "hidden_at",
            "region",
            "difficulty",
            "riding_type",
            "distance_km",
        ],
    )
    op.create_index("ix_routes_region", "routes", ["region", "created_at", "id"], unique=False)
    op.create_index(
        "ix_routes_search_text",
        "routes",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_geospatial_index(
        "ix_routes_start_point",
        "routes",
        ["start_point"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_socket_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.create_table(
        "token_families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("current_token_id", sa.Uuid(), nullable=False),
        sa.Column("previous_token_id", sa.Uuid(), nullable=True),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_token_families_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_families")),
    )
    op.create_index(
        op.f("ix_token_families_rotated_at"), "token_families", ["rotated_at"], unique=False
    )
    op.create_index(op.f("ix_token_families_user_id"), "token_families", ["user_id"], unique=False)
    op.create_table(
        "ad_favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ad_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ads.id"], name=op.f("fk_ad_favorites_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ad_favorites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "ad_id", name=op.f("pk_ad_favorites")),
    )
    op.create_index(op.f("ix_ad_favorites_ad_id"), "ad_favorites", ["ad_id"], unique=False)
    op.create_table(
        "business_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "rejected", name="claimstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_business_claims_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_business_claims_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business_claims")),
        sa.UniqueConstraint(
            "business_id", "user_id", name=op.f("uq_business_claims_business_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_business_claims_status_created_at_id"),
        "business_claims",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_business_claims_user_id"), "business_claims", ["user_id"], unique=False
    )
    op.create_table(
        "care_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "shoeing",
                "deworming",
                "vaccination",
                "vet",
                "dental",
                "other",
                name="caretype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "vaccine",
            sa.Enum(
                "influenza",
                "tetanus",
                "rabies",
                "west_nile",
                "herpes",
                "other",
                name="vaccine",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("performed_by", sa.Text(), nullable=True),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_care_records_business_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_care_records_horse_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_records")),
    )
    op.create_index(
        op.f("ix_care_records_business_id"), "care_records", ["business_id"], unique=False
    )
    op.create_index(
        op.f("ix_care_records_horse_id_date_created_at_id"),
        "care_records",
        ["horse_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "event_interests",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_event_interests_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_interests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_interests")),
    )
    op.create_index(
        op.f("ix_event_interests_user_id"), "event_interests", ["user_id"], unique=False
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "north",
                "center",
                "jerusalem",
                "south",
                "arava",
                name="region",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(name, '') || ' ' || coalesce(description, ''))",
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_groups_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_groups_creator_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("conversation_id", name=op.f("uq_groups_conversation_id")),
    )
    op.create_index(op.f("ix_groups_created_at_id"), "groups", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_groups_creator_id"), "groups", ["creator_id"], unique=False)
    op.create_index(
        op.f("ix_groups_region_created_at_id"),
        "groups",
        ["region", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_groups_search_text",
        "groups",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "hazard_answers",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum(
                "still_there", "cleared", name="hazardanswerkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["hazard_reports.id"],
            name=op.f("fk_hazard_answers_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hazard_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("report_id", "user_id", name=op.f("pk_hazard_answers")),
    )
    op.create_index(op.f("ix_hazard_answers_user_id"), "hazard_answers", ["user_id"], unique=False)
    op.create_table(
        "horse_professionals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "farrier",
                "vet",
                "trainer",
                "boarding",
                "shop",
                "transport",
                "other",
                name="businesstype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_horse_professionals_business_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"],
            ["horses.id"],
            name=op.f("fk_horse_professionals_horse_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horse_professionals")),
        sa.UniqueConstraint(
            "horse_id", "business_id", name=op.f("uq_horse_professionals_horse_id_business_id")
        ),
    )
    op.create_index(
        op.f("ix_horse_professionals_business_id"),
        "horse_professionals",
        ["business_id"],
        unique=False,
    )
    op.create_table(
        "live_tracks",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("recording_id", sa.Uuid(), nullable=False),
        sa.Column("lats", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("lngs", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("segment_start_indexes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("accuracy_m", sa.Float(), nullable=False),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["live_rides.id"], name=op.f("fk_live_tracks_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_live_tracks")),
    )
    op.create_table(
        "media_attachments",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"],
            ["media.id"],
            name=op.f("fk_media_attachments_media_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "media_id", name=op.f("pk_media_attachments")),
    )
    op.create_index(
        op.f("ix_media_attachments_media_id"), "media_attachments", ["media_id"], unique=False
    )
    op.create_table(
        "overdue_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("contact_index", sa.Integer(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "alert_pending",
                "alert_sent",
                "all_clear_pending",
                "closed",
                name="overduemessagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"],
            ["live_rides.id"],
            name=op.f("fk_overdue_messages_ride_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_overdue_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_overdue_messages")),
    )
    op.create_index(op.f("ix_overdue_messages_email"), "overdue_messages", ["email"], unique=False)
    op.create_index(
        op.f("ix_overdue_messages_next_attempt_at"),
        "overdue_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(op.f("ix_overdue_messages_phone"), "overdue_messages", ["phone"], unique=False)
    op.create_index(
        op.f("ix_overdue_messages_ride_id"), "overdue_messages", ["ride_id"], unique=False
    )
    op.create_index(
        op.f("ix_overdue_messages_user_id_created_at"),
        "overdue_messages",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "read_markers",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_read_markers_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_read_markers")),
    )
    op.create_index(op.f("ix_read_markers_user_id"), "read_markers", ["user_id"], unique=False)
    op.create_geospatial_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("published_route_id", sa.Uuid(), nullable=True),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum(
                "private", "friends", "public", name="visibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "region",
            sa.Enum(
                "north",
                "center",
                "jerusalem",
                "south",
                "arava",
                name="region",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("trimmed_outline", sa.LargeBinary(), nullable=True),
        sa.Column(
            "trimmed_outline_start_indexes", sa.ARRAY(sa.Integer(), dimensions=1), nullable=False
        ),
        sa.Column(
            "geometry",
            Geometry(
                geometry_type="LINESTRING",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.Column("altitudes_m", sa.LargeBinary(), nullable=True),
        sa.Column("segment_start_indexes", sa.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("distance_km", sa.Float(), nullable=False),
        sa.Column("elevation_m", sa.Integer(), nullable=True),
        sa.Column("outline", sa.LargeBinary(), nullable=False),
        sa.Column("outline_start_indexes", sa.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_trips_horse_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["published_route_id"],
            ["routes.id"],
            name=op.f("fk_trips_published_route_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_trips_route_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        "ix_trips_horse_id",
        "trips",
        ["horse_id", "started_at", "id"],
        unique=False,
        postgresql_include=["distance_km"],
    )
    op.create_index(
        op.f("ix_trips_published_route_id"), "trips", ["published_route_id"], unique=False
    )
    op.create_index(op.f("ix_trips_route_id"), "trips", ["route_id"], unique=False)
    op.create_index(
        "ix_trips_user_id",
        "trips",
        ["user_id", "started_at", "id"],
        unique=False,
        postgresql_include=["distance_km", "duration_s", "elevation_m"],
    )
    op.create_table(
        "group_members",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "member", name="memberstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status = 'member' OR NOT is_admin", name=op.f("ck_group_members_admin_is_member")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_members_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_group_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_group_members")),
    )
    op.create_index(
        op.f("ix_group_members_group_id_status_joined_at_user_id"),
        "group_members",
        ["group_id", "status", "joined_at", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_group_members_user_id"), "group_members", ["user_id"], unique=False)
    op.create_table(
        "group_removals",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_removals_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_group_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_group_removals")),
    )
    op.create_index(op.f("ix_group_removals_user_id"), "group_removals", ["user_id"], unique=False)
    op.create_table(
        "ride_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("meeting_point", sa.Text(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_ride_proposals_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["route_id"],
            ["routes.id"],
            name=op.f("fk_ride_proposals_route_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_proposals")),
    )
    op.create_index(
        op.f("ix_ride_proposals_group_id_starts_at_id"),
        "ride_proposals",
        ["group_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ride_proposals_route_id"), "ride_proposals", ["route_id"], unique=False
    )
    op.create_table(
        "trip_participants",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("has_left", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_participants_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trip_participants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "user_id", name=op.f("pk_trip_participants")),
    )
    op.create_index(
        op.f("ix_trip_participants_user_id"), "trip_participants", ["user_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), server_default="", nullable=False),
        sa.Column("media_url", sa.Text(), nullable=True),
        sa.Column("proposal_id", sa.Uuid(), nullable=True),
        sa.Column("ad_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ads.id"], name=op.f("fk_messages_ad_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["ride_proposals.id"],
            name=op.f("fk_messages_proposal_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_messages_ad_id"),
        "messages",
        ["ad_id"],
        unique=False,
        postgresql_where=sa.text("ad_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_proposal_id"),
        "messages",
        ["proposal_id"],
        unique=False,
        postgresql_where=sa.text("proposal_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_sender_id_created_at"),
        "messages",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "proposal_answers",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_going", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["ride_proposals.id"],
            name=op.f("fk_proposal_answers_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_proposal_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("proposal_id", "user_id", name=op.f("pk_proposal_answers")),
    )
    op.create_index(
        op.f("ix_proposal_answers_user_id"), "proposal_answers", ["user_id"], unique=False
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "ad",
                "route",
                "trip",
                "message",
                "group",
                "business",
                "hazard",
                "profile",
                name="flagtargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "hidden", "restored", name="casestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "hidden_reason",
            sa.Enum(
                "spam",
                "fraud",
                "offensive",
                "animal_welfare",
                "inaccurate",
                "privacy",
                "other",
                name="flagreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ad_id", sa.Uuid(), nullable=True),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column("hazard_id", sa.Uuid(), nullable=True),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ads.id"], name=op.f("fk_moderation_cases_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_moderation_cases_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_moderation_cases_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["hazard_id"],
            ["hazard_reports.id"],
            name=op.f("fk_moderation_cases_hazard_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_moderation_cases_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["users.id"],
            name=op.f("fk_moderation_cases_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["route_id"],
            ["routes.id"],
            name=op.f("fk_moderation_cases_route_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_moderation_cases_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
        sa.UniqueConstraint("ad_id", name=op.f("uq_moderation_cases_ad_id")),
        sa.UniqueConstraint("business_id", name=op.f("uq_moderation_cases_business_id")),
        sa.UniqueConstraint("group_id", name=op.f("uq_moderation_cases_group_id")),
        sa.UniqueConstraint("hazard_id", name=op.f("uq_moderation_cases_hazard_id")),
        sa.UniqueConstraint("message_id", name=op.f("uq_moderation_cases_message_id")),
        sa.UniqueConstraint("profile_id", name=op.f("uq_moderation_cases_profile_id")),
        sa.UniqueConstraint("route_id", name=op.f("uq_moderation_cases_route_id")),
        sa.UniqueConstraint("trip_id", name=op.f("uq_moderation_cases_trip_id")),
    )
    op.create_index(
        op.f("ix_moderation_cases_status_status_changed_at_id"),
        "moderation_cases",
        ["status", "status_changed_at", "id"],
        unique=False,
    )
    op.create_table(
        "content_flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "fraud",
                "offensive",
                "animal_welfare",
                "inaccurate",
                "privacy",
                "other",
                name="flagreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"],
            ["moderation_cases.id"],
            name=op.f("fk_content_flags_case_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_content_flags_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_flags")),
        sa.UniqueConstraint("case_id", "user_id", name=op.f("uq_content_flags_case_id_user_id")),
    )
    op.create_index(
        op.f("ix_content_flags_user_id_created_at"),
        "content_flags",
        ["user_id", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_content_flags_user_id_created_at"), table_name="content_flags")
    op.drop_table("content_flags")
    op.drop_index(
        op.f("ix_moderation_cases_status_status_changed_at_id"), table_name="moderation_cases"
    )
    op.drop_table("moderation_cases")
    op.drop_index(op.f("ix_proposal_answers_user_id"), table_name="proposal_answers")
    op.drop_table("proposal_answers")
    op.drop_index(op.f("ix_messages_sender_id_created_at"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_proposal_id"),
        table_name="messages",
        postgresql_where=sa.text("proposal_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_messages_ad_id"),
        table_name="messages",
        postgresql_where=sa.text("ad_id IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_trip_participants_user_id"), table_name="trip_participants")
    op.drop_table("trip_participants")
    op.drop_index(op.f("ix_ride_proposals_route_id"), table_name="ride_proposals")
    op.drop_index(op.f("ix_ride_proposals_group_id_starts_at_id"), table_name="ride_proposals")
    op.drop_table("ride_proposals")
    op.drop_index(op.f("ix_group_removals_user_id"), table_name="group_removals")
    op.drop_table("group_removals")
    op.drop_index(op.f("ix_group_members_user_id"), table_name="group_members")
    op.drop_index(
        op.f("ix_group_members_group_id_status_joined_at_user_id"), table_name="group_members"
    )
    op.drop_table("group_members")
    op.drop_index(
        "ix_trips_user_id",
        table_name="trips",
        postgresql_include=["distance_km", "duration_s", "elevation_m"],
    )
    op.drop_index(op.f("ix_trips_route_id"), table_name="trips")
    op.drop_index(op.f("ix_trips_published_route_id"), table_name="trips")
    op.drop_index("ix_trips_horse_id", table_name="trips", postgresql_include=["distance_km"])
    op.drop_geospatial_table("trips")
    op.drop_index(op.f("ix_read_markers_user_id"), table_name="read_markers")
    op.drop_table("read_markers")
    op.drop_index(op.f("ix_overdue_messages_user_id_created_at"), table_name="overdue_messages")
    op.drop_index(op.f("ix_overdue_messages_ride_id"), table_name="overdue_messages")
    op.drop_index(op.f("ix_overdue_messages_phone"), table_name="overdue_messages")
    op.drop_index(op.f("ix_overdue_messages_next_attempt_at"), table_name="overdue_messages")
    op.drop_index(op.f("ix_overdue_messages_email"), table_name="overdue_messages")
    op.drop_table("overdue_messages")
    op.drop_index(op.f("ix_media_attachments_media_id"), table_name="media_attachments")
    op.drop_table("media_attachments")
    op.drop_table("live_tracks")
    op.drop_index(op.f("ix_horse_professionals_business_id"), table_name="horse_professionals")
    op.drop_table("horse_professionals")
    op.drop_index(op.f("ix_hazard_answers_user_id"), table_name="hazard_answers")
    op.drop_table("hazard_answers")
    op.drop_index(
        "ix_groups_search_text",
        table_name="groups",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_groups_region_created_at_id"), table_name="groups")
    op.drop_index(op.f("ix_groups_creator_id"), table_name="groups")
    op.drop_index(op.f("ix_groups_created_at_id"), table_name="groups")
    op.drop_table("groups")
    op.drop_index(op.f("ix_event_interests_user_id"), table_name="event_interests")
    op.drop_table("event_interests")
    op.drop_index(op.f("ix_care_records_horse_id_date_created_at_id"), table_name="care_records")
    op.drop_index(op.f("ix_care_records_business_id"), table_name="care_records")
    op.drop_table("care_records")
    op.drop_index(op.f("ix_business_claims_user_id"), table_name="business_claims")
    op.drop_index(op.f("ix_business_claims_status_created_at_id"), table_name="business_claims")
    op.drop_table("business_claims")
    op.drop_index(op.f("ix_ad_favorites_ad_id"), table_name="ad_favorites")
    op.drop_table("ad_favorites")
    op.drop_index(op.f("ix_token_families_user_id"), table_name="token_families")
    op.drop_index(op.f("ix_token_families_rotated_at"), table_name="token_families")
    op.drop_table("token_families")
    op.drop_index(op.f("ix_socket_connections_user_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_geospatial_index(
        "ix_routes_start_point",
        table_name="routes",
        postgresql_using="gist",
        column_name="start_point",
    )
    op.drop_index(
        "ix_routes_search_text",
        table_name="routes",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index("ix_routes_region", table_name="routes")
    op.drop_index(
        "ix_routes_map",
        table_name="routes",
        postgresql_include=[
            "id",
            "author_id",
            "visibility",
            "hidden_at",
            "region",
            "difficulty",
            "riding_type",
            "distance_km",
        ],
    )
    op.drop_geospatial_index(
        "ix_routes_geometry", table_name="routes", postgresql_using="gist", column_name="geometry"
    )
    op.drop_index("ix_routes_created_at", table_name="routes")
    op.drop_index("ix_routes_author_id", table_name="routes")
    op.drop_geospatial_table("routes")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_target_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_uploader_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_live_rides_user_id_created_at"), table_name="live_rides")
    op.drop_index(op.f("ix_live_rides_expires_at"), table_name="live_rides")
    op.drop_index(
        "ix_live_rides_armed",
        table_name="live_rides",
        postgresql_where=sa.text("alert_token IS NULL"),
    )
    op.drop_table("live_rides")
    op.drop_index(op.f("ix_horses_owner_id"), table_name="horses")
    op.drop_table("horses")
    op.drop_index("ix_hazard_reports_user_id", table_name="hazard_reports")
    op.drop_index("ix_hazard_reports_status", table_name="hazard_reports")
    op.drop_geospatial_index(
        "ix_hazard_reports_open_point",
        table_name="hazard_reports",
        postgresql_using="gist",
        postgresql_where=sa.text("closed_at IS NULL"),
        column_name="point",
    )
    op.drop_index(
        "ix_hazard_reports_open_created_at",
        table_name="hazard_reports",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_geospatial_table("hazard_reports")
    op.drop_index(op.f("ix_friendships_addressee_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_table("friend_request_quotas")
    op.drop_index(op.f("ix_events_updated_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_starts_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_author_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_emergency_contacts_user_id"), table_name="emergency_contacts")
    op.drop_table("emergency_contacts")
    op.drop_index(op.f("ix_editor_actions_target_id"), table_name="editor_actions")
    op.drop_index(op.f("ix_editor_actions_editor_id"), table_name="editor_actions")
    op.drop_index(op.f("ix_editor_actions_created_at_id"), table_name="editor_actions")
    op.drop_index(op.f("ix_editor_actions_account_id"), table_name="editor_actions")
    op.drop_table("editor_actions")
    op.drop_index(op.f("ix_distress_events_user_id_created_at_id"), table_name="distress_events")
    op.drop_table("distress_events")
    op.drop_index(op.f("ix_conversations_second_user_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index("ix_businesses_type", table_name="businesses")
    op.drop_index(
        "ix_businesses_search_text",
        table_name="businesses",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_geospatial_index(
        "ix_businesses_point", table_name="businesses", postgresql_using="gist", column_name="point"
    )
    op.drop_index(op.f("ix_businesses_owner_id"), table_name="businesses")
    op.drop_index("ix_businesses_name", table_name="businesses")
    op.drop_index(
        "ix_businesses_map",
        table_name="businesses",
        postgresql_include=["id", "owner_id", "hidden_at", "type"],
    )
    op.drop_geospatial_table("businesses")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_articles_updated_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_published_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_is_lead_published_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_author_id"), table_name="articles")
    op.drop_table("articles")
    op.drop_index("ix_ads_user_id", table_name="ads")
    op.drop_index(
        "ix_ads_search_text",
        table_name="ads",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_ads_region_category", table_name="ads", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index("ix_ads_region", table_name="ads", postgresql_where=sa.text("status = 'active'"))
    op.drop_index(
        "ix_ads_expires_at", table_name="ads", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index("ix_ads_created_at", table_name="ads")
    op.drop_index(
        "ix_ads_category", table_name="ads", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index("ix_ads_board", table_name="ads", postgresql_where=sa.text("status = 'active'"))
    op.drop_table("ads")
    op.drop_index(
        "ix_users_suspended",
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_users_search_text",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_region_created_at_id"), table_name="users")
    op.drop_index(op.f("ix_users_display_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_sign_in_codes_destination_digest_created_at"), table_name="sign_in_codes"
    )
    op.drop_index(op.f("ix_sign_in_codes_address_digest_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_geospatial_index(
        "ix_protected_area_parts_geometry",
        table_name="protected_area_parts",
        postgresql_using="gist",
        column_name="geometry",
    )
    op.drop_geospatial_table("protected_area_parts")
    op.drop_geospatial_index(
        "ix_municipality_parts_geometry",
        table_name="municipality_parts",
        postgresql_using="gist",
        column_name="geometry",
    )
    op.drop_geospatial_table("municipality_parts")
    op.drop_table("municipalities")
    op.drop_table("authority_addresses")
