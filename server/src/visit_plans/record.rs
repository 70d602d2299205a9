use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::feed::FeedQuery;

/// One user's plan for one weekday.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VisitPlan {
    pub id: Uuid,
    pub user_id: Uuid,
    /// ISO weekday: 1 is Monday.
    pub weekday: i16,
    /// In the planned order.
    pub client_ids: Vec<Uuid>,
    /// The first date to which `clientIds` applies.
    pub effective_from: NaiveDate,
    /// The plan as of the date before `effectiveFrom`, which a phone may still be showing.
    pub previous_client_ids: Vec<Uuid>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

/// A user replicates their own plans and those of everyone they supervise.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<VisitPlan>> {
    sqlx::query_as!(
        VisitPlan,
        r#"SELECT id, user_id, weekday, effective_from, version, updated_at,
                  ARRAY(SELECT client_id FROM visit_plan_entries
                        WHERE visit_plan_id = visit_plans.id AND valid_dates @> effective_from
                        ORDER BY seq) AS "client_ids!",
                  ARRAY(SELECT client_id FROM visit_plan_entries
                        WHERE visit_plan_id = visit_plans.id AND valid_dates @> effective_from - 1
                        ORDER BY seq) AS "previous_client_ids!"
           FROM visit_plans
           WHERE company_id = $1 AND user_id = ANY($2) AND version > $3 AND version < $5
           ORDER BY version LIMIT $4"#,
        query.actor.company_id,
        &query.visible_user_ids,
        query.after_version,
        query.limit,
        query.before_version,
    )
    .fetch_all(connection)
    .await
}
