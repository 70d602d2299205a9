use itertools::Itertools;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::revisions::{Revision, save_revision};
use crate::auth::Actor;
use crate::clients::require_clients;
use crate::error::{ApiError, ApiResult};
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_STOP_COUNT, validate_count};
use crate::visibility::require_assignable;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum VisitPlanCommand {
    Set(SetVisitPlan),
}

/// Replaces one weekday's clients. It has no event time: a plan binds its user only once the
/// server has it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetVisitPlan {
    /// The UUIDv5 with namespace `userId` and name `visitPlan:<weekday>`.
    id: Uuid,
    user_id: Uuid,
    /// ISO weekday: 1 is Monday.
    weekday: i16,
    /// In the planned order. An empty array clears the weekday.
    client_ids: Vec<Uuid>,
}

/// Lets two offline supervisors name the same plan.
pub fn derive_visit_plan_id(user_id: Uuid, weekday: i16) -> Uuid {
    Uuid::new_v5(&user_id, format!("visitPlan:{weekday}").as_bytes())
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    VisitPlanCommand::Set(command): VisitPlanCommand,
) -> ApiResult<()> {
    let revision = validate_revision(command)?;
    let connection = transaction.connection();
    require_assignable(connection, actor, revision.user_id, "userId")
        .await?
        .require_supervisor()?;
    require_clients(connection, actor, &revision.client_ids, "clientIds").await?;
    save_revision(transaction, &revision).await
}

fn validate_revision(command: SetVisitPlan) -> ApiResult<Revision> {
    if !(1..=7).contains(&command.weekday) {
        let message = format!("weekday must be in 1..=7, got {}", command.weekday);
        return Err(ApiError::invalid("weekday", message));
    }
    if command.id != derive_visit_plan_id(command.user_id, command.weekday) {
        let message = "id must be derived from userId and weekday";
        return Err(ApiError::invalid("id", message));
    }
    validate_count("clientIds", command.client_ids.len(), MAX_STOP_COUNT)?;
    if !command.client_ids.iter().all_unique() {
        let message = "clientIds must not contain duplicates";
        return Err(ApiError::invalid("clientIds", message));
    }
    Ok(Revision {
        visit_plan_id: command.id,
        user_id: command.user_id,
        weekday: command.weekday,
        client_ids: command.client_ids,
    })
}
