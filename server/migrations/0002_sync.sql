-- The result of each processed sync item, so that a repeated item gets the same answer.
CREATE TABLE sync_results (
    user_id uuid NOT NULL REFERENCES users,
    item_id uuid NOT NULL,
    -- The JSON error of a rejected item; NULL for an applied one. jsonb would refuse a quoted NUL.
    error text,
    processed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, item_id)
);

-- Tombstones: the change feed reports each as a change whose record is null.
CREATE TABLE deleted_records (
    company_id uuid NOT NULL REFERENCES companies,
    version bigint NOT NULL,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    PRIMARY KEY (company_id, version)
);
