-- Attention items are derived on read. Only their dismissals are stored.
CREATE TABLE attention_dismissals (
    company_id uuid NOT NULL,
    -- The user whom the item is about.
    user_id uuid NOT NULL,
    item_id uuid NOT NULL,
    dismissed_by_id uuid NOT NULL,
    dismissed_at timestamptz NOT NULL,
    PRIMARY KEY (item_id, user_id),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, dismissed_by_id) REFERENCES users (company_id, id)
);

-- Each index holds only the few rows that need attention, so the list reads no others.
CREATE INDEX visits_away_from_client ON visits (company_id, date) WHERE away_from_client;
CREATE INDEX payments_voided ON payments (company_id, voided_at) WHERE voided_at IS NOT NULL;
CREATE INDEX order_lines_below_catalogue ON order_lines (company_id, order_id)
    INCLUDE (qty, unit_price, catalogue_price) WHERE unit_price < catalogue_price;
CREATE INDEX orders_unacknowledged ON orders (company_id, user_id) WHERE status = 'submitted';
CREATE INDEX orders_after_cancellation ON orders (company_id, date) WHERE submitted_after_cancellation;
CREATE INDEX tasks_after_cancellation ON tasks (company_id, date) WHERE worked_after_cancellation;
CREATE INDEX dispatches_after_cancellation ON dispatches (company_id, updated_at)
    WHERE worked_after_cancellation;
CREATE INDEX tasks_open ON tasks (company_id, due_date) WHERE status IN ('todo', 'inProgress');

-- Lets a report read the orders that count from the index alone.
CREATE INDEX orders_counted ON orders (company_id, user_id, date, type)
    INCLUDE (id, client_id, ordered_at, total, net_amount)
    WHERE status IN ('submitted', 'acknowledged');
