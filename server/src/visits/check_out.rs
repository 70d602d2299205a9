use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{VisitStatus, find_visible_visit};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::geo::Fix;
use crate::live::Audience;
use crate::location_points::add_event_point;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::work_days::find_own_work_day;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckOut {
    id: Uuid,
    check_out_at: DateTime<Utc>,
    check_out_lat: Option<f64>,
    check_out_lng: Option<f64>,
    accuracy_m: Option<f64>,
    mocked: Option<bool>,
    outcome_note: Option<String>,
}

/// Closes an open visit, or replaces an auto-close with the earlier, real check-out.
///
/// A check-out dated after the auto-close leaves it in place and adds only its `outcomeNote`.
pub async fn check_out(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CheckOut,
) -> ApiResult<()> {
    let requested_at = validate_event_time("checkOutAt", command.check_out_at, transaction.now())?;
    let fix = Fix::validate_optional(
        "checkOutLat",
        command.check_out_lat,
        command.check_out_lng,
        command.accuracy_m,
        command.mocked,
    )?;
    let outcome_note = command.outcome_note.as_deref();
    let outcome_note = validate_optional_text("outcomeNote", outcome_note, MAX_NOTE_LENGTH)?;

    let connection = transaction.connection();
    let (visit, access) = find_visible_visit(connection, actor, command.id).await?;
    access.require_owner()?;
    if visit.status == VisitStatus::Closed && !visit.auto_closed {
        let message = format!("visit {} already has a check-out", visit.id);
        return Err(ApiError::rejected("visitAlreadyClosed", message));
    }

    let work_day = find_own_work_day(connection, actor, visit.work_day_id, "id").await?;
    let auto_close_at = visit.check_out_at.unwrap_or(work_day.auto_end_at);
    let auto_closed = requested_at > auto_close_at;
    let check_out_at = requested_at.min(auto_close_at).max(visit.check_in_at);
    // A position from after the auto-close may be off duty, so it is never stored.
    let fix = fix.filter(|_| !auto_closed);

    sqlx::query!(
        "UPDATE visits
         SET status = 'closed', auto_closed = $2, check_out_at = $3, check_out_lat = $4,
             check_out_lng = $5, outcome_note = coalesce($6, outcome_note), version = $7,
             updated_at = $8
         WHERE id = $1",
        visit.id,
        auto_closed,
        check_out_at,
        fix.map(|fix| fix.coordinate.lat),
        fix.map(|fix| fix.coordinate.lng),
        outcome_note,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;

    if let Some(fix) = fix {
        add_event_point(transaction, actor.user_id, fix, check_out_at).await?;
    }
    Ok(())
}
