-- +goose Up
CREATE TABLE companies (
    id                    uuid PRIMARY KEY,
    name                  text NOT NULL,
    state                 text NOT NULL,
    address               text NOT NULL DEFAULT '',
    -- Encrypted.
    pan                   text NOT NULL DEFAULT '',
    tan                   text NOT NULL DEFAULT '',
    payroll_day           smallint NOT NULL CHECK (payroll_day BETWEEN 1 AND 28),
    locale                text NOT NULL DEFAULT 'en',
    allow_unlocated_punch boolean NOT NULL DEFAULT false,
    leave_year            text NOT NULL DEFAULT 'calendar' CHECK (leave_year IN ('calendar', 'financial')),
    dismissed_setup_steps jsonb NOT NULL DEFAULT '[]',
    trial_ends_at         timestamptz NOT NULL,
    plan_ends_at          timestamptz,
    -- The past date ranges between an expiry and the next purchase.
    read_only_periods     jsonb NOT NULL DEFAULT '[]',
    version               integer NOT NULL DEFAULT 1,
    created_at            timestamptz NOT NULL
);

CREATE TABLE offices (
    id          uuid PRIMARY KEY,
    company_id  uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    name        text NOT NULL,
    lat         double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng         double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radius_m    smallint NOT NULL CHECK (radius_m BETWEEN 50 AND 500),
    -- A deleted office keeps its row, because earlier punches and former members refer to it.
    archived_at timestamptz,
    UNIQUE (company_id, id)
);

CREATE UNIQUE INDEX offices_name_key ON offices (company_id, lower(name)) WHERE archived_at IS NULL;
