-- Whether a line is priced below the catalogue. NULL until the order is submitted, and if that
-- predates this column.
ALTER TABLE orders ADD COLUMN has_discount boolean;

-- Unlike an index of the lines, it lets the attention list skip the discounts of earlier dates.
CREATE INDEX orders_discounted ON orders (company_id, date) WHERE has_discount IS NOT FALSE;
DROP INDEX order_lines_below_catalogue;
