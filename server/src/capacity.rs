//! Bounds on what concurrent requests may hold, so that one slow company, disk or client cannot
//! exhaust the connection pool or the memory of an instance.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, PoisonError};

use anyhow::Context;
use axum::body::Body;
use axum::extract::{Request, State};
use axum::middleware::Next;
use axum::response::Response;
use futures_util::StreamExt;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, mpsc};
use uuid::Uuid;

use crate::database::MAX_CONNECTIONS;
use crate::multipart::BYTES_PER_MB;

/// The other half of the pool stays available to reads and location points.
const MAX_COMPANY_TRANSACTIONS: usize = MAX_CONNECTIONS as usize / 2;
/// Only one of them holds the company lock; the others wait for it on a connection.
const MAX_TRANSACTIONS_PER_COMPANY: usize = 3;
/// Each holds a connection for as long as the photo directory takes to answer.
const MAX_PHOTO_WRITES: usize = 3;
/// The first block of a body is not counted, so a phone's sync succeeds while the budget is spent.
const BODY_BLOCK_BYTES: usize = 256 * 1024;
const BODY_BUDGET_BYTES: usize = 256 * BYTES_PER_MB;

pub struct Capacity {
    company_transactions: Arc<Semaphore>,
    transactions_by_company: Mutex<HashMap<Uuid, Arc<Semaphore>>>,
    photo_writes: Arc<Semaphore>,
    pub body_blocks: Arc<Semaphore>,
}

impl Default for Capacity {
    fn default() -> Self {
        Self {
            company_transactions: Semaphore::new(MAX_COMPANY_TRANSACTIONS).into(),
            transactions_by_company: Mutex::default(),
            photo_writes: Semaphore::new(MAX_PHOTO_WRITES).into(),
            body_blocks: Semaphore::new(BODY_BUDGET_BYTES / BODY_BLOCK_BYTES).into(),
        }
    }
}

impl Capacity {
    pub(crate) async fn reserve_transaction(
        &self,
        company_id: Uuid,
    ) -> anyhow::Result<[OwnedSemaphorePermit; 2]> {
        Ok([
            acquire_permit(&self.get_company_semaphore(company_id)).await?,
            acquire_permit(&self.company_transactions).await?,
        ])
    }

    pub(crate) async fn reserve_photo_write(&self) -> anyhow::Result<OwnedSemaphorePermit> {
        acquire_permit(&self.photo_writes).await
    }

    fn get_company_semaphore(&self, company_id: Uuid) -> Arc<Semaphore> {
        self.transactions_by_company
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .entry(company_id)
            .or_insert_with(|| Semaphore::new(MAX_TRANSACTIONS_PER_COMPANY).into())
            .clone()
    }
}

/// Interrupts a body that would exceed the budget of all requests in progress, which answers 408.
/// It counts the bytes that arrive, because a declared `Content-Length` costs its sender nothing.
pub(crate) async fn limit_body_memory(
    State(capacity): State<Arc<Capacity>>,
    request: Request,
    next: Next,
) -> Response {
    // The handler keeps the bytes after it drops the body, so the permits outlive the stream.
    let (permit_sender, _permits) = mpsc::unbounded_channel();
    let mut uncounted_bytes = 0;
    let (parts, body) = request.into_parts();
    let chunks = body.into_data_stream().map(move |chunk| {
        let chunk = chunk?;
        uncounted_bytes += chunk.len();
        while uncounted_bytes > BODY_BLOCK_BYTES {
            let permit = capacity.body_blocks.clone().try_acquire_owned();
            permit_sender
                .send(permit.inspect_err(|_| tracing::warn!("body budget is exhausted"))?)?;
            uncounted_bytes -= BODY_BLOCK_BYTES;
        }
        anyhow::Ok(chunk)
    });
    next.run(Request::from_parts(parts, Body::from_stream(chunks)))
        .await
}

async fn acquire_permit(semaphore: &Arc<Semaphore>) -> anyhow::Result<OwnedSemaphorePermit> {
    let permit = semaphore.clone().acquire_owned().await;
    permit.context("the semaphore is closed")
}
