//! Input checks shared by all commands. `field` is the name that the request uses.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, SubsecRound, TimeDelta, Utc};

use crate::error::{ApiError, ApiResult};

pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_NOTE_LENGTH: usize = 2000;
/// Stops in a dispatch, and clients in one weekday's visit plan.
pub const MAX_STOP_COUNT: usize = 200;
const MAX_EVENT_LEAD_HOURS: i64 = 24;
const MAX_RANGE_DAYS: i64 = 366;
const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2100;

/// Returns `text` trimmed.
pub fn validate_text(field: &str, text: &str, max_length: usize) -> ApiResult<String> {
    validate_optional_text(field, Some(text), max_length)?
        .ok_or_else(|| ApiError::invalid(field, format!("{field} must not be blank")))
}

/// Returns `text` trimmed, or `None` when it is blank.
pub fn validate_optional_text(
    field: &str,
    text: Option<&str>,
    max_length: usize,
) -> ApiResult<Option<String>> {
    let text = text.unwrap_or_default().trim();
    if text.contains('\0') {
        return Err(ApiError::invalid(
            field,
            format!("{field} must not contain NUL"),
        ));
    }
    validate_count(field, text.chars().count(), max_length)?;
    Ok((!text.is_empty()).then(|| text.to_owned()))
}

pub fn validate_count(field: &str, count: usize, max_count: usize) -> ApiResult<()> {
    if count > max_count {
        let message = format!("{field}.length must be <= {max_count}, got {count}");
        return Err(ApiError::limit_exceeded(field, message));
    }
    Ok(())
}

/// Returns `event_time` truncated to milliseconds, so that it equals its stored value.
pub fn validate_event_time(
    field: &str,
    event_time: DateTime<Utc>,
    now: DateTime<Utc>,
) -> ApiResult<DateTime<Utc>> {
    if event_time > now + TimeDelta::hours(MAX_EVENT_LEAD_HOURS) {
        let message = format!(
            "{field} must be at most {MAX_EVENT_LEAD_HOURS} h after server time {now}, got {event_time}"
        );
        return Err(ApiError::rejected("eventInFuture", message).with_field(field));
    }
    if event_time < DateTime::UNIX_EPOCH {
        let message = format!("{field} must not be before 1970, got {event_time}");
        return Err(ApiError::invalid(field, message));
    }
    Ok(event_time.trunc_subsecs(3))
}

/// For an event time that is only displayed, and therefore defaults to `now`.
pub fn validate_optional_event_time(
    field: &str,
    event_time: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> ApiResult<DateTime<Utc>> {
    validate_event_time(field, event_time.unwrap_or(now), now)
}

pub fn validate_date(field: &str, date: NaiveDate) -> ApiResult<NaiveDate> {
    if !SUPPORTED_YEARS.contains(&date.year()) {
        let message = format!("{field} must be in the years {SUPPORTED_YEARS:?}, got {date}");
        return Err(ApiError::invalid(field, message));
    }
    Ok(date)
}

pub fn validate_date_order(to_field: &str, from: NaiveDate, to: NaiveDate) -> ApiResult<()> {
    if to < from {
        let message = format!("{to_field} must be >= {from}, got {to}");
        return Err(ApiError::invalid(to_field, message));
    }
    Ok(())
}

/// Both dates are inclusive.
pub fn validate_date_range(
    (from_field, from): (&str, NaiveDate),
    (to_field, to): (&str, NaiveDate),
) -> ApiResult<()> {
    validate_date(from_field, from)?;
    validate_date(to_field, to)?;
    validate_date_order(to_field, from, to)?;
    let day_count = (to - from).num_days() + 1;
    if day_count > MAX_RANGE_DAYS {
        let message = format!(
            "{from_field}..={to_field} must span <= {MAX_RANGE_DAYS} days, got {day_count}"
        );
        return Err(ApiError::limit_exceeded(to_field, message));
    }
    Ok(())
}

/// Returns the first date of a `YYYY-MM` month.
pub fn parse_month(field: &str, month: &str) -> ApiResult<NaiveDate> {
    let first_date = NaiveDate::parse_from_str(&format!("{month}-01"), "%F")
        .map_err(|_| ApiError::invalid(field, format!("{field} must have the form YYYY-MM")))?;
    validate_date(field, first_date)
}
