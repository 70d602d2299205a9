CREATE TYPE work_day_status AS ENUM ('onDuty', 'ended', 'autoEnded');

CREATE TABLE work_days (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    date date NOT NULL,
    work_schedule_id uuid NOT NULL,
    tracking_device_id text NOT NULL,
    -- Points that other devices recorded after this instant are dropped.
    tracking_transferred_at timestamptz,
    start_at timestamptz NOT NULL,
    -- NULL after erasure.
    start_lat double precision,
    start_lng double precision,
    start_selfie_id uuid,
    end_at timestamptz,
    end_lat double precision,
    end_lng double precision,
    auto_end_at timestamptz NOT NULL,
    status work_day_status NOT NULL,
    has_clock_skew boolean NOT NULL DEFAULT false,
    explanation text,
    explained_at timestamptz,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CONSTRAINT work_days_one_per_user_and_date UNIQUE (user_id, date),
    CONSTRAINT work_days_end_matches_status CHECK ((status = 'onDuty') = (end_at IS NULL)),
    CONSTRAINT work_days_end_within_bounds CHECK (end_at BETWEEN start_at AND auto_end_at),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, work_schedule_id) REFERENCES work_schedules (company_id, id)
);

CREATE INDEX work_days_feed ON work_days (user_id, version);
CREATE INDEX work_days_by_date ON work_days (company_id, date);
CREATE INDEX work_days_on_duty ON work_days (user_id) WHERE status = 'onDuty';

CREATE TYPE point_source AS ENUM ('interval', 'event');

-- The highest-volume table: its user and company are the work day's, which saves two foreign key
-- checks per insert.
CREATE TABLE location_points (
    id uuid PRIMARY KEY,
    work_day_id uuid NOT NULL REFERENCES work_days,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    recorded_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    source point_source NOT NULL,
    mocked boolean NOT NULL,
    -- NULL for a point that the server derives from a command.
    device_id text
);

-- The latest position is ordered by the earlier of the two times, so that a future-dated point
-- does not outrank the points that arrive after it.
CREATE INDEX location_points_latest
    ON location_points (work_day_id, least(recorded_at, received_at), recorded_at);

CREATE TYPE interruption_cause AS ENUM ('locationOff', 'permissionRevoked', 'appStopped', 'noSignal');

-- A known cause of the gap in the track that contains occurred_at.
CREATE TABLE tracking_interruptions (
    work_day_id uuid NOT NULL REFERENCES work_days,
    occurred_at timestamptz NOT NULL,
    cause interruption_cause NOT NULL,
    PRIMARY KEY (work_day_id, occurred_at, cause)
);
