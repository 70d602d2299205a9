use std::time::Duration;

use axum::http::StatusCode;
use axum_test::{TestRequest, TestResponse};
use fieldstride_server::database::MAX_CONNECTIONS;
use fieldstride_server::transaction::CompanyTransaction;
use futures_util::future::join_all;
use sqlx::PgPool;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

use super::{TestApp, TestUser};

pub const HANG_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

/// Has as many connections as the server's pool. The pool of `sqlx::test` has five.
pub fn create_full_size_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .connect_lazy_with(options)
}

/// Fails a test that would otherwise hang.
pub async fn await_with_timeout<T>(future: impl Future<Output = T>) -> T {
    tokio::time::timeout(HANG_TIMEOUT, future).await.unwrap()
}

/// Sends `request_count` requests at once and returns the responses.
pub async fn send_concurrently(
    request_count: usize,
    create_request: impl Fn() -> TestRequest,
) -> Vec<TestResponse> {
    join_all((0..request_count).map(|_| create_request().into_future())).await
}

pub fn count_status(responses: &[TestResponse], status: StatusCode) -> usize {
    responses
        .iter()
        .filter(|response| response.status_code() == status)
        .count()
}

impl TestApp {
    /// Starts `request`, and commits `transaction` once the request waits for one of its locks.
    pub async fn race_with_commit<T>(
        &self,
        transaction: CompanyTransaction,
        request: impl IntoFuture<Output = T>,
    ) -> T {
        let commit = async {
            self.wait_for_blocked_query().await;
            transaction.commit().await.unwrap();
        };
        tokio::join!(request.into_future(), commit).0
    }

    /// Returns an uncommitted transaction in which `user` is inactive.
    pub async fn begin_deactivation(&self, user: &TestUser) -> CompanyTransaction {
        let mut transaction = self.begin_transaction(user.company_id).await;
        let update = sqlx::query("UPDATE users SET active = false WHERE id = $1").bind(user.id);
        update.execute(transaction.connection()).await.unwrap();
        transaction
    }

    pub async fn wait_for_blocked_query(&self) {
        await_with_timeout(async {
            while !self.has_blocked_query().await {
                tokio::time::sleep(POLL_INTERVAL).await;
            }
        })
        .await;
    }

    async fn has_blocked_query(&self) -> bool {
        let sql = "SELECT count(*) > 0 FROM pg_stat_activity
                   WHERE datname = current_database() AND wait_event_type = 'Lock'";
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }
}
