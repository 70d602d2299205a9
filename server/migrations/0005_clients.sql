CREATE TABLE clients (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    -- Numbers the company's clients in order of creation, from 0 and without gaps.
    ordinal integer NOT NULL,
    name text NOT NULL,
    -- The company's own identifier, such as an account number. Imports match rows by it.
    code text,
    contact text,
    address_line text,
    -- NULL only for an imported client, since the server does no geocoding.
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lng double precision CHECK (lng BETWEEN -180 AND 180),
    -- What the client owed at the start of opening_balance_date; negative for a credit.
    opening_balance numeric(15, 2),
    opening_balance_date date,
    archived boolean NOT NULL DEFAULT false,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (company_id, ordinal),
    CONSTRAINT clients_unique_code UNIQUE (company_id, code),
    CONSTRAINT clients_complete_pin CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE INDEX clients_feed ON clients (company_id, version);
