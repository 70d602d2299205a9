use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::geo::{Coordinate, Fix};
use crate::location_points::PointSource;
use crate::track_analysis::{
    Interruption, PointFlag, TimeRange, Track, TrackPoint, TrackSummary, VisitPeriod, analyze_track,
};
use crate::visits::{CLIENT_RADIUS_M, Visit, list_work_day_visits};
use crate::work_days::WorkDay;

/// Bounds memory when a phone floods a day with points or interruptions. 24 hours have 720 points.
const MAX_TRACK_ROW_COUNT: i64 = 10_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelinePoint {
    pub id: Uuid,
    pub lat: f64,
    pub lng: f64,
    pub accuracy_m: f64,
    pub mocked: bool,
    pub recorded_at: DateTime<Utc>,
    pub source: PointSource,
    /// Null for a reliable point.
    pub flag: Option<PointFlag>,
}

#[derive(Default)]
pub struct AnalyzedTrack {
    pub points: Vec<TimelinePoint>,
    pub visits: Vec<Visit>,
    pub summary: TrackSummary,
}

/// Analyses an open day up to `now`. The caller checks visibility.
pub async fn load_analyzed_track(
    connection: &mut PgConnection,
    work_day: &WorkDay,
    now: DateTime<Utc>,
) -> sqlx::Result<AnalyzedTrack> {
    let mut points = list_points(connection, work_day.id).await?;
    let visits = list_work_day_visits(connection, work_day).await?;
    let interruptions = list_interruptions(connection, work_day.id).await?;

    // A phone whose clock is ahead dates its points after `now`.
    let last_point_at = points
        .last()
        .map_or(work_day.start_at, |point| point.recorded_at);
    let end_at = now.max(last_point_at).min(work_day.get_end_bound());
    let track_points: Vec<_> = points.iter().map(to_track_point).collect();
    let visit_periods: Vec<_> = visits
        .iter()
        .filter_map(|visit| to_visit_period(visit, end_at))
        .collect();
    let analysis = analyze_track(&Track {
        duty_range: TimeRange::new(work_day.start_at, end_at),
        points: &track_points,
        visits: &visit_periods,
        interruptions: &interruptions,
    });

    for (point, flag) in points.iter_mut().zip(analysis.point_flags) {
        point.flag = flag;
    }
    Ok(AnalyzedTrack {
        points,
        visits,
        summary: analysis.summary,
    })
}

fn to_track_point(point: &TimelinePoint) -> TrackPoint {
    TrackPoint {
        recorded_at: point.recorded_at,
        fix: Fix {
            coordinate: Coordinate {
                lat: point.lat,
                lng: point.lng,
            },
            accuracy_m: point.accuracy_m,
            mocked: point.mocked,
        },
    }
}

/// The radius reaches past the client's pin, since a user can check in before arriving there.
fn to_visit_period(visit: &Visit, duty_end_at: DateTime<Utc>) -> Option<VisitPeriod> {
    Some(VisitPeriod {
        visit_id: visit.id,
        range: TimeRange::new(visit.check_in_at, visit.check_out_at.unwrap_or(duty_end_at)),
        center: Coordinate {
            lat: visit.check_in_lat?,
            lng: visit.check_in_lng?,
        },
        radius_m: f64::from(visit.distance_m.unwrap_or(0) + CLIENT_RADIUS_M) + visit.accuracy_m,
    })
}

async fn list_points(
    connection: &mut PgConnection,
    work_day_id: Uuid,
) -> sqlx::Result<Vec<TimelinePoint>> {
    sqlx::query!(
        r#"SELECT id, lat, lng, accuracy_m, mocked, recorded_at, source AS "source: PointSource"
           FROM location_points WHERE work_day_id = $1 ORDER BY recorded_at, id LIMIT $2"#,
        work_day_id,
        MAX_TRACK_ROW_COUNT,
    )
    .map(|row| TimelinePoint {
        id: row.id,
        lat: row.lat,
        lng: row.lng,
        accuracy_m: row.accuracy_m,
        mocked: row.mocked,
        recorded_at: row.recorded_at,
        source: row.source,
        flag: None,
    })
    .fetch_all(connection)
    .await
}

async fn list_interruptions(
    connection: &mut PgConnection,
    work_day_id: Uuid,
) -> sqlx::Result<Vec<Interruption>> {
    sqlx::query_as!(
        Interruption,
        r#"SELECT cause AS "cause: _", occurred_at
           FROM tracking_interruptions WHERE work_day_id = $1 ORDER BY occurred_at LIMIT $2"#,
        work_day_id,
        MAX_TRACK_ROW_COUNT,
    )
    .fetch_all(connection)
    .await
}
