-- A new client's ledger holds only its opening balance, so an import need not sum it per row.
CREATE FUNCTION insert_opening_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO client_balances (client_id, company_id, balance, version)
    SELECT id, company_id, opening_balance, version FROM new_clients WHERE opening_balance <> 0;
    RETURN NULL;
END
$$;

DROP TRIGGER refresh_balance_after_insert ON clients;

CREATE TRIGGER insert_opening_balances AFTER INSERT ON clients
    REFERENCING NEW TABLE AS new_clients
    FOR EACH STATEMENT EXECUTE FUNCTION insert_opening_balances();
