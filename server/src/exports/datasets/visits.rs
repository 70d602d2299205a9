use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;

use crate::error::ApiResult;
use crate::exports::column;
use crate::exports::export_file::ExportFile;
use crate::exports::labels::{CLIENT, CLIENT_CODE, DATE, EMPLOYEE, Label, NOTE};
use crate::report_scope::ReportScope;

type Column = column::Column<VisitRecord>;

struct VisitRecord {
    date: NaiveDate,
    user_name: String,
    client_name: String,
    client_code: Option<String>,
    check_in_at: DateTime<Utc>,
    check_out_at: Option<DateTime<Utc>>,
    auto_closed: bool,
    distance_m: Option<i32>,
    away_from_client: bool,
    mocked: bool,
    note: Option<String>,
    outcome_note: Option<String>,
    explanation: Option<String>,
}

pub async fn write_visits(
    connection: &mut PgConnection,
    scope: &ReportScope,
    file: &ExportFile,
) -> ApiResult<()> {
    let visits = sqlx::query_as!(
        VisitRecord,
        r#"SELECT date, users.name AS user_name, clients.name AS client_name,
                  clients.code AS "client_code?", check_in_at, check_out_at, auto_closed,
                  distance_m, away_from_client, mocked, note, outcome_note, explanation
           FROM visits
           JOIN users ON users.id = user_id
           JOIN clients ON clients.id = client_id
           WHERE visits.company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
           ORDER BY check_in_at, visits.id"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch(connection);
    file.write_sheet(Label("Visits", "Visitas"), list_columns(), visits)
        .await
}

fn list_columns() -> Vec<Column> {
    vec![
        Column::new(DATE, |visit| visit.date),
        Column::new_wide(EMPLOYEE, |visit| visit.user_name.clone()),
        Column::new_wide(CLIENT, |visit| visit.client_name.clone()),
        Column::new(CLIENT_CODE, |visit| visit.client_code.clone()),
        Column::new(Label("Check-in", "Entrada"), |visit| visit.check_in_at),
        Column::new(Label("Check-out", "Salida"), |visit| visit.check_out_at),
        Column::new(Label("Minutes", "Minutos"), get_duration_minutes),
        Column::new(Label("Auto-closed", "Cierre automático"), |visit| {
            visit.auto_closed
        }),
        Column::new(
            Label("Distance to client (m)", "Distancia al cliente (m)"),
            |visit| visit.distance_m,
        ),
        Column::new(Label("Away from client", "Lejos del cliente"), |visit| {
            visit.away_from_client
        }),
        Column::new(Label("Simulated location", "Ubicación simulada"), |visit| {
            visit.mocked
        }),
        Column::new_wide(NOTE, |visit| visit.note.clone()),
        Column::new_wide(Label("Outcome", "Resultado"), |visit| {
            visit.outcome_note.clone()
        }),
        Column::new_wide(Label("Explanation", "Explicación"), |visit| {
            visit.explanation.clone()
        }),
    ]
}

/// The real end of an auto-closed visit is unknown.
fn get_duration_minutes(visit: &VisitRecord) -> Option<Decimal> {
    let check_out_at = visit.check_out_at.filter(|_| !visit.auto_closed)?;
    Some((check_out_at - visit.check_in_at).num_minutes().into())
}
