//! The property of these tests: no input causes a 5xx, when it is sent or when it is read back.

use rand::prelude::*;

use super::bad_values::{choose_bad_value, list_generators};
use super::company::SampleCompany;
use super::examples::create_example;
use super::matrix::{Row, list_request_rows};
use super::operation::{Operation, list_pointers, replace_value};
use crate::support::*;

const JSON_PATHS: [&str; 4] = ["/auth/request", "/auth/verify", "/companies", "/sync"];

fn filter_rows(predicate: fn(Operation) -> bool) -> impl Iterator<Item = Row> {
    list_request_rows()
        .into_iter()
        .filter(move |row| predicate(row.operation))
}

/// Replaces each field in turn, and then sends the valid example, which later rows depend on.
async fn send_mutations(company: &SampleCompany<'_>, row: &Row, generator: &mut StdRng) {
    let (operation, caller) = (row.operation, row.get_permitted_caller());
    let example = create_example(company, operation);
    let mut pointers = list_pointers(&example);
    pointers.shuffle(generator);
    let mutations = pointers.iter().map(|pointer| {
        let bad_value = choose_bad_value(generator, example.pointer(pointer).unwrap());
        replace_value(&create_example(company, operation), pointer, bad_value)
    });

    for input in mutations.chain([example.clone()]) {
        let outcome = company.send_input(caller, operation, &input).await;
        assert!(!outcome.status.is_server_error(), "{input}: {outcome:?}");
    }
}

async fn assert_readable(company: &SampleCompany<'_>) {
    fieldstride_server::timeline::refresh_track_summaries(&company.app.state)
        .await
        .unwrap();
    for row in filter_rows(Operation::is_read) {
        // Only exports have a format, and XLSX restricts values more than CSV does.
        let input = merge_json(
            create_example(company, row.operation),
            json!({"format": "xlsx"}),
        );
        company
            .send_input("admin", row.operation, &input)
            .await
            .assert_success();
    }
}

#[sqlx::test(migrations = false)]
async fn bad_value_in_any_command_field_causes_no_server_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for mut generator in list_generators() {
        let company = SampleCompany::create(&app).await;
        for row in filter_rows(Operation::is_command) {
            send_mutations(&company, &row, &mut generator).await;
        }
        assert_readable(&company).await;
    }
}

#[sqlx::test(migrations = false)]
async fn bad_value_in_any_route_parameter_causes_no_server_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for mut generator in list_generators() {
        let company = SampleCompany::create(&app).await;
        for row in filter_rows(|operation| !operation.is_command()) {
            send_mutations(&company, &row, &mut generator).await;
        }
    }
}

#[sqlx::test(migrations = false)]
async fn undecodable_json_body_answers_400(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let nested_arrays = format!(r#"{{"items": {}"#, "[".repeat(100_000));
    let bodies: [&[u8]; 6] = [
        b"",
        br#"{"email": "#,
        b"{\"\xff\xfe\": 1}",
        br#"{"email": "\ud83d", "name": "\ud83d", "sentAt": "\ud83d"}"#,
        br#"{"email": 1e999, "name": 1e999, "sentAt": 1e999}"#,
        nested_arrays.as_bytes(),
    ];

    for (path, body) in itertools::iproduct!(JSON_PATHS, bodies) {
        let request = app.post(&employee, path).bytes(body.to_vec().into());

        request
            .content_type("application/json")
            .await
            .assert_status_bad_request();
    }
}

#[sqlx::test(migrations = false)]
async fn undecodable_multipart_body_answers_400(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_team().await.admin;
    let bodies = [
        "",
        "--b\r\n",
        "--b\r\n\0\r\n\r\n\r\n--b--",
        "--b\r\nA: b\r\n\r\nunterminated",
    ];

    for (path, body) in itertools::iproduct!(["/photos", "/imports/clients"], bodies) {
        let request = app.post(&admin, path).bytes(body.into());

        let response = request
            .content_type("multipart/form-data; boundary=b")
            .await;

        response.assert_status_bad_request();
    }
}
