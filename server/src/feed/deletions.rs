use sqlx::PgConnection;
use uuid::Uuid;

use super::FeedQuery;
use super::entities::{Entity, VersionedChange, create_deletion};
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
) -> sqlx::Result<Vec<VersionedChange>> {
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
    .map(|row| VersionedChange {
        version: row.version,
        change: create_deletion(row.entity, row.record_id),
    })
    .fetch_all(connection)
    .await
}
