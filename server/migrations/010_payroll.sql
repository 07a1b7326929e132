-- +goose Up
CREATE TABLE payroll_settings (
    company_id               uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    effective_month          date NOT NULL,
    rule_set                 text NOT NULL CHECK (rule_set IN ('basicPay', 'labourCode')),
    pf_registered            boolean NOT NULL,
    esi_registered           boolean NOT NULL,
    professional_tax_enabled boolean NOT NULL,
    half_day_is_half_pay     boolean NOT NULL,
    special_is_excluded      boolean NOT NULL,
    -- Rates are basis points and amounts are paise.
    pf_rate                  integer NOT NULL,
    pf_wage_cap              bigint NOT NULL,
    esi_employee_rate        integer NOT NULL,
    esi_employer_rate        integer NOT NULL,
    esi_limit                bigint NOT NULL,
    -- NULL when the state's slabs apply.
    professional_tax_slabs   jsonb,
    PRIMARY KEY (company_id, effective_month)
);

CREATE TABLE payroll_runs (
    id           uuid PRIMARY KEY,
    company_id   uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    month        date NOT NULL,
    status       text NOT NULL CHECK (status IN ('draft', 'finalised')),
    employer     jsonb NOT NULL,
    totals       jsonb NOT NULL,
    created_at   timestamptz NOT NULL,
    finalised_at timestamptz,
    UNIQUE (company_id, id),
    CONSTRAINT payroll_runs_one_per_month UNIQUE (company_id, month),
    CHECK ((status = 'finalised') = (finalised_at IS NOT NULL))
);

-- What HR entered for a member in a run. It outlives regeneration, and can exist without a slip.
CREATE TABLE payroll_edits (
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    run_id     uuid NOT NULL,
    member_id  uuid NOT NULL,
    edits      jsonb NOT NULL,
    PRIMARY KEY (run_id, member_id),
    FOREIGN KEY (company_id, run_id) REFERENCES payroll_runs (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX payroll_edits_by_member ON payroll_edits (company_id, member_id);

CREATE TABLE payslips (
    id               uuid PRIMARY KEY,
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    run_id           uuid NOT NULL,
    member_id        uuid NOT NULL,
    month            date NOT NULL,
    employee         jsonb NOT NULL,
    pay              jsonb NOT NULL,
    paid_on          date,
    -- Generated for sorting and sums, so they cannot disagree with the snapshot.
    name             text GENERATED ALWAYS AS (employee ->> 'name') STORED,
    gross            bigint GENERATED ALWAYS AS ((pay -> 'gross')::bigint) STORED,
    arrears          bigint GENERATED ALWAYS AS ((pay -> 'arrears')::bigint) STORED,
    pf_wages         bigint GENERATED ALWAYS AS (coalesce((pay -> 'pf' -> 'wages')::bigint, 0)) STORED,
    pf_employee      bigint GENERATED ALWAYS AS (coalesce((pay -> 'pf' -> 'employee')::bigint, 0)) STORED,
    eps              bigint GENERATED ALWAYS AS (coalesce((pay -> 'pf' -> 'eps')::bigint, 0)) STORED,
    employer_epf     bigint GENERATED ALWAYS AS (coalesce((pay -> 'pf' -> 'employerEpf')::bigint, 0)) STORED,
    edli             bigint GENERATED ALWAYS AS (coalesce((pay -> 'pf' -> 'edli')::bigint, 0)) STORED,
    esi_employee     bigint GENERATED ALWAYS AS (coalesce((pay -> 'esi' -> 'employee')::bigint, 0)) STORED,
    esi_employer     bigint GENERATED ALWAYS AS (coalesce((pay -> 'esi' -> 'employer')::bigint, 0)) STORED,
    professional_tax bigint GENERATED ALWAYS AS ((pay -> 'professionalTax')::bigint) STORED,
    tds              bigint GENERATED ALWAYS AS ((pay -> 'tds')::bigint) STORED,
    deductions       bigint GENERATED ALWAYS AS ((pay -> 'deductions')::bigint) STORED,
    net              bigint GENERATED ALWAYS AS ((pay -> 'net')::bigint) STORED,
    UNIQUE (run_id, member_id),
    FOREIGN KEY (company_id, run_id) REFERENCES payroll_runs (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX payslips_by_member ON payslips (company_id, member_id, month);

CREATE TABLE advances (
    id             uuid PRIMARY KEY,
    company_id     uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id      uuid NOT NULL,
    amount         bigint NOT NULL CHECK (amount > 0),
    instalment     bigint NOT NULL CHECK (instalment > 0),
    -- The sum of this advance's lines on finalised slips.
    recovered      bigint NOT NULL CHECK (recovered BETWEEN 0 AND amount),
    given_on       date NOT NULL,
    first_month    date NOT NULL,
    skipped_months jsonb NOT NULL,
    note           text NOT NULL,
    -- Set when the rest was repaid outside payroll or written off.
    closed_on      date,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX advances_by_member ON advances (company_id, member_id);

-- Pay and TDS of a financial year from before a member's first slip.
CREATE TABLE opening_figures (
    company_id     uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    member_id      uuid NOT NULL,
    -- The calendar year in which the financial year starts.
    financial_year integer NOT NULL,
    pay            bigint NOT NULL,
    tds            bigint NOT NULL,
    PRIMARY KEY (company_id, financial_year, member_id),
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

-- Both triggers let a company's deletion cascade: by then its row in companies is gone.

-- +goose StatementBegin
CREATE FUNCTION protect_finalised_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM companies WHERE id = OLD.company_id) THEN
        RAISE EXCEPTION 'payroll run % is finalised', OLD.id USING ERRCODE = 'integrity_constraint_violation';
    END IF;
    RETURN OLD;
END $$;
-- +goose StatementEnd

CREATE TRIGGER protect_finalised_run BEFORE UPDATE OR DELETE ON payroll_runs
    FOR EACH ROW WHEN (OLD.status = 'finalised') EXECUTE FUNCTION protect_finalised_run();

-- +goose StatementBegin
CREATE FUNCTION protect_finalised_payslip() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM payroll_runs JOIN companies ON companies.id = payroll_runs.company_id
        WHERE payroll_runs.id IN (OLD.run_id, NEW.run_id) AND payroll_runs.status = 'finalised'
    ) THEN
        RAISE EXCEPTION 'payslip % belongs to a finalised run', coalesce(OLD.id, NEW.id)
            USING ERRCODE = 'integrity_constraint_violation';
    END IF;
    RETURN coalesce(NEW, OLD);
END $$;
-- +goose StatementEnd

-- paid_on is the one column that may change after finalising.
CREATE TRIGGER protect_finalised_payslip
    BEFORE INSERT OR DELETE OR UPDATE OF id, company_id, run_id, member_id, month, employee, pay ON payslips
    FOR EACH ROW EXECUTE FUNCTION protect_finalised_payslip();
