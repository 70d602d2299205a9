use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::geo::{Coordinate, calculate_distance_m};
use crate::transaction::CompanyTransaction;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Client {
    pub id: Uuid,
    pub company_id: Uuid,
    /// Numbers the company's clients in order of creation, from 0. It never changes.
    pub ordinal: i32,
    pub name: String,
    /// Unique within the company.
    pub code: Option<String>,
    pub contact: Option<String>,
    pub address_line: Option<String>,
    /// `lat` and `lng` are null only for an imported client that has no pin yet.
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    /// What the client owed at the start of `openingBalanceDate`; negative for a credit.
    pub opening_balance: Option<Decimal>,
    pub opening_balance_date: Option<NaiveDate>,
    pub archived: bool,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

impl Client {
    pub fn get_pin(&self) -> Option<Coordinate> {
        Some(Coordinate {
            lat: self.lat?,
            lng: self.lng?,
        })
    }

    /// Returns whole metres from the pin, so that a flag agrees with the distance that users see.
    pub fn get_distance_m(&self, position: Coordinate) -> Option<i32> {
        let pin = self.get_pin()?;
        Some(calculate_distance_m(position, pin).round() as i32)
    }
}

/// Also finds an archived client, since a record may have been made offline before the archiving.
pub async fn find_client(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
    field: &'static str,
) -> ApiResult<Client> {
    sqlx::query_as!(
        Client,
        "SELECT id, company_id, ordinal, name, code, contact, address_line, lat, lng,
                opening_balance, opening_balance_date, archived, version, updated_at
         FROM clients WHERE company_id = $1 AND id = $2",
        actor.company_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound(field))
}

/// Returns the `ordinal` of the next client that `transaction` creates.
pub async fn get_next_ordinal(transaction: &mut CompanyTransaction) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(max(ordinal) + 1, 0) AS "ordinal!" FROM clients WHERE company_id = $1"#,
        transaction.company_id(),
    )
    .fetch_one(transaction.connection())
    .await
}

/// Requires each of `ids` to name a client of the actor's company, archived or not.
pub async fn require_clients(
    connection: &mut PgConnection,
    actor: &Actor,
    ids: &[Uuid],
    field: &'static str,
) -> ApiResult<()> {
    let has_all = sqlx::query_scalar!(
        r#"SELECT ARRAY(SELECT id FROM clients WHERE company_id = $1 AND id = ANY($2)) @> $2
                  AS "has_all!""#,
        actor.company_id,
        ids,
    )
    .fetch_one(connection)
    .await?;
    has_all.then_some(()).ok_or(ApiError::NotFound(field))
}

/// Includes archived clients, whose names older records still need.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Client>> {
    sqlx::query_as!(
        Client,
        "SELECT id, company_id, ordinal, name, code, contact, address_line, lat, lng,
                opening_balance, opening_balance_date, archived, version, updated_at
         FROM clients WHERE company_id = $1 AND version > $2 ORDER BY version LIMIT $3",
        query.actor.company_id,
        query.after_version,
        query.limit,
    )
    .fetch_all(connection)
    .await
}
