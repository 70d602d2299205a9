//! Money rules, which `test-vectors/money.json` checks here and on the phone. PostgreSQL would
//! silently round excess decimals, so they are rejected first.

use rust_decimal::{Decimal, RoundingStrategy};

use crate::error::{ApiError, ApiResult};

const MAX_AMOUNT: i64 = 1_000_000_000_000;
const MAX_AMOUNT_DECIMALS: u32 = 2;
const MAX_UNIT_PRICE: i64 = 10_000_000_000;
const MAX_UNIT_PRICE_DECIMALS: u32 = 4;

/// Checks the magnitude and the decimals of `amount`, which may be zero or negative.
pub fn validate_amount(field: &str, amount: Decimal) -> ApiResult<Decimal> {
    validate_limits(field, amount, MAX_AMOUNT, MAX_AMOUNT_DECIMALS)
}

pub fn validate_positive_amount(field: &str, amount: Decimal) -> ApiResult<Decimal> {
    if amount <= Decimal::ZERO {
        return Err(ApiError::invalid(
            field,
            format!("{field} must be > 0, got {amount}"),
        ));
    }
    validate_amount(field, amount)
}

pub fn validate_unit_price(field: &str, price: Decimal) -> ApiResult<Decimal> {
    if price < Decimal::ZERO {
        return Err(ApiError::invalid(
            field,
            format!("{field} must be >= 0, got {price}"),
        ));
    }
    validate_limits(field, price, MAX_UNIT_PRICE, MAX_UNIT_PRICE_DECIMALS)
}

/// Sums validated `(qty, unit_price)` pairs and rounds once, half up.
pub fn calculate_total(lines: impl IntoIterator<Item = (i32, Decimal)>) -> Decimal {
    lines
        .into_iter()
        .map(|(qty, unit_price)| Decimal::from(qty) * unit_price)
        .sum::<Decimal>()
        .round_dp_with_strategy(MAX_AMOUNT_DECIMALS, RoundingStrategy::MidpointAwayFromZero)
}

fn validate_limits(
    field: &str,
    value: Decimal,
    max_magnitude: i64,
    max_decimals: u32,
) -> ApiResult<Decimal> {
    if value.abs() > Decimal::from(max_magnitude) {
        let message = format!("{field} must have a magnitude <= {max_magnitude}, got {value}");
        return Err(ApiError::limit_exceeded(field, message));
    }
    if value.normalize().scale() > max_decimals {
        let message = format!("{field} must have <= {max_decimals} decimals, got {value}");
        return Err(ApiError::invalid(field, message));
    }
    Ok(value)
}
