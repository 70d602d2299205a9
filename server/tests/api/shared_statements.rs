//! Concurrent requests share their session query and their point insert. They do so when there are
//! more of them than workers, and a table lock makes them queue.

use std::iter::zip;
use std::time::Duration;

use axum::http::StatusCode;
use axum_test::{TestRequest, TestResponse};
use futures_util::future::join_all;
use itertools::{Itertools, chain};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{AssertSqlSafe, Executor};

use crate::support::*;

const PAIR_COUNT: usize = 8;

/// Returns the ids of the days of `team.employee` and `team.peer` too.
async fn start_two_days(options: PgConnectOptions) -> (TestApp, Team, Uuid, Uuid) {
    let (app, team, day_id) = start_team_on_duty(create_full_size_pool(options)).await;
    let peer_day_id = app.start_work_day(&team.peer, "03-10 09:00").await;
    (app, team, day_id, peer_day_id)
}

fn post_point(app: &TestApp, user: &TestUser, work_day_id: Uuid) -> TestRequest {
    app.post_items(user, &[create_point_item(work_day_id, "03-10 10:02")])
}

/// Runs `requests`, with `table` locked until they have queued.
async fn queue_behind_lock<T>(app: &TestApp, table: &str, requests: impl Future<Output = T>) -> T {
    queue_behind_statement(app, &format!("LOCK TABLE {table}"), requests).await
}

/// Runs `requests`, with `sql` uncommitted until they have queued.
async fn queue_behind_statement<T>(
    app: &TestApp,
    sql: &str,
    requests: impl Future<Output = T>,
) -> T {
    let mut transaction = app.pool.begin().await.unwrap();
    transaction.execute(AssertSqlSafe(sql)).await.unwrap();
    let release_lock = async {
        app.wait_for_blocked_query().await;
        // The requests that wait inside the server are not observable.
        tokio::time::sleep(Duration::from_millis(500)).await;
        transaction.commit().await.unwrap();
    };
    tokio::join!(await_with_timeout(requests), release_lock).0
}

/// Delays each request, so that an idle worker takes it alone.
async fn send_staggered(requests: impl IntoIterator<Item = TestRequest>) -> Vec<TestResponse> {
    join_all(zip(0.., requests).map(async |(index, request)| {
        tokio::time::sleep(Duration::from_millis(30 * index)).await;
        request.await
    }))
    .await
}

/// Sends `PAIR_COUNT` pairs at once, and returns the responses in pairs.
async fn send_pairs(create_pair: impl Fn() -> [TestRequest; 2]) -> Vec<[TestResponse; 2]> {
    let send_pair = async |_| {
        let [first, second] = create_pair().map(TestRequest::into_future);
        tokio::join!(first, second).into()
    };
    join_all((0..PAIR_COUNT).map(send_pair)).await
}

/// Ends the peer's day, then sends pairs of points: the employee's, and a late one of the peer.
async fn send_to_open_and_ended_day(
    app: &TestApp,
    team: &Team,
    day_id: Uuid,
    peer_day_id: Uuid,
) -> Vec<[TestResponse; 2]> {
    app.end_work_day(&team.peer, peer_day_id, "03-10 10:00")
        .await;

    let requests = send_pairs(|| {
        [
            post_point(app, &team.employee, day_id),
            post_point(app, &team.peer, peer_day_id),
        ]
    });
    queue_behind_lock(app, "location_points", requests).await
}

/// Returns the distinct pairs of values at the JSON `pointer`.
fn list_distinct_values(pairs: &[[TestResponse; 2]], pointer: &str) -> Value {
    let get_value = |response: &TestResponse| response.json::<Value>().pointer(pointer).cloned();
    let values = pairs.iter().map(|pair| pair.each_ref().map(get_value));
    json!(values.unique().collect_vec())
}

async fn count_uploaded_points(app: &TestApp, work_day_id: Uuid) -> usize {
    let points = app.list_stored_points(work_day_id).await;
    let is_uploaded = |point: &&String| point.ends_with("interval");
    points.iter().filter(is_uploaded).count()
}

#[sqlx::test(migrations = false)]
async fn each_request_gets_its_own_session(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, ..) = start_two_days(options).await;

    let requests = send_pairs(|| [app.get(&team.employee, "/me"), app.get(&team.admin, "/me")]);
    let pairs = queue_behind_lock(&app, "sessions", requests).await;

    assert_eq!(
        list_distinct_values(&pairs, "/user/id"),
        json!([[team.employee.id, team.admin.id]])
    );
}

#[sqlx::test(migrations = false)]
async fn unknown_session_is_rejected_alone(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, ..) = start_two_days(options).await;
    let unknown_user = TestUser {
        token: format!("{}.secret", Uuid::new_v4()),
        ..team.peer
    };

    let requests = send_pairs(|| [app.get(&unknown_user, "/me"), app.get(&team.admin, "/me")]);
    let pairs = queue_behind_lock(&app, "sessions", requests).await;

    assert_eq!(
        list_distinct_values(&pairs, "/code"),
        json!([["unauthorized", null]])
    );
}

