use sqlx::PgConnection;
use uuid::Uuid;

use super::FeedQuery;
use super::changes::SerializedChange;
use super::entities::{Entity, create_deletion};
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;

/// Makes every phone of the company remove the record that `transaction` deleted.
pub async fn record_deletion(
    transaction: &mut CompanyTransaction,
    entity: Entity,
    record_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO deleted_records (company_id, version, entity, record_id)
         VALUES ($1, $2, $3, $4)",
        transaction.company_id(),
        transaction.allocate_version(Audience::Company),
        entity as Entity,
        record_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn list_deletions(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> ApiResult<Vec<SerializedChange>> {
    sqlx::query!(
        r#"SELECT version, entity AS "entity: Entity", record_id
           FROM deleted_records
           WHERE company_id = $1 AND version > $2
           ORDER BY version
           LIMIT $3"#,
        query.actor.company_id,
        query.after_version,
        query.limit,
    )
    .fetch_all(connection)
    .await?
    .into_iter()
    .map(|row| SerializedChange::new(row.version, &create_deletion(row.entity, row.record_id)))
    .collect()
}
