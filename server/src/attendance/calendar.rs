use std::ops::RangeInclusive;

use anyhow::Context;
use chrono::{DateTime, Datelike, NaiveDate, Utc};
use itertools::Itertools;
use uuid::Uuid;

use crate::company_calendar::CalendarSchedule;
use crate::error::ApiResult;
use crate::work_window::Shift;

/// What one date is for everyone in the company.
#[derive(Clone, Copy)]
pub struct CalendarDate {
    pub date: NaiveDate,
    pub is_holiday: bool,
    /// A working weekday of the date's schedule that is not a holiday.
    pub is_working_day: bool,
    /// The date is before today, and its shift, if overnight, can no longer be started.
    pub is_past: bool,
}

/// A range of company dates, as seen at `now`.
pub struct WorkCalendar {
    pub dates: Vec<CalendarDate>,
    pub now: DateTime<Utc>,
    schedules: Vec<CalendarSchedule>,
}

impl WorkCalendar {
    /// `schedules` are all of the company's, oldest first.
    pub fn new(
        schedules: Vec<CalendarSchedule>,
        holiday_dates: &[NaiveDate],
        range: RangeInclusive<NaiveDate>,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let current_schedule = schedules.last().context("schedules must not be empty")?;
        let today = current_schedule.hours.get_date(now);
        let describe_date = |date: NaiveDate| {
            let schedule = find_replaced_schedule(&schedules, date).unwrap_or(current_schedule);
            let weekday = date.weekday().number_from_monday() as i16;
            let is_holiday = holiday_dates.contains(&date);
            let start_window = schedule.hours.get_shift(date).get_start_window();
            CalendarDate {
                date,
                is_holiday,
                is_working_day: !is_holiday && schedule.working_days.contains(&weekday),
                is_past: date < today && *start_window.end() < now,
            }
        };
        let dates = range
            .start()
            .iter_days()
            .take_while(|date| range.contains(date))
            .map(describe_date)
            .collect();
        Ok(Self {
            dates,
            now,
            schedules,
        })
    }

    pub(super) fn find_shift(&self, schedule_id: Uuid, date: NaiveDate) -> Option<Shift> {
        let schedule = self
            .schedules
            .iter()
            .find(|schedule| schedule.id == schedule_id)?;
        Some(schedule.hours.get_shift(date))
    }
}

/// Returns the earlier schedule that `date` keeps: the first that was replaced after `date` had
/// ended, in its own zone or in its successor's.
fn find_replaced_schedule(
    schedules: &[CalendarSchedule],
    date: NaiveDate,
) -> Option<&CalendarSchedule> {
    let (schedule, _) = schedules
        .iter()
        .tuple_windows()
        .find(|(schedule, successor)| {
            date < schedule.hours.get_date(successor.effective_from)
                || date < successor.hours.get_date(successor.effective_from)
        })?;
    Some(schedule)
}
