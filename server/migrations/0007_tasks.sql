CREATE TYPE task_status AS ENUM ('todo', 'inProgress', 'done', 'cancelled');

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    assignee_id uuid NOT NULL,
    created_by_id uuid NOT NULL,
    title text NOT NULL,
    details text,
    due_date date,
    status task_status NOT NULL DEFAULT 'todo',
    -- The event time of the latest command, and its company date.
    status_changed_at timestamptz NOT NULL,
    date date NOT NULL,
    created_at timestamptz NOT NULL,
    started_at timestamptz,
    ended_at timestamptz,
    note text,
    cancelled_at timestamptz,
    cancelled_by_id uuid,
    cancel_reason text,
    worked_after_cancellation boolean NOT NULL DEFAULT false,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT tasks_end_follows_start
        CHECK (ended_at IS NULL OR (started_at IS NOT NULL AND ended_at >= started_at)),
    CONSTRAINT tasks_end_matches_status CHECK ((status = 'done') = (ended_at IS NOT NULL)),
    CONSTRAINT tasks_cancellation_matches_status
        CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL)),
    FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, created_by_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, cancelled_by_id) REFERENCES users (company_id, id)
);

CREATE INDEX tasks_feed_by_company ON tasks (company_id, version);
CREATE INDEX tasks_feed_by_assignee ON tasks (assignee_id, version);
CREATE INDEX tasks_by_company ON tasks (company_id, status_changed_at, id);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, status_changed_at, id);
CREATE INDEX tasks_by_start ON tasks (assignee_id, started_at);
CREATE INDEX tasks_by_end ON tasks (assignee_id, ended_at);
