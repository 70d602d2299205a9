use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::find_visible_request;
use super::record::{LeaveRequest, LeaveStatus};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::users::find_user;
use crate::validation::{MAX_NOTE_LENGTH, validate_optional_event_time, validate_text};
use crate::visibility::require_permission;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApproveLeaveRequest {
    id: Uuid,
    /// Defaults to server time.
    decided_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectLeaveRequest {
    id: Uuid,
    /// Defaults to server time.
    decided_at: Option<DateTime<Utc>>,
    reject_reason: String,
}

struct Decision {
    status: LeaveStatus,
    decided_at: Option<DateTime<Utc>>,
    reject_reason: Option<String>,
}

pub async fn approve_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ApproveLeaveRequest,
) -> ApiResult<()> {
    let decision = Decision {
        status: LeaveStatus::Approved,
        decided_at: command.decided_at,
        reject_reason: None,
    };
    decide_request(transaction, actor, command.id, decision).await
}

pub async fn reject_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: RejectLeaveRequest,
) -> ApiResult<()> {
    let reason = validate_text("rejectReason", &command.reject_reason, MAX_NOTE_LENGTH)?;
    let decision = Decision {
        status: LeaveStatus::Rejected,
        decided_at: command.decided_at,
        reject_reason: Some(reason),
    };
    decide_request(transaction, actor, command.id, decision).await
}

async fn decide_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    id: Uuid,
    decision: Decision,
) -> ApiResult<()> {
    let decided_at =
        validate_optional_event_time("decidedAt", decision.decided_at, transaction.now())?;
    let (request, access) = find_visible_request(transaction.connection(), actor, id).await?;
    access.require_supervisor()?;
    if access.is_owner {
        require_sole_admin(transaction.connection(), actor).await?;
    }
    require_pending(transaction.connection(), actor.company_id, &request).await?;

    sqlx::query!(
        "UPDATE leave_requests
         SET status = $2, decided_at = $3, decided_by = $4, reject_reason = $5, version = $6,
             updated_at = $7
         WHERE id = $1",
        id,
        decision.status as _,
        decided_at,
        actor.user_id,
        decision.reject_reason,
        transaction.allocate_version(Audience::Owner(request.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// An invited admin does not count until they have joined.
async fn require_sole_admin(connection: &mut PgConnection, admin: &Actor) -> ApiResult<()> {
    let admin_ids = sqlx::query_scalar!(
        "SELECT id FROM users
         WHERE company_id = $1 AND role = 'admin' AND active AND joined_on IS NOT NULL",
        admin.company_id,
    )
    .fetch_all(connection)
    .await?;
    require_permission(admin_ids == [admin.user_id])
}

/// The first decision stands, and the error for a later one names its author.
async fn require_pending(
    connection: &mut PgConnection,
    company_id: Uuid,
    request: &LeaveRequest,
) -> ApiResult<()> {
    let (code, author_id) = match request.status {
        LeaveStatus::Pending => return Ok(()),
        LeaveStatus::Approved => ("leaveAlreadyApproved", request.decided_by),
        LeaveStatus::Rejected => ("leaveAlreadyRejected", request.decided_by),
        LeaveStatus::Cancelled => ("leaveAlreadyCancelled", request.cancelled_by_id),
    };
    let author_id =
        author_id.context("decided_by or cancelled_by_id is NULL after a transition")?;
    let author = find_user(connection, company_id, author_id).await?;
    let message = format!(
        "status must be pending, got {}, set by {}",
        json!(request.status),
        author.name
    );
    Err(ApiError::rejected(code, message).with_detail("userName", author.name))
}
