use futures_util::future::join_all;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::photos;
use crate::state::AppState;

/// Files cannot be removed inside the erasing transaction, so this job retries until they are gone.
pub async fn remove_erased_files(state: &AppState) -> ApiResult<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT user_id FROM deletion_requests WHERE status = 'done' AND NOT files_removed"
    )
    .fetch_all(&state.pool)
    .await?;
    // Unlike try_join_all, join_all lets the other removals finish when one fails.
    let results = join_all(
        user_ids
            .into_iter()
            .map(|user_id| remove_user_files(state, user_id)),
    )
    .await;
    results.into_iter().collect()
}

async fn remove_user_files(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    photos::remove_owner_files(&state.config.photo_directory, user_id).await?;
    sqlx::query!(
        "UPDATE deletion_requests SET files_removed = true WHERE user_id = $1",
        user_id
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
