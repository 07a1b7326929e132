-- +goose Up
CREATE TABLE plan_purchases (
    id               uuid PRIMARY KEY,
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    plan_id          text NOT NULL,
    source           text NOT NULL CHECK (source IN ('appStore', 'googlePlay', 'operator')),
    -- NULL for an operator's grant.
    transaction_hash text UNIQUE,
    ends_at          timestamptz NOT NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX plan_purchases_by_company ON plan_purchases (company_id);

-- Binds a store subscription to one company. The hash outlives the company, so that the receipt cannot be used again.
CREATE TABLE receipt_claims (
    subscription_hash text PRIMARY KEY,
    company_id        uuid REFERENCES companies ON DELETE SET NULL
);
CREATE INDEX receipt_claims_by_company ON receipt_claims (company_id);
