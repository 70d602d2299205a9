use chrono::TimeDelta;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::flags::is_reachable;
use super::gaps::{Gap, sum_gap_durations};
use super::{DwellPeriod, TimeRange, TrackPoint};
use crate::geo::{Coordinate, calculate_distance_m};

/// A shorter move is drift.
const MIN_MOVE_M: f64 = 50.0;
/// Covers a tunnel or an underground train, but not a phone that was switched off.
const MAX_COUNTED_GAP_DURATION: TimeDelta = TimeDelta::minutes(30);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LegKind {
    /// Travel along recorded points.
    Tracked,
    /// The straight line across a gap of at most 30 minutes.
    ShortGap,
    /// The straight line across a longer gap. Not counted.
    LongGap,
    /// A relocation faster than 250 km/h. Not counted.
    ImpossibleJump,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Leg {
    #[serde(flatten)]
    pub range: TimeRange,
    pub kind: LegKind,
    /// Whole metres.
    pub distance_m: f64,
    pub is_counted: bool,
}

/// Splits the travel into legs, each of which ends at a dwell period, a gap or a jump.
pub fn build_legs(
    reliable_points: impl Iterator<Item = TrackPoint>,
    dwell_periods: &[DwellPeriod],
    gaps: &[Gap],
) -> Vec<Leg> {
    let points = reliable_points.map(|point| snap_to_dwell_period(point, dwell_periods));
    remove_drift(points)
        .tuple_windows()
        .map(|(from, to)| create_leg(from, to, gaps))
        .filter(|leg| find_dwell_period(leg.range, dwell_periods).is_none())
        .coalesce(merge_tracked_legs)
        .update(|leg| leg.distance_m = leg.distance_m.round())
        .filter(|leg| leg.distance_m > 0.0)
        .collect()
}

fn find_dwell_period(range: TimeRange, dwell_periods: &[DwellPeriod]) -> Option<&DwellPeriod> {
    dwell_periods
        .iter()
        .find(|period| period.range.contains_range(range))
}

fn snap_to_dwell_period(mut point: TrackPoint, dwell_periods: &[DwellPeriod]) -> TrackPoint {
    let range = TimeRange::new(point.recorded_at, point.recorded_at);
    if let Some(&DwellPeriod { lat, lng, .. }) = find_dwell_period(range, dwell_periods) {
        point.fix.coordinate = Coordinate { lat, lng };
    }
    point
}

/// Holds the position until a point is farther from it than drift or its own error explains.
fn remove_drift(points: impl Iterator<Item = TrackPoint>) -> impl Iterator<Item = TrackPoint> {
    let mut last_position = None;
    points.map(move |mut point| {
        let position = last_position.get_or_insert(point.fix.coordinate);
        let move_m = calculate_distance_m(*position, point.fix.coordinate);
        if move_m >= MIN_MOVE_M.max(point.fix.accuracy_m) {
            *position = point.fix.coordinate;
        }
        point.fix.coordinate = *position;
        point
    })
}

fn create_leg(from: TrackPoint, to: TrackPoint, gaps: &[Gap]) -> Leg {
    let range = TimeRange::new(from.recorded_at, to.recorded_at);
    let gap_duration = sum_gap_durations(range, gaps);
    let kind = if !is_reachable(from, to) {
        LegKind::ImpossibleJump
    } else if gap_duration.is_zero() {
        LegKind::Tracked
    } else if gap_duration <= MAX_COUNTED_GAP_DURATION {
        LegKind::ShortGap
    } else {
        LegKind::LongGap
    };
    Leg {
        range,
        kind,
        distance_m: calculate_distance_m(from.fix.coordinate, to.fix.coordinate),
        is_counted: matches!(kind, LegKind::Tracked | LegKind::ShortGap),
    }
}

/// Returns the merged leg, or both legs unchanged, as `Itertools::coalesce` expects.
fn merge_tracked_legs(previous: Leg, next: Leg) -> Result<Leg, (Leg, Leg)> {
    let are_tracked = previous.kind == LegKind::Tracked && next.kind == LegKind::Tracked;
    if !are_tracked || previous.range.end_at != next.range.start_at {
        return Err((previous, next));
    }
    Ok(Leg {
        range: TimeRange::new(previous.range.start_at, next.range.end_at),
        distance_m: previous.distance_m + next.distance_m,
        ..previous
    })
}
