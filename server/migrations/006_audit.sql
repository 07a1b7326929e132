-- +goose Up
CREATE TABLE audit_entries (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    -- NULL for a scheduled job or an operator command.
    actor_id   uuid,
    action     text NOT NULL,
    target     uuid NOT NULL,
    -- The member whom the change concerns, if any.
    member_id  uuid,
    before     jsonb,
    after      jsonb,
    at         timestamptz NOT NULL,
    FOREIGN KEY (company_id, actor_id) REFERENCES members (company_id, id),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);

CREATE INDEX audit_entries_by_time ON audit_entries (company_id, at DESC, id DESC);
CREATE INDEX audit_entries_by_action ON audit_entries (company_id, action);
CREATE INDEX audit_entries_by_actor ON audit_entries (company_id, actor_id);
CREATE INDEX audit_entries_by_member ON audit_entries (company_id, member_id);
