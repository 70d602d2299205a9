use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

use super::TrackPoint;
use crate::geo::{Fix, calculate_distance_m};

const MAX_ACCURACY_M: f64 = 100.0;
/// About 250 km/h.
const MAX_SPEED_M_PER_S: f64 = 70.0;
/// A point carries its event's time and a fix up to this old.
const MAX_FIX_AGE: TimeDelta = TimeDelta::seconds(60);
/// A run this long is a real position even if the track jumped to it.
const MIN_TRUSTED_RUN_LENGTH: usize = 5;

/// Why a point adds no distance.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PointFlag {
    Mocked,
    LowAccuracy,
    ImpossibleJump,
}

pub fn flag_points(points: &[TrackPoint]) -> Vec<Option<PointFlag>> {
    let mut flags: Vec<_> = points.iter().map(|point| flag_fix(point.fix)).collect();
    let unflagged_indexes: Vec<_> = (0..points.len())
        .filter(|&index| flags[index].is_none())
        .collect();
    for index in find_jump_indexes(points, &unflagged_indexes) {
        flags[index] = Some(PointFlag::ImpossibleJump);
    }
    flags
}

pub fn is_reachable(from: TrackPoint, to: TrackPoint) -> bool {
    let elapsed = (to.recorded_at - from.recorded_at).max(MAX_FIX_AGE);
    let distance_m = calculate_distance_m(from.fix.coordinate, to.fix.coordinate);
    distance_m <= MAX_SPEED_M_PER_S * elapsed.as_seconds_f64()
}

fn flag_fix(fix: Fix) -> Option<PointFlag> {
    if fix.mocked {
        Some(PointFlag::Mocked)
    } else if fix.accuracy_m > MAX_ACCURACY_M {
        Some(PointFlag::LowAccuracy)
    } else {
        None
    }
}

/// Splits `indexes` into runs at each impossible step, and returns those of the untrusted runs.
///
/// A step alone doesn't tell which of its ends is wrong. Long runs and the longest run are
/// trusted, and so is a run that is reachable from the nearest trusted one.
fn find_jump_indexes(points: &[TrackPoint], indexes: &[usize]) -> Vec<usize> {
    let runs: Vec<&[usize]> = indexes
        .chunk_by(|&from, &to| is_reachable(points[from], points[to]))
        .collect();
    let Some(longest_index) = (0..runs.len()).rev().max_by_key(|&index| runs[index].len()) else {
        return Vec::new();
    };
    let are_connected = |earlier: &[usize], later: &[usize]| {
        is_reachable(points[earlier[earlier.len() - 1]], points[later[0]])
    };
    let later_runs = runs[longest_index + 1..].iter().copied();
    let earlier_runs = runs[..longest_index].iter().rev().copied();
    [
        collect_untrusted_indexes(runs[longest_index], later_runs, are_connected),
        collect_untrusted_indexes(runs[longest_index], earlier_runs, |trusted, run| {
            are_connected(run, trusted)
        }),
    ]
    .concat()
}

fn collect_untrusted_indexes<'a>(
    mut trusted_run: &'a [usize],
    runs: impl Iterator<Item = &'a [usize]>,
    are_connected: impl Fn(&[usize], &[usize]) -> bool,
) -> Vec<usize> {
    let mut untrusted_indexes = Vec::new();
    for run in runs {
        if run.len() >= MIN_TRUSTED_RUN_LENGTH || are_connected(trusted_run, run) {
            trusted_run = run;
        } else {
            untrusted_indexes.extend(run);
        }
    }
    untrusted_indexes
}
