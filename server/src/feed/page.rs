use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use serde_json::value::RawValue;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::changes::{MAX_PAGE_LENGTH, calculate_page_length, list_changes};
use super::cursor::Cursor;
use super::entities::Change;
use crate::auth::Actor;
use crate::companies::get_last_version;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::visibility::{hash_scope, list_visible_user_ids};

const OWN_HISTORY: TimeDelta = TimeDelta::days(62);
const OTHERS_HISTORY: TimeDelta = TimeDelta::days(2);

/// Asks an entity for the first `limit` records above `after_version` that `actor` replicates,
/// in version order.
#[derive(Clone)]
pub struct FeedQuery {
    pub actor: Actor,
    pub visible_user_ids: Vec<Uuid>,
    pub after_version: i64,
    /// The page is full below this version, so an entity may stop there. Each page of a download
    /// would otherwise scan its history again.
    pub before_version: i64,
    pub limit: i64,
    /// The actor's records in a final status are left out if last updated before this. It is the
    /// epoch except during an initial download.
    pub own_cutoff: DateTime<Utc>,
    /// The same for other users' records.
    pub others_cutoff: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePage {
    #[schema(value_type = Vec<Change>)]
    changes: Vec<Box<RawValue>>,
    /// The `since` of the next request.
    cursor: String,
    has_more: bool,
    /// This page starts an initial download, which replaces the phone's replica.
    requires_reset: bool,
}

/// Returns the page after the cursor `since`. It reads one snapshot, so that the page and its
/// cursor agree.
pub async fn read_page(
    state: &AppState,
    actor: &Actor,
    since: Option<&str>,
) -> ApiResult<ChangePage> {
    let page_bytes = state.config.feed_page_bytes;
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let last_version = get_last_version(&mut snapshot, actor.company_id).await?;
    // Half of the hash suffices, and every pull carries the cursor twice.
    let (_, scope_hash) = hash_scope(&mut snapshot, actor).await?.as_u64_pair();

    let since = since.and_then(Cursor::parse).filter(|cursor| {
        cursor.scope_hash == scope_hash && (0..=last_version).contains(&cursor.version)
    });
    let start = since.unwrap_or(Cursor {
        version: 0,
        scope_hash,
        download_started_at: Some(state.clock.now()),
    });

    let mut changes = if start.version < last_version {
        let query = create_query(&mut snapshot, actor, start).await?;
        list_changes(&mut snapshot, &query, page_bytes).await?
    } else {
        Vec::new()
    };
    let page_length = calculate_page_length(&changes, page_bytes);
    let has_more = changes.len() > page_length;
    changes.truncate(page_length);
    let end = match changes.last() {
        Some(last) if has_more => Cursor {
            version: last.version,
            ..start
        },
        _ => Cursor {
            version: last_version,
            scope_hash,
            download_started_at: None,
        },
    };

    Ok(ChangePage {
        changes: changes.into_iter().map(|change| change.json).collect(),
        cursor: end.to_string(),
        has_more,
        requires_reset: since.is_none(),
    })
}

async fn create_query(
    snapshot: &mut PgConnection,
    actor: &Actor,
    start: Cursor,
) -> sqlx::Result<FeedQuery> {
    let get_cutoff = |history| {
        start
            .download_started_at
            .map_or(DateTime::UNIX_EPOCH, |started_at| started_at - history)
    };
    Ok(FeedQuery {
        actor: *actor,
        visible_user_ids: list_visible_user_ids(snapshot, actor).await?,
        after_version: start.version,
        before_version: i64::MAX,
        limit: MAX_PAGE_LENGTH as i64 + 1,
        own_cutoff: get_cutoff(OWN_HISTORY),
        others_cutoff: get_cutoff(OTHERS_HISTORY),
    })
}
