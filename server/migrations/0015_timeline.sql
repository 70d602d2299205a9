-- One row for each time that a supervisor opened a user's timeline. Times are whole minutes.
CREATE TABLE timeline_views (
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    viewer_id uuid NOT NULL,
    -- The date of the timeline, not of the view.
    date date NOT NULL,
    opened_at timestamptz NOT NULL,
    last_fetched_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, viewer_id, date, opened_at),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, viewer_id) REFERENCES users (company_id, id)
);

CREATE INDEX timeline_views_by_user ON timeline_views (user_id, opened_at);

-- The totals of each day's track analysis, so that a report reads no location points.
CREATE TABLE track_summaries (
    work_day_id uuid PRIMARY KEY REFERENCES work_days,
    distance_m integer NOT NULL,
    coverage_ratio double precision NOT NULL,
    mocked_point_count integer NOT NULL,
    first_mocked_at timestamptz,
    -- The longest unscheduled stop; both are NULL without one.
    longest_stop_at timestamptz,
    longest_stop_duration_s integer,
    refreshed_at timestamptz NOT NULL
);

-- A change to a track adds a row in its own transaction. Duplicates are deliberate: with a unique
-- key, a refresh could consume the only row while a change that relies on it is uncommitted.
CREATE TABLE track_summary_queue (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    work_day_id uuid NOT NULL REFERENCES work_days
);

CREATE INDEX track_summary_queue_by_work_day ON track_summary_queue (work_day_id);

-- The trigger's argument names the column that holds the work day's id.
CREATE FUNCTION enqueue_track_summary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO track_summary_queue (work_day_id) VALUES ((to_jsonb(NEW) ->> TG_ARGV[0])::uuid);
    RETURN NULL;
END
$$;

CREATE TRIGGER enqueue_track_summary AFTER INSERT OR UPDATE ON work_days
    FOR EACH ROW EXECUTE FUNCTION enqueue_track_summary('id');

CREATE TRIGGER enqueue_track_summary AFTER INSERT OR UPDATE ON visits
    FOR EACH ROW EXECUTE FUNCTION enqueue_track_summary('work_day_id');

-- Uploaded points are too many for a trigger. Their insert enqueues the day only if it has ended.
CREATE TRIGGER enqueue_track_summary AFTER INSERT ON location_points
    FOR EACH ROW WHEN (NEW.device_id IS NULL) EXECUTE FUNCTION enqueue_track_summary('work_day_id');
