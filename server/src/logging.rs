use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use tracing::Instrument;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;

/// Writes one JSON object per line to standard output. `RUST_LOG` overrides the level.
pub fn init_json_logs() {
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(create_filter(LevelFilter::INFO))
        .init();
}

pub fn create_filter(default_level: LevelFilter) -> EnvFilter {
    EnvFilter::builder()
        .with_default_directive(default_level.into())
        .from_env_lossy()
}

/// Logs the route's template. A URL, header or body could hold a token, code or coordinate.
pub(crate) async fn log_request(
    route: Option<MatchedPath>,
    request: Request,
    next: Next,
) -> Response {
    let route = route.as_ref().map(MatchedPath::as_str);
    // At this level the span still identifies a failed request when `RUST_LOG` is `error`.
    let span = tracing::error_span!("request", method = %request.method(), route);
    let start = Instant::now();

    let response = next.run(request).instrument(span.clone()).await;

    let status = response.status().as_u16();
    let duration_ms = start.elapsed().as_micros() as f64 / 1000.0;
    span.in_scope(|| tracing::info!(status, duration_ms, "request finished"));
    response
}
