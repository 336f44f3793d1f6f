"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "award_rules",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "endorsement_count",
                "five_star_count",
                "referral_count",
                "paid_payout_count",
                name="awardmetric",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("threshold", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_award_rules")),
    )
    op.create_table(
        "company_link_withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_link_withdrawals")),
    )
    op.create_table(
        "inbound_sms",
        sa.Column("provider_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("provider_id", name=op.f("pk_inbound_sms")),
    )
    op.create_index(op.f("ix_inbound_sms_created_at"), "inbound_sms", ["created_at"], unique=False)
    op.create_table(
        "opt_outs",
        sa.Column("phone_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone_hmac", name=op.f("pk_opt_outs")),
    )
    op.create_table(
        "reps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("instagram_url", sa.Text(), nullable=True),
        sa.Column("facebook_url", sa.Text(), nullable=True),
        sa.Column("linkedin_url", sa.Text(), nullable=True),
        sa.Column("public_phone", sa.Text(), nullable=True),
        sa.Column("is_unread_email_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "on_referral", "on_sale", "hybrid", name="payoutmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("referral_amount", sa.Integer(), nullable=False),
        sa.Column("sale_amount", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reps")),
        sa.UniqueConstraint("email", name=op.f("uq_reps_email")),
        sa.UniqueConstraint("slug", name=op.f("uq_reps_slug")),
    )
    op.create_table(
        "reserved_slugs",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_reserved_slugs")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("ip_address_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("code_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("consumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_hmac_created_at"),
        "sign_in_codes",
        ["email_hmac", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_ip_address_hmac_created_at"),
        "sign_in_codes",
        ["ip_address_hmac", "created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("ip_address_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_email_hmac_created_at"),
        "sign_in_failures",
        ["email_hmac", "created_at"],
        unique=False,
    )
    op.create_table(
        "award_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_award_checks_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_award_checks")),
    )
    op.create_index(op.f("ix_award_checks_rep_id"), "award_checks", ["rep_id"], unique=False)
    op.create_table(
        "awards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_awards_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_awards")),
        sa.UniqueConstraint("rep_id", "code", name=op.f("uq_awards_rep_id_code")),
    )
    op.create_table(
        "company_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column("company_city", sa.Text(), nullable=True),
        sa.Column("directory_review_url", sa.Text(), nullable=False),
        sa.Column("map_review_url", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "connected",
                "rejected",
                name="companylinkstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_company_links_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_links")),
        sa.UniqueConstraint("rep_id", name=op.f("uq_company_links_rep_id")),
    )
    op.create_index(
        op.f("ix_company_links_next_sync_at"), "company_links", ["next_sync_at"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "sort_name", sa.Text(), sa.Computed("lower(name)", persisted=True), nullable=False
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("phone", "manual", name="contactsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_contacts_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("rep_id", "phone", name=op.f("uq_contacts_rep_id_phone")),
    )
    op.create_index(
        op.f("ix_contacts_rep_id_sort_name_id"),
        "contacts",
        ["rep_id", "sort_name", "id"],
        unique=False,
    )
    op.create_table(
        "conversation_routes",
        sa.Column("lead_phone_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("conversation_number", sa.Text(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_conversation_routes_rep_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint(
            "lead_phone_hmac", "conversation_number", name=op.f("pk_conversation_routes")
        ),
    )
    op.create_index(
        op.f("ix_conversation_routes_rep_id"), "conversation_routes", ["rep_id"], unique=False
    )
    op.create_table(
        "outbound_sms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("sender", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "delivered",
                "failed",
                name="smsstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "invalid_number",
                "not_mobile",
                "region_not_allowed",
                "opted_out",
                "daily_limit",
                "rejected",
                "undelivered",
                "unknown_result",
                name="smsfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_outbound_sms_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_sms")),
    )
    op.create_index(
        "ix_outbound_sms_queued",
        "outbound_sms",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_outbound_sms_rep_id_created_at"),
        "outbound_sms",
        ["rep_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_passkey_challenges_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("challenge", name=op.f("pk_passkey_challenges")),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_passkeys_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_rep_id"), "passkeys", ["rep_id"], unique=False)
    op.create_table(
        "payout_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("funding_account_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("upi", "bank", name="payoutaccountkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                name="payoutaccountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_payout_accounts_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_accounts")),
        sa.UniqueConstraint("rep_id", name=op.f("uq_payout_accounts_rep_id")),
    )
    op.create_index(op.f("ix_payout_accounts_status"), "payout_accounts", ["status"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_photos_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("rep_id", name=op.f("uq_photos_rep_id")),
    )
    op.create_table(
        "referrer_pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_referrer_pages_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrer_pages")),
        sa.UniqueConstraint("token", name=op.f("uq_referrer_pages_token")),
    )
    op.create_index(op.f("ix_referrer_pages_rep_id"), "referrer_pages", ["rep_id"], unique=False)
    op.create_table(
        "request_batches",
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("endorsement", "referral", name="requesttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.Column("recipients", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_request_batches_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("rep_id", "id", name=op.f("pk_request_batches")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_sessions_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_rep_id"), "sessions", ["rep_id"], unique=False)
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("endorsement", "referral", name="requesttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_templates_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(
        op.f("ix_templates_rep_id_updated_at_id"),
        "templates",
        ["rep_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("recipient_phone", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("endorsement", "referral", name="requesttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "delivery_channel",
            sa.Enum(
                "sms",
                "share_sheet",
                "qr_code",
                "referrer_page",
                name="deliverychannel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("referrer_page_id", sa.Uuid(), nullable=True),
        sa.Column("sms_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_sms_id", sa.Uuid(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "invalid_number",
                "not_mobile",
                "region_not_allowed",
                "opted_out",
                "daily_limit",
                "rejected",
                "undelivered",
                "unknown_result",
                name="smsfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "on_referral", "on_sale", "hybrid", name="payoutmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("referral_amount", sa.Integer(), nullable=False),
        sa.Column("sale_amount", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_requests_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["referrer_page_id"],
            ["referrer_pages.id"],
            name=op.f("fk_requests_referrer_page_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reminder_sms_id"],
            ["outbound_sms.id"],
            name=op.f("fk_requests_reminder_sms_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_requests_rep_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sms_id"], ["outbound_sms.id"], name=op.f("fk_requests_sms_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
        sa.UniqueConstraint("token", name=op.f("uq_requests_token")),
    )
    op.create_index(op.f("ix_requests_contact_id"), "requests", ["contact_id"], unique=False)
    op.create_index(
        op.f("ix_requests_referrer_page_id"), "requests", ["referrer_page_id"], unique=False
    )
    op.create_index(
        op.f("ix_requests_reminder_sms_id"), "requests", ["reminder_sms_id"], unique=False
    )
    op.create_index(
        op.f("ix_requests_rep_id_created_at_id"),
        "requests",
        ["rep_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_rep_id_recipient_phone_created_at"),
        "requests",
        ["rep_id", "recipient_phone", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_requests_sms_id"), "requests", ["sms_id"], unique=False)
    op.create_table(
        "endorsements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("visible", sa.Boolean(), nullable=False),
        sa.Column("company_review_prompted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_endorsements_rating_range")),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_endorsements_rep_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["requests.id"],
            name=op.f("fk_endorsements_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_endorsements")),
        sa.UniqueConstraint("request_id", name=op.f("uq_endorsements_request_id")),
    )
    op.create_index(
        op.f("ix_endorsements_rep_id_created_at_id"),
        "endorsements",
        ["rep_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_endorsements_rep_id_visible_rating"),
        "endorsements",
        ["rep_id", "visible", "rating"],
        unique=False,
    )
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("referrer_page_id", sa.Uuid(), nullable=True),
        sa.Column("referrer_contact_id", sa.Uuid(), nullable=True),
        sa.Column("referrer_name", sa.Text(), nullable=False),
        sa.Column("referrer_phone", sa.Text(), nullable=False),
        sa.Column("referrer_upi", sa.Text(), nullable=True),
        sa.Column("lead_name", sa.Text(), nullable=False),
        sa.Column("lead_phone", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.Column("is_self_referred", sa.Boolean(), nullable=False),
        sa.Column("is_forwarded", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "contacted",
                "sold",
                "lost",
                name="referralstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("contacted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sold_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rep_note", sa.Text(), nullable=False),
        sa.Column("follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "mode",
            sa.Enum(
                "on_referral", "on_sale", "hybrid", name="payoutmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("referral_amount", sa.Integer(), nullable=False),
        sa.Column("sale_amount", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["referrer_contact_id"],
            ["contacts.id"],
            name=op.f("fk_referrals_referrer_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["referrer_page_id"],
            ["referrer_pages.id"],
            name=op.f("fk_referrals_referrer_page_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_referrals_rep_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["requests.id"],
            name=op.f("fk_referrals_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
        sa.UniqueConstraint("request_id", name=op.f("uq_referrals_request_id")),
    )
    op.create_index(
        "ix_referrals_open",
        "referrals",
        ["rep_id", "follow_up_at", "id"],
        unique=False,
        postgresql_where=sa.text("referrals.status IN ('new', 'contacted')"),
    )
    op.create_index(
        op.f("ix_referrals_referrer_contact_id"), "referrals", ["referrer_contact_id"], unique=False
    )
    op.create_index(
        op.f("ix_referrals_referrer_page_id"), "referrals", ["referrer_page_id"], unique=False
    )
    op.create_index(
        op.f("ix_referrals_rep_id_created_at_id"),
        "referrals",
        ["rep_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_referrals_rep_id_lead_phone_created_at"),
        "referrals",
        ["rep_id", "lead_phone", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_referrals_rep_id_status_created_at_id"),
        "referrals",
        ["rep_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "endorsement_received",
                "referral_received",
                "payout_paid",
                "payout_failed",
                "payout_reversed",
                "award_earned",
                "company_connected",
                "company_rejected",
                name="activitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["referral_id"],
            ["referrals.id"],
            name=op.f("fk_activities_referral_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_activities_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(
        op.f("ix_activities_email_due_at"),
        "activities",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_activities_referral_id"), "activities", ["referral_id"], unique=False)
    op.create_index(
        op.f("ix_activities_rep_id_created_at_id"),
        "activities",
        ["rep_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_activities_unread",
        "activities",
        ["rep_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("out", "in", name="messagedirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sms_id", sa.Uuid(), nullable=True),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["referral_id"],
            ["referrals.id"],
            name=op.f("fk_messages_referral_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sms_id"], ["outbound_sms.id"], name=op.f("fk_messages_sms_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("provider_id", name=op.f("uq_messages_provider_id")),
    )
    op.create_index(
        op.f("ix_messages_referral_id_created_at_id"),
        "messages",
        ["referral_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_sms_id"), "messages", ["sms_id"], unique=False)
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.Column("referral_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("referral", "sale", name="payoutkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "due",
                "processing",
                "paid",
                "failed",
                "cancelled",
                name="payoutstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column("payee_name", sa.Text(), nullable=False),
        sa.Column("payee_upi", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "provider", "upi_app", "cash", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_upi", sa.Text(), nullable=True),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "invalid_upi_id",
                "insufficient_funds",
                "reversed",
                name="payoutfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_sale_undone", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payouts_positive_amount")),
        sa.ForeignKeyConstraint(
            ["referral_id"],
            ["referrals.id"],
            name=op.f("fk_payouts_referral_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_payouts_rep_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("referral_id", "kind", name=op.f("uq_payouts_referral_id_kind")),
    )
    op.create_index(
        "ix_payouts_owed",
        "payouts",
        ["rep_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("payouts.status IN ('due', 'processing', 'failed')"),
    )
    op.create_index(
        op.f("ix_payouts_rep_id_status_paid_at_id"),
        "payouts",
        ["rep_id", "status", "paid_at", "id"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["last_message_id"],
            ["messages.id"],
            name=op.f("fk_conversations_last_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["referral_id"],
            ["referrals.id"],
            name=op.f("fk_conversations_referral_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_conversations_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("referral_id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_email_due_at"),
        "conversations",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversations_last_message_id"), "conversations", ["last_message_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_rep_id_last_message_at_referral_id"),
        "conversations",
        ["rep_id", "last_message_at", "referral_id"],
        unique=False,
    )
    op.create_index(
        "ix_conversations_unread",
        "conversations",
        ["rep_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "payment_notices",
        sa.Column("payout_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_ref", sa.Text(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payout_id"],
            ["payouts.id"],
            name=op.f("fk_payment_notices_payout_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["reps.id"], name=op.f("fk_payment_notices_rep_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("payout_id", "transfer_ref", name=op.f("pk_payment_notices")),
    )
    op.create_index(op.f("ix_payment_notices_rep_id"), "payment_notices", ["rep_id"], unique=False)
    op.create_table(
        "payout_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payout_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("funding_account_id", sa.Text(), nullable=False),
        sa.Column("payee_upi", sa.Text(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "paid",
                "failed",
                "reversed",
                name="transferstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "invalid_upi_id",
                "insufficient_funds",
                "reversed",
                name="payoutfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claim_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payout_id"],
            ["payouts.id"],
            name=op.f("fk_payout_attempts_payout_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_attempts")),
        sa.UniqueConstraint(
            "payout_id", "attempt_number", name=op.f("uq_payout_attempts_payout_id_attempt_number")
        ),
    )
    op.create_index(
        "ix_payout_attempts_active",
        "payout_attempts",
        ["payout_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'paid')"),
    )
    op.create_index(
        op.f("ix_payout_attempts_next_check_at"), "payout_attempts", ["next_check_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_payout_attempts_next_check_at"), table_name="payout_attempts")
    op.drop_index(
        "ix_payout_attempts_active",
        table_name="payout_attempts",
        postgresql_where=sa.text("status IN ('pending', 'paid')"),
    )
    op.drop_table("payout_attempts")
    op.drop_index(op.f("ix_payment_notices_rep_id"), table_name="payment_notices")
    op.drop_table("payment_notices")
    op.drop_index(
        "ix_conversations_unread",
        table_name="conversations",
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.drop_index(
        op.f("ix_conversations_rep_id_last_message_at_referral_id"), table_name="conversations"
    )
    op.drop_index(op.f("ix_conversations_last_message_id"), table_name="conversations")
    op.drop_index(
        op.f("ix_conversations_email_due_at"),
        table_name="conversations",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_table("conversations")
    op.drop_index(op.f("ix_payouts_rep_id_status_paid_at_id"), table_name="payouts")
    op.drop_index(
        "ix_payouts_owed",
        table_name="payouts",
        postgresql_where=sa.text("payouts.status IN ('due', 'processing', 'failed')"),
    )
    op.drop_table("payouts")
    op.drop_index(op.f("ix_messages_sms_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_referral_id_created_at_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        "ix_activities_unread", table_name="activities", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_activities_rep_id_created_at_id"), table_name="activities")
    op.drop_index(op.f("ix_activities_referral_id"), table_name="activities")
    op.drop_index(
        op.f("ix_activities_email_due_at"),
        table_name="activities",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_table("activities")
    op.drop_index(op.f("ix_referrals_rep_id_status_created_at_id"), table_name="referrals")
    op.drop_index(op.f("ix_referrals_rep_id_lead_phone_created_at"), table_name="referrals")
    op.drop_index(op.f("ix_referrals_rep_id_created_at_id"), table_name="referrals")
    op.drop_index(op.f("ix_referrals_referrer_page_id"), table_name="referrals")
    op.drop_index(op.f("ix_referrals_referrer_contact_id"), table_name="referrals")
    op.drop_index(
        "ix_referrals_open",
        table_name="referrals",
        postgresql_where=sa.text("referrals.status IN ('new', 'contacted')"),
    )
    op.drop_table("referrals")
    op.drop_index(op.f("ix_endorsements_rep_id_visible_rating"), table_name="endorsements")
    op.drop_index(op.f("ix_endorsements_rep_id_created_at_id"), table_name="endorsements")
    op.drop_table("endorsements")
    op.drop_index(op.f("ix_requests_sms_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_rep_id_recipient_phone_created_at"), table_name="requests")
    op.drop_index(op.f("ix_requests_rep_id_created_at_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_reminder_sms_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_referrer_page_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_contact_id"), table_name="requests")
    op.drop_table("requests")
    op.drop_index(op.f("ix_templates_rep_id_updated_at_id"), table_name="templates")
    op.drop_table("templates")
    op.drop_index(op.f("ix_sessions_rep_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("request_batches")
    op.drop_index(op.f("ix_referrer_pages_rep_id"), table_name="referrer_pages")
    op.drop_table("referrer_pages")
    op.drop_table("photos")
    op.drop_index(op.f("ix_payout_accounts_status"), table_name="payout_accounts")
    op.drop_table("payout_accounts")
    op.drop_index(op.f("ix_passkeys_rep_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_table("passkey_challenges")
    op.drop_index(op.f("ix_outbound_sms_rep_id_created_at"), table_name="outbound_sms")
    op.drop_index(
        "ix_outbound_sms_queued",
        table_name="outbound_sms",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_table("outbound_sms")
    op.drop_index(op.f("ix_conversation_routes_rep_id"), table_name="conversation_routes")
    op.drop_table("conversation_routes")
    op.drop_index(op.f("ix_contacts_rep_id_sort_name_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("ix_company_links_next_sync_at"), table_name="company_links")
    op.drop_table("company_links")
    op.drop_table("awards")
    op.drop_index(op.f("ix_award_checks_rep_id"), table_name="award_checks")
    op.drop_table("award_checks")
    op.drop_index(op.f("ix_sign_in_failures_email_hmac_created_at"), table_name="sign_in_failures")
    op.drop_table("sign_in_failures")
    op.drop_index(op.f("ix_sign_in_codes_ip_address_hmac_created_at"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_email_hmac_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("reserved_slugs")
    op.drop_table("reps")
    op.drop_table("opt_outs")
    op.drop_index(op.f("ix_inbound_sms_created_at"), table_name="inbound_sms")
    op.drop_table("inbound_sms")
    op.drop_table("company_link_withdrawals")
    op.drop_table("award_rules")
