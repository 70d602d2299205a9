-- Each lets a query about current records skip those of the past.
CREATE INDEX leave_requests_by_end ON leave_requests (company_id, to_date);
CREATE INDEX leave_requests_pending ON leave_requests (company_id) WHERE status = 'pending';
CREATE INDEX dispatches_by_completion ON dispatches (assignee_id, coalesce(completed_at, 'infinity'))
    WHERE started_at IS NOT NULL;
