-- One row per user and weekday: the record that phones replicate.
CREATE TABLE visit_plans (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    -- ISO weekday: 1 is Monday.
    weekday smallint NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    -- The first date of the latest revision.
    effective_from date NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CONSTRAINT visit_plans_one_per_user_and_weekday UNIQUE (user_id, weekday),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);

CREATE INDEX visit_plans_feed ON visit_plans (company_id, version);

-- The clients of every revision. Only the latest revision's valid_dates has no upper bound.
CREATE TABLE visit_plan_entries (
    visit_plan_id uuid NOT NULL,
    valid_dates daterange NOT NULL CHECK (NOT isempty(valid_dates)),
    seq integer NOT NULL,
    company_id uuid NOT NULL,
    client_id uuid NOT NULL,
    PRIMARY KEY (visit_plan_id, valid_dates, client_id),
    FOREIGN KEY (company_id, visit_plan_id) REFERENCES visit_plans (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);

-- One row per client that a user was to visit on a date in [first_date, last_date]. Plan adherence is
-- the share of rows with is_visited. A date without a work day has rows only within employment, and
-- not on a holiday or during approved leave.
CREATE FUNCTION list_planned_visits(target_company_id uuid, user_ids uuid[], first_date date, last_date date)
RETURNS TABLE (user_id uuid, date date, seq integer, client_id uuid, is_visited boolean)
LANGUAGE sql STABLE
BEGIN ATOMIC
    WITH planned_dates AS MATERIALIZED (
        SELECT plans.id AS visit_plan_id, plans.user_id, dates.date,
               ARRAY(SELECT client_id FROM visits WHERE work_day_id = work_days.id) AS visited_ids
        FROM (SELECT first_date + generate_series(0, last_date - first_date) AS date) AS dates
        JOIN visit_plans AS plans ON plans.weekday = extract(isodow FROM dates.date)::smallint
        JOIN users ON users.id = plans.user_id
        LEFT JOIN work_days ON work_days.user_id = plans.user_id AND work_days.date = dates.date
        WHERE plans.company_id = target_company_id AND plans.user_id = ANY(user_ids)
          AND (work_days.id IS NOT NULL OR (
              dates.date BETWEEN users.joined_on AND coalesce(users.left_on, 'infinity')
              AND NOT EXISTS (
                  SELECT FROM jsonb_to_recordset(users.inactive_periods) AS ("fromDate" date, "toDate" date)
                  WHERE dates.date BETWEEN "fromDate" AND "toDate")
              AND NOT EXISTS (
                  SELECT FROM holidays
                  WHERE holidays.company_id = plans.company_id AND holidays.date = dates.date)
              AND NOT EXISTS (
                  SELECT FROM leave_requests AS requests
                  WHERE requests.user_id = plans.user_id AND requests.status = 'approved'
                    AND dates.date BETWEEN requests.from_date AND requests.to_date)))
    )
    SELECT user_id, date, seq, client_id, client_id = ANY(visited_ids)
    FROM planned_dates JOIN visit_plan_entries USING (visit_plan_id)
    WHERE valid_dates @> date AND valid_dates && daterange(first_date, last_date, '[]');
END;
