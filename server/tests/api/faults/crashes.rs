use std::collections::BTreeSet;
use std::io;

use fieldstride_server::clock::{Clock, SystemClock};
use futures_util::{StreamExt, stream};

use crate::support::*;

const BATCH_COUNT: usize = 30;
const BATCH_SIZE: usize = 5;
const CONCURRENT_REQUEST_COUNT: usize = 8;
/// The fault occurs after this many responses, with the following requests in progress.
const RESPONSES_BEFORE_FAULT: usize = 5;

/// A queue of 150 payments. Each item has its payment's id.
struct PaymentLoad {
    app: TestApp,
    employee: TestUser,
    items: Vec<Value>,
}

impl PaymentLoad {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        app.clock.set(SystemClock.now());
        let Team {
            admin, employee, ..
        } = app.create_team().await;
        let client_id = app.create_client(&admin, json!({})).await;
        let create_payment = |_| {
            let payload =
                create_payment_payload(client_id, json!({"recordedAt": SystemClock.now()}));
            json!({"id": payload["id"], "entity": "payment", "payload": payload})
        };
        let items = (0..BATCH_COUNT * BATCH_SIZE).map(create_payment).collect();
        Self {
            app,
            employee,
            items,
        }
    }

    async fn send_batch(&self, process: &ServerProcess, items: &[Value]) -> io::Result<Value> {
        let body = json!({"sentAt": SystemClock.now(), "items": items});
        process.post_json("/sync", &self.employee.token, body).await
    }

    async fn send_queue(
        &self,
        process: &ServerProcess,
        fault: impl Future<Output = ()>,
    ) -> Vec<io::Result<Value>> {
        let mut responses = stream::iter(self.items.chunks(BATCH_SIZE))
            .map(|items| self.send_batch(process, items))
            .buffer_unordered(CONCURRENT_REQUEST_COUNT);
        let mut results: Vec<_> = responses
            .by_ref()
            .take(RESPONSES_BEFORE_FAULT)
            .collect()
            .await;
        let ((), later_results) = tokio::join!(fault, responses.collect::<Vec<_>>());
        results.extend(later_results);
        results
    }

    async fn send_queue_until_kill(&self) -> Vec<io::Result<Value>> {
        let process = ServerProcess::start(&self.app.pool);
        self.send_queue(&process, async { process.send_signal("KILL") })
            .await
    }

    async fn drop_server_connections(&self) {
        let sql = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                   WHERE datname = current_database() AND application_name = 'server_process'";
        self.app.execute_sql(sql).await;
    }

    /// Reads the feed, which also shows that each payment has a version that phones can pull.
    async fn list_stored_ids(&self) -> BTreeSet<Uuid> {
        let payments = self.app.list_records(&self.employee, "payment").await;
        payments
            .iter()
            .map(|payment| parse_json(&payment["id"]))
            .collect()
    }
}

fn list_applied_ids(responses: &[io::Result<Value>]) -> BTreeSet<Uuid> {
    let bodies = responses.iter().flatten();
    let results = bodies
        .filter_map(|body| body["results"].as_array())
        .flatten();
    results
        .filter(|result| result["status"] == "applied")
        .map(|result| parse_json(&result["id"]))
        .collect()
}

#[sqlx::test(migrations = false)]
async fn kill_under_load_loses_no_acknowledged_payment(pool: PgPool) {
    let load = PaymentLoad::create(pool).await;

    let applied_ids = list_applied_ids(&load.send_queue_until_kill().await);

    assert!((25..150).contains(&applied_ids.len()));
    assert_eq!(
        &applied_ids - &load.list_stored_ids().await,
        BTreeSet::new()
    );
}

#[sqlx::test(migrations = false)]
async fn resend_after_kill_stores_each_payment_once(pool: PgPool) {
    let load = PaymentLoad::create(pool).await;
    load.send_queue_until_kill().await;

    let responses = load
        .send_queue(&ServerProcess::start(&load.app.pool), async {})
        .await;

    assert_eq!(list_applied_ids(&responses).len(), 150);
    assert_eq!(load.list_stored_ids().await, list_applied_ids(&responses));
}

#[sqlx::test(migrations = false)]
async fn dropped_database_connection_fails_its_request_as_unavailable(pool: PgPool) {
    let load = PaymentLoad::create(pool).await;
    let process = ServerProcess::start(&load.app.pool);
    let _company_lock = load.app.begin_transaction(load.employee.company_id).await;
    let fault = async {
        load.app.wait_for_blocked_query().await;
        load.drop_server_connections().await;
    };

    let (response, ()) = tokio::join!(load.send_batch(&process, &load.items), fault);

    assert_eq!(response.unwrap()["code"], "unavailable");
}

#[sqlx::test(migrations = false)]
async fn dropped_database_connections_cause_no_other_error(pool: PgPool) {
    let load = PaymentLoad::create(pool).await;
    let process = ServerProcess::start(&load.app.pool);

    let responses = load
        .send_queue(&process, load.drop_server_connections())
        .await;

    let mut error_codes = responses
        .iter()
        .flatten()
        .filter_map(|body| body["code"].as_str());
    assert_eq!(error_codes.find(|code| *code != "unavailable"), None);
}

#[sqlx::test(migrations = false)]
async fn dropped_database_connections_lose_no_acknowledged_payment(pool: PgPool) {
    let load = PaymentLoad::create(pool).await;
    let process = ServerProcess::start(&load.app.pool);

    let responses = load
        .send_queue(&process, load.drop_server_connections())
        .await;

    assert_eq!(
        &list_applied_ids(&responses) - &load.list_stored_ids().await,
        BTreeSet::new()
    );
}

#[sqlx::test(migrations = false)]
async fn resend_after_dropped_connections_succeeds_without_restart(pool: PgPool) {
    let load = PaymentLoad::create(pool).await;
    let process = ServerProcess::start(&load.app.pool);
    load.send_queue(&process, load.drop_server_connections())
        .await;
    // Uses up any dead connections that the pool still holds.
    load.send_queue(&process, async {}).await;

    let responses = load.send_queue(&process, async {}).await;

    assert_eq!(list_applied_ids(&responses).len(), 150);
    assert_eq!(load.list_stored_ids().await, list_applied_ids(&responses));
}
