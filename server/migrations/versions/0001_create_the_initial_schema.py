"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("retention_months", sa.Integer(), nullable=False),
        sa.Column("digest_queued_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("kind", sa.String(length=24), nullable=False),
        sa.Column("reference_id", sa.String(length=36), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("actor_id", sa.String(length=36), nullable=True),
        sa.Column("actor_name", sa.String(), nullable=False),
        sa.Column("action", sa.String(), nullable=False),
        sa.Column("subject_id", sa.String(length=36), nullable=True),
        sa.Column("subject_name", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.Column("guard_id", sa.String(length=36), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_audit_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_guard_id"), "audit_entries", ["guard_id"], unique=False)
    op.create_index(
        "ix_audit_entries_list",
        "audit_entries",
        ["company_id", "created_at", "id", "action", "actor_id", "search_text"],
        unique=False,
    )

    op.create_table(
        "courses",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("latest_version", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_courses_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
    )
    op.create_index(op.f("ix_courses_company_id"), "courses", ["company_id"], unique=False)

    op.create_table(
        "erased_guards",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("erased_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_erased_guards_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erased_guards")),
    )
    op.create_table(
        "files",
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("media_type", sa.String(length=16), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_files_company_id")),
        sa.PrimaryKeyConstraint("company_id", "sha256", name=op.f("pk_files")),
    )
    op.create_table(
        "guards",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("full_name", sa.String(), nullable=False),
        sa.Column("employee_no", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("hired_on", sa.Date(), nullable=True),
        sa.Column("deactivated_on", sa.Date(), nullable=True),
        sa.Column("requal_due", sa.Date(), nullable=True),
        sa.Column("earliest_license_expiry", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_guards_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guards")),
        sa.UniqueConstraint(
            "company_id", "employee_no", name=op.f("uq_guards_company_id_employee_no")
        ),
    )
    op.create_index(
        op.f("ix_guards_company_id_search_text_id"),
        "guards",
        ["company_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        "ix_guards_employment",
        "guards",
        ["company_id", "id", "hired_on", "deactivated_on"],
        unique=False,
    )

    op.create_table(
        "integrity_checks",
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("checked_at", sa.DateTime(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("file_count", sa.Integer(), nullable=False),
        sa.Column("modified_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_integrity_checks_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_integrity_checks")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("instructor_cert_no", sa.String(), nullable=False),
        sa.Column("role", sa.String(length=16), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("receives_digest", sa.Boolean(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)

    op.create_table(
        "course_versions",
        sa.Column("course_id", sa.String(length=36), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("snapshot", sa.JSON(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_course_versions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_course_versions_course_id")
        ),
        sa.PrimaryKeyConstraint("course_id", "version", name=op.f("pk_course_versions")),
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("subject_type", sa.String(length=8), nullable=False),
        sa.Column("guard_id", sa.String(length=36), nullable=True),
        sa.Column("user_id", sa.String(length=36), nullable=True),
        sa.Column("status", sa.String(length=16), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("requester_id", sa.String(length=36), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("decider_id", sa.String(length=36), nullable=True),
        sa.Column("decided_at", sa.DateTime(), nullable=True),
        sa.Column("decline_reason", sa.String(), nullable=False),
        sa.Column("erased_at", sa.DateTime(), nullable=True),
        sa.Column("is_compacted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deletion_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decider_id"],
            ["users.id"],
            name=op.f("fk_deletion_requests_decider_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["guard_id"],
            ["guards.id"],
            name=op.f("fk_deletion_requests_guard_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_deletion_requests_requester_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_deletion_requests_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_company_id_created_at"),
        "deletion_requests",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deletion_requests_guard_id"),
        "deletion_requests",
        ["guard_id"],
        unique=True,
        sqlite_where=sa.text("status IN ('pending', 'scheduled')"),
        postgresql_where=sa.text("status IN ('pending', 'scheduled')"),
    )
    op.create_index(
        op.f("ix_deletion_requests_user_id"),
        "deletion_requests",
        ["user_id"],
        unique=True,
        sqlite_where=sa.text("status IN ('pending', 'scheduled')"),
        postgresql_where=sa.text("status IN ('pending', 'scheduled')"),
    )

    op.create_table(
        "employment_gaps",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("guard_id", sa.String(length=36), nullable=False),
        sa.Column("deactivated_on", sa.Date(), nullable=False),
        sa.Column("reactivated_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["guard_id"],
            ["guards.id"],
            name=op.f("fk_employment_gaps_guard_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employment_gaps")),
    )
    op.create_index(
        op.f("ix_employment_gaps_guard_id"), "employment_gaps", ["guard_id"], unique=False
    )

    op.create_table(
        "licenses",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("guard_id", sa.String(length=36), nullable=False),
        sa.Column("state", sa.String(length=2), nullable=False),
        sa.Column("license_number", sa.String(), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("firearm_types", sa.JSON(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("held_since", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_licenses_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id"], ["guards.id"], name=op.f("fk_licenses_guard_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licenses")),
        sa.UniqueConstraint("guard_id", "state", name=op.f("uq_licenses_guard_id_state")),
    )
    op.create_index(
        op.f("ix_licenses_company_id_expires_on"),
        "licenses",
        ["company_id", "expires_on"],
        unique=False,
    )

    op.create_table(
        "logins",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_logins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logins")),
    )
    op.create_index(op.f("ix_logins_user_id"), "logins", ["user_id"], unique=False)

    op.create_table(
        "password_links",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_links")),
    )
    op.create_index(op.f("ix_password_links_user_id"), "password_links", ["user_id"], unique=False)

    op.create_table(
        "sessions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("seal_hash", sa.String(length=64), nullable=False),
        sa.Column("status", sa.String(length=8), nullable=False),
        sa.Column("instructor_id", sa.String(length=36), nullable=False),
        sa.Column("sealed_at", sa.DateTime(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.Column("is_modified", sa.Boolean(), nullable=False),
        sa.Column("erased_at", sa.DateTime(), nullable=True),
        sa.Column("corrected_session_id", sa.String(length=36), nullable=True),
        sa.Column("corrected_by_session_id", sa.String(length=36), nullable=True),
        sa.Column("guard_id", sa.String(length=36), nullable=True),
        sa.Column("guard_name", sa.String(), nullable=True),
        sa.Column("employee_no", sa.String(), nullable=True),
        sa.Column("instructor_name", sa.String(), nullable=True),
        sa.Column("course_id", sa.String(length=36), nullable=True),
        sa.Column("course_version", sa.Integer(), nullable=True),
        sa.Column("course_name", sa.String(), nullable=True),
        sa.Column("state", sa.String(length=2), nullable=True),
        sa.Column("firearm_type", sa.String(length=16), nullable=True),
        sa.Column("firearm_make", sa.String(), nullable=True),
        sa.Column("firearm_model", sa.String(), nullable=True),
        sa.Column("firearm_serial", sa.String(), nullable=True),
        sa.Column("firearm_caliber", sa.String(), nullable=True),
        sa.Column("started_at", sa.DateTime(), nullable=True),
        sa.Column("qualified_on", sa.Date(), nullable=True),
        sa.Column("total_score", sa.Integer(), nullable=True),
        sa.Column("max_score", sa.Integer(), nullable=True),
        sa.Column("percent", sa.Double(), nullable=True),
        sa.Column("result", sa.String(length=4), nullable=True),
        sa.Column("termination_type", sa.String(length=16), nullable=True),
        sa.Column("thumbnail_hash", sa.String(length=64), nullable=True),
        sa.Column("search_text", sa.String(), nullable=True),
        sa.Column("voided_at", sa.DateTime(), nullable=True),
        sa.Column("voided_by_name", sa.String(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sessions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["corrected_session_id"], ["sessions.id"], name=op.f("fk_sessions_corrected_session_id")
        ),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_sessions_course_id")),
        sa.ForeignKeyConstraint(["guard_id"], ["guards.id"], name=op.f("fk_sessions_guard_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint(
            "company_id", "seal_hash", name=op.f("uq_sessions_company_id_seal_hash")
        ),
        sa.UniqueConstraint("corrected_session_id", name=op.f("uq_sessions_corrected_session_id")),
    )
    op.create_index(
        op.f("ix_sessions_guard_id_company_id_sealed_at_id_firearm_type"),
        "sessions",
        ["guard_id", "company_id", "sealed_at", "id", "firearm_type"],
        unique=False,
    )
    op.create_index(
        "ix_sessions_list",
        "sessions",
        [
            "company_id",
            "sealed_at",
            "id",
            "status",
            "result",
            "is_modified",
            "qualified_on",
            "corrected_by_session_id",
            "instructor_id",
            "course_id",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_sessions_results",
        "sessions",
        [
            "company_id",
            "qualified_on",
            "status",
            "corrected_by_session_id",
            "result",
            "termination_type",
            "percent",
            "state",
            "firearm_type",
            "course_id",
            "instructor_id",
            "instructor_name",
        ],
        unique=False,
    )

    op.create_table(
        "certifications",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.Column("guard_id", sa.String(length=36), nullable=False),
        sa.Column("session_id", sa.String(length=36), nullable=True),
        sa.Column("course_id", sa.String(length=36), nullable=True),
        sa.Column("state", sa.String(length=2), nullable=False),
        sa.Column("firearm_type", sa.String(length=16), nullable=False),
        sa.Column("caliber", sa.String(), nullable=True),
        sa.Column("qualified_on", sa.Date(), nullable=False),
        sa.Column("requal_due", sa.Date(), nullable=False),
        sa.Column("original_requal_due", sa.Date(), nullable=True),
        sa.Column("adjustment_reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_certifications_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_certifications_course_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id"], ["guards.id"], name=op.f("fk_certifications_guard_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_certifications_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certifications")),
        sa.UniqueConstraint("session_id", name=op.f("uq_certifications_session_id")),
    )
    op.create_index(
        "ix_certifications_latest_pass",
        "certifications",
        ["guard_id", "state", "firearm_type", "qualified_on", "requal_due"],
        unique=False,
    )

    op.create_table(
        "license_terms",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("license_id", sa.String(length=36), nullable=False),
        sa.Column("license_number", sa.String(), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("firearm_types", sa.JSON(), nullable=False),
        sa.Column("replaced_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["license_id"],
            ["licenses.id"],
            name=op.f("fk_license_terms_license_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_license_terms")),
    )
    op.create_index(
        op.f("ix_license_terms_license_id_replaced_on"),
        "license_terms",
        ["license_id", "replaced_on"],
        unique=False,
    )

    op.create_table(
        "session_contents",
        sa.Column("session_id", sa.String(length=36), nullable=False),
        sa.Column("canonical_json", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_session_contents_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_session_contents")),
    )
    op.create_table(
        "session_files",
        sa.Column("session_id", sa.String(length=36), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("company_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "sha256"],
            ["files.company_id", "files.sha256"],
            name=op.f("fk_session_files_company_id_sha256"),
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_session_files_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "sha256", name=op.f("pk_session_files")),
        sqlite_with_rowid=False,
    )
    op.create_index(
        op.f("ix_session_files_sha256_company_id"),
        "session_files",
        ["sha256", "company_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("session_files")
    op.drop_table("session_contents")
    op.drop_table("license_terms")
    op.drop_table("certifications")
    op.drop_table("sessions")
    op.drop_table("password_links")
    op.drop_table("logins")
    op.drop_table("licenses")
    op.drop_table("employment_gaps")
    op.drop_table("deletion_requests")
    op.drop_table("course_versions")
    op.drop_table("users")
    op.drop_table("integrity_checks")
    op.drop_table("guards")
    op.drop_table("files")
    op.drop_table("erased_guards")
    op.drop_table("courses")
    op.drop_table("audit_entries")
    op.drop_table("queued_mails")
    op.drop_table("companies")
