use super::company::SampleCompany;
use super::examples::create_example;
use super::matrix::list_rows;
use super::operation::Operation;
use crate::support::*;

macro_rules! define_column_tests {
    ($($caller:ident),+) => {$(
        #[sqlx::test(migrations = false)]
        async fn $caller(pool: PgPool) {
            assert_column(pool, stringify!($caller)).await;
        }
    )+};
}

define_column_tests! {
    anonymous, nonmember, invitee, owner, peer, manager, other_manager, admin, foreign_admin, deactivated
}

async fn assert_column(pool: PgPool, caller: &str) {
    let app = TestApp::start(pool).await;
    let company = SampleCompany::create(&app).await;

    for row in list_rows() {
        let cell = match row.operation.get_message_type() {
            Some(message_type) => get_socket_cell(&company, caller, message_type).await,
            None => get_request_cell(&company, caller, row.operation).await,
        };

        assert_eq!(cell, row.cells_by_caller[caller], "{}", row.operation.0);
    }
}

/// Also asserts that a refused request changes no table.
async fn get_request_cell(
    company: &SampleCompany<'_>,
    caller: &str,
    operation: Operation,
) -> String {
    let token = company.get_token(caller).await;
    let hash_before = hash_tables(&company.app.pool).await;
    let input = create_example(company, operation);
    let outcome = operation
        .send_input(company.app, token.as_deref(), &input)
        .await;
    let content = company.classify_body(&outcome.body);
    if outcome.status.is_success() {
        return content.to_owned();
    }

    let name = outcome.operation_name;
    assert_eq!(content, "ok", "{name} reveals data: {outcome:?}");
    assert_eq!(
        hash_tables(&company.app.pool).await,
        hash_before,
        "{name} changed a table"
    );
    outcome.status.as_str().to_owned()
}

/// Listens while the owner moves and adds a task in another session, since a session gets no
/// `changes` message for its own commands.
async fn get_socket_cell(company: &SampleCompany<'_>, caller: &str, message_type: &str) -> String {
    let credentials = json!({"token": company.get_token(caller).await});
    let mut socket = company.app.connect_socket(credentials).await;
    let mut messages = match socket.receive_message_or_close_code().await {
        Ok(message) => vec![message],
        Err(close_code) => return close_code.unwrap().to_string(),
    };
    let sender_token = company.app.create_token(&company.team.employee).await;
    for operation in ["locationPoint.create", "task.create"].map(Operation) {
        let input = create_example(company, operation);
        operation
            .send_input(company.app, Some(&sender_token), &input)
            .await;
    }
    messages.extend(socket.take_messages_with_pong().await);

    let message = messages
        .iter()
        .find(|message| message["type"] == message_type);
    let cell = message.map_or("-", |message| company.classify_body(&message.to_string()));
    cell.to_owned()
}

/// Omits `sync_results`, which stores rejections too.
async fn hash_tables(pool: &PgPool) -> String {
    let sql = "SELECT md5(string_agg(table_to_xml(tablename::regclass, true, true, '')::text, '' ORDER BY tablename))
               FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'sync_results'";
    sqlx::query_scalar(sql).fetch_one(pool).await.unwrap()
}
