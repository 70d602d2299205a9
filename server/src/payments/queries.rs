use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{Payment, PaymentMethod, PaymentStatus};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};

#[derive(Serialize, ToSchema)]
pub struct PaymentMethodTotal {
    method: PaymentMethod,
    total: Decimal,
}

/// Returns the company's payments in the order of `ids`. It checks no visibility.
pub async fn load_payments(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Payment>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Payment,
        r#"SELECT id, user_id, client_id, amount, method AS "method: PaymentMethod", reference,
                  receipt_photo_id, recorded_at, date, status AS "status: PaymentStatus", voided_at,
                  voided_by_id, void_reason, replacement_id, original_id, posted_version, version,
                  updated_at
           FROM payments WHERE company_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// A payment that the actor may not see answers as if it did not exist.
pub async fn find_visible_payment(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(Payment, Access)> {
    let mut payments = load_payments(connection, actor.company_id, &[id]).await?;
    let payment = payments.pop().ok_or(ApiError::NotFound("id"))?;
    let access = require_visible(connection, actor, payment.user_id, "id").await?;
    Ok((payment, access))
}

pub async fn list_payments(
    connection: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<Payment>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments
         WHERE company_id = $1 AND matches_user_filter(user_id, $2)
           AND ($3::uuid IS NULL OR client_id = $3)
           AND date BETWEEN $4 AND $5 AND (recorded_at, id) < ($6, $7)
         ORDER BY recorded_at DESC, id DESC LIMIT $8",
        query.company_id,
        query.user_ids.as_deref(),
        query.client_id,
        query.from,
        query.to,
        query.before_time,
        query.before_id,
        query.limit,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_payments(connection, query.company_id, &ids).await
}

/// Sums every page of `query`, without the voided payments.
pub async fn sum_by_method(
    connection: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<PaymentMethodTotal>> {
    sqlx::query_as!(
        PaymentMethodTotal,
        r#"SELECT method AS "method: PaymentMethod", sum(amount) AS "total!"
           FROM payments
           WHERE company_id = $1 AND matches_user_filter(user_id, $2)
             AND ($3::uuid IS NULL OR client_id = $3)
             AND date BETWEEN $4 AND $5 AND status = 'recorded'
           GROUP BY method ORDER BY method"#,
        query.company_id,
        query.user_ids.as_deref(),
        query.client_id,
        query.from,
        query.to,
    )
    .fetch_all(connection)
    .await
}

/// The feed carries only the actor's own payments; supervisors page through `GET /payments`.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Payment>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments
         WHERE user_id = $1 AND version > $2 AND version < $5 AND updated_at >= $3
         ORDER BY version LIMIT $4",
        query.actor.user_id,
        query.after_version,
        query.own_cutoff,
        query.limit,
        query.before_version,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_payments(snapshot, query.actor.company_id, &ids).await
}
