//! Limits of money values. PostgreSQL would silently round excess decimals, so they are rejected first.

use rust_decimal::Decimal;

use crate::error::{ApiError, ApiResult};

const MAX_AMOUNT: i64 = 1_000_000_000_000;
const MAX_AMOUNT_DECIMALS: u32 = 2;

/// Checks the magnitude and the decimals of `amount`, which may be zero or negative.
pub fn validate_amount(field: &'static str, amount: Decimal) -> ApiResult<Decimal> {
    if amount.abs() > Decimal::from(MAX_AMOUNT) {
        let message = format!("{field} must have a magnitude <= {MAX_AMOUNT}, got {amount}");
        return Err(ApiError::limit_exceeded(field, message));
    }
    if amount.normalize().scale() > MAX_AMOUNT_DECIMALS {
        let message = format!("{field} must have <= {MAX_AMOUNT_DECIMALS} decimals, got {amount}");
        return Err(ApiError::invalid(field, message));
    }
    Ok(amount)
}
