use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::gaps::{Gap, sum_gap_durations};
use super::{PointFlag, TimeRange, Track, TrackPoint};
use crate::geo::{Coordinate, calculate_distance_m};

const DWELL_RADIUS_M: f64 = 120.0;
const MIN_DWELL_DURATION: TimeDelta = TimeDelta::minutes(10);

/// A visit accounts only for a stay within `radius_m` of `center`, so one that is left open does
/// not hide the stops after it.
pub struct VisitPeriod {
    pub visit_id: Uuid,
    pub range: TimeRange,
    pub center: Coordinate,
    pub radius_m: f64,
}

/// At least 10 tracked minutes in one location.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DwellPeriod {
    #[serde(flatten)]
    pub range: TimeRange,
    /// Excludes the gaps within the period, during which the phone could have been anywhere.
    pub duration_s: i64,
    pub lat: f64,
    pub lng: f64,
    /// The nearby visit that overlaps the period most; null for an unscheduled stop.
    pub visit_id: Option<Uuid>,
}

/// Consecutive reliable points around one centroid.
struct Cluster {
    range: TimeRange,
    centroid: Coordinate,
    point_count: u32,
}

impl Cluster {
    fn new(point: &TrackPoint) -> Self {
        Self {
            range: TimeRange::new(point.recorded_at, point.recorded_at),
            centroid: point.fix.coordinate,
            point_count: 1,
        }
    }

    fn get_distance_m(&self, point: &TrackPoint) -> f64 {
        calculate_distance_m(self.centroid, point.fix.coordinate)
    }

    fn add_point(&mut self, point: &TrackPoint) {
        self.range.end_at = point.recorded_at;
        self.point_count += 1;
        let weight = 1.0 / f64::from(self.point_count);
        let Coordinate { lat, lng } = self.centroid;
        self.centroid = Coordinate {
            lat: lat + weight * (point.fix.coordinate.lat - lat),
            lng: wrap_longitude(lng + weight * wrap_longitude(point.fix.coordinate.lng - lng)),
        };
    }
}

pub fn find_dwell_periods(
    track: &Track,
    point_flags: &[Option<PointFlag>],
    gaps: &[Gap],
) -> Vec<DwellPeriod> {
    find_clusters(track.points, point_flags)
        .into_iter()
        .filter_map(
            |Cluster {
                 range, centroid, ..
             }| {
                let duration = range.get_duration() - sum_gap_durations(range, gaps);
                (duration >= MIN_DWELL_DURATION).then(|| DwellPeriod {
                    range,
                    duration_s: duration.num_seconds(),
                    lat: centroid.lat,
                    lng: centroid.lng,
                    visit_id: find_visit_id(range, centroid, track.visits),
                })
            },
        )
        .collect()
}

fn find_clusters(points: &[TrackPoint], point_flags: &[Option<PointFlag>]) -> Vec<Cluster> {
    let mut clusters = Vec::new();
    let mut open_cluster: Option<Cluster> = None;
    for (point, &flag) in std::iter::zip(points, point_flags) {
        clusters.extend(open_cluster.take_if(|cluster| ends_cluster(cluster, point, flag)));
        if flag.is_none() {
            match &mut open_cluster {
                Some(cluster) => cluster.add_point(point),
                None => open_cluster = Some(Cluster::new(point)),
            }
        }
    }
    clusters.extend(open_cluster);
    clusters
}

fn ends_cluster(cluster: &Cluster, point: &TrackPoint, flag: Option<PointFlag>) -> bool {
    match flag {
        None => cluster.get_distance_m(point) > DWELL_RADIUS_M,
        // Fixes are inaccurate indoors, so one counts as leaving only beyond its own error.
        Some(PointFlag::LowAccuracy) => {
            cluster.get_distance_m(point) > DWELL_RADIUS_M + point.fix.accuracy_m
        }
        Some(PointFlag::Mocked) => true,
        Some(PointFlag::ImpossibleJump) => false,
    }
}

fn find_visit_id(range: TimeRange, centroid: Coordinate, visits: &[VisitPeriod]) -> Option<Uuid> {
    visits
        .iter()
        .filter(|visit| range.get_overlap(visit.range) >= TimeDelta::zero())
        .filter(|visit| calculate_distance_m(visit.center, centroid) <= visit.radius_m)
        .max_by_key(|visit| range.get_overlap(visit.range))
        .map(|visit| visit.visit_id)
}

fn wrap_longitude(degrees: f64) -> f64 {
    degrees - 360.0 * (degrees / 360.0).round()
}
