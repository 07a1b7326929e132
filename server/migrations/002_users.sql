-- +goose Up
CREATE TABLE users (
    id         uuid PRIMARY KEY,
    -- Ten digits, or an e-mail address in lower case.
    address    text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

-- One row an address, so a new code replaces the old one.
CREATE TABLE sign_in_codes (
    address       text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_counters (
    key         text PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- A value under each key that has been used, with which start-up verifies the configured keys.
CREATE TABLE encryption_samples (
    key_id     text PRIMARY KEY,
    ciphertext text NOT NULL
);
