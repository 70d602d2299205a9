CREATE TABLE products (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    -- The company's own identifier, such as a SKU. Imports match rows by it.
    code text,
    unit text,
    price numeric(15, 4) NOT NULL CHECK (price >= 0),
    archived boolean NOT NULL DEFAULT false,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CONSTRAINT products_unique_code UNIQUE (company_id, code)
);

CREATE INDEX products_feed ON products (company_id, version);

-- An order made offline can arrive after a price change. It is compared with the price at its own time.
CREATE TABLE previous_prices (
    product_id uuid NOT NULL REFERENCES products,
    product_version bigint NOT NULL,
    price numeric(15, 4) NOT NULL,
    replaced_at timestamptz NOT NULL,
    PRIMARY KEY (product_id, product_version)
);

CREATE FUNCTION store_previous_price() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO previous_prices (product_id, product_version, price, replaced_at)
    VALUES (OLD.id, OLD.version, OLD.price, NEW.updated_at);
    RETURN NULL;
END
$$;

CREATE TRIGGER products_price_changed AFTER UPDATE ON products
    FOR EACH ROW WHEN (OLD.price <> NEW.price) EXECUTE FUNCTION store_previous_price();
