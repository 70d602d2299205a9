use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::record::{Dispatch, DispatchStop};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::live::Audience;
use crate::paging::ListQuery;
use crate::transaction::CompanyTransaction;
use crate::visibility::{Access, require_visible};

/// Returns the company's dispatches in the order of `ids`. It checks no visibility.
pub async fn load_dispatches(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Dispatch>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Dispatch,
        r#"SELECT id, assignee_id, created_by_id, date, note, status AS "status: _", created_at,
                  started_at, completed_at, cancelled_at, cancelled_by_id, cancel_reason,
                  worked_after_cancellation, version, updated_at,
                  to_json(ARRAY(
                      SELECT json_build_object(
                          'seq', seq, 'clientId', client_id, 'state', state,
                          'arrivedAt', arrived_at, 'deliveredAt', delivered_at,
                          'skippedAt', skipped_at, 'skipReason', skip_reason,
                          'lat', lat, 'lng', lng, 'locatedAt', located_at, 'mocked', mocked,
                          'distanceM', distance_m)
                      FROM dispatch_stops WHERE dispatch_id = dispatches.id ORDER BY seq
                  )) AS "stops!: Json<Vec<DispatchStop>>"
           FROM dispatches WHERE company_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// A dispatch that the actor may not see answers as if it did not exist.
pub async fn find_visible_dispatch(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(Dispatch, Access)> {
    let mut dispatches = load_dispatches(connection, actor.company_id, &[id]).await?;
    let dispatch = dispatches.pop().ok_or(ApiError::NotFound("id"))?;
    let access = require_visible(connection, actor, dispatch.assignee_id, "id").await?;
    Ok((dispatch, access))
}

pub async fn find_own_dispatch(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<Dispatch> {
    let (dispatch, access) = find_visible_dispatch(connection, actor, id).await?;
    access.require_owner()?;
    Ok(dispatch)
}

/// `snapshot` must be a repeatable-read transaction, so that the records still match their ids' query.
pub async fn list_dispatches(
    snapshot: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<Dispatch>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM dispatches
         WHERE company_id = $1 AND matches_user_filter(assignee_id, $2)
           AND ($3::uuid IS NULL
                OR id IN (SELECT dispatch_id FROM dispatch_stops WHERE client_id = $3))
           AND date BETWEEN $4 AND $5 AND (date, id) < ($6, $7)
         ORDER BY date DESC, id DESC LIMIT $8",
        query.company_id,
        query.user_ids.as_deref(),
        query.client_id,
        query.from,
        query.to,
        query.before_time.date_naive(),
        query.before_id,
        query.limit,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_dispatches(snapshot, query.company_id, &ids).await
}

/// A user replicates their own dispatches and those of everyone they supervise.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Dispatch>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM dispatches
         WHERE company_id = $1 AND assignee_id = ANY($2) AND version > $3 AND version < $8
           AND (status IN ('planned', 'inProgress')
                OR updated_at >= CASE WHEN assignee_id = $4 THEN $5::timestamptz ELSE $6 END)
         ORDER BY version LIMIT $7",
        query.actor.company_id,
        &query.visible_user_ids,
        query.after_version,
        query.actor.user_id,
        query.own_cutoff,
        query.others_cutoff,
        query.limit,
        query.before_version,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_dispatches(snapshot, query.actor.company_id, &ids).await
}

/// Also gives the dispatch a new version, so it must follow every `save_stop`.
pub async fn save_status(
    transaction: &mut CompanyTransaction,
    dispatch: &Dispatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE dispatches
         SET status = $2, started_at = $3, completed_at = $4, cancelled_at = $5,
             cancelled_by_id = $6, cancel_reason = $7, worked_after_cancellation = $8,
             version = $9, updated_at = $10
         WHERE id = $1",
        dispatch.id,
        dispatch.status as _,
        dispatch.started_at,
        dispatch.completed_at,
        dispatch.cancelled_at,
        dispatch.cancelled_by_id,
        dispatch.cancel_reason,
        dispatch.worked_after_cancellation,
        transaction.allocate_version(Audience::Owner(dispatch.assignee_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn save_stop(
    connection: &mut PgConnection,
    dispatch_id: Uuid,
    stop: &DispatchStop,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE dispatch_stops
         SET state = $3, arrived_at = $4, delivered_at = $5, skipped_at = $6, skip_reason = $7,
             lat = $8, lng = $9, located_at = $10, mocked = $11, distance_m = $12
         WHERE dispatch_id = $1 AND seq = $2",
        dispatch_id,
        stop.seq,
        stop.state as _,
        stop.arrived_at,
        stop.delivered_at,
        stop.skipped_at,
        stop.skip_reason,
        stop.lat,
        stop.lng,
        stop.located_at,
        stop.mocked,
        stop.distance_m,
    )
    .execute(connection)
    .await?;
    Ok(())
}
