use anyhow::Context;
use serde_json::value::{RawValue, to_raw_value};
use sqlx::PgConnection;

use super::FeedQuery;
use super::deletions::list_deletions;
use super::entities::{Change, ENTITIES, Entity, list_entity_changes};
use crate::error::ApiResult;

pub const MAX_PAGE_LENGTH: usize = 500;
/// Records per query. One order can exceed 100 KB, so reading a whole page at once could take
/// a hundred times the page's size in memory.
const CHUNK_LENGTH: usize = 50;

/// A [`Change`] as JSON, so that its size is known.
pub struct SerializedChange {
    pub version: i64,
    pub json: Box<RawValue>,
}

impl SerializedChange {
    pub fn new(version: i64, change: &Change) -> ApiResult<Self> {
        let json = to_raw_value(change).context("cannot serialize a change")?;
        Ok(Self { version, json })
    }
}

/// Returns the changes that match `query` in version order: all of them, or else more than fit a
/// page. Only those that fit are free of gaps.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
    page_bytes: usize,
) -> ApiResult<Vec<SerializedChange>> {
    let mut changes = list_deletions(snapshot, query).await?;
    for &entity in ENTITIES {
        merge_entity_changes(snapshot, entity, query, page_bytes, &mut changes).await?;
    }
    Ok(changes)
}

/// Returns how many of `changes` fit a page, which ends with the change that exceeds `page_bytes`.
pub fn calculate_page_length(changes: &[SerializedChange], page_bytes: usize) -> usize {
    let mut byte_count = 0;
    let last_index = changes.iter().position(|change| {
        byte_count += change.json.get().len();
        byte_count > page_bytes
    });
    let length = last_index.map_or(changes.len(), |index| index + 1);
    length.min(MAX_PAGE_LENGTH)
}

/// Returns the version of the first of `changes` that does not fit a page, or else `i64::MAX`.
fn find_first_excluded_version(changes: &[SerializedChange], page_bytes: usize) -> i64 {
    let first_excluded = changes.get(calculate_page_length(changes, page_bytes));
    first_excluded.map_or(i64::MAX, |change| change.version)
}

/// Adds the changes of `entity` to `changes`, sorted, until they end or pass the end of the page.
async fn merge_entity_changes(
    snapshot: &mut PgConnection,
    entity: Entity,
    query: &FeedQuery,
    page_bytes: usize,
    changes: &mut Vec<SerializedChange>,
) -> ApiResult<()> {
    let mut chunk_query = FeedQuery {
        before_version: find_first_excluded_version(changes, page_bytes),
        limit: CHUNK_LENGTH as i64,
        ..query.clone()
    };
    loop {
        let chunk = list_entity_changes(snapshot, entity, &chunk_query).await?;
        let is_last_chunk = chunk.len() < CHUNK_LENGTH;
        if let Some(last) = chunk.last() {
            chunk_query.after_version = last.version;
        }
        changes.extend(chunk);
        changes.sort_by_key(|change| change.version);

        let is_past_page =
            find_first_excluded_version(changes, page_bytes) <= chunk_query.after_version;
        if is_last_chunk || is_past_page {
            return Ok(());
        }
    }
}
