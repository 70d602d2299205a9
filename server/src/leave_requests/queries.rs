use sqlx::PgConnection;
use uuid::Uuid;

use super::record::LeaveRequest;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};

/// Returns the company's requests in the order of `ids`. It checks no visibility.
async fn load_requests(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LeaveRequest>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        LeaveRequest,
        r#"SELECT id, user_id, leave_type AS "leave_type: _", from_date, to_date, reason,
                  status AS "status: _", created_at, decided_at, decided_by, reject_reason,
                  cancelled_at, cancelled_by_id, cancel_reason, version, updated_at
           FROM leave_requests WHERE company_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// A request that the actor may not see answers as if it did not exist.
pub async fn find_visible_request(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(LeaveRequest, Access)> {
    let mut requests = load_requests(connection, actor.company_id, &[id]).await?;
    let request = requests.pop().ok_or(ApiError::NotFound("id"))?;
    let access = require_visible(connection, actor, request.user_id, "id").await?;
    Ok((request, access))
}

pub async fn list_requests(
    snapshot: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<LeaveRequest>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM leave_requests
         WHERE company_id = $1 AND matches_user_filter(user_id, $2)
           AND to_date >= $3 AND from_date <= $4 AND (from_date, id) < ($5, $6)
         ORDER BY from_date DESC, id DESC
         LIMIT $7",
        query.company_id,
        query.user_ids.as_deref(),
        query.from,
        query.to,
        query.before_time.date_naive(),
        query.before_id,
        query.limit,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_requests(snapshot, query.company_id, &ids).await
}

/// A user replicates all of their own requests. A supervisor also keeps their team's pending
/// requests and the approved leave that is not over, to see offline who else is off.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<LeaveRequest>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM leave_requests
         WHERE company_id = $1 AND user_id = ANY($2) AND version > $3 AND version < $8
           AND (user_id = $4 OR status = 'pending' OR updated_at >= $5
                OR (status = 'approved' AND to_date > $6))
         ORDER BY version
         LIMIT $7",
        query.actor.company_id,
        &query.visible_user_ids,
        query.after_version,
        query.actor.user_id,
        query.others_cutoff,
        query.others_cutoff.date_naive(),
        query.limit,
        query.before_version,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_requests(snapshot, query.actor.company_id, &ids).await
}
