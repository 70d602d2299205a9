use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Order, OrderItem, OrderStatus, OrderType};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OrderFilter {
    #[serde(rename = "type")]
    order_type: Option<OrderType>,
    status: Option<OrderStatus>,
}

/// Returns the company's orders in the order of `ids`, with their lines. It checks no visibility.
pub async fn load_orders(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Order>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Order,
        r#"SELECT id, user_id, created_by_id, client_id, type AS "order_type: OrderType",
                  status AS "status: OrderStatus", total, note, submission_note, date, created_at,
                  submitted_at, submitted_after_cancellation, acknowledged_at, acknowledged_by_id,
                  cancelled_at, cancelled_by_id, cancel_reason, posted_version, version, updated_at,
                  assigned_items AS "assigned_items: Json<Vec<OrderItem>>",
                  to_json(ARRAY(
                      SELECT json_build_object('productId', product_id, 'product', product, 'qty', qty,
                                               'unitPrice', unit_price, 'cataloguePrice', catalogue_price)
                      FROM order_lines WHERE order_id = orders.id ORDER BY line_number
                  )) AS "items!: Json<Vec<OrderItem>>"
           FROM orders WHERE company_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// An order that the actor may not see answers as if it did not exist.
pub async fn find_visible_order(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(Order, Access)> {
    let mut orders = load_orders(connection, actor.company_id, &[id]).await?;
    let order = orders.pop().ok_or(ApiError::NotFound("id"))?;
    let access = require_visible(connection, actor, order.user_id, "id").await?;
    Ok((order, access))
}

/// `snapshot` must be a repeatable-read transaction, so that the orders still match their ids' query.
pub async fn list_orders(
    snapshot: &mut PgConnection,
    query: &ListQuery,
    filter: &OrderFilter,
) -> sqlx::Result<Vec<Order>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE company_id = $1 AND matches_user_filter(user_id, $2)
           AND ($3::uuid IS NULL OR client_id = $3)
           AND ($4::order_type IS NULL OR type = $4) AND ($5::order_status IS NULL OR status = $5)
           AND date BETWEEN $6 AND $7 AND (ordered_at, id) < ($8, $9)
         ORDER BY ordered_at DESC, id DESC LIMIT $10",
        query.company_id,
        query.user_ids.as_deref(),
        query.client_id,
        filter.order_type as Option<OrderType>,
        filter.status as Option<OrderStatus>,
        query.from,
        query.to,
        query.before_time,
        query.before_id,
        query.limit,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_orders(snapshot, query.company_id, &ids).await
}

/// The feed carries the actor's own orders and the allocations of everyone they supervise. A
/// submitted order expires like a closed one, since a company may never acknowledge its orders.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Order>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE company_id = $1 AND version > $4 AND version < $8
           AND (user_id = $2 OR (type = 'allocation' AND user_id = ANY($3)))
           AND (status IN ('draft', 'assigned')
                OR updated_at >= CASE WHEN user_id = $2 THEN $5::timestamptz ELSE $6 END)
         ORDER BY version LIMIT $7",
        query.actor.company_id,
        query.actor.user_id,
        &query.visible_user_ids,
        query.after_version,
        query.own_cutoff,
        query.others_cutoff,
        query.limit,
        query.before_version,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_orders(snapshot, query.actor.company_id, &ids).await
}
