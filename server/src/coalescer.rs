//! Lets concurrent requests share one statement, whose round trip, start-up and commit cost
//! PostgreSQL several times as much as one more row.

use std::iter::zip;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sqlx::pool::PoolConnection;
use sqlx::{PgConnection, PgPool, Postgres};
use tokio::sync::{Mutex, mpsc, oneshot};
use tokio::time::{sleep, timeout};

use crate::error::{ApiError, ApiResult};

/// A statement takes no further input once it has this many rows.
const TARGET_ROW_COUNT: usize = 128;
/// Bounds the wait of a call and of a worker. PostgreSQL may still complete their statement.
const TIMEOUT: Duration = Duration::from_secs(15);
/// A busy worker keeps its connection, because each return to the pool costs a ping.
const CONNECTION_IDLE_TIMEOUT: Duration = Duration::from_millis(10);

pub trait SharedStatement: 'static {
    type Input: Send + Sync;
    type Output: Send;

    fn count_rows(_input: &Self::Input) -> usize {
        1
    }

    /// Returns one output per input, in order.
    fn execute(
        connection: &mut PgConnection,
        inputs: &[Self::Input],
    ) -> impl Future<Output = sqlx::Result<Vec<Self::Output>>> + Send;
}

pub struct Coalescer<S: SharedStatement> {
    call_sender: mpsc::UnboundedSender<Call<S>>,
}

struct Call<S: SharedStatement> {
    input: S::Input,
    output_sender: oneshot::Sender<ApiResult<S::Output>>,
}

struct Worker<S: SharedStatement> {
    call_receiver: Arc<Mutex<mpsc::UnboundedReceiver<Call<S>>>>,
    pool: PgPool,
    connection: Option<PoolConnection<Postgres>>,
}

impl<S: SharedStatement> Coalescer<S> {
    /// Each worker runs one statement at a time, until the coalescer is dropped.
    pub fn start(pool: &PgPool, worker_count: usize) -> Self {
        let (call_sender, call_receiver) = mpsc::unbounded_channel();
        let call_receiver = Arc::new(Mutex::new(call_receiver));
        for _ in 0..worker_count {
            let worker = Worker {
                call_receiver: call_receiver.clone(),
                pool: pool.clone(),
                connection: None,
            };
            tokio::spawn(worker.serve_calls());
        }
        Self { call_sender }
    }

    /// `input` joins a statement that starts after this call, so it sees every earlier commit.
    pub async fn submit_input(&self, input: S::Input) -> ApiResult<S::Output> {
        let (output_sender, output_receiver) = oneshot::channel();
        // A failed send drops `output_sender`, which `output_receiver` reports.
        let _ = self.call_sender.send(Call {
            input,
            output_sender,
        });
        let result = await_with_timeout(output_receiver).await?;
        result.context("the coalescer's worker has stopped")?
    }
}

impl<S: SharedStatement> Worker<S> {
    async fn serve_calls(mut self) {
        loop {
            tokio::select! {
                calls = self.receive_calls() => match calls {
                    Some(calls) => self.answer_calls(calls).await,
                    None => return,
                },
                () = sleep(CONNECTION_IDLE_TIMEOUT), if self.connection.is_some() => {
                    self.connection = None;
                }
            }
        }
    }

    /// Waits for one call and adds those queued behind it. Cancelling it loses none.
    async fn receive_calls(&self) -> Option<Vec<Call<S>>> {
        let mut receiver = self.call_receiver.lock().await;
        let first_call = receiver.recv().await?;
        let mut row_count = S::count_rows(&first_call.input);
        let mut calls = vec![first_call];
        while row_count < TARGET_ROW_COUNT
            && let Ok(call) = receiver.try_recv()
        {
            row_count += S::count_rows(&call.input);
            calls.push(call);
        }
        Some(calls)
    }

    async fn answer_calls(&mut self, calls: Vec<Call<S>>) {
        let (inputs, senders): (Vec<_>, Vec<_>) = calls
            .into_iter()
            .filter(|call| !call.output_sender.is_closed())
            .map(|call| (call.input, call.output_sender))
            .unzip();
        if inputs.is_empty() {
            return;
        }
        let result = await_with_timeout(self.execute_statement(&inputs)).await;
        match result.flatten().map_err(Arc::new) {
            Ok(outputs) => {
                for (sender, output) in zip(senders, outputs) {
                    let _ = sender.send(Ok(output));
                }
            }
            // Any one input may have caused it, so no caller is rejected: they all retry.
            Err(error) => {
                for sender in senders {
                    let _ = sender.send(Err(ApiError::Unavailable(error.clone())));
                }
            }
        }
    }

    /// After an error or a cancellation, the connection returns to the pool, which tests it.
    async fn execute_statement(&mut self, inputs: &[S::Input]) -> sqlx::Result<Vec<S::Output>> {
        let mut connection = match self.connection.take() {
            Some(connection) => connection,
            None => self.pool.acquire().await?,
        };
        let outputs = S::execute(&mut connection, inputs).await?;
        self.connection = Some(connection);
        Ok(outputs)
    }
}

async fn await_with_timeout<T>(future: impl Future<Output = T>) -> sqlx::Result<T> {
    let result = timeout(TIMEOUT, future).await;
    result.map_err(|elapsed| sqlx::Error::Io(elapsed.into()))
}
