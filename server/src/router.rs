use std::time::Duration;

use axum::extract::DefaultBodyLimit;
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use axum::{Router, middleware};
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::{NotForContentType, SizeAbove};
use tower_http::compression::{CompressionLayer, DefaultPredicate, Predicate};
use tower_http::timeout::{RequestBodyDeadlineLayer, RequestBodyTimeoutLayer};
use utoipa_axum::router::OpenApiRouter;

use crate::capacity::limit_body_memory;
use crate::error::ApiError;
use crate::exports::XLSX_MEDIA_TYPE;
use crate::extract::MAX_JSON_BODY_MB;
use crate::logging::log_request;
use crate::multipart::BYTES_PER_MB;
use crate::state::AppState;

const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const BODY_TOTAL_TIMEOUT: Duration = Duration::from_mins(10);
/// Below this size, gzip saves less than its framing and headers cost.
const MIN_COMPRESSED_BYTES: u64 = 512;
/// For JSON, this takes about half the time of the default level and is about 5% larger.
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(2);

pub(crate) fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::attendance::create_router())
        .merge(crate::attention::create_router())
        .merge(crate::auth::create_router())
        .merge(crate::balances::create_router())
        .merge(crate::companies::create_router())
        .merge(crate::dashboard::create_router())
        .merge(crate::dispatches::create_router())
        .merge(crate::exports::create_router())
        .merge(crate::feed::create_router())
        .merge(crate::health::create_router())
        .merge(crate::imports::create_router())
        .merge(crate::invitations::create_router())
        .merge(crate::leave_requests::create_router())
        .merge(crate::live::create_router())
        .merge(crate::orders::create_router())
        .merge(crate::payments::create_router())
        .merge(crate::photos::create_router())
        .merge(crate::reports::create_router())
        .merge(crate::sync::create_router())
        .merge(crate::tasks::create_router())
        .merge(crate::team_positions::create_router())
        .merge(crate::timeline::create_router())
        .merge(crate::users::create_router())
        .merge(crate::visits::create_router())
}

pub fn create_router(state: &AppState) -> Router {
    let should_compress = DefaultPredicate::new()
        .and(SizeAbove::new(MIN_COMPRESSED_BYTES))
        .and(NotForContentType::const_new(XLSX_MEDIA_TYPE));
    let handle_panic = |_| ApiError::Internal(anyhow::anyhow!("handler panicked")).into_response();

    Router::from(collect_routes())
        .fallback(reject_path)
        .method_not_allowed_fallback(reject_method)
        .layer((
            middleware::from_fn(log_request),
            middleware::map_response(forbid_caching),
            CompressionLayer::new()
                .quality(GZIP_LEVEL)
                .compress_when(should_compress),
            CatchPanicLayer::custom(handle_panic),
            middleware::from_fn_with_state(state.capacity.clone(), limit_body_memory),
            RequestBodyDeadlineLayer::new(BODY_TOTAL_TIMEOUT),
            RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT),
            DefaultBodyLimit::max(MAX_JSON_BODY_MB * BYTES_PER_MB),
        ))
        .with_state(state.clone())
}

/// The app keeps its own cache per user; a phone's HTTP cache would outlive sign-out.
async fn forbid_caching(response: impl IntoResponse) -> impl IntoResponse {
    ([(header::CACHE_CONTROL, "no-store")], response)
}

async fn reject_path() -> ApiError {
    ApiError::rejected("notFound", "no route matches the path").with_status(StatusCode::NOT_FOUND)
}

async fn reject_method() -> ApiError {
    ApiError::rejected("malformed", "the route does not accept this method")
        .with_status(StatusCode::METHOD_NOT_ALLOWED)
}
