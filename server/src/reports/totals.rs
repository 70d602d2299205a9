use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::report_scope::ReportScope;

/// The figures that need no breakdown: those of the dashboard and of a report's previous period.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodTotals {
    pub net_sales: Decimal,
    pub collected_amount: Decimal,
    pub visit_count: i64,
    pub distance_m: i64,
}

pub async fn load_totals(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<PeriodTotals> {
    sqlx::query_as!(
        PeriodTotals,
        r#"SELECT (SELECT coalesce(sum(net_amount), 0) FROM orders
                   WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
                  ) AS "net_sales!",
                  (SELECT coalesce(sum(amount), 0) FROM payments
                   WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
                     AND status = 'recorded'
                  ) AS "collected_amount!",
                  (SELECT count(*) FROM visits
                   WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
                  ) AS "visit_count!",
                  (SELECT coalesce(sum(distance_m), 0)
                   FROM work_days JOIN track_summaries ON work_day_id = id
                   WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4
                  ) AS "distance_m!""#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .fetch_one(connection)
    .await
}
