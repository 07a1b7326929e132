-- +goose Up
CREATE TABLE members (
    id                 uuid PRIMARY KEY,
    company_id         uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    auth_user_id       uuid REFERENCES users ON DELETE SET NULL,
    name               text NOT NULL,
    app_role           text NOT NULL CHECK (app_role IN ('owner', 'hr', 'employee')),
    mobile             text,
    email              text,
    language           text NOT NULL DEFAULT 'en',
    dob                date,
    hide_birthday      boolean NOT NULL DEFAULT false,
    gender             text NOT NULL DEFAULT 'unspecified',
    relative_name      text NOT NULL DEFAULT '',
    official_name      text NOT NULL DEFAULT '',
    notes              text NOT NULL DEFAULT '',
    department         text NOT NULL DEFAULT '',
    designation        text NOT NULL DEFAULT '',
    office_id          uuid NOT NULL,
    attendance_mode    text NOT NULL DEFAULT 'punch' CHECK (attendance_mode IN ('punch', 'manual')),
    location_policy    text NOT NULL DEFAULT 'assignedOffice',
    -- The date ranges in which the member could not punch: manual attendance and deactivation.
    untracked_periods  jsonb NOT NULL DEFAULT '[]',
    payment_mode       text NOT NULL DEFAULT 'bank',
    ifsc               text NOT NULL DEFAULT '',
    -- The next five columns are encrypted.
    bank_account       text NOT NULL DEFAULT '',
    upi_id             text NOT NULL DEFAULT '',
    pan                text NOT NULL DEFAULT '',
    uan                text NOT NULL DEFAULT '',
    esi_no             text NOT NULL DEFAULT '',
    not_in_eps         boolean NOT NULL DEFAULT false,
    old_tax_regime     boolean NOT NULL DEFAULT false,
    invite_status      text NOT NULL DEFAULT 'notSent',
    first_sign_in_date date,
    -- NULL unless the member is deactivated. It may be in the future.
    access_ends_at     timestamptz,
    version            integer NOT NULL DEFAULT 1,
    created_at         timestamptz NOT NULL,
    UNIQUE (company_id, id),
    -- The address comes first, so that these indexes also find a user's memberships.
    CONSTRAINT members_mobile_key UNIQUE (mobile, company_id),
    CONSTRAINT members_email_key UNIQUE (email, company_id),
    FOREIGN KEY (company_id, office_id) REFERENCES offices (company_id, id)
);

CREATE UNIQUE INDEX members_owner_key ON members (company_id) WHERE app_role = 'owner';
CREATE INDEX members_by_user ON members (auth_user_id) WHERE auth_user_id IS NOT NULL;
CREATE INDEX members_with_queued_invite ON members (id) WHERE invite_status = 'queued';

CREATE TABLE employment_periods (
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id  uuid NOT NULL,
    start_date date NOT NULL,
    -- The last working day. NULL while the period is open.
    end_date   date CHECK (end_date >= start_date),
    PRIMARY KEY (company_id, member_id, start_date),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE UNIQUE INDEX employment_periods_open_key ON employment_periods (member_id) WHERE end_date IS NULL;

-- A row applies until the next row of its member. The earliest row also applies to all earlier dates.
CREATE TABLE shift_assignments (
    company_id     uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id      uuid NOT NULL,
    effective_from date NOT NULL,
    shift_id       uuid NOT NULL,
    PRIMARY KEY (company_id, member_id, effective_from),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, shift_id) REFERENCES shifts (company_id, id)
);

-- Effective-dated like shift_assignments. Amounts are monthly, in paise.
CREATE TABLE salary_structures (
    id               uuid PRIMARY KEY,
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id        uuid NOT NULL,
    effective_from   date NOT NULL,
    basic            bigint NOT NULL CHECK (basic >= 0),
    hra              bigint NOT NULL CHECK (hra >= 0),
    special          bigint NOT NULL CHECK (special >= 0),
    other_allowances bigint NOT NULL CHECK (other_allowances >= 0),
    monthly_tds      bigint NOT NULL CHECK (monthly_tds >= 0),
    pf_opt_in        boolean NOT NULL,
    UNIQUE (company_id, member_id, effective_from),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);
