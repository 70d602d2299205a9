use axum::extract::State;
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::Actor;
use crate::companies::get_last_version;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BalanceFilter {
    client_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientBalances {
    as_of: DateTime<Utc>,
    /// The balances include exactly the changes up to this record version.
    version: i64,
    /// Largest first. A client whose balance is zero is left out.
    balances: Vec<ClientBalance>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClientBalance {
    client_id: Uuid,
    /// What the client owes; negative for a credit.
    balance: Decimal,
}

/// Returns what clients owe, over everyone's orders and payments. Every user may read it.
#[utoipa::path(
    get,
    path = "/client-balances",
    tag = "balances",
    params(BalanceFilter),
    responses((status = OK, body = ClientBalances)),
)]
pub async fn list_client_balances(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<BalanceFilter>,
) -> ApiResult<Json<ClientBalances>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let as_of = state.clock.now();
    let version = get_last_version(&mut snapshot, actor.company_id).await?;
    let balances = sqlx::query_as!(
        ClientBalance,
        "SELECT client_id, balance FROM client_balances
         WHERE company_id = $1 AND balance <> 0 AND ($2::uuid IS NULL OR client_id = $2)
         ORDER BY balance DESC, client_id",
        actor.company_id,
        filter.client_id,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    Ok(Json(ClientBalances {
        as_of,
        version,
        balances,
    }))
}
