use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::erasure::erase_user;
use super::record::DeletionRequestStatus;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::validate_event_time;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum DeletionRequestCommand {
    Create(CreateDeletionRequest),
    Complete(CompleteDeletionRequest),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateDeletionRequest {
    id: Uuid,
    requested_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompleteDeletionRequest {
    id: Uuid,
    completed_at: DateTime<Utc>,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: DeletionRequestCommand,
) -> ApiResult<()> {
    match command {
        DeletionRequestCommand::Create(command) => {
            create_request(transaction, actor, command).await
        }
        DeletionRequestCommand::Complete(command) => {
            complete_request(transaction, actor, command).await
        }
    }
}

async fn create_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CreateDeletionRequest,
) -> ApiResult<()> {
    let requested_at = validate_event_time("requestedAt", command.requested_at, transaction.now())?;
    sqlx::query!(
        "INSERT INTO deletion_requests (id, company_id, user_id, requested_at, status, version, updated_at)
         VALUES ($1, $2, $3, $4, 'open', $5, $6)",
        command.id,
        actor.company_id,
        actor.user_id,
        requested_at,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("deletion_requests_one_per_user", || {
        ApiError::rejected("deletionAlreadyRequested", "the user already has a deletion request")
    })?;
    Ok(())
}

/// Completing a request that another admin has completed changes nothing.
async fn complete_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CompleteDeletionRequest,
) -> ApiResult<()> {
    actor.require_admin()?;
    let completed_at = validate_event_time("completedAt", command.completed_at, transaction.now())?;
    let request = sqlx::query!(
        r#"SELECT user_id, status AS "status: DeletionRequestStatus"
           FROM deletion_requests WHERE company_id = $1 AND id = $2"#,
        actor.company_id,
        command.id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound("id"))?;
    if request.status == DeletionRequestStatus::Done {
        return Ok(());
    }

    erase_user(transaction, request.user_id).await?;
    sqlx::query!(
        "UPDATE deletion_requests
         SET status = 'done', completed_at = $2, completed_by_id = $3, version = $4, updated_at = $5
         WHERE id = $1",
        command.id,
        completed_at,
        actor.user_id,
        transaction.allocate_version(Audience::Owner(request.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.request_job_run();
    Ok(())
}
