use std::ops::Range;

use chrono::{DateTime, Utc};
use itertools::{Itertools, chain};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::dispatches::{Dispatch, load_dispatches};
use crate::orders::{Order, load_orders};
use crate::payments::{Payment, load_payments};
use crate::tasks::{Task, load_tasks};
use crate::track_analysis::TimeRange;
use crate::visits::Visit;
use crate::work_days::WorkDay;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineEvent {
    occurred_at: DateTime<Utc>,
    #[serde(flatten)]
    record: TimelineRecord,
}

/// Each record is whole, as the feed and the paged lists send it.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", content = "record", rename_all = "camelCase")]
enum TimelineRecord {
    Start(WorkDay),
    Visit(Visit),
    Task(Task),
    Order(Order),
    Payment(Payment),
    Dispatch(Dispatch),
    End(WorkDay),
}

impl TimelineEvent {
    fn new(occurred_at: DateTime<Utc>, record: TimelineRecord) -> Self {
        Self {
            occurred_at,
            record,
        }
    }
}

pub struct EventQuery {
    pub company_id: Uuid,
    pub user_id: Uuid,
    pub period: TimeRange,
}

struct RecordIds {
    task_ids: Vec<Uuid>,
    order_ids: Vec<Uuid>,
    payment_ids: Vec<Uuid>,
    dispatch_ids: Vec<Uuid>,
}

/// The sort is stable, so among simultaneous events a start is first and an end is last.
pub async fn list_events(
    connection: &mut PgConnection,
    query: &EventQuery,
    work_day: Option<&WorkDay>,
    visits: Vec<Visit>,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let ids = list_record_ids(connection, query).await?;
    let tasks = load_tasks(connection, query.company_id, &ids.task_ids).await?;
    let orders = load_orders(connection, query.company_id, &ids.order_ids).await?;
    let payments = load_payments(connection, query.company_id, &ids.payment_ids).await?;
    let dispatches = load_dispatches(connection, query.company_id, &ids.dispatch_ids).await?;

    let period = query.period.start_at..query.period.end_at;
    let events = chain!(
        work_day.map(|day| TimelineEvent::new(day.start_at, TimelineRecord::Start(day.clone()))),
        visits.into_iter().map(create_visit_event),
        tasks
            .into_iter()
            .filter_map(|task| create_task_event(task, &period)),
        orders.into_iter().map(create_order_event),
        payments.into_iter().map(create_payment_event),
        dispatches
            .into_iter()
            .filter_map(|dispatch| create_dispatch_event(dispatch, &period)),
        work_day.and_then(|day| Some(TimelineEvent::new(
            day.end_at?,
            TimelineRecord::End(day.clone())
        ))),
    );
    Ok(events.sorted_by_key(|event| event.occurred_at).collect())
}

async fn list_record_ids(
    connection: &mut PgConnection,
    query: &EventQuery,
) -> sqlx::Result<RecordIds> {
    sqlx::query_as!(
        RecordIds,
        r#"SELECT ARRAY(
               SELECT id FROM tasks
               WHERE assignee_id = $1
                 AND ((started_at >= $2 AND started_at < $3) OR (ended_at >= $2 AND ended_at < $3))
               ORDER BY started_at, id
           ) AS "task_ids!", ARRAY(
               SELECT id FROM orders
               WHERE user_id = $1 AND ordered_at >= $2 AND ordered_at < $3
                 AND submitted_at IS NOT NULL
               ORDER BY ordered_at, id
           ) AS "order_ids!", ARRAY(
               SELECT id FROM payments WHERE user_id = $1 AND recorded_at >= $2 AND recorded_at < $3
               ORDER BY recorded_at, id
           ) AS "payment_ids!", ARRAY(
               SELECT id FROM dispatches
               WHERE assignee_id = $1 AND coalesce(completed_at, 'infinity') >= $2
                 AND started_at < $3
               ORDER BY id
           ) AS "dispatch_ids!""#,
        query.user_id,
        query.period.start_at,
        query.period.end_at,
    )
    .fetch_one(connection)
    .await
}

fn create_visit_event(visit: Visit) -> TimelineEvent {
    TimelineEvent::new(visit.check_in_at, TimelineRecord::Visit(visit))
}

/// A task appears at its start, or at its end if it started on an earlier date.
fn create_task_event(task: Task, period: &Range<DateTime<Utc>>) -> Option<TimelineEvent> {
    let started_at = task.started_at.filter(|instant| period.contains(instant));
    let occurred_at = started_at.or(task.ended_at)?;
    Some(TimelineEvent::new(occurred_at, TimelineRecord::Task(task)))
}

fn create_order_event(order: Order) -> TimelineEvent {
    TimelineEvent::new(order.get_ordered_at(), TimelineRecord::Order(order))
}

fn create_payment_event(payment: Payment) -> TimelineEvent {
    TimelineEvent::new(payment.recorded_at, TimelineRecord::Payment(payment))
}

/// A dispatch appears once, at its first mark within `period`. Its stops have their own times.
fn create_dispatch_event(
    dispatch: Dispatch,
    period: &Range<DateTime<Utc>>,
) -> Option<TimelineEvent> {
    let occurred_at = dispatch
        .stops
        .iter()
        .flat_map(|stop| chain!(stop.arrived_at, stop.get_closed_at()))
        .filter(|instant| period.contains(instant))
        .min()?;
    let record = TimelineRecord::Dispatch(dispatch);
    Some(TimelineEvent::new(occurred_at, record))
}
