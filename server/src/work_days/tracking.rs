use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::find_own_work_day;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_event_time, validate_text};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferTracking {
    pub(super) id: Uuid,
    tracking_device_id: String,
    transferred_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportInterruption {
    pub(super) id: Uuid,
    cause: InterruptionCause,
    occurred_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "interruption_cause", rename_all = "camelCase")]
pub enum InterruptionCause {
    LocationOff,
    PermissionRevoked,
    AppStopped,
    NoSignal,
}

/// The transfer with the latest `transferredAt` stands, whatever the order of arrival.
pub async fn transfer_tracking(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: TransferTracking,
) -> ApiResult<()> {
    let device_id = validate_text(
        "trackingDeviceId",
        &command.tracking_device_id,
        MAX_NAME_LENGTH,
    )?;
    let transferred_at =
        validate_event_time("transferredAt", command.transferred_at, transaction.now())?;
    let work_day = find_own_work_day(transaction.connection(), actor, command.id, "id").await?;
    // A future `transferred_at` would block every other transfer until that time.
    let transferred_at = transferred_at.min(transaction.now());

    let update = sqlx::query!(
        "UPDATE work_days
         SET tracking_device_id = $2, tracking_transferred_at = $3, version = $4, updated_at = $5
         WHERE id = $1 AND (tracking_transferred_at IS NULL OR tracking_transferred_at <= $3)",
        work_day.id,
        device_id,
        transferred_at,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;

    if update.rows_affected() > 0 {
        sqlx::query!(
            "DELETE FROM location_points
             WHERE work_day_id = $1 AND device_id <> $2 AND recorded_at > $3",
            work_day.id,
            device_id,
            transferred_at,
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(())
}

/// Like a point, an interruption outside the day is dropped.
pub async fn report_interruption(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ReportInterruption,
) -> ApiResult<()> {
    let occurred_at = validate_event_time("occurredAt", command.occurred_at, transaction.now())?;
    let work_day = find_own_work_day(transaction.connection(), actor, command.id, "id").await?;
    if !(work_day.start_at..=work_day.get_end_bound()).contains(&occurred_at) {
        return Ok(());
    }

    sqlx::query!(
        "INSERT INTO tracking_interruptions (work_day_id, occurred_at, cause)
         VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        work_day.id,
        occurred_at,
        command.cause as InterruptionCause,
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_changes(Audience::Owner(actor.user_id));
    Ok(())
}
