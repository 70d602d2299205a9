use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::find_visible_task;
use super::record::Task;
use crate::auth::Actor;
use crate::company_calendar::get_company_date;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{
    MAX_NAME_LENGTH, MAX_NOTE_LENGTH, validate_date, validate_event_time,
    validate_optional_event_time, validate_optional_text, validate_text,
};
use crate::visibility::{require_assignable, require_permission};

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum TaskCommand {
    Create(CreateTask),
    Start(StartTask),
    End(EndTask),
    Cancel(CancelTask),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateTask {
    id: Uuid,
    /// The actor, by default, or someone they supervise.
    assignee_id: Option<Uuid>,
    title: String,
    details: Option<String>,
    due_date: Option<NaiveDate>,
    /// Defaults to server time.
    created_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartTask {
    id: Uuid,
    started_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EndTask {
    id: Uuid,
    ended_at: DateTime<Utc>,
    note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelTask {
    id: Uuid,
    cancelled_at: DateTime<Utc>,
    reason: Option<String>,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: TaskCommand,
) -> ApiResult<()> {
    match command {
        TaskCommand::Create(command) => create_task(transaction, actor, command).await,
        TaskCommand::Start(command) => start_task(transaction, actor, command).await,
        TaskCommand::End(command) => end_task(transaction, actor, command).await,
        TaskCommand::Cancel(command) => cancel_task(transaction, actor, command).await,
    }
}

async fn create_task(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CreateTask,
) -> ApiResult<()> {
    let title = validate_text("title", &command.title, MAX_NAME_LENGTH)?;
    let details = validate_optional_text("details", command.details.as_deref(), MAX_NOTE_LENGTH)?;
    let due_date = command
        .due_date
        .map(|date| validate_date("dueDate", date))
        .transpose()?;
    let created_at =
        validate_optional_event_time("createdAt", command.created_at, transaction.now())?;
    let assignee_id = command.assignee_id.unwrap_or(actor.user_id);
    require_assignable(transaction.connection(), actor, assignee_id, "assigneeId").await?;
    let date = get_company_date(transaction.connection(), actor.company_id, created_at).await?;

    sqlx::query!(
        "INSERT INTO tasks (id, company_id, assignee_id, created_by_id, title, details, due_date,
                            created_at, status_changed_at, date, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, $11)",
        command.id,
        actor.company_id,
        assignee_id,
        actor.user_id,
        title,
        details,
        due_date,
        created_at,
        date,
        transaction.allocate_version(Audience::Owner(assignee_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn start_task(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: StartTask,
) -> ApiResult<()> {
    let started_at = validate_event_time("startedAt", command.started_at, transaction.now())?;
    let (mut task, access) = find_visible_task(transaction.connection(), actor, command.id).await?;
    access.require_owner()?;

    task.start(started_at)?;
    save_transition(transaction, &task).await
}

async fn end_task(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: EndTask,
) -> ApiResult<()> {
    let ended_at = validate_event_time("endedAt", command.ended_at, transaction.now())?;
    let note = validate_optional_text("note", command.note.as_deref(), MAX_NOTE_LENGTH)?;
    let (mut task, access) = find_visible_task(transaction.connection(), actor, command.id).await?;
    access.require_owner()?;

    task.end(ended_at, note)?;
    save_transition(transaction, &task).await
}

async fn cancel_task(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CancelTask,
) -> ApiResult<()> {
    let cancelled_at = validate_event_time("cancelledAt", command.cancelled_at, transaction.now())?;
    let reason = validate_optional_text("reason", command.reason.as_deref(), MAX_NOTE_LENGTH)?;
    let (mut task, access) = find_visible_task(transaction.connection(), actor, command.id).await?;
    let is_self_created = task.created_by_id == task.assignee_id;
    require_permission(access.is_supervisor || (access.is_owner && is_self_created))?;

    task.cancel(cancelled_at, actor.user_id, reason)?;
    save_transition(transaction, &task).await
}

async fn save_transition(transaction: &mut CompanyTransaction, task: &Task) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let date =
        get_company_date(transaction.connection(), company_id, task.status_changed_at).await?;
    sqlx::query!(
        "UPDATE tasks
         SET status = $2, status_changed_at = $3, date = $4, started_at = $5, ended_at = $6,
             note = $7, cancelled_at = $8, cancelled_by_id = $9, cancel_reason = $10,
             worked_after_cancellation = $11, version = $12, updated_at = $13
         WHERE id = $1",
        task.id,
        task.status as _,
        task.status_changed_at,
        date,
        task.started_at,
        task.ended_at,
        task.note,
        task.cancelled_at,
        task.cancelled_by_id,
        task.cancel_reason,
        task.worked_after_cancellation,
        transaction.allocate_version(Audience::Owner(task.assignee_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
