use chrono::{DateTime, TimeDelta, Utc};
use itertools::{Itertools, chain};
use serde::Serialize;
use utoipa::ToSchema;

use super::{TimeRange, Track};
use crate::work_days::InterruptionCause;

pub const MAX_POINT_INTERVAL: TimeDelta = TimeDelta::minutes(6);

/// The phone's report of why it could not track.
pub struct Interruption {
    pub cause: InterruptionCause,
    pub occurred_at: DateTime<Utc>,
}

/// More than 6 minutes of duty without a point.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct Gap {
    #[serde(flatten)]
    pub range: TimeRange,
    pub cause: Option<InterruptionCause>,
}

pub fn find_gaps(track: &Track) -> Vec<Gap> {
    let point_times = track.points.iter().map(|point| point.recorded_at);
    chain!(
        [track.duty_range.start_at],
        point_times,
        [track.duty_range.end_at]
    )
    .tuple_windows()
    .map(|(start_at, end_at)| TimeRange::new(start_at, end_at))
    .filter(|range| range.get_duration() > MAX_POINT_INTERVAL)
    .map(|range| Gap {
        range,
        cause: find_cause(range, track.interruptions),
    })
    .collect()
}

/// Sums the gaps between two points, which lie either wholly inside or wholly outside `range`.
pub fn sum_gap_durations(range: TimeRange, gaps: &[Gap]) -> TimeDelta {
    gaps.iter()
        .filter(|gap| range.contains_range(gap.range))
        .map(|gap| gap.range.get_duration())
        .sum()
}

pub fn calculate_coverage_ratio(duty_range: TimeRange, gaps: &[Gap]) -> f64 {
    let gap_duration = sum_gap_durations(duty_range, gaps);
    if gap_duration.is_zero() {
        return 1.0;
    }
    1.0 - gap_duration.as_seconds_f64() / duty_range.get_duration().as_seconds_f64()
}

fn find_cause(range: TimeRange, interruptions: &[Interruption]) -> Option<InterruptionCause> {
    interruptions
        .iter()
        .find(|interruption| (range.start_at..range.end_at).contains(&interruption.occurred_at))
        .map(|interruption| interruption.cause)
}
