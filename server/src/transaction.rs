use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::{Executor, PgConnection, PgTransaction};
use tokio::sync::OwnedSemaphorePermit;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::live::{Audience, Event};
use crate::state::AppState;

/// A write transaction that holds its company's lock, so it runs alone within that company and
/// its versions commit in order. Dropping it rolls it back.
pub struct CompanyTransaction {
    inner: PgTransaction<'static>,
    state: AppState,
    company_id: Uuid,
    now: DateTime<Utc>,
    excluded_session_id: Option<Uuid>,
    pending: PendingEffects,
    _permits: [OwnedSemaphorePermit; 2],
}

/// What a commit makes public besides the rows themselves.
#[derive(Clone)]
struct PendingEffects {
    last_version: i64,
    events: Vec<Event>,
    requests_job_run: bool,
}

pub(crate) struct Savepoint(PendingEffects);

impl CompanyTransaction {
    pub async fn begin(state: &AppState, company_id: Uuid) -> ApiResult<Self> {
        let permits = state.capacity.reserve_transaction(company_id).await?;
        let mut inner = state.pool.begin().await?;
        // FOR UPDATE would deadlock with the foreign key checks of concurrent inserts.
        let last_version = sqlx::query_scalar!(
            "SELECT last_version FROM companies WHERE id = $1 FOR NO KEY UPDATE",
            company_id,
        )
        .fetch_one(&mut *inner)
        .await?;

        Ok(Self {
            inner,
            state: state.clone(),
            company_id,
            now: state.clock.now(),
            excluded_session_id: None,
            pending: PendingEffects {
                last_version,
                events: Vec::new(),
                requests_job_run: false,
            },
            _permits: permits,
        })
    }

    /// Also returns `actor` as of the lock: they may have been demoted or deactivated while
    /// waiting for it.
    pub async fn begin_as(state: &AppState, actor: &Actor) -> ApiResult<(Self, Actor)> {
        let mut transaction = Self::begin(state, actor.company_id).await?;
        let actor = actor.reload(transaction.connection()).await?;
        Ok((transaction, actor))
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.inner
    }

    pub fn company_id(&self) -> Uuid {
        self.company_id
    }

    /// The server time at which the lock was taken.
    pub fn now(&self) -> DateTime<Utc> {
        self.now
    }

    /// Returns the `version` for one changed row, and prompts `audience` to pull after the commit.
    pub fn allocate_version(&mut self, audience: Audience) -> i64 {
        self.allocate_versions(audience, 1)
    }

    /// Returns the first of `row_count` consecutive versions.
    pub fn allocate_versions(&mut self, audience: Audience, row_count: usize) -> i64 {
        let first_version = self.pending.last_version + 1;
        self.pending.last_version += row_count as i64;
        self.publish_changes(audience);
        first_version
    }

    /// Leaves this session out of the audience of all later changes.
    pub fn exclude_session(&mut self, session_id: Uuid) {
        self.excluded_session_id = Some(session_id);
    }

    /// Prompts `audience` to pull after the commit.
    pub fn publish_changes(&mut self, audience: Audience) {
        self.publish(Event::Changes {
            audience,
            excluded_session_id: self.excluded_session_id,
        });
    }

    /// Sends `event` to the company's sockets after the commit.
    pub fn publish(&mut self, event: Event) {
        if !self.pending.events.contains(&event) {
            self.pending.events.push(event);
        }
    }

    /// Runs the jobs right after the commit instead of at their next interval.
    pub fn request_job_run(&mut self) {
        self.pending.requests_job_run = true;
    }

    pub async fn commit(self) -> ApiResult<()> {
        // A handler is cancelled when its client disconnects. In a task of its own, a commit that
        // reaches the database is always followed by its events.
        let tasks = self.state.tasks.clone();
        let commit = tasks.spawn(self.commit_and_publish());
        commit.await.context("the commit task failed")?
    }

    async fn commit_and_publish(mut self) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE companies SET last_version = $2 WHERE id = $1 AND last_version < $2",
            self.company_id,
            self.pending.last_version,
        )
        .execute(&mut *self.inner)
        .await?;
        self.inner.commit().await?;

        for event in self.pending.events {
            self.state.events.publish(self.company_id, event);
        }
        if self.pending.requests_job_run {
            self.state.job_requests.send_replace(());
        }
        Ok(())
    }

    pub(crate) async fn create_savepoint(&mut self) -> sqlx::Result<Savepoint> {
        self.connection().execute("SAVEPOINT command").await?;
        Ok(Savepoint(self.pending.clone()))
    }

    pub(crate) async fn roll_back_to(&mut self, Savepoint(pending): Savepoint) -> sqlx::Result<()> {
        self.connection().execute("ROLLBACK TO command").await?;
        self.pending = pending;
        Ok(())
    }
}
