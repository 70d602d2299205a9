use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::format_reference_number;
use crate::error::ApiResult;
use crate::exports::column;
use crate::exports::export_file::ExportFile;
use crate::exports::labels::{CLIENT, CLIENT_CODE, DATE, EMPLOYEE, Label, NOTE, STATUS};
use crate::exports::value::Amount;
use crate::orders::{OrderStatus, OrderType};
use crate::report_scope::ReportScope;

type Column = column::Column<LineRecord>;

struct LineRecord {
    order_id: Uuid,
    date: NaiveDate,
    ordered_at: DateTime<Utc>,
    user_name: String,
    client_name: String,
    client_code: Option<String>,
    order_type: OrderType,
    status: OrderStatus,
    product: String,
    product_id: Option<Uuid>,
    qty: i32,
    unit_price: Decimal,
    catalogue_price: Option<Decimal>,
    is_first_line: bool,
    total: Decimal,
    net_amount: Decimal,
    note: Option<String>,
}

/// Writes the lines of every order that was submitted, including those cancelled afterwards.
pub async fn write_orders(
    connection: &mut PgConnection,
    scope: &ReportScope,
    file: &ExportFile,
) -> ApiResult<()> {
    let product_codes = load_product_codes(connection, scope.company_id).await?;
    let lines = sqlx::query_as!(
        LineRecord,
        r#"SELECT order_id AS "order_id!", date AS "date!", ordered_at AS "ordered_at!",
                  users.name AS "user_name!", clients.name AS "client_name!",
                  clients.code AS "client_code?", type AS "order_type!: _", status AS "status!: _",
                  product AS "product!", product_id AS "product_id?", qty AS "qty!",
                  unit_price AS "unit_price!", catalogue_price AS "catalogue_price?",
                  line_number = 1 AS "is_first_line!", total AS "total!",
                  net_amount AS "net_amount!", note AS "note?"
           FROM orders
           JOIN users ON users.id = user_id
           JOIN clients ON clients.id = client_id
           -- With a plain join, PostgreSQL would sort all lines before it sends the first.
           CROSS JOIN LATERAL (
               SELECT * FROM order_lines WHERE order_id = orders.id ORDER BY line_number
           ) AS lines
           WHERE orders.company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
             AND submitted_at IS NOT NULL
           ORDER BY ordered_at, orders.id, line_number"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch(connection);
    file.write_sheet(
        Label("Order lines", "Líneas de pedido"),
        list_columns(product_codes),
        lines,
    )
    .await
}

/// In the query of the lines, PostgreSQL would scan `products` once for each order.
async fn load_product_codes(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, String>> {
    let products = sqlx::query!(
        r#"SELECT id, code AS "code!" FROM products WHERE company_id = $1 AND code IS NOT NULL"#,
        company_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(products.into_iter().map(|row| (row.id, row.code)).collect())
}

/// An order's totals are on its first line only, so that the sum of each column is correct.
fn list_columns(product_codes: HashMap<Uuid, String>) -> Vec<Column> {
    vec![
        Column::new(DATE, |line| line.date),
        Column::new(Label("Order", "Pedido"), |line| {
            format_reference_number(line.order_id)
        }),
        Column::new(Label("Submitted at", "Hora de envío"), |line| {
            line.ordered_at
        }),
        Column::new_wide(EMPLOYEE, |line| line.user_name.clone()),
        Column::new_wide(CLIENT, |line| line.client_name.clone()),
        Column::new(CLIENT_CODE, |line| line.client_code.clone()),
        Column::new(Label("Type", "Tipo"), |line| {
            get_type_label(line.order_type)
        }),
        Column::new(STATUS, |line| get_status_label(line.status)),
        Column::new_wide(Label("Product", "Producto"), |line| line.product.clone()),
        Column::new(Label("Product code", "Código de producto"), move |line| {
            product_codes.get(&line.product_id?).cloned()
        }),
        Column::new(Label("Quantity", "Cantidad"), |line| line.qty),
        Column::new(Label("Unit price", "Precio unitario"), |line| {
            Amount(line.unit_price)
        }),
        Column::new(Label("Catalogue price", "Precio de catálogo"), |line| {
            line.catalogue_price.map(Amount)
        }),
        Column::new(Label("Line amount", "Importe de línea"), |line| {
            Amount(Decimal::from(line.qty) * line.unit_price)
        }),
        Column::new(Label("Order total", "Total del pedido"), |line| {
            line.is_first_line.then_some(Amount(line.total))
        }),
        Column::new(Label("Net sales", "Ventas netas"), |line| {
            line.is_first_line.then_some(Amount(line.net_amount))
        }),
        Column::new_wide(NOTE, |line| {
            line.note.clone().filter(|_| line.is_first_line)
        }),
    ]
}

fn get_type_label(order_type: OrderType) -> Label {
    match order_type {
        OrderType::Adhoc => Label("Ad-hoc", "Puntual"),
        OrderType::Allocation => Label("Allocation", "Asignación"),
        OrderType::Breakage => Label("Breakage", "Rotura"),
        OrderType::Closing => Label("Closing", "Cierre"),
    }
}

fn get_status_label(status: OrderStatus) -> Label {
    match status {
        OrderStatus::Draft => Label("Draft", "Borrador"),
        OrderStatus::Assigned => Label("Assigned", "Asignado"),
        OrderStatus::Submitted => Label("Submitted", "Enviado"),
        OrderStatus::Acknowledged => Label("Acknowledged", "Confirmado"),
        OrderStatus::Cancelled => Label("Cancelled", "Cancelado"),
    }
}
