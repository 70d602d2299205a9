use std::ops::Range;

use axum::extract::State;
use chrono::{DateTime, Months, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::auth::Actor;
use crate::clients::find_client;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::validation::parse_month;
use crate::visibility::list_visible_user_ids;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StatementFilter {
    /// `YYYY-MM`
    month: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statement {
    start_balance: Decimal,
    /// The entries that the caller may see, earliest first.
    entries: Vec<LedgerEntry>,
    /// The sum of the month's other entries.
    hidden_amount: Decimal,
    end_balance: Decimal,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "ledger_entry_kind", rename_all = "camelCase")]
enum LedgerEntryKind {
    OpeningBalance,
    Sale,
    Breakage,
    Payment,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LedgerEntry {
    kind: LedgerEntryKind,
    /// The id of the order or the payment; for the opening balance, of the client.
    id: Uuid,
    /// `userId` and `occurredAt` are null for the opening balance.
    user_id: Option<Uuid>,
    occurred_at: Option<DateTime<Utc>>,
    date: NaiveDate,
    /// What the entry adds to the balance; negative for breakage and payments.
    amount: Decimal,
}

/// Returns one month of a client's account to a manager or an admin.
#[utoipa::path(
    get,
    path = "/clients/{id}/statement",
    tag = "balances",
    params(("id" = Uuid, Path), StatementFilter),
    responses((status = OK, body = Statement)),
)]
pub async fn get_statement(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
    Query(filter): Query<StatementFilter>,
) -> ApiResult<Json<Statement>> {
    actor.require_manager_or_admin()?;
    let first_date = parse_month("month", &filter.month)?;
    let dates = first_date..first_date + Months::new(1);

    let mut snapshot = begin_snapshot(&state.pool).await?;
    let client = find_client(&mut snapshot, &actor, id, "id").await?;
    let visible_user_ids = list_visible_user_ids(&mut snapshot, &actor).await?;
    let start_balance = get_balance_before(&mut snapshot, client.id, first_date).await?;
    let (entries, hidden_entries): (Vec<_>, Vec<_>) = list_entries(&mut snapshot, client.id, dates)
        .await?
        .into_iter()
        .partition(|entry| {
            entry
                .user_id
                .is_none_or(|id| visible_user_ids.binary_search(&id).is_ok())
        });

    let hidden_amount = sum_amounts(&hidden_entries);
    Ok(Json(Statement {
        start_balance,
        end_balance: start_balance + sum_amounts(&entries) + hidden_amount,
        entries,
        hidden_amount,
    }))
}

fn sum_amounts(entries: &[LedgerEntry]) -> Decimal {
    entries.iter().map(|entry| entry.amount).sum()
}

async fn get_balance_before(
    connection: &mut PgConnection,
    client_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Decimal> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(amount), 0) AS "balance!"
           FROM ledger_entries WHERE client_id = $1 AND date < $2"#,
        client_id,
        date,
    )
    .fetch_one(connection)
    .await
}

async fn list_entries(
    connection: &mut PgConnection,
    client_id: Uuid,
    dates: Range<NaiveDate>,
) -> sqlx::Result<Vec<LedgerEntry>> {
    sqlx::query_as!(
        LedgerEntry,
        r#"SELECT kind AS "kind!: LedgerEntryKind", id AS "id!", user_id AS "user_id?",
                  occurred_at AS "occurred_at?", date AS "date!", amount AS "amount!"
           FROM ledger_entries WHERE client_id = $1 AND date >= $2 AND date < $3
           ORDER BY date, occurred_at NULLS FIRST, id"#,
        client_id,
        dates.start,
        dates.end,
    )
    .fetch_all(connection)
    .await
}
