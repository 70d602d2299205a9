use std::iter::zip;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::batch::{Batch, BatchResult};
use super::item::{ItemHeader, RequestItem, SyncItem, SyncResult};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::feed::{ChangePage, read_page};
use crate::state::AppState;
use crate::validation::validate_count;
use crate::work_days;

const MAX_ITEM_COUNT: usize = 500;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncRequest {
    /// The phone's clock at the time of sending.
    sent_at: DateTime<Utc>,
    // Left undecoded, so that a malformed item is rejected alone.
    #[schema(value_type = Vec<RequestItem>)]
    items: Vec<Box<RawValue>>,
    /// A cursor of the feed. It asks for `changePage`.
    since: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncResponse {
    /// One per item, in the request's order.
    results: Vec<SyncResult>,
    server_time: DateTime<Utc>,
    /// The request has points for a day that has ended or that another device tracks, so the phone
    /// may be tracking without knowing that. Omitted when false.
    #[serde(skip_serializing_if = "std::ops::Not::not")]
    requires_pull: bool,
    /// The answer of `GET /changes` to `since`, read after the items. Omitted if that fails.
    #[serde(skip_serializing_if = "Option::is_none")]
    change_page: Option<ChangePage>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(sync_items))
}

/// Applies queued items in order. A rejected item does not affect the others.
#[utoipa::path(post, path = "/sync", tag = "sync", responses((status = OK, body = SyncResponse)))]
async fn sync_items(
    State(state): State<AppState>,
    actor: Actor,
    Json(request): Json<SyncRequest>,
) -> ApiResult<Json<SyncResponse>> {
    validate_count("items", request.items.len(), MAX_ITEM_COUNT)?;
    let server_time = state.clock.now();

    let headers: Vec<_> = request
        .items
        .iter()
        .map(|json| ItemHeader::decode(json))
        .collect();
    let items = zip(&headers, &request.items).map(|(header, json)| SyncItem::decode(header, json));
    let batch = Batch::new(items, server_time);

    let work_day_ids = batch.list_work_day_ids();
    let BatchResult {
        outcomes_by_index,
        requires_pull,
    } = batch.apply(&state, &actor).await?;
    if work_days::is_clock_skewed(request.sent_at, server_time) {
        work_days::flag_clock_skew(&state, &actor, &work_day_ids).await?;
    }

    let change_page = match request.since {
        // The phone needs its results regardless, and its own `GET /changes` reports the error.
        Some(since) => Box::pin(read_change_page(&state, &actor, &since))
            .await
            .ok(),
        None => None,
    };

    let results = zip(headers, outcomes_by_index.into_values())
        .map(|(header, outcome)| SyncResult::new(header, outcome))
        .collect();
    Ok(Json(SyncResponse {
        results,
        server_time,
        requires_pull,
        change_page,
    }))
}

/// Reloads `actor`, who may have been demoted or deactivated while the items were applied.
async fn read_change_page(state: &AppState, actor: &Actor, since: &str) -> ApiResult<ChangePage> {
    let actor = actor.reload(&mut *state.pool.acquire().await?).await?;
    read_page(state, &actor, Some(since)).await
}
