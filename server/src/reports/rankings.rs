use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::report_scope::ReportScope;

const MAX_RANKED_ITEMS: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ranking<T> {
    /// The first 200.
    items: Vec<T>,
    total_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientSales {
    client_id: Uuid,
    /// Without closing orders.
    order_count: i64,
    net_sales: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductSales {
    /// Null for free-text lines, which are grouped by their exact text.
    product_id: Option<Uuid>,
    /// The product's current name, or the free text.
    name: String,
    /// Units sold less units broken.
    qty: i64,
    /// Not rounded, unlike an order's total.
    net_sales: Decimal,
}

impl<T> From<Vec<T>> for Ranking<T> {
    fn from(mut items: Vec<T>) -> Self {
        let total_count = items.len();
        items.truncate(MAX_RANKED_ITEMS);
        Self { items, total_count }
    }
}

pub async fn list_client_sales(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<Vec<ClientSales>> {
    sqlx::query_as!(
        ClientSales,
        r#"SELECT client_id AS "client_id!", count(*) AS "order_count!",
                  sum(net_amount) AS "net_sales!"
           FROM orders
           WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
             AND status IN ('submitted', 'acknowledged') AND type <> 'closing'
           GROUP BY client_id
           ORDER BY sum(net_amount) DESC, client_id"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_product_sales(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<Vec<ProductSales>> {
    sqlx::query_as!(
        ProductSales,
        r#"WITH sales AS (
               SELECT id AS order_id, CASE WHEN type = 'breakage' THEN -1 ELSE 1 END AS sign
               FROM orders
               WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
                 AND status IN ('submitted', 'acknowledged') AND type <> 'closing'
           ), totals AS (
               SELECT product_id, CASE WHEN product_id IS NULL THEN product END AS free_text,
                      sum(sign * qty) AS qty, sum(sign * qty * unit_price) AS net_sales
               -- ANY prevents a hash join, which would read the lines of all dates. LATERAL would
               -- prevent a parallel plan too.
               FROM sales JOIN order_lines ON order_lines.order_id = ANY(ARRAY[sales.order_id])
               GROUP BY product_id, free_text
           )
           SELECT product_id AS "product_id?", coalesce(name, free_text) AS "name!", qty AS "qty!",
                  net_sales AS "net_sales!"
           FROM totals LEFT JOIN products ON id = product_id
           ORDER BY net_sales DESC, coalesce(name, free_text), product_id"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch_all(connection)
    .await
}
