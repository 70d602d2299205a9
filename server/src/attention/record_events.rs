use sqlx::PgConnection;

use super::item::AttentionEvent;
use super::scope::AttentionScope;
use crate::users::Role;

/// The duration of a lunch break.
const MAX_UNFLAGGED_STOP_S: i32 = 60 * 60;

/// Returns the events that a stored column states directly.
pub async fn list_record_events(
    connection: &mut PgConnection,
    scope: &AttentionScope,
) -> sqlx::Result<Vec<AttentionEvent>> {
    sqlx::query_file_as!(
        AttentionEvent,
        "src/attention/record_events.sql",
        scope.actor.company_id,
        &scope.user_ids,
        scope.get_first_date(),
        scope.get_first_instant(),
        scope.get_today(),
        scope.actor.user_id,
        scope.actor.role == Role::Admin,
        MAX_UNFLAGGED_STOP_S,
    )
    .fetch_all(connection)
    .await
}
