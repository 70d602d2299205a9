use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::find_visible_request;
use super::record::{LeaveRequest, LeaveStatus};
use crate::auth::Actor;
use crate::company_calendar::get_company_date;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::visibility::Access;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelLeaveRequest {
    id: Uuid,
    cancelled_at: DateTime<Utc>,
    /// Required of a supervisor.
    reason: Option<String>,
}

/// A rejected or cancelled request grants no leave already, so it stays unchanged.
pub async fn cancel_request(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CancelLeaveRequest,
) -> ApiResult<()> {
    let cancelled_at = validate_event_time("cancelledAt", command.cancelled_at, transaction.now())?;
    let reason = validate_optional_text("reason", command.reason.as_deref(), MAX_NOTE_LENGTH)?;
    let (request, access) =
        find_visible_request(transaction.connection(), actor, command.id).await?;
    if matches!(
        request.status,
        LeaveStatus::Rejected | LeaveStatus::Cancelled
    ) {
        return Ok(());
    }
    let date = get_company_date(transaction.connection(), actor.company_id, cancelled_at).await?;
    require_cancellable(&request, access, date, reason.as_deref())?;

    sqlx::query!(
        "UPDATE leave_requests
         SET status = 'cancelled', cancelled_at = $2, cancelled_by_id = $3, cancel_reason = $4,
             version = $5, updated_at = $6
         WHERE id = $1",
        request.id,
        cancelled_at,
        actor.user_id,
        reason,
        transaction.allocate_version(Audience::Owner(request.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The owner can cancel a request that is pending or has not begun on `cancellation_date`. A
/// supervisor can cancel at any time, with a reason.
fn require_cancellable(
    request: &LeaveRequest,
    access: Access,
    cancellation_date: NaiveDate,
    reason: Option<&str>,
) -> ApiResult<()> {
    let has_begun =
        request.status == LeaveStatus::Approved && cancellation_date >= request.from_date;
    if access.is_owner && !has_begun {
        return Ok(());
    }
    if !access.is_supervisor {
        let message = format!(
            "the date of cancelledAt must be < fromDate {}, got {cancellation_date}",
            request.from_date
        );
        return Err(ApiError::rejected("leaveAlreadyBegun", message));
    }
    if reason.is_none() {
        let message = "reason must not be blank when a supervisor cancels";
        return Err(ApiError::invalid("reason", message));
    }
    Ok(())
}
