-- +goose Up
-- One row per recipient. The rows of one event share an id.
CREATE TABLE notifications (
    id           uuid NOT NULL,
    company_id   uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id    uuid NOT NULL,
    kind         text NOT NULL,
    target_id    uuid,
    params       jsonb NOT NULL,
    created_at   timestamptz NOT NULL,
    read         boolean NOT NULL DEFAULT false,
    push_pending boolean NOT NULL DEFAULT true,
    PRIMARY KEY (company_id, member_id, id),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX notifications_unread ON notifications (company_id, member_id) WHERE NOT read;
CREATE INDEX notifications_unread_requests ON notifications (target_id) WHERE NOT read AND kind LIKE '%Requested';
CREATE INDEX notifications_push_pending ON notifications (id) WHERE push_pending;

CREATE TABLE notification_settings (
    member_id        uuid PRIMARY KEY,
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    muted_categories jsonb NOT NULL,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX notification_settings_by_company ON notification_settings (company_id);

-- A token follows its session, so pushes stop at sign-out and move with a company switch.
CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX push_tokens_by_session ON push_tokens (session_id);
