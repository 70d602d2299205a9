use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Company {
    pub id: Uuid,
    pub name: String,
    /// An ISO 4217 code.
    pub currency: String,
    /// True after the first order or payment.
    pub currency_locked: bool,
    pub created_at: DateTime<Utc>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

pub fn validate_currency(currency: &str) -> ApiResult<()> {
    if currency.len() == 3 && currency.bytes().all(|byte| byte.is_ascii_uppercase()) {
        return Ok(());
    }
    Err(ApiError::invalid(
        "currency",
        "currency must be an ISO 4217 code of three uppercase letters",
    ))
}

pub async fn find_company(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Company> {
    sqlx::query_as!(
        Company,
        "SELECT id, name, currency, currency_locked, created_at, version, updated_at
         FROM companies WHERE id = $1",
        id,
    )
    .fetch_one(connection)
    .await
}

/// Returns the highest `version` of any record of the company.
pub async fn get_last_version(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!("SELECT last_version FROM companies WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Company>> {
    let company = find_company(connection, query.actor.company_id).await?;
    let has_changed = company.version > query.after_version;
    Ok(if has_changed { vec![company] } else { vec![] })
}
