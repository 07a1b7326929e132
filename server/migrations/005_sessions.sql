-- +goose Up
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The selected membership, if any.
    member_id  uuid REFERENCES members ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_member ON sessions (member_id);

CREATE TABLE refresh_tokens (
    id          uuid PRIMARY KEY,
    session_id  uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- One more than the generation of the token that was exchanged for this one.
    generation  integer NOT NULL,
    secret_hash text NOT NULL
);

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
