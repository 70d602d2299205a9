CREATE TYPE deletion_request_status AS ENUM ('open', 'done');

CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    requested_at timestamptz NOT NULL,
    status deletion_request_status NOT NULL,
    completed_at timestamptz,
    completed_by_id uuid,
    -- Set by the job that removes the user's photo files after completion.
    files_removed boolean NOT NULL DEFAULT false,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT deletion_requests_one_per_user UNIQUE (user_id),
    CONSTRAINT deletion_requests_completion_matches_status CHECK ((status = 'open') = (completed_at IS NULL)),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, completed_by_id) REFERENCES users (company_id, id)
);

CREATE INDEX deletion_requests_feed ON deletion_requests (company_id, version);
