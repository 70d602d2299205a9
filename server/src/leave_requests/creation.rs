use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{LeaveStatus, LeaveType};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{
    MAX_NOTE_LENGTH, validate_date_range, validate_optional_event_time, validate_text,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateLeaveRequest {
    id: Uuid,
    #[serde(rename = "type")]
    leave_type: LeaveType,
    /// Can be in the past.
    from_date: NaiveDate,
    /// Inclusive.
    to_date: NaiveDate,
    reason: String,
    /// Defaults to server time.
    created_at: Option<DateTime<Utc>>,
}

pub async fn create_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CreateLeaveRequest,
) -> ApiResult<()> {
    validate_date_range(("fromDate", command.from_date), ("toDate", command.to_date))?;
    let reason = validate_text("reason", &command.reason, MAX_NOTE_LENGTH)?;
    let created_at =
        validate_optional_event_time("createdAt", command.created_at, transaction.now())?;
    require_no_overlap(transaction.connection(), actor.user_id, &command).await?;

    sqlx::query!(
        "INSERT INTO leave_requests (id, company_id, user_id, leave_type, from_date, to_date,
                                     reason, created_at, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        command.id,
        actor.company_id,
        actor.user_id,
        command.leave_type as _,
        command.from_date,
        command.to_date,
        reason,
        created_at,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The constraint `leave_requests_no_overlap` enforces the same rule, but cannot name the other
/// request. `test-vectors/leaveOverlap.json` checks this function and the app's.
async fn require_no_overlap(
    connection: &mut PgConnection,
    user_id: Uuid,
    command: &CreateLeaveRequest,
) -> ApiResult<()> {
    let overlapping_request = sqlx::query!(
        r#"SELECT from_date, to_date, status AS "status: LeaveStatus"
           FROM leave_requests
           WHERE user_id = $1 AND status IN ('pending', 'approved')
             AND to_date >= $2 AND from_date <= $3
           ORDER BY from_date
           LIMIT 1"#,
        user_id,
        command.from_date,
        command.to_date,
    )
    .fetch_optional(connection)
    .await?;
    let Some(request) = overlapping_request else {
        return Ok(());
    };

    let code = match request.status {
        LeaveStatus::Approved => "overlapsApprovedLeave",
        _ => "overlapsPendingLeave",
    };
    let message = format!(
        "fromDate to toDate overlaps the user's leave from {} to {}",
        request.from_date, request.to_date
    );
    Err(ApiError::rejected(code, message)
        .with_detail("fromDate", request.from_date)
        .with_detail("toDate", request.to_date))
}
