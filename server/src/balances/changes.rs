use axum::extract::State;
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::auth::Actor;
use crate::companies::get_last_version;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BalanceChangesFilter {
    /// The previous response's `version`. It is ignored if it is ahead of the server's.
    since: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BalanceChanges {
    as_of: DateTime<Utc>,
    /// The amounts include exactly the changes up to this record version.
    version: i64,
    /// Each client's balance at the index of its `ordinal`; null if unchanged after `since`.
    amounts: Vec<Option<Decimal>>,
}

/// Returns all clients' balances without their ids, which would be most of the response's size.
/// Every user may read it.
#[utoipa::path(
    get,
    path = "/balance-changes",
    tag = "balances",
    params(BalanceChangesFilter),
    responses((status = OK, body = BalanceChanges)),
)]
pub async fn list_balance_changes(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<BalanceChangesFilter>,
) -> ApiResult<Json<BalanceChanges>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let as_of = state.clock.now();
    let version = get_last_version(&mut snapshot, actor.company_id).await?;
    let amounts = sqlx::query_scalar!(
        r#"SELECT CASE WHEN $2::bigint IS NULL OR client_balances.version > $2
                       THEN coalesce(balance, 0) END AS "amount?"
           FROM clients
           LEFT JOIN client_balances ON client_balances.company_id = $1 AND client_id = clients.id
           WHERE clients.company_id = $1
           ORDER BY ordinal"#,
        actor.company_id,
        filter.since.filter(|since| *since <= version),
    )
    .fetch_all(&mut *snapshot)
    .await?;
    Ok(Json(BalanceChanges {
        as_of,
        version,
        amounts,
    }))
}
