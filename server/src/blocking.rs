use anyhow::Context;
use tokio::sync::Semaphore;

use crate::error::ApiResult;

/// Runs CPU-bound `work` off the async runtime.
pub async fn run_blocking<T: Send + 'static>(
    work: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let task = tokio::task::spawn_blocking(work);
    task.await.context("the blocking task failed")?
}

/// Like [`run_blocking`], with at most as many tasks at a time as `permits` allows.
pub async fn run_blocking_with_permit<T: Send + 'static>(
    permits: &'static Semaphore,
    work: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = permits.acquire().await.context("permits is closed")?;
    run_blocking(move || {
        // Held by the blocking task, which keeps running when its request is cancelled.
        let _permit = permit;
        work()
    })
    .await
}
