CREATE TYPE dispatch_status AS ENUM ('planned', 'inProgress', 'completed', 'cancelled');
CREATE TYPE stop_state AS ENUM ('pending', 'arrived', 'delivered', 'skipped');

CREATE TABLE dispatches (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    created_by_id uuid NOT NULL,
    -- The planned date. Stops can be marked on other dates too.
    date date NOT NULL,
    note text,
    status dispatch_status NOT NULL DEFAULT 'planned',
    created_at timestamptz NOT NULL,
    started_at timestamptz,
    completed_at timestamptz,
    cancelled_at timestamptz,
    cancelled_by_id uuid,
    cancel_reason text,
    worked_after_cancellation boolean NOT NULL DEFAULT false,
    -- A change to a stop gives its dispatch a new version.
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CONSTRAINT dispatches_completion_matches_status
        CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
    CONSTRAINT dispatches_cancellation_matches_status
        CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL)),
    FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, created_by_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, cancelled_by_id) REFERENCES users (company_id, id)
);

CREATE INDEX dispatches_feed_by_company ON dispatches (company_id, version);
CREATE INDEX dispatches_feed_by_assignee ON dispatches (assignee_id, version);
CREATE INDEX dispatches_by_company ON dispatches (company_id, date, id);
CREATE INDEX dispatches_by_assignee ON dispatches (assignee_id, date, id);

CREATE TABLE dispatch_stops (
    dispatch_id uuid NOT NULL,
    seq integer NOT NULL CHECK (seq >= 1),
    company_id uuid NOT NULL,
    client_id uuid NOT NULL,
    state stop_state NOT NULL DEFAULT 'pending',
    arrived_at timestamptz,
    delivered_at timestamptz,
    skipped_at timestamptz,
    skip_reason text,
    -- The first on-duty position among the stop's marks, and that mark's time. Erasure, or an end
    -- of duty before located_at, resets these five columns.
    lat double precision,
    lng double precision,
    located_at timestamptz,
    mocked boolean NOT NULL DEFAULT false,
    -- To the pin that the client had then; NULL if it had none.
    distance_m integer,
    PRIMARY KEY (dispatch_id, seq),
    CONSTRAINT dispatch_stops_delivery_matches_state
        CHECK ((state = 'delivered') = (delivered_at IS NOT NULL)),
    CONSTRAINT dispatch_stops_skip_matches_state
        CHECK ((state = 'skipped') = (skipped_at IS NOT NULL AND skip_reason IS NOT NULL)),
    CONSTRAINT dispatch_stops_complete_position CHECK (num_nulls(lat, lng, located_at) IN (0, 3)),
    FOREIGN KEY (company_id, dispatch_id) REFERENCES dispatches (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);

CREATE INDEX dispatch_stops_by_client ON dispatch_stops (client_id);
CREATE INDEX dispatch_stops_located ON dispatch_stops (company_id, located_at)
    WHERE located_at IS NOT NULL;
CREATE INDEX dispatch_stops_skipped ON dispatch_stops (company_id, skipped_at)
    WHERE skipped_at IS NOT NULL;
