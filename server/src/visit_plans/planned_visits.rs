use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlannedVisit {
    pub client_id: Uuid,
    /// The user checked in at the client during that date's work day.
    pub is_visited: bool,
}

/// Returns the plan that applied to the user on `date`, in its order. It checks no visibility.
pub async fn list_planned_visits(
    connection: &mut PgConnection,
    company_id: Uuid,
    user_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Vec<PlannedVisit>> {
    sqlx::query_as!(
        PlannedVisit,
        r#"SELECT client_id AS "client_id!", is_visited AS "is_visited!"
           FROM list_planned_visits($1, ARRAY[$2::uuid], $3, $3) ORDER BY seq"#,
        company_id,
        user_id,
        date,
    )
    .fetch_all(connection)
    .await
}
