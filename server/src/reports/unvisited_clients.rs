use chrono::{Days, NaiveDate};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

const UNVISITED_AFTER: Days = Days::new(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnvisitedClient {
    client_id: Uuid,
    /// Null when none of the report's users has visited the client.
    last_visit_date: Option<NaiveDate>,
}

pub struct UnvisitedQuery {
    pub company_id: Uuid,
    /// Only their visits count.
    pub user_ids: Vec<Uuid>,
    /// When false, only the clients that `user_ids` have visited or have in a current plan.
    pub includes_all_clients: bool,
    pub today: NaiveDate,
}

/// Returns the active clients whose last visit is 30 or more days old, oldest first, and then
/// those never visited.
pub async fn list_unvisited_clients(
    connection: &mut PgConnection,
    query: &UnvisitedQuery,
) -> sqlx::Result<Vec<UnvisitedClient>> {
    sqlx::query_as!(
        UnvisitedClient,
        r#"WITH candidates AS (
               SELECT id FROM clients WHERE $3 AND company_id = $1
               UNION
               SELECT client_id FROM visits WHERE NOT $3 AND user_id = ANY($2)
               UNION
               SELECT client_id FROM visit_plans JOIN visit_plan_entries ON visit_plan_id = id
               WHERE NOT $3 AND user_id = ANY($2) AND upper_inf(valid_dates)
           )
           SELECT id AS "client_id!", last_visit.date AS "last_visit_date?"
           FROM candidates JOIN clients USING (id)
           LEFT JOIN LATERAL (
               SELECT date FROM visits WHERE client_id = clients.id AND user_id = ANY($2)
               ORDER BY check_in_at DESC LIMIT 1
           ) AS last_visit ON true
           WHERE NOT archived AND (last_visit.date IS NULL OR last_visit.date <= $4)
           ORDER BY last_visit.date NULLS LAST, name, id"#,
        query.company_id,
        &query.user_ids,
        query.includes_all_clients,
        query.today - UNVISITED_AFTER,
    )
    .fetch_all(connection)
    .await
}
