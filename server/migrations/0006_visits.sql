CREATE TYPE visit_status AS ENUM ('open', 'closed');

CREATE TABLE visits (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    client_id uuid NOT NULL,
    work_day_id uuid NOT NULL,
    -- The work day's date, which differs from the check-in's after midnight in an overnight shift.
    date date NOT NULL,
    check_in_at timestamptz NOT NULL,
    -- The coordinates and the selfie are NULL after erasure.
    check_in_lat double precision,
    check_in_lng double precision,
    check_in_selfie_id uuid UNIQUE,
    accuracy_m double precision NOT NULL,
    mocked boolean NOT NULL,
    -- From the check-in position to the pin that the client had then; NULL if it had none.
    distance_m integer,
    away_from_client boolean NOT NULL,
    note text,
    check_out_at timestamptz,
    check_out_lat double precision,
    check_out_lng double precision,
    outcome_note text,
    status visit_status NOT NULL,
    -- When true, check_out_at is only an upper bound and the duration is unknown.
    auto_closed boolean NOT NULL,
    explanation text,
    explained_at timestamptz,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT visits_check_out_matches_status CHECK ((status = 'open') = (check_out_at IS NULL)),
    CONSTRAINT visits_check_out_follows_check_in CHECK (check_out_at >= check_in_at),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id),
    FOREIGN KEY (company_id, work_day_id) REFERENCES work_days (company_id, id),
    FOREIGN KEY (company_id, check_in_selfie_id) REFERENCES photos (company_id, id)
        ON DELETE SET NULL (check_in_selfie_id)
);

CREATE UNIQUE INDEX visits_one_open_per_user ON visits (user_id) WHERE status = 'open';
CREATE INDEX visits_feed ON visits (user_id, version);
CREATE INDEX visits_by_work_day ON visits (work_day_id) INCLUDE (client_id);
CREATE INDEX visits_by_date ON visits (company_id, date);
CREATE INDEX visits_by_company ON visits (company_id, check_in_at, id);
CREATE INDEX visits_by_user ON visits (user_id, check_in_at, id);
CREATE INDEX visits_by_client ON visits (client_id, check_in_at, id);
