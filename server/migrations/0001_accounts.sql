CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    currency text NOT NULL,
    -- Set by the first order or payment.
    currency_locked boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- The highest version of any row of this company. Writers lock this row, so versions commit in order.
    last_version bigint NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE work_schedules (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    work_start time NOT NULL,
    work_end time NOT NULL,
    time_zone text NOT NULL,
    -- ISO weekdays: 1 is Monday.
    working_days smallint[] NOT NULL CHECK (working_days <@ '{1,2,3,4,5,6,7}'),
    effective_from timestamptz NOT NULL,
    -- NULL for the company's first schedule.
    created_by_id uuid,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id)
);

CREATE INDEX work_schedules_feed ON work_schedules (company_id, version);

CREATE TYPE user_role AS ENUM ('employee', 'manager', 'admin');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    -- NULL after erasure.
    email text,
    name text NOT NULL,
    role user_role NOT NULL,
    manager_id uuid,
    -- NULL for the company's creator.
    invited_by_id uuid,
    active boolean NOT NULL,
    -- NULL until the invitation is accepted.
    joined_on date,
    left_on date,
    -- One {fromDate, toDate} per reactivation: the dates after the left_on that it cleared.
    inactive_periods jsonb NOT NULL DEFAULT '[]',
    attendance_required boolean NOT NULL,
    erased_at timestamptz,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CONSTRAINT users_one_per_email_and_company UNIQUE (email, company_id),
    CONSTRAINT users_left_after_joining CHECK (left_on >= joined_on),
    FOREIGN KEY (company_id, manager_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, invited_by_id) REFERENCES users (company_id, id)
);

CREATE UNIQUE INDEX users_one_membership_per_email ON users (email) WHERE active AND joined_on IS NOT NULL;
CREATE INDEX users_feed ON users (company_id, version);
CREATE INDEX users_by_manager ON users (manager_id);

ALTER TABLE work_schedules ADD FOREIGN KEY (company_id, created_by_id) REFERENCES users (company_id, id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    secret_hash text NOT NULL,
    -- NULL after erasure.
    email text,
    -- NULL until the session's owner creates a company or accepts an invitation.
    user_id uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    -- A revoked session is kept, so that its token can be told why it is refused.
    revoked_at timestamptz
);

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_without_user ON sessions (email) WHERE user_id IS NULL;

-- The latest code of each address; requesting another replaces it.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- One row per request that counts against a sliding-window limit.
CREATE TABLE rate_limit_entries (
    id uuid PRIMARY KEY,
    limit_name text NOT NULL,
    -- An email address or an IP address.
    subject text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX rate_limit_entries_by_subject ON rate_limit_entries (subject, limit_name, expires_at);

CREATE TYPE language_code AS ENUM ('en', 'es');

-- Invitation mails that the SMTP server has not accepted yet.
CREATE TABLE invitation_mails (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    language language_code NOT NULL,
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX invitation_mails_due ON invitation_mails (next_attempt_at);

-- NULL user_ids match everyone. The planner inlines this function. ANY can't read an index in
-- order, so a single id is compared directly.
CREATE FUNCTION matches_user_filter(user_id uuid, user_ids uuid[]) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN user_ids IS NULL THEN true
    WHEN cardinality(user_ids) = 1 THEN user_id = user_ids[1]
    ELSE user_id = ANY(user_ids)
END;
