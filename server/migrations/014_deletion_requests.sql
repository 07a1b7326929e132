-- +goose Up
CREATE TABLE deletion_requests (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id  uuid NOT NULL,
    reason     text NOT NULL,
    status     text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    comment    text NOT NULL,
    created_at timestamptz NOT NULL,
    closed_at  timestamptz,
    CHECK ((status = 'pending') = (closed_at IS NULL)),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX deletion_requests_one_pending ON deletion_requests (company_id, member_id) WHERE status = 'pending';
CREATE INDEX deletion_requests_by_member ON deletion_requests (company_id, member_id);
