use chrono::{DateTime, Utc};
use itertools::{Itertools, chain};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::dispatches::{Dispatch, list_worked_dispatches};
use crate::orders::{Order, load_orders};
use crate::payments::{Payment, load_payments};
use crate::tasks::{Task, list_worked_tasks};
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

/// The sort is stable, so among simultaneous events a start is first and an end is last.
pub async fn list_events(
    connection: &mut PgConnection,
    query: &EventQuery,
    work_day: Option<&WorkDay>,
    visits: Vec<Visit>,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let task_events = list_task_events(connection, query).await?;
    let order_events = list_order_events(connection, query).await?;
    let payment_events = list_payment_events(connection, query).await?;
    let dispatch_events = list_dispatch_events(connection, query).await?;
    let events = chain!(
        work_day.map(|day| TimelineEvent::new(day.start_at, TimelineRecord::Start(day.clone()))),
        visits.into_iter().map(create_visit_event),
        task_events,
        order_events,
        payment_events,
        dispatch_events,
        work_day.and_then(|day| Some(TimelineEvent::new(
            day.end_at?,
            TimelineRecord::End(day.clone())
        ))),
    );
    Ok(events.sorted_by_key(|event| event.occurred_at).collect())
}

fn create_visit_event(visit: Visit) -> TimelineEvent {
    TimelineEvent::new(visit.check_in_at, TimelineRecord::Visit(visit))
}

/// A task appears at its start, or at its end if it started on an earlier date.
async fn list_task_events(
    connection: &mut PgConnection,
    query: &EventQuery,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let range = query.period.start_at..query.period.end_at;
    let tasks = list_worked_tasks(connection, query.company_id, query.user_id, &range).await?;
    let events = tasks.into_iter().filter_map(|task| {
        let started_at = task.started_at.filter(|instant| range.contains(instant));
        let occurred_at = started_at.or(task.ended_at)?;
        Some(TimelineEvent::new(occurred_at, TimelineRecord::Task(task)))
    });
    Ok(events.collect())
}

async fn list_order_events(
    connection: &mut PgConnection,
    query: &EventQuery,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE user_id = $1 AND ordered_at >= $2 AND ordered_at < $3 AND submitted_at IS NOT NULL
         ORDER BY ordered_at, id",
        query.user_id,
        query.period.start_at,
        query.period.end_at,
    )
    .fetch_all(&mut *connection)
    .await?;
    let orders = load_orders(connection, query.company_id, &ids).await?;
    let events = orders
        .into_iter()
        .map(|order| TimelineEvent::new(order.get_ordered_at(), TimelineRecord::Order(order)));
    Ok(events.collect())
}

async fn list_payment_events(
    connection: &mut PgConnection,
    query: &EventQuery,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE user_id = $1 AND recorded_at >= $2 AND recorded_at < $3
         ORDER BY recorded_at, id",
        query.user_id,
        query.period.start_at,
        query.period.end_at,
    )
    .fetch_all(&mut *connection)
    .await?;
    let payments = load_payments(connection, query.company_id, &ids).await?;
    let events = payments
        .into_iter()
        .map(|payment| TimelineEvent::new(payment.recorded_at, TimelineRecord::Payment(payment)));
    Ok(events.collect())
}

/// A dispatch appears once, at its first mark within the period. Its stops have their own times.
async fn list_dispatch_events(
    connection: &mut PgConnection,
    query: &EventQuery,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let range = query.period.start_at..query.period.end_at;
    let dispatches =
        list_worked_dispatches(connection, query.company_id, query.user_id, &range).await?;
    let events = dispatches.into_iter().filter_map(|dispatch| {
        let occurred_at = dispatch
            .stops
            .iter()
            .flat_map(|stop| chain!(stop.arrived_at, stop.get_closed_at()))
            .filter(|instant| range.contains(instant))
            .min()?;
        Some(TimelineEvent::new(
            occurred_at,
            TimelineRecord::Dispatch(dispatch),
        ))
    });
    Ok(events.collect())
}
