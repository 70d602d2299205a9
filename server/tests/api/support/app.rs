use std::net::{SocketAddr, TcpListener};
use std::path::Path;
use std::sync::Arc;

use axum_test::{TestRequest, TestServer};
use fieldstride_server::config::Config;
use fieldstride_server::database::MIGRATOR;
use fieldstride_server::jobs::run_due_jobs;
use fieldstride_server::mail::Mail;
use fieldstride_server::router::create_router;
use fieldstride_server::state::AppState;
use serde_json::Value;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::sync::OnceCell;

use super::fakes::{FakeClock, FakeMailer};
use super::{TestUser, collect_item_field, parse_time};

/// One server instance on a loopback port. Jobs run only when a test asks for them.
pub struct TestApp {
    pub server: TestServer,
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub(super) relay: OnceCell<()>,
    _photo_directory: TempDir,
}

impl TestApp {
    /// The clock starts at 09:00 UTC on Wednesday, 2027-03-10.
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with(pool, |_| {}).await
    }

    pub async fn start_with(pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        // Shows the cause of a 500 in a failed test's output. Only the first call succeeds.
        let _ = tracing_subscriber::fmt()
            .with_env_filter("warn")
            .with_test_writer()
            .try_init();
        MIGRATOR.run(&pool).await.unwrap();

        let photo_directory = TempDir::new().unwrap();
        let mut config = create_config(photo_directory.path());
        configure(&mut config);
        let clock = Arc::new(FakeClock::default());
        clock.set(parse_time("03-10 09:00"));
        let mailer = Arc::new(FakeMailer::default());
        let state = AppState::new(config, pool.clone(), clock.clone(), mailer.clone());

        let service = create_router(&state).into_make_service_with_connect_info::<SocketAddr>();
        let listener = TcpListener::bind(state.config.listen_address).unwrap();
        let server = TestServer::builder()
            .http_transport_with_tcp_listener(listener)
            .build(service);
        Self {
            server,
            state,
            pool,
            clock,
            mailer,
            relay: OnceCell::new(),
            _photo_directory: photo_directory,
        }
    }

    pub fn set_time(&self, time: &str) {
        self.clock.set(parse_time(time));
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::query(sql).execute(&self.pool).await.unwrap();
    }

    pub async fn run_jobs(&self) {
        run_due_jobs(&self.state).await;
    }

    /// Runs the jobs first, since they send the queued mail.
    pub async fn list_mail(&self) -> Vec<Mail> {
        self.run_jobs().await;
        self.mailer.list_sent_mail()
    }

    pub async fn list_mail_recipients(&self) -> Vec<String> {
        let sent_mail = self.list_mail().await;
        sent_mail.into_iter().map(|mail| mail.to).collect()
    }

    pub fn get(&self, user: &TestUser, path: &str) -> TestRequest {
        self.server.get(path).authorization_bearer(&user.token)
    }

    pub fn post(&self, user: &TestUser, path: &str) -> TestRequest {
        self.server.post(path).authorization_bearer(&user.token)
    }

    pub fn delete(&self, user: &TestUser, path: &str) -> TestRequest {
        self.server.delete(path).authorization_bearer(&user.token)
    }

    /// Asserts status 200.
    pub async fn get_json(&self, user: &TestUser, path: &str) -> Value {
        self.get(user, path).await.assert_status_ok().json()
    }

    /// Returns the ids in one page of a list.
    pub async fn list_page_ids(&self, user: &TestUser, path: &str) -> Value {
        collect_item_field(&self.get_json(user, path).await, "id")
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

pub fn create_config(photo_directory: &Path) -> Config {
    Config {
        database_url: String::new(),
        listen_address: "127.0.0.1:0".parse().unwrap(),
        smtp_url: String::new(),
        mail_from: String::new(),
        photo_directory: photo_directory.to_owned(),
        tls_cert_path: None,
        tls_key_path: None,
        behind_tls_proxy: false,
        invitation_only: false,
        feed_page_bytes: 500_000,
    }
}
