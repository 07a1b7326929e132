-- +goose Up
-- btree_gist lets the exclusion constraint below compare UUIDs.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE leave_types (
    id                            uuid PRIMARY KEY,
    company_id                    uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    name                          text NOT NULL,
    paid                          boolean NOT NULL,
    unlimited                     boolean NOT NULL,
    annual_quota_half_days        integer NOT NULL CHECK (annual_quota_half_days >= 0),
    accrual                       text NOT NULL CHECK (accrual IN ('yearly', 'monthly')),
    prorate_for_joiners           boolean NOT NULL,
    carry_forward_limit_half_days integer NOT NULL CHECK (carry_forward_limit_half_days >= 0),
    past_policies                 jsonb,
    archived                      boolean NOT NULL,
    created_at                    timestamptz NOT NULL,
    UNIQUE (company_id, id)
);

CREATE UNIQUE INDEX leave_types_unique_name ON leave_types (company_id, lower(name)) WHERE NOT archived;

CREATE TABLE leave_requests (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id  uuid NOT NULL,
    type_id    uuid NOT NULL,
    from_date  date NOT NULL,
    to_date    date NOT NULL CHECK (to_date >= from_date),
    half_day   boolean NOT NULL CHECK (NOT half_day OR from_date = to_date),
    reason     text NOT NULL,
    status     text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by uuid,
    comment    text,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, type_id) REFERENCES leave_types (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, decided_by) REFERENCES members (company_id, id),
    CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist (member_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
        WHERE (status IN ('pending', 'approved'))
);

CREATE INDEX leave_requests_by_member ON leave_requests (company_id, member_id, from_date DESC);
CREATE INDEX leave_requests_by_status ON leave_requests (company_id, status, to_date);
CREATE INDEX leave_requests_by_decider ON leave_requests (company_id, decided_by);

CREATE TABLE leave_adjustments (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id  uuid NOT NULL,
    type_id    uuid NOT NULL,
    year       integer NOT NULL,
    -- The latest opening balance of a year replaces the earlier ones.
    kind       text NOT NULL CHECK (kind IN ('opening', 'adjustment')),
    half_days  integer NOT NULL,
    reason     text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, type_id) REFERENCES leave_types (company_id, id) ON DELETE CASCADE
);

CREATE INDEX leave_adjustments_by_member ON leave_adjustments (company_id, member_id);
