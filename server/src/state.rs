use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::watch;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::capacity::Capacity;
use crate::clock::Clock;
use crate::config::Config;
use crate::live::EventBus;
use crate::mail::Mailer;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub events: Arc<EventBus>,
    pub capacity: Arc<Capacity>,
    /// Background tasks, which a shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
    pub(crate) job_requests: watch::Sender<()>,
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
            capacity: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            job_requests: watch::Sender::new(()),
        }
    }

    /// Runs `task` in the background and cancels it when the server shuts down.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
