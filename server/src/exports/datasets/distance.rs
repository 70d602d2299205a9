use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgConnection;

use crate::error::ApiResult;
use crate::exports::column;
use crate::exports::export_file::ExportFile;
use crate::exports::labels::{DATE, EMAIL, EMPLOYEE, Label};
use crate::report_scope::ReportScope;

type Column = column::Column<DistanceRecord>;

struct DistanceRecord {
    date: NaiveDate,
    user_name: String,
    email: Option<String>,
    /// The three figures are `None` until a job has analyzed the day's track.
    distance_m: Option<i32>,
    coverage_percent: Option<i32>,
    mocked_point_count: Option<i32>,
    is_auto_ended: bool,
}

pub async fn write_distance(
    connection: &mut PgConnection,
    scope: &ReportScope,
    file: &ExportFile,
) -> ApiResult<()> {
    let days = sqlx::query_as!(
        DistanceRecord,
        r#"SELECT date AS "date!", users.name AS "user_name!", users.email AS "email?",
                  distance_m AS "distance_m?",
                  round(coverage_ratio * 100)::integer AS "coverage_percent?",
                  mocked_point_count AS "mocked_point_count?",
                  status = 'autoEnded' AS "is_auto_ended!"
           FROM work_days
           JOIN users ON users.id = user_id
           LEFT JOIN track_summaries ON work_day_id = work_days.id
           WHERE work_days.company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
           ORDER BY date, users.name, user_id"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch(connection);
    file.write_sheet(Label("Distance", "Distancia"), list_columns(), days)
        .await
}

fn list_columns() -> Vec<Column> {
    vec![
        Column::new(DATE, |day| day.date),
        Column::new_wide(EMPLOYEE, |day| day.user_name.clone()),
        Column::new_wide(EMAIL, |day| day.email.clone()),
        Column::new(
            Label("Estimated distance (km)", "Distancia estimada (km)"),
            |day| day.distance_m.map(convert_to_km),
        ),
        Column::new(Label("Tracked (%)", "Registrado (%)"), |day| {
            day.coverage_percent
        }),
        Column::new(
            Label("Simulated locations", "Ubicaciones simuladas"),
            |day| day.mocked_point_count,
        ),
        Column::new(Label("Auto-ended", "Cierre automático"), |day| {
            day.is_auto_ended
        }),
    ]
}

fn convert_to_km(distance_m: i32) -> Decimal {
    Decimal::from(distance_m) / Decimal::ONE_THOUSAND
}
