-- +goose Up
CREATE TABLE shifts (
    id          uuid PRIMARY KEY,
    company_id  uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    name        text NOT NULL,
    -- A deleted shift keeps its row, because earlier days are evaluated with it.
    archived_at timestamptz,
    UNIQUE (company_id, id)
);

CREATE UNIQUE INDEX shifts_name_key ON shifts (company_id, lower(name)) WHERE archived_at IS NULL;

-- A row applies until the next row of its shift. The earliest row also applies to all earlier dates.
CREATE TABLE shift_terms (
    company_id     uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    shift_id       uuid NOT NULL,
    effective_from date NOT NULL,
    -- Minutes after midnight. An end before the start is on the next date.
    start_minute   smallint NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute     smallint NOT NULL CHECK (end_minute BETWEEN 0 AND 1439),
    grace_min      smallint NOT NULL CHECK (grace_min BETWEEN 0 AND 60),
    week_offs      jsonb NOT NULL,
    PRIMARY KEY (company_id, shift_id, effective_from),
    FOREIGN KEY (company_id, shift_id) REFERENCES shifts (company_id, id) ON DELETE CASCADE,
    CHECK ((end_minute - start_minute + 1440) % 1440 BETWEEN 1 AND 960)
);

CREATE TABLE holidays (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    date       date NOT NULL,
    name       text NOT NULL,
    CONSTRAINT holidays_date_key UNIQUE (company_id, date)
);
