mod distance;
mod dwell_periods;
mod gaps;
mod point_flags;

use std::ops::RangeInclusive;

use uuid::Uuid;

use super::legs::LegKind;
use super::*;
use crate::geo::Coordinate;
use crate::work_days::InterruptionCause;

const METRES_PER_DEGREE: f64 = 111_194.926_6;

fn create_time(minute: i64) -> DateTime<Utc> {
    DateTime::UNIX_EPOCH + TimeDelta::minutes(minute)
}

fn create_range(start_minute: i64, end_minute: i64) -> TimeRange {
    TimeRange::new(create_time(start_minute), create_time(end_minute))
}

/// Creates a point every 2 minutes from `start_minute`, each that many metres north of (48, 11).
fn create_points(start_minute: i64, offsets_m: &[i32]) -> Vec<TrackPoint> {
    std::iter::zip((start_minute..).step_by(2), offsets_m)
        .map(|(minute, &offset_m)| TrackPoint {
            recorded_at: create_time(minute),
            fix: Fix {
                coordinate: Coordinate {
                    lat: 48.0 + f64::from(offset_m) / METRES_PER_DEGREE,
                    lng: 11.0,
                },
                accuracy_m: 10.0,
                mocked: false,
            },
        })
        .collect()
}

fn create_stationary_points(minutes: RangeInclusive<i64>, offset_m: i32) -> Vec<TrackPoint> {
    let start_minute = *minutes.start();
    create_points(start_minute, &vec![offset_m; minutes.step_by(2).count()])
}

fn create_track(points: &[TrackPoint]) -> Track<'_> {
    Track {
        duty_range: TimeRange::new(points[0].recorded_at, points[points.len() - 1].recorded_at),
        points,
        visits: &[],
        interruptions: &[],
    }
}

fn summarize_points(points: &[TrackPoint]) -> TrackSummary {
    analyze_track(&create_track(points)).summary
}

fn list_leg_distances(points: &[TrackPoint]) -> Vec<(LegKind, f64)> {
    let legs = summarize_points(points).legs;
    legs.iter().map(|leg| (leg.kind, leg.distance_m)).collect()
}
