//! A supervisor's commands.

use std::collections::BTreeMap;
use std::iter::zip;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{find_visible_dispatch, save_status};
use crate::auth::Actor;
use crate::clients::require_clients;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{
    MAX_NOTE_LENGTH, MAX_STOP_COUNT, validate_count, validate_date, validate_event_time,
    validate_optional_event_time, validate_optional_text,
};
use crate::visibility::require_assignable;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateDispatch {
    id: Uuid,
    assignee_id: Uuid,
    date: NaiveDate,
    stops: Vec<DispatchStopInput>,
    note: Option<String>,
    /// Defaults to server time.
    created_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DispatchStopInput {
    client_id: Uuid,
    /// The stop's number in the planned order, from 1. Defaults to its position in `stops`.
    seq: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelDispatch {
    id: Uuid,
    cancelled_at: DateTime<Utc>,
    reason: Option<String>,
}

pub async fn create_dispatch(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CreateDispatch,
) -> ApiResult<()> {
    let date = validate_date("date", command.date)?;
    let client_ids = validate_stops(&command.stops)?;
    let note = validate_optional_text("note", command.note.as_deref(), MAX_NOTE_LENGTH)?;
    let created_at =
        validate_optional_event_time("createdAt", command.created_at, transaction.now())?;
    let assignee_id = command.assignee_id;
    require_assignable(transaction.connection(), actor, assignee_id, "assigneeId")
        .await?
        .require_supervisor()?;
    require_clients(transaction.connection(), actor, &client_ids, "stops").await?;

    sqlx::query!(
        "WITH dispatch AS (
             INSERT INTO dispatches (id, company_id, assignee_id, created_by_id, date, note,
                                     created_at, version, updated_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         )
         INSERT INTO dispatch_stops (dispatch_id, company_id, client_id, seq)
         SELECT $1, $2, client_id, seq
         FROM unnest($10::uuid[]) WITH ORDINALITY AS stops (client_id, seq)",
        command.id,
        actor.company_id,
        assignee_id,
        actor.user_id,
        date,
        note,
        created_at,
        transaction.allocate_version(Audience::Owner(assignee_id)),
        transaction.now(),
        &client_ids,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn cancel_dispatch(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CancelDispatch,
) -> ApiResult<()> {
    let cancelled_at = validate_event_time("cancelledAt", command.cancelled_at, transaction.now())?;
    let reason = validate_optional_text("reason", command.reason.as_deref(), MAX_NOTE_LENGTH)?;
    let (mut dispatch, access) =
        find_visible_dispatch(transaction.connection(), actor, command.id).await?;
    access.require_supervisor()?;

    dispatch.cancel(cancelled_at, actor.user_id, reason)?;
    Ok(save_status(transaction, &dispatch).await?)
}

/// Returns the stops' client ids in the planned order.
fn validate_stops(stops: &[DispatchStopInput]) -> ApiResult<Vec<Uuid>> {
    if stops.is_empty() {
        return Err(ApiError::invalid("stops", "stops must not be empty"));
    }
    validate_count("stops", stops.len(), MAX_STOP_COUNT)?;
    let client_ids_by_seq: BTreeMap<i32, Uuid> = zip(1.., stops)
        .map(|(default_seq, stop)| (stop.seq.unwrap_or(default_seq), stop.client_id))
        .collect();
    if !client_ids_by_seq.keys().copied().eq(1..=stops.len() as i32) {
        let message = format!("stops must use each seq from 1 to {} once", stops.len());
        return Err(ApiError::invalid("stops", message));
    }
    Ok(client_ids_by_seq.into_values().collect())
}