#[sqlx::test(migrations = false)]
async fn each_point_is_checked_against_its_own_day(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, day_id, peer_day_id) = start_two_days(options).await;

    send_to_open_and_ended_day(&app, &team, day_id, peer_day_id).await;

    assert_eq!(count_uploaded_points(&app, day_id).await, PAIR_COUNT);
    assert_eq!(count_uploaded_points(&app, peer_day_id).await, 0);
}

#[sqlx::test(migrations = false)]
async fn only_ended_day_requires_pull(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, day_id, peer_day_id) = start_two_days(options).await;

    let pairs = send_to_open_and_ended_day(&app, &team, day_id, peer_day_id).await;

    assert_eq!(
        list_distinct_values(&pairs, "/requiresPull"),
        json!([[null, true]])
    );
}

#[sqlx::test(migrations = false)]
async fn point_for_another_users_day_is_rejected_alone(
    _: PgPoolOptions,
    options: PgConnectOptions,
) {
    let (app, team, day_id, _) = start_two_days(options).await;

    let requests =
        send_pairs(|| [&team.peer, &team.employee].map(|user| post_point(&app, user, day_id)));
    let pairs = queue_behind_lock(&app, "location_points", requests).await;

    assert_eq!(
        list_distinct_values(&pairs, "/results/0/status"),
        json!([["rejected", "applied"]])
    );
    assert_eq!(count_uploaded_points(&app, day_id).await, PAIR_COUNT);
}

#[sqlx::test(migrations = false)]
async fn each_user_gets_a_live_position(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, day_id, peer_day_id) = start_two_days(options).await;
    let other_day_id = app
        .start_work_day(&team.other_employee, "03-10 09:00")
        .await;
    let mut socket = app.open_socket(&team.manager).await;
    let hidden_senders = [(&team.other_employee, other_day_id); PAIR_COUNT];
    let senders = chain(
        hidden_senders,
        [(&team.employee, day_id), (&team.peer, peer_day_id)],
    );

    // Each worker has taken a hidden point before the last two arrive.
    let requests = send_staggered(senders.map(|(user, id)| post_point(&app, user, id)));
    queue_behind_lock(&app, "location_points", requests).await;

    assert_eq!(
        collect_field(&socket.take_messages().await, "type"),
        json!(["position", "position"])
    );
}

#[sqlx::test(migrations = false)]
async fn concurrently_resent_point_is_stored_once(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, day_id, _) = start_two_days(options).await;

    let requests = send_pairs(|| {
        let items = [create_point_item(day_id, "03-10 10:02")];
        [&items, &items].map(|items| app.post_items(&team.employee, items))
    });
    queue_behind_lock(&app, "location_points", requests).await;

    assert_eq!(count_uploaded_points(&app, day_id).await, PAIR_COUNT);
}

#[sqlx::test(migrations = false)]
async fn points_resent_in_reverse_order_do_not_deadlock(
    _: PgPoolOptions,
    options: PgConnectOptions,
) {
    let (app, team, day_id, _) = start_two_days(options).await;
    let [first, middle, last] = [(); 3].map(|()| create_point_item(day_id, "03-10 10:02"));
    let ascending_items = [first.clone(), middle.clone(), last.clone()];
    let descending_items = [last, middle.clone(), first];
    app.post_items(&team.employee, &[middle]).await;

    let requests =
        [ascending_items, descending_items].map(|items| app.post_items(&team.employee, &items));
    // The uncommitted deletion blocks each statement at the middle point.
    let lock_sql = "DELETE FROM location_points";
    let responses = queue_behind_statement(&app, lock_sql, send_staggered(requests)).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 2);
}

#[sqlx::test(migrations = false)]
async fn blocked_statement_times_out_with_503(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let mut transaction = app.pool.begin().await.unwrap();
    transaction
        .execute("LOCK TABLE location_points")
        .await
        .unwrap();

    let request = post_point(&app, &team.employee, day_id);
    let response = await_with_timeout(request.into_future()).await;

    assert_error(&response, 503, "unavailable");
}

#[sqlx::test(migrations = false)]
async fn locked_user_does_not_delay_other_points(_: PgPoolOptions, options: PgConnectOptions) {
    let (app, team, day_id, peer_day_id) = start_two_days(options).await;
    let _user_lock = app.begin_deactivation(&team.peer).await;
    let send_points =
        async |user, id| send_concurrently(PAIR_COUNT, || post_point(&app, user, id)).await;

    let requests = async {
        tokio::select! {
            biased;
            _ = send_points(&team.peer, peer_day_id) => panic!("no request waited"),
            _ = send_points(&team.employee, day_id) => {}
        }
    };
    queue_behind_lock(&app, "location_points", requests).await;

    assert_eq!(count_uploaded_points(&app, day_id).await, PAIR_COUNT);
}

/// As a rejection, one user's refused value would make other users' phones discard their points.
#[sqlx::test(migrations = false)]
async fn value_that_postgresql_refuses_answers_503(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    app.execute_sql("ALTER TABLE location_points ADD CHECK (device_id IS NULL)")
        .await;

    let response = post_point(&app, &team.employee, day_id).await;

    assert_error(&response, 503, "unavailable");
}
