use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::{Semaphore, watch};
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::clock::Clock;
use crate::config::Config;
use crate::database::MAX_CONNECTIONS;
use crate::live::EventBus;
use crate::mail::Mailer;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub events: Arc<EventBus>,
    /// Background tasks, which a shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
    pub(crate) job_requests: watch::Sender<()>,
    /// Transactions that wait for a company lock get at most half of the pool, so that reads and
    /// location points still get a connection.
    pub(crate) write_permits: Arc<Semaphore>,
}

impl AppState {
    pub fn new(
        config: Config,
        pool: PgPool,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> Self {
        Self {
            config: Arc::new(config),
            pool,
            clock,
            mailer,
            events: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            job_requests: watch::Sender::new(()),
            write_permits: Arc::new(Semaphore::new(MAX_CONNECTIONS as usize / 2)),
        }
    }

    /// Runs `task` in the background and cancels it when the server shuts down.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
