use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "task_status", rename_all = "camelCase")]
pub enum TaskStatus {
    Todo,
    InProgress,
    Done,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    pub id: Uuid,
    pub assignee_id: Uuid,
    pub created_by_id: Uuid,
    pub title: String,
    pub details: Option<String>,
    pub due_date: Option<NaiveDate>,
    pub status: TaskStatus,
    /// The event time of the latest command.
    pub status_changed_at: DateTime<Utc>,
    /// The company date of `statusChangedAt`.
    pub date: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    /// Written by the assignee on ending the task.
    pub note: Option<String>,
    pub cancelled_at: Option<DateTime<Utc>>,
    pub cancelled_by_id: Option<Uuid>,
    pub cancel_reason: Option<String>,
    /// A start or an end arrived while the task was cancelled, and cleared the cancellation.
    pub worked_after_cancellation: bool,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}
