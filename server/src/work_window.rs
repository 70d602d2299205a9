//! Converts a schedule's local hours to instants. The app has the same rule, and
//! `test-vectors/workWindow.json` checks both.

use std::ops::RangeInclusive;

use chrono::{DateTime, Days, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Utc};
use jiff::Timestamp;
use jiff::tz::{AmbiguousOffset, TimeZone};

use crate::error::{ApiError, ApiResult};

const START_GRACE: TimeDelta = TimeDelta::minutes(15);
const AUTO_END_DELAY: TimeDelta = TimeDelta::minutes(30);
const MAX_SHIFT_HOURS: i64 = 23;

#[derive(Clone, Debug)]
pub struct WorkHours {
    work_start: NaiveTime,
    work_end: NaiveTime,
    time_zone: TimeZone,
}

#[derive(Clone, Copy, Debug)]
pub struct Shift {
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
}

impl WorkHours {
    pub fn new(work_start: NaiveTime, work_end: NaiveTime, time_zone: &str) -> ApiResult<Self> {
        let time_zone = TimeZone::get(time_zone)
            .ok()
            .filter(|time_zone| !time_zone.is_unknown())
            .ok_or_else(|| ApiError::invalid("timeZone", "timeZone must be an IANA zone name"))?;
        let hours = Self {
            work_start,
            work_end,
            time_zone,
        };
        if hours.get_local_duration() > TimeDelta::hours(MAX_SHIFT_HOURS) {
            let message = format!("workEnd must be at most {MAX_SHIFT_HOURS} h after workStart");
            return Err(ApiError::invalid("workEnd", message));
        }
        Ok(hours)
    }

    /// An overnight shift is dated by its start.
    pub fn get_shift(&self, date: NaiveDate) -> Shift {
        let local_start = date.and_time(self.work_start);
        Shift {
            start_at: self.resolve_local_time(local_start),
            end_at: self.resolve_local_time(local_start + self.get_local_duration()),
        }
    }

    /// Returns the calendar date of `instant` in the schedule's zone.
    pub fn get_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        self.get_local_time(instant).date()
    }

    /// Returns the date of the latest shift that can be on duty at `instant`; between shifts, the
    /// calendar date.
    pub fn get_shift_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        let date = self.get_date(instant);
        let is_open = |date: &NaiveDate| {
            let shift = self.get_shift(*date);
            (*shift.get_start_window().start()..shift.get_auto_end_at()).contains(&instant)
        };
        let nearby_dates = [date + Days::new(1), date, date - Days::new(1)];
        nearby_dates.into_iter().find(is_open).unwrap_or(date)
    }

    /// Returns the first instant of `date` in the schedule's zone.
    pub fn get_midnight(&self, date: NaiveDate) -> DateTime<Utc> {
        self.resolve_local_time(date.and_time(NaiveTime::MIN))
    }

    pub fn get_local_time(&self, instant: DateTime<Utc>) -> NaiveDateTime {
        let offset = self.time_zone.to_offset(to_timestamp(instant));
        instant.naive_utc() + TimeDelta::seconds(offset.seconds().into())
    }

    /// The offset before a transition moves a nonexistent time forward by the gap, and selects the
    /// first occurrence of an ambiguous one.
    fn resolve_local_time(&self, local_time: NaiveDateTime) -> DateTime<Utc> {
        let civil_time = TimeZone::UTC.to_datetime(to_timestamp(local_time.and_utc()));
        let offset = match self.time_zone.to_ambiguous_timestamp(civil_time).offset() {
            AmbiguousOffset::Unambiguous { offset } => offset,
            AmbiguousOffset::Gap { before, .. } | AmbiguousOffset::Fold { before, .. } => before,
        };
        local_time.and_utc() - TimeDelta::seconds(offset.seconds().into())
    }

    /// Equal times are a 24-hour shift.
    fn get_local_duration(&self) -> TimeDelta {
        let difference = self.work_end - self.work_start;
        if difference > TimeDelta::zero() {
            difference
        } else {
            difference + TimeDelta::days(1)
        }
    }
}

impl Shift {
    pub fn get_start_window(&self) -> RangeInclusive<DateTime<Utc>> {
        self.start_at - START_GRACE..=self.end_at + START_GRACE
    }

    pub fn allows_start_at(&self, instant: DateTime<Utc>) -> bool {
        self.get_start_window().contains(&instant)
    }

    pub fn is_late_start(&self, start_at: DateTime<Utc>) -> bool {
        start_at > self.start_at + START_GRACE
    }

    pub fn get_auto_end_at(&self) -> DateTime<Utc> {
        self.end_at + AUTO_END_DELAY
    }
}

/// Saturates outside jiff's range of years, which no validated input reaches.
fn to_timestamp(instant: DateTime<Utc>) -> Timestamp {
    Timestamp::from_second(instant.timestamp()).unwrap_or(Timestamp::MAX)
}
