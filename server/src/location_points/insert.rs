use std::iter::{repeat_n, zip};
use std::sync::Arc;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{PointBatch, PointSource};
use crate::coalescer::SharedStatement;

/// Stores batches of points. It skips a batch, and outputs `None` for it, if its day or its user
/// is locked, or if the user has no such day.
pub struct PointInsert;

#[derive(Clone)]
pub struct Insertion {
    /// Counts the statement's batches from 1.
    batch_number: i64,
    pub active: bool,
    pub erased_at: Option<DateTime<Utc>>,
    pub is_on_duty: bool,
    pub tracking_device_id: String,
    /// The newest point that the statement added to the day.
    pub newest_id: Option<Uuid>,
}

impl SharedStatement for PointInsert {
    type Input = Arc<PointBatch>;
    type Output = Option<Insertion>;

    fn count_rows(batch: &Self::Input) -> usize {
        batch.points.len()
    }

    async fn execute(
        connection: &mut PgConnection,
        batches: &[Self::Input],
    ) -> sqlx::Result<Vec<Self::Output>> {
        let rows = insert_rows(connection, batches).await?;
        let find_row = |number| rows.iter().find(|row| row.batch_number == number).cloned();
        Ok((1..).take(batches.len()).map(find_row).collect())
    }
}

/// `FOR SHARE` excludes a concurrent end, transfer or erasure, so the company lock is not needed.
/// `SKIP LOCKED` keeps one of those from delaying the other batches.
async fn insert_rows(
    connection: &mut PgConnection,
    batches: &[Arc<PointBatch>],
) -> sqlx::Result<Vec<Insertion>> {
    let points = batches.iter().flat_map(|batch| &batch.points).collect_vec();
    let batch_numbers = zip(1.., batches)
        .flat_map(|(number, batch)| repeat_n(number, batch.points.len()))
        .collect_vec();
    // Each `SELECT $n` hides an array's length, for which PostgreSQL would plan each execution again.
    sqlx::query_as!(
        Insertion,
        r#"WITH batch AS (
               SELECT *
               FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[]), (SELECT $3::timestamptz[]))
                   WITH ORDINALITY AS input (work_day_id, user_id, received_at, batch_number)
               CROSS JOIN LATERAL (
                   SELECT status, start_at, coalesce(end_at, auto_end_at) AS end_bound,
                          tracking_device_id, tracking_transferred_at, active, erased_at
                   FROM work_days JOIN users ON users.id = work_days.user_id
                   WHERE work_days.id = input.work_day_id AND users.id = input.user_id
                   FOR SHARE SKIP LOCKED
               ) AS day
           ), inserted AS (
               INSERT INTO location_points (id, work_day_id, lat, lng, accuracy_m, mocked,
                                            recorded_at, received_at, source, device_id)
               SELECT id, work_day_id, lat, lng, accuracy_m, mocked,
                      recorded_at, received_at, source, device_id
               FROM batch JOIN (
                   -- In FROM, unnest would first copy each array into a tuple store.
                   SELECT unnest($4::int8[]) AS batch_number, unnest($5::uuid[]) AS id,
                          unnest($6::float8[]) AS lat, unnest($7::float8[]) AS lng,
                          unnest($8::float8[]) AS accuracy_m, unnest($9::bool[]) AS mocked,
                          unnest($10::timestamptz[]) AS recorded_at,
                          unnest($11::point_source[]) AS source, unnest($12::text[]) AS device_id
               ) AS point USING (batch_number)
               WHERE active
                 AND recorded_at BETWEEN start_at AND end_bound
                 AND (device_id = tracking_device_id
                      OR recorded_at <= coalesce(tracking_transferred_at, 'infinity'))
               -- Statements that insert the same ids in different orders would deadlock.
               ORDER BY id
               ON CONFLICT (id) DO NOTHING
               RETURNING id, work_day_id, recorded_at
           ), summary_refresh AS (
               INSERT INTO track_summary_queue (work_day_id)
               SELECT work_day_id FROM batch WHERE status <> 'onDuty'
           )
           SELECT batch_number AS "batch_number!", active AS "active!", erased_at AS "erased_at?",
                  status = 'onDuty' AS "is_on_duty!", tracking_device_id AS "tracking_device_id!",
                  (SELECT id FROM inserted WHERE work_day_id = batch.work_day_id
                   ORDER BY recorded_at DESC LIMIT 1) AS "newest_id?"
           FROM batch"#,
        &collect_column(batches, |batch| batch.work_day_id),
        &collect_column(batches, |batch| batch.actor.user_id),
        &collect_column(batches, |batch| batch.received_at),
        &batch_numbers,
        &collect_column(&points, |point| point.id),
        &collect_column(&points, |point| point.fix.coordinate.lat),
        &collect_column(&points, |point| point.fix.coordinate.lng),
        &collect_column(&points, |point| point.fix.accuracy_m),
        &collect_column(&points, |point| point.fix.mocked),
        &collect_column(&points, |point| point.recorded_at),
        collect_column(&points, |point| point.source) as Vec<PointSource>,
        collect_column(&points, |point| point.device_id.as_str()) as Vec<&str>,
    )
    .fetch_all(connection)
    .await
}

fn collect_column<Row, Value>(rows: &[Row], get_value: impl Fn(&Row) -> Value) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
