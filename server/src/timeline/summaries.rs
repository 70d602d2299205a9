//! Keeps `track_summaries` equal to the timeline's analysis. The migration defines what adds a
//! day to `track_summary_queue`.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::track::{AnalyzedTrack, load_analyzed_track};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::work_days::find_work_day;

/// Live points enqueue nothing, so an open day's summary lags by up to this long.
const OPEN_DAY_REFRESH_INTERVAL: TimeDelta = TimeDelta::minutes(5);

/// The summary job. A day that fails stays queued and does not stop the others.
pub async fn refresh_track_summaries(state: &AppState) -> ApiResult<()> {
    enqueue_open_days(state).await?;
    let work_day_ids = sqlx::query_scalar!("SELECT DISTINCT work_day_id FROM track_summary_queue")
        .fetch_all(&state.pool)
        .await?;

    let mut results = Vec::new();
    for work_day_id in work_day_ids {
        results.push(refresh_summary(state, work_day_id).await);
    }
    results.into_iter().collect()
}

async fn enqueue_open_days(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO track_summary_queue (work_day_id)
         SELECT id FROM work_days JOIN track_summaries ON work_day_id = id
         WHERE status = 'onDuty' AND refreshed_at <= $1",
        state.clock.now() - OPEN_DAY_REFRESH_INTERVAL,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// The queue rows are deleted before the track is read, so a change that the read misses keeps
/// its row for the next run. Their locks also make concurrent refreshes of one day run in turn.
async fn refresh_summary(state: &AppState, work_day_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let deletion = sqlx::query!(
        "DELETE FROM track_summary_queue WHERE work_day_id = $1",
        work_day_id
    )
    .execute(&mut *transaction)
    .await?;

    if deletion.rows_affected() > 0
        && let Some(work_day) = find_work_day(&mut transaction, work_day_id).await?
    {
        let now = state.clock.now();
        let track = load_analyzed_track(&mut transaction, &work_day, now).await?;
        save_summary(&mut transaction, work_day_id, &track, now).await?;
    }
    Ok(transaction.commit().await?)
}

async fn save_summary(
    connection: &mut PgConnection,
    work_day_id: Uuid,
    track: &AnalyzedTrack,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mocked_points: Vec<_> = track.points.iter().filter(|point| point.mocked).collect();
    let longest_stop = track
        .summary
        .dwell_periods
        .iter()
        .filter(|period| period.visit_id.is_none())
        .max_by_key(|period| period.duration_s);

    sqlx::query!(
        "INSERT INTO track_summaries (work_day_id, distance_m, coverage_ratio, mocked_point_count,
                                      first_mocked_at, longest_stop_at, longest_stop_duration_s,
                                      refreshed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (work_day_id) DO UPDATE
         SET distance_m = $2, coverage_ratio = $3, mocked_point_count = $4, first_mocked_at = $5,
             longest_stop_at = $6, longest_stop_duration_s = $7, refreshed_at = $8",
        work_day_id,
        track.summary.distance_m as i32,
        track.summary.coverage_ratio,
        mocked_points.len() as i32,
        mocked_points.first().map(|point| point.recorded_at),
        longest_stop.map(|period| period.range.start_at),
        longest_stop.map(|period| period.duration_s as i32),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
