//! The assignee's commands. One that repeats a stop's state changes nothing, since it can come
//! from the assignee's second phone.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::positions::record_stop_position;
use super::queries::{find_own_dispatch, save_status, save_stop};
use super::transitions::Mark;
use crate::auth::Actor;
use crate::company_calendar::get_work_hours;
use crate::error::ApiResult;
use crate::geo::Fix;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_text};

/// The fields of every mark. The position is absent off duty or without a fix.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StopMarkFields {
    /// The dispatch.
    id: Uuid,
    seq: i32,
    lat: Option<f64>,
    lng: Option<f64>,
    accuracy_m: Option<f64>,
    mocked: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArriveAtStop {
    #[serde(flatten)]
    fields: StopMarkFields,
    arrived_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeliverStop {
    #[serde(flatten)]
    fields: StopMarkFields,
    delivered_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SkipStop {
    #[serde(flatten)]
    fields: StopMarkFields,
    skipped_at: DateTime<Utc>,
    reason: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReopenStop {
    id: Uuid,
    seq: i32,
    reopened_at: DateTime<Utc>,
}

pub async fn arrive_at_stop(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ArriveAtStop,
) -> ApiResult<()> {
    let marked_at = validate_event_time("arrivedAt", command.arrived_at, transaction.now())?;
    mark_stop(transaction, actor, command.fields, Mark::Arrival, marked_at).await
}

pub async fn deliver_stop(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: DeliverStop,
) -> ApiResult<()> {
    let marked_at = validate_event_time("deliveredAt", command.delivered_at, transaction.now())?;
    mark_stop(
        transaction,
        actor,
        command.fields,
        Mark::Delivery,
        marked_at,
    )
    .await
}

pub async fn skip_stop(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: SkipStop,
) -> ApiResult<()> {
    let marked_at = validate_event_time("skippedAt", command.skipped_at, transaction.now())?;
    let reason = validate_text("reason", &command.reason, MAX_NOTE_LENGTH)?;
    let mark = Mark::Skip { reason };
    mark_stop(transaction, actor, command.fields, mark, marked_at).await
}

pub async fn reopen_stop(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ReopenStop,
) -> ApiResult<()> {
    let reopened_at = validate_event_time("reopenedAt", command.reopened_at, transaction.now())?;
    let mut dispatch = find_own_dispatch(transaction.connection(), actor, command.id).await?;
    let stop = dispatch.find_stop(command.seq)?;
    if stop.get_closed_at().is_none() {
        return Ok(());
    }

    let hours = get_work_hours(transaction.connection(), actor.company_id, reopened_at).await?;
    stop.reopen(reopened_at, &hours)?;
    save_stop(transaction.connection(), command.id, stop).await?;
    dispatch.record_work(reopened_at);
    Ok(save_status(transaction, &dispatch).await?)
}

async fn mark_stop(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    fields: StopMarkFields,
    mark: Mark,
    marked_at: DateTime<Utc>,
) -> ApiResult<()> {
    let fix = Fix::validate_optional(
        "lat",
        fields.lat,
        fields.lng,
        fields.accuracy_m,
        fields.mocked,
    )?;
    let mut dispatch = find_own_dispatch(transaction.connection(), actor, fields.id).await?;
    let stop = dispatch.find_stop(fields.seq)?;
    if stop.state == mark.get_state() {
        return Ok(());
    }

    let marked_at = stop.apply_mark(mark, marked_at)?;
    if let Some(fix) = fix {
        record_stop_position(transaction, actor, stop, fix, marked_at).await?;
    }
    save_stop(transaction.connection(), fields.id, stop).await?;
    dispatch.record_work(marked_at);
    Ok(save_status(transaction, &dispatch).await?)
}
