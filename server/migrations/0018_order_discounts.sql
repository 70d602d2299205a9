-- Whether a line is priced below the catalogue. NULL means unknown: the order is unsubmitted, or was
-- submitted before this column existed.
ALTER TABLE orders ADD COLUMN has_discount boolean;

-- Unlike an index of the lines, it lets the attention list skip the discounts of earlier dates.
CREATE INDEX orders_discounted ON orders (company_id, date) WHERE has_discount IS NOT FALSE;
DROP INDEX order_lines_below_catalogue;
