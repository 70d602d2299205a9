CREATE TYPE order_type AS ENUM ('adhoc', 'allocation', 'breakage', 'closing');
CREATE TYPE order_status AS ENUM ('draft', 'assigned', 'submitted', 'acknowledged', 'cancelled');

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_by_id uuid NOT NULL,
    client_id uuid NOT NULL,
    type order_type NOT NULL,
    status order_status NOT NULL,
    total numeric(15, 2) NOT NULL CHECK (total >= 0),
    -- What the order adds to net sales and to its client's balance.
    net_amount numeric(15, 2) NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN status NOT IN ('submitted', 'acknowledged') OR type = 'closing' THEN 0
            WHEN type = 'breakage' THEN -total
            ELSE total
        END
    ) STORED,
    note text,
    -- An allocation's lines as assigned. order_lines has them as submitted.
    assigned_items jsonb,
    submission_note text,
    created_at timestamptz NOT NULL,
    submitted_at timestamptz,
    ordered_at timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(submitted_at, created_at)) STORED,
    -- The company date of ordered_at.
    date date NOT NULL,
    submitted_after_cancellation boolean NOT NULL DEFAULT false,
    acknowledged_at timestamptz,
    acknowledged_by_id uuid,
    cancelled_at timestamptz,
    cancelled_by_id uuid,
    cancel_reason text,
    -- The version that the submission gave this row.
    posted_version bigint,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CONSTRAINT orders_assigned_items_match_type CHECK ((type = 'allocation') = (assigned_items IS NOT NULL)),
    CONSTRAINT orders_breakage_has_note CHECK (type <> 'breakage' OR submitted_at IS NULL OR note IS NOT NULL),
    CONSTRAINT orders_cancellation_matches_status CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL)),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, created_by_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, acknowledged_by_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, cancelled_by_id) REFERENCES users (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);

CREATE INDEX orders_feed ON orders (user_id, version);
CREATE INDEX orders_allocation_feed ON orders (company_id, version) WHERE type = 'allocation';
CREATE INDEX orders_by_date ON orders (company_id, date);
CREATE INDEX orders_by_company ON orders (company_id, ordered_at, id);
CREATE INDEX orders_by_status ON orders (company_id, status, ordered_at, id);
CREATE INDEX orders_by_type ON orders (company_id, type, ordered_at, id);
-- The included columns let a report match visits to sales from the index alone.
CREATE INDEX orders_by_user ON orders (user_id, ordered_at, id) INCLUDE (client_id, net_amount);
CREATE INDEX orders_by_client ON orders (client_id, ordered_at, id);

CREATE TABLE order_lines (
    order_id uuid NOT NULL,
    line_number integer NOT NULL,
    company_id uuid NOT NULL,
    -- NULL for a line typed as free text.
    product_id uuid,
    -- The product's name when the line was added.
    product text NOT NULL,
    qty integer NOT NULL CHECK (qty >= 1),
    unit_price numeric(15, 4) NOT NULL CHECK (unit_price >= 0),
    -- The product's price at the order's time; NULL without a product.
    catalogue_price numeric(15, 4),
    PRIMARY KEY (order_id, line_number),
    FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);
