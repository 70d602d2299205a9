CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    currency text NOT NULL,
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
    active boolean NOT NULL,
    -- NULL until the invitation is accepted.
    joined_on date,
    left_on date,
    attendance_required boolean NOT NULL,
    erased_at timestamptz,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, manager_id) REFERENCES users (company_id, id)
);

CREATE INDEX users_feed ON users (company_id, version);
CREATE INDEX users_by_manager ON users (manager_id);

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
