//! The table `sync_results`, through which a repeated item gets its first outcome.

use std::collections::HashMap;

use anyhow::Context;
use uuid::Uuid;

use super::item::Outcome;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

/// Returns the outcomes of those `item_ids` that the user has sent before.
pub async fn load_outcomes(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    item_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Outcome>> {
    let rows = sqlx::query!(
        "SELECT item_id, error FROM sync_results WHERE user_id = $1 AND item_id = ANY($2)",
        user_id,
        item_ids,
    )
    .fetch_all(transaction.connection())
    .await?;
    rows.into_iter()
        .map(|row| Ok((row.item_id, decode_outcome(row.error)?)))
        .collect()
}

/// Skips the outcomes that are already stored.
pub async fn store_outcomes(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    outcomes_by_item_id: &HashMap<Uuid, Outcome>,
) -> sqlx::Result<()> {
    let (item_ids, errors): (Vec<Uuid>, Vec<_>) = outcomes_by_item_id
        .iter()
        .map(|(item_id, outcome)| (item_id, encode_outcome(outcome)))
        .unzip();
    sqlx::query!(
        "INSERT INTO sync_results (user_id, item_id, error, processed_at)
         SELECT $1, unnest($2::uuid[]), unnest($3::text[]), $4
         ON CONFLICT DO NOTHING",
        user_id,
        &item_ids,
        errors as Vec<Option<String>>,
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

fn encode_outcome(outcome: &Outcome) -> Option<String> {
    let error = outcome.as_ref().err()?;
    Some(serde_json::json!(error).to_string())
}

fn decode_outcome(error_json: Option<String>) -> anyhow::Result<Outcome> {
    let Some(json) = error_json else {
        return Ok(Ok(()));
    };
    let error = serde_json::from_str(&json).context("sync_results.error is not an ErrorBody")?;
    Ok(Err(error))
}
