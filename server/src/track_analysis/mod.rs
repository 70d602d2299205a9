//! Pure functions that explain one work day's track: which points are unreliable, where the
//! phone reported nothing, where it stayed, and how far it travelled.

mod dwell_periods;
mod flags;
mod gaps;
mod legs;
#[cfg(test)]
mod tests;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

pub use self::dwell_periods::{DwellPeriod, VisitPeriod};
pub use self::flags::PointFlag;
pub use self::gaps::{Gap, Interruption, MAX_POINT_INTERVAL};
pub use self::legs::Leg;
use crate::geo::Fix;

#[derive(Clone, Copy)]
pub struct TrackPoint {
    pub recorded_at: DateTime<Utc>,
    pub fix: Fix,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeRange {
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
}

impl TimeRange {
    pub fn new(start_at: DateTime<Utc>, end_at: DateTime<Utc>) -> Self {
        Self { start_at, end_at }
    }

    pub fn get_duration(self) -> TimeDelta {
        self.end_at - self.start_at
    }

    /// Returns zero for ranges that only touch, and a negative duration for disjoint ones.
    fn get_overlap(self, other: Self) -> TimeDelta {
        self.end_at.min(other.end_at) - self.start_at.max(other.start_at)
    }

    fn contains_range(self, other: Self) -> bool {
        self.start_at <= other.start_at && other.end_at <= self.end_at
    }
}

/// One work day's input. Every slice is in chronological order.
pub struct Track<'a> {
    /// From the day's start to its end, or to the current time while on duty.
    pub duty_range: TimeRange,
    pub points: &'a [TrackPoint],
    pub visits: &'a [VisitPeriod],
    pub interruptions: &'a [Interruption],
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrackSummary {
    /// Estimated travel: the sum of the legs whose `isCounted` is true.
    pub distance_m: f64,
    /// Share of duty time outside gaps, from 0 to 1.
    pub coverage_ratio: f64,
    pub dwell_periods: Vec<DwellPeriod>,
    pub gaps: Vec<Gap>,
    pub legs: Vec<Leg>,
}

pub struct TrackAnalysis {
    /// One entry for each of `Track::points`; `None` for a reliable point.
    pub point_flags: Vec<Option<PointFlag>>,
    pub summary: TrackSummary,
}

pub fn analyze_track(track: &Track) -> TrackAnalysis {
    let point_flags = flags::flag_points(track.points);
    let gaps = gaps::find_gaps(track);
    let dwell_periods = dwell_periods::find_dwell_periods(track, &point_flags, &gaps);
    let reliable_points = std::iter::zip(track.points, &point_flags)
        .filter_map(|(point, flag)| flag.is_none().then_some(*point));
    let legs = legs::build_legs(reliable_points, &dwell_periods, &gaps);
    let counted_legs = legs.iter().filter(|leg| leg.is_counted);
    let summary = TrackSummary {
        // `sum` of no floats is -0.0, which JSON would carry to the screen.
        distance_m: counted_legs.fold(0.0, |sum_m, leg| sum_m + leg.distance_m),
        coverage_ratio: gaps::calculate_coverage_ratio(track.duty_range, &gaps),
        dwell_periods,
        gaps,
        legs,
    };
    TrackAnalysis {
        point_flags,
        summary,
    }
}
