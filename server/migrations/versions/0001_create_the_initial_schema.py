"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("teacher", "student", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "institutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("color", sa.Text(), nullable=True),
        sa.Column("has_custom_color", sa.Boolean(), nullable=False),
        sa.Column("logo_hash", sa.Text(), nullable=True),
        sa.Column("logo_color", sa.Text(), nullable=True),
        sa.Column(
            "name_length",
            sa.Integer(),
            sa.Computed("char_length(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("name_prefixes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institutions")),
        sa.UniqueConstraint("sort_key", name=op.f("uq_institutions_sort_key")),
    )
    op.create_index(
        op.f("ix_institutions_name_prefixes"),
        "institutions",
        ["name_prefixes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image",
                "video",
                "audio",
                "document",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "uploading",
                "processing",
                "ready",
                "failed",
                name="mediastate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(op.f("ix_media_state"), "media", ["state"], unique=False)
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("teacher", "student", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivery_failed", sa.Boolean(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
        sa.UniqueConstraint("contact", "role", name=op.f("uq_sign_in_challenges_contact_role")),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_account_id"), "socket_connections", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("uz", "ru", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_media_id"], ["media.id"], name=op.f("fk_students_avatar_media_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
        sa.UniqueConstraint("email", name=op.f("uq_students_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_students_phone")),
    )
    op.create_index(
        op.f("ix_students_avatar_media_id"), "students", ["avatar_media_id"], unique=False
    )
    op.create_table(
        "teachers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("specialty", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("institution_id", sa.Uuid(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("uz", "ru", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "verification",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("verification_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verification_rejection_reason", sa.Text(), nullable=True),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_reminders", sa.Boolean(), nullable=False),
        sa.Column("notify_submissions", sa.Boolean(), nullable=False),
        sa.Column("notify_system", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_media_id"], ["media.id"], name=op.f("fk_teachers_avatar_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_teachers_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teachers")),
        sa.UniqueConstraint("email", name=op.f("uq_teachers_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_teachers_phone")),
    )
    op.create_index(
        op.f("ix_teachers_avatar_media_id"), "teachers", ["avatar_media_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("teacher_read_sequence", sa.Integer(), nullable=False),
        sa.Column("student_read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_conversations_student_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teachers.id"],
            name=op.f("fk_conversations_teacher_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "teacher_id", "student_id", name=op.f("uq_conversations_teacher_id_student_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_student_id"), "conversations", ["student_id"], unique=False
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column(
            "audience",
            sa.Enum("class", "group", "individual", name="audience", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "active", "archived", name="coursestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_media_id"], ["media.id"], name=op.f("fk_courses_cover_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["teachers.id"], name=op.f("fk_courses_teacher_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_courses_invite_code")),
    )
    op.create_index(op.f("ix_courses_cover_media_id"), "courses", ["cover_media_id"], unique=False)
    op.create_index(op.f("ix_courses_teacher_id"), "courses", ["teacher_id"], unique=False)
    op.create_table(
        "default_template_markers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["teachers.id"], name=op.f("fk_default_template_markers_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_default_template_markers")),
    )
    op.create_table(
        "identity_documents",
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_identity_documents_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teachers.id"],
            name=op.f("fk_identity_documents_teacher_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("teacher_id", name=op.f("pk_identity_documents")),
        sa.UniqueConstraint("media_id", name=op.f("uq_identity_documents_media_id")),
    )
    op.create_table(
        "invite_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_promo", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teachers.id"],
            name=op.f("fk_invite_templates_teacher_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_templates")),
    )
    op.create_index(
        op.f("ix_invite_templates_teacher_id"), "invite_templates", ["teacher_id"], unique=False
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("device_model", sa.Text(), nullable=False),
        sa.Column("operating_system", sa.Text(), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teachers.id"],
            name=op.f("fk_support_tickets_teacher_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    op.create_index(
        op.f("ix_support_tickets_next_attempt_at"),
        "support_tickets",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_tickets_teacher_id"), "support_tickets", ["teacher_id"], unique=False
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("callee_id", sa.Uuid(), nullable=False),
        sa.Column("callee_session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "ringing",
                "active",
                "ended",
                "missed",
                name="callstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hung_up",
                "connection_lost",
                "declined",
                "cancelled",
                "timeout",
                "busy",
                name="callendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("caller_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("callee_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_calls_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_conversation_id"), "calls", ["conversation_id"], unique=False)
    op.create_index(
        "ix_calls_deadline_at",
        "calls",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_table(
        "course_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("time_limit_min", sa.Integer(), nullable=True),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "closed",
                name="courseteststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("closes_at > opens_at", name=op.f("ck_course_tests_closes_after_opens")),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_course_tests_course_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_course_tests")),
    )
    op.create_index(op.f("ix_course_tests_closes_at"), "course_tests", ["closes_at"], unique=False)
    op.create_index(op.f("ix_course_tests_course_id"), "course_tests", ["course_id"], unique=False)
    op.create_table(
        "enrollments",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "invited", "active", "removed", name="enrollmentstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_enrollments_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_enrollments_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("course_id", "student_id", name=op.f("pk_enrollments")),
    )
    op.create_index(op.f("ix_enrollments_student_id"), "enrollments", ["student_id"], unique=False)
    op.create_table(
        "invited_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_invited_contacts_course_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invited_contacts")),
        sa.UniqueConstraint("course_id", "phone", name=op.f("uq_invited_contacts_course_id_phone")),
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("topics", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("materials_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_lessons_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
    )
    op.create_index(op.f("ix_lessons_course_id"), "lessons", ["course_id"], unique=False)
    op.create_index(op.f("ix_lessons_scheduled_at"), "lessons", ["scheduled_at"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "voice", "file", "call", name="messagekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column(
            "call_outcome",
            sa.Enum(
                "completed",
                "missed",
                "declined",
                "busy",
                name="calloutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_messages_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(op.f("ix_messages_media_id"), "messages", ["media_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message",
                "submission",
                "lesson_reminder",
                "test_reminder",
                "verification",
                "broadcast",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=True),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("event_count", sa.Integer(), server_default="1", nullable=False),
        sa.Column("read", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_notifications_course_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"],
            ["teachers.id"],
            name=op.f("fk_notifications_teacher_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "teacher_id",
            "subject_id",
            "kind",
            name=op.f("uq_notifications_teacher_id_subject_id_kind"),
        ),
    )
    op.create_index(
        op.f("ix_notifications_course_id"), "notifications", ["course_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_due_at"), "notifications", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_notifications_teacher_id_created_at"),
        "notifications",
        ["teacher_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "attempts",
        sa.Column("test_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attempts_student_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["test_id"], ["course_tests.id"], name=op.f("fk_attempts_test_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("test_id", "student_id", name=op.f("pk_attempts")),
    )
    op.create_index(op.f("ix_attempts_deadline_at"), "attempts", ["deadline_at"], unique=False)
    op.create_table(
        "materials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "textbook",
                "file",
                "video_upload",
                "video_link",
                name="materialkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(link_url IS NULL) <> (media_id IS NULL)", name=op.f("ck_materials_source")
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_materials_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_materials_lesson_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_materials_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_materials")),
    )
    op.create_index(op.f("ix_materials_course_id"), "materials", ["course_id"], unique=False)
    op.create_index(op.f("ix_materials_lesson_id"), "materials", ["lesson_id"], unique=False)
    op.create_index(op.f("ix_materials_media_id"), "materials", ["media_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("test_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("options", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("correct", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("multi", sa.Boolean(), nullable=False),
        sa.Column("points", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.CheckConstraint("points > 0", name=op.f("ck_questions_points_positive")),
        sa.ForeignKeyConstraint(
            ["test_id"], ["course_tests.id"], name=op.f("fk_questions_test_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(op.f("ix_questions_test_id"), "questions", ["test_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("test_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("auto_score", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("final_score", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("submitted", "reviewed", name="submissionstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "final_score >= 0", name=op.f("ck_submissions_final_score_not_negative")
        ),
        sa.CheckConstraint("grade BETWEEN 1 AND 5", name=op.f("ck_submissions_grade_range")),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_submissions_student_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["test_id"],
            ["course_tests.id"],
            name=op.f("fk_submissions_test_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "test_id", "student_id", name=op.f("uq_submissions_test_id_student_id")
        ),
    )
    op.create_index(op.f("ix_submissions_student_id"), "submissions", ["student_id"], unique=False)
    op.create_index(
        op.f("ix_submissions_test_id_state"),
        "submissions",
        ["test_id", "state"],
        unique=False,
        postgresql_include=["student_id", "final_score", "grade"],
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_submissions_test_id_state"),
        table_name="submissions",
        postgresql_include=["student_id", "final_score", "grade"],
    )
    op.drop_index(op.f("ix_submissions_student_id"), table_name="submissions")
    op.drop_table("submissions")
    op.drop_index(op.f("ix_questions_test_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index(op.f("ix_materials_media_id"), table_name="materials")
    op.drop_index(op.f("ix_materials_lesson_id"), table_name="materials")
    op.drop_index(op.f("ix_materials_course_id"), table_name="materials")
    op.drop_table("materials")
    op.drop_index(op.f("ix_attempts_deadline_at"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_index(op.f("ix_notifications_teacher_id_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_due_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_course_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_messages_media_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_lessons_scheduled_at"), table_name="lessons")
    op.drop_index(op.f("ix_lessons_course_id"), table_name="lessons")
    op.drop_table("lessons")
    op.drop_table("invited_contacts")
    op.drop_index(op.f("ix_enrollments_student_id"), table_name="enrollments")
    op.drop_table("enrollments")
    op.drop_index(op.f("ix_course_tests_course_id"), table_name="course_tests")
    op.drop_index(op.f("ix_course_tests_closes_at"), table_name="course_tests")
    op.drop_table("course_tests")
    op.drop_index(
        "ix_calls_deadline_at",
        table_name="calls",
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_calls_conversation_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_index(op.f("ix_support_tickets_teacher_id"), table_name="support_tickets")
    op.drop_index(op.f("ix_support_tickets_next_attempt_at"), table_name="support_tickets")
    op.drop_table("support_tickets")
    op.drop_index(op.f("ix_invite_templates_teacher_id"), table_name="invite_templates")
    op.drop_table("invite_templates")
    op.drop_table("identity_documents")
    op.drop_table("default_template_markers")
    op.drop_index(op.f("ix_courses_teacher_id"), table_name="courses")
    op.drop_index(op.f("ix_courses_cover_media_id"), table_name="courses")
    op.drop_table("courses")
    op.drop_index(op.f("ix_conversations_student_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_teachers_avatar_media_id"), table_name="teachers")
    op.drop_table("teachers")
    op.drop_index(op.f("ix_students_avatar_media_id"), table_name="students")
    op.drop_table("students")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_account_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_table("sign_in_challenges")
    op.drop_index(op.f("ix_media_state"), table_name="media")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(
        op.f("ix_institutions_name_prefixes"), table_name="institutions", postgresql_using="gin"
    )
    op.drop_table("institutions")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
