use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::feed::FeedQuery;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Holiday {
    pub id: Uuid,
    pub date: NaiveDate,
    pub name: String,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Holiday>> {
    sqlx::query_as!(
        Holiday,
        "SELECT id, date, name, version, updated_at
         FROM holidays
         WHERE company_id = $1 AND version > $2
         ORDER BY version
         LIMIT $3",
        query.actor.company_id,
        query.after_version,
        query.limit,
    )
    .fetch_all(connection)
    .await
}
