use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::format_reference_number;
use crate::error::ApiResult;
use crate::exports::column;
use crate::exports::export_file::ExportFile;
use crate::exports::labels::{CLIENT, CLIENT_CODE, DATE, EMPLOYEE, Label, STATUS};
use crate::exports::value::Amount;
use crate::payments::{PaymentMethod, PaymentStatus};
use crate::report_scope::ReportScope;

type Column = column::Column<PaymentRecord>;

struct PaymentRecord {
    id: Uuid,
    date: NaiveDate,
    recorded_at: DateTime<Utc>,
    user_name: String,
    client_name: String,
    client_code: Option<String>,
    method: PaymentMethod,
    reference: Option<String>,
    status: PaymentStatus,
    amount: Decimal,
    void_reason: Option<String>,
}

pub async fn write_payments(
    connection: &mut PgConnection,
    scope: &ReportScope,
    file: &ExportFile,
) -> ApiResult<()> {
    let payments = sqlx::query_as!(
        PaymentRecord,
        r#"SELECT payments.id, date, recorded_at, users.name AS user_name,
                  clients.name AS client_name, clients.code AS "client_code?",
                  method AS "method: _", reference, status AS "status: _", amount, void_reason
           FROM payments
           JOIN users ON users.id = user_id
           JOIN clients ON clients.id = client_id
           WHERE payments.company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
           ORDER BY recorded_at, payments.id"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch(connection);
    file.write_sheet(Label("Payments", "Pagos"), list_columns(), payments)
        .await
}

/// A voided amount has its own column, so that the sum of `Amount` is what was collected.
fn list_columns() -> Vec<Column> {
    vec![
        Column::new(DATE, |payment| payment.date),
        Column::new(Label("Payment", "Pago"), |payment| {
            format_reference_number(payment.id)
        }),
        Column::new(Label("Recorded at", "Hora de registro"), |payment| {
            payment.recorded_at
        }),
        Column::new_wide(EMPLOYEE, |payment| payment.user_name.clone()),
        Column::new_wide(CLIENT, |payment| payment.client_name.clone()),
        Column::new(CLIENT_CODE, |payment| payment.client_code.clone()),
        Column::new(Label("Method", "Método"), |payment| {
            get_method_label(payment.method)
        }),
        Column::new(Label("Reference", "Referencia"), |payment| {
            payment.reference.clone()
        }),
        Column::new(STATUS, |payment| get_status_label(payment.status)),
        Column::new(Label("Amount", "Importe"), |payment| {
            get_amount_with_status(payment, PaymentStatus::Recorded)
        }),
        Column::new(Label("Voided amount", "Importe anulado"), |payment| {
            get_amount_with_status(payment, PaymentStatus::Voided)
        }),
        Column::new_wide(Label("Void reason", "Motivo de anulación"), |payment| {
            payment.void_reason.clone()
        }),
    ]
}

fn get_amount_with_status(payment: &PaymentRecord, status: PaymentStatus) -> Option<Amount> {
    (payment.status == status).then_some(Amount(payment.amount))
}

fn get_method_label(method: PaymentMethod) -> Label {
    match method {
        PaymentMethod::Cash => Label("Cash", "Efectivo"),
        PaymentMethod::Cheque => Label("Cheque", "Cheque"),
        PaymentMethod::Transfer => Label("Transfer", "Transferencia"),
        PaymentMethod::Other => Label("Other", "Otro"),
    }
}

fn get_status_label(status: PaymentStatus) -> Label {
    match status {
        PaymentStatus::Recorded => Label("Recorded", "Registrado"),
        PaymentStatus::Voided => Label("Voided", "Anulado"),
    }
}
