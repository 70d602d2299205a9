use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::watch;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::SessionQuery;
use crate::capacity::Capacity;
use crate::clock::Clock;
use crate::coalescer::Coalescer;
use crate::config::Config;
use crate::live::EventBus;
use crate::location_points::PointInsert;
use crate::mail::Mailer;

const SESSION_WORKER_COUNT: usize = 2;
const POINT_WORKER_COUNT: usize = 5;

/// axum clones the state several times per request, so it is a single pointer.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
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
    pub(crate) session_query: Coalescer<SessionQuery>,
    pub(crate) point_insert: Coalescer<PointInsert>,
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}

impl AppState {
    pub fn new(
        config: Config,
        pool: PgPool,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> Self {
        Self(Arc::new(Services {
            config: Arc::new(config),
            session_query: Coalescer::start(&pool, SESSION_WORKER_COUNT),
            point_insert: Coalescer::start(&pool, POINT_WORKER_COUNT),
            pool,
            clock,
            mailer,
            events: Arc::default(),
            capacity: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            job_requests: watch::Sender::new(()),
        }))
    }

    /// Runs `task` in the background and cancels it when the server shuts down.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
