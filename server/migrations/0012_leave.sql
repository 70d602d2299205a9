-- Lets an exclusion constraint compare uuids. It is a trusted extension, so the database's owner
-- can create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE holidays (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    date date NOT NULL,
    name text NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT holidays_one_per_date UNIQUE (company_id, date)
);

CREATE INDEX holidays_feed ON holidays (company_id, version);

CREATE TYPE leave_type AS ENUM ('casual', 'sick', 'other');
CREATE TYPE leave_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled');

CREATE TABLE leave_requests (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    leave_type leave_type NOT NULL,
    -- Both dates are inclusive.
    from_date date NOT NULL,
    to_date date NOT NULL,
    reason text NOT NULL,
    status leave_status NOT NULL DEFAULT 'pending',
    created_at timestamptz NOT NULL,
    -- A cancelled request keeps its approval, if it had one.
    decided_at timestamptz,
    decided_by uuid,
    reject_reason text,
    cancelled_at timestamptz,
    cancelled_by_id uuid,
    cancel_reason text,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT leave_requests_dates_ordered CHECK (to_date >= from_date),
    CONSTRAINT leave_requests_rejection_has_reason
        CHECK ((status = 'rejected') = (reject_reason IS NOT NULL)),
    CONSTRAINT leave_requests_cancellation_matches_status
        CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL)),
    CONSTRAINT leave_requests_no_overlap
        EXCLUDE USING gist (user_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
        WHERE (status IN ('pending', 'approved')),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, decided_by) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, cancelled_by_id) REFERENCES users (company_id, id)
);

CREATE INDEX leave_requests_feed_by_company ON leave_requests (company_id, version);
CREATE INDEX leave_requests_feed_by_user ON leave_requests (user_id, version);
CREATE INDEX leave_requests_by_company ON leave_requests (company_id, from_date, id);
