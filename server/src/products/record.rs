use std::collections::HashMap;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::transaction::CompanyTransaction;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: Uuid,
    pub name: String,
    /// Unique within the company.
    pub code: Option<String>,
    /// What a quantity counts, such as "case".
    pub unit: Option<String>,
    pub price: Decimal,
    pub archived: bool,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

pub async fn find_product(transaction: &mut CompanyTransaction, id: Uuid) -> ApiResult<Product> {
    sqlx::query_as!(
        Product,
        "SELECT id, name, code, unit, price, archived, version, updated_at
         FROM products WHERE company_id = $1 AND id = $2",
        transaction.company_id(),
        id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound("id"))
}

/// Returns the price that each of the company's products in `ids` had at `instant`, archived or not.
pub async fn get_prices_at(
    transaction: &mut CompanyTransaction,
    ids: &[Uuid],
    instant: DateTime<Utc>,
) -> sqlx::Result<HashMap<Uuid, Decimal>> {
    let rows = sqlx::query!(
        r#"SELECT id, coalesce(
                      (SELECT price FROM previous_prices
                       WHERE product_id = products.id AND replaced_at > $3
                       ORDER BY product_version LIMIT 1),
                      price) AS "price!"
           FROM products WHERE company_id = $1 AND id = ANY($2)"#,
        transaction.company_id(),
        ids,
        instant,
    )
    .fetch_all(transaction.connection())
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.price)).collect())
}

/// Includes archived products, which a manager can restore.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Product>> {
    sqlx::query_as!(
        Product,
        "SELECT id, name, code, unit, price, archived, version, updated_at
         FROM products WHERE company_id = $1 AND version > $2 AND version < $4
         ORDER BY version LIMIT $3",
        query.actor.company_id,
        query.after_version,
        query.limit,
        query.before_version,
    )
    .fetch_all(connection)
    .await
}
