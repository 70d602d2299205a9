-- $1 company id, $2 supervised user ids, $3 first date of flags, $4 its first instant, $5 today,
-- $6 the caller's id, $7 whether they are an admin, $8 the longest unflagged stop in seconds.
-- Every branch selects the columns of the first.
WITH days AS (
    SELECT id, user_id, date, start_at, explanation, has_clock_skew, first_mocked_at,
           longest_stop_at, longest_stop_duration_s
    FROM work_days LEFT JOIN track_summaries ON work_day_id = id
    WHERE company_id = $1 AND user_id = ANY($2) AND date >= $3
)
SELECT 'awayFromClient' AS "kind!: _", user_id AS "user_id?", id AS "record_id?",
       client_id AS "client_id?", check_in_at AS "occurred_at!",
       coalesce(explanation, note) AS "explanation?",
       jsonb_build_object('distanceM', distance_m) AS "details!: _"
FROM visits
WHERE company_id = $1 AND user_id = ANY($2) AND date >= $3 AND away_from_client

UNION ALL
SELECT 'mockedLocation', user_id, id, NULL, first_mocked_at,
       coalesce(explanation, (SELECT min(explanation) FROM visits WHERE work_day_id = days.id AND mocked)),
       jsonb_build_object('date', date)
FROM days WHERE first_mocked_at IS NOT NULL

UNION ALL
SELECT 'clockSkew', user_id, id, NULL, start_at, explanation, jsonb_build_object('date', date)
FROM days WHERE has_clock_skew

UNION ALL
SELECT 'longStop', user_id, id, NULL, longest_stop_at, explanation,
       jsonb_build_object('date', date, 'durationS', longest_stop_duration_s)
FROM days WHERE longest_stop_duration_s > $8

UNION ALL
SELECT 'skippedDelivery', assignee_id, id, client_id, skipped_at, skip_reason, '{}'
FROM dispatch_stops AS stops JOIN dispatches ON id = dispatch_id
WHERE stops.company_id = $1 AND assignee_id = ANY($2) AND skipped_at >= $4

-- A supervisor needs no notice of their own void or correction.
UNION ALL
SELECT 'voidedPayment', user_id, id, client_id, voided_at, void_reason,
       jsonb_build_object('amount', amount)
FROM payments
WHERE company_id = $1 AND user_id = ANY($2) AND voided_at >= $4 AND voided_by_id <> $6

-- Only an ad-hoc order is a sale that the employee prices.
UNION ALL
SELECT 'lowPrice', user_id, id, client_id, ordered_at, note, jsonb_build_object('amount', amount)
FROM orders,
     LATERAL (SELECT sum(qty * (catalogue_price - unit_price)) AS amount
              FROM order_lines WHERE order_id = orders.id AND unit_price < catalogue_price) AS discounts
WHERE company_id = $1 AND user_id = ANY($2) AND date >= $3 AND has_discount IS NOT FALSE AND amount > 0
  AND type = 'adhoc' AND status IN ('submitted', 'acknowledged')

UNION ALL
SELECT 'orderAfterCancellation', user_id, id, client_id, ordered_at, submission_note, '{}'
FROM orders
WHERE company_id = $1 AND user_id = ANY($2) AND date >= $3
  AND submitted_after_cancellation AND status <> 'cancelled'

UNION ALL
SELECT 'taskAfterCancellation', assignee_id, id, NULL, coalesce(started_at, created_at), note,
       jsonb_build_object('taskTitle', title)
FROM tasks
WHERE company_id = $1 AND assignee_id = ANY($2) AND date >= $3
  AND worked_after_cancellation AND status <> 'cancelled'

UNION ALL
SELECT 'dispatchAfterCancellation', assignee_id, id, NULL, coalesce(started_at, created_at), NULL, '{}'
FROM dispatches
WHERE company_id = $1 AND assignee_id = ANY($2) AND updated_at >= $4
  AND worked_after_cancellation AND status <> 'cancelled'

UNION ALL
SELECT 'overdueTask', assignee_id, id, NULL, created_at, NULL,
       jsonb_build_object('taskTitle', title, 'date', due_date)
FROM tasks
WHERE company_id = $1 AND assignee_id = ANY($2) AND due_date < $5 AND status IN ('todo', 'inProgress')

UNION ALL
SELECT 'pendingLeave', user_id, id, NULL, created_at, reason,
       jsonb_build_object('date', from_date, 'toDate', to_date)
FROM leave_requests
WHERE company_id = $1 AND user_id = ANY($2) AND user_id <> $6 AND status = 'pending'

UNION ALL
SELECT 'unacknowledgedOrders', NULL, NULL, NULL, min(ordered_at), NULL,
       jsonb_build_object('orderCount', count(*))
FROM orders
WHERE company_id = $1 AND user_id = ANY($2) AND status = 'submitted'
HAVING count(*) > 0

UNION ALL
SELECT 'deletionRequest', user_id, id, NULL, requested_at, NULL, '{}'
FROM deletion_requests
WHERE company_id = $1 AND $7 AND status = 'open'
