use std::cmp::Reverse;

use axum::extract::State;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dismissals::remove_dismissed_items;
use super::duty_events::list_duty_events;
use super::item::{AttentionItem, AttentionKind};
use super::record_events::list_record_events;
use super::scope::AttentionScope;
use crate::auth::Actor;
use crate::database::begin_aggregation;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

const MAX_ITEMS_PER_KIND: usize = 25;

#[derive(Serialize, ToSchema)]
struct AttentionList {
    /// One for each kind that has items, most urgent first.
    groups: Vec<AttentionGroup>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AttentionGroup {
    kind: AttentionKind,
    /// The latest 25, latest first.
    items: Vec<AttentionItem>,
    /// The number of older items.
    omitted_count: usize,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_attention_list))
}

/// Returns the flags and open requests of everyone whom the caller supervises.
#[utoipa::path(
    get,
    path = "/attention",
    tag = "reports",
    responses((status = OK, body = AttentionList)),
)]
async fn get_attention_list(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<AttentionList>> {
    actor.require_manager_or_admin()?;
    let mut snapshot = begin_aggregation(&state.pool).await?;
    let scope = AttentionScope::load(&mut snapshot, actor, state.clock.now()).await?;

    let mut events = list_record_events(&mut snapshot, &scope).await?;
    events.extend(list_duty_events(&mut snapshot, &scope).await?);
    let mut items = events.into_iter().map(AttentionItem::from).collect();
    remove_dismissed_items(&mut snapshot, &mut items).await?;
    Ok(Json(AttentionList {
        groups: group_by_kind(items),
    }))
}

fn group_by_kind(items: Vec<AttentionItem>) -> Vec<AttentionGroup> {
    let items_by_kind = items.into_iter().into_group_map_by(|item| item.event.kind);
    let groups = items_by_kind.into_iter().map(|(kind, mut items)| {
        let omitted_count = items.len().saturating_sub(MAX_ITEMS_PER_KIND);
        items.sort_unstable_by_key(|item| Reverse((item.event.occurred_at, item.id)));
        items.truncate(MAX_ITEMS_PER_KIND);
        AttentionGroup {
            kind,
            items,
            omitted_count,
        }
    });
    groups.sorted_by_key(|group| group.kind).collect()
}
