use fieldstride_server::multipart::BYTES_PER_MB;

use super::company::SampleCompany;
use super::examples::create_example;
use super::matrix::list_request_rows;
use super::operation::{Operation, list_pointers, replace_value};
use crate::support::*;

const NAME_FIELDS: &str = "name adminName title reference contact addressLine unit product deviceId trackingDeviceId code";
const NOTE_FIELDS: &str = "note outcomeNote submissionNote details explanation reason rejectReason";

/// Returns the pointer and the maximum length of each free-text field.
fn list_text_limits(operation: Operation, input: &Value) -> Vec<(String, usize)> {
    let find_limit = |pointer: String| {
        let field = pointer.rsplit('/').next()?;
        let mut limits = [(NAME_FIELDS, 200), (NOTE_FIELDS, 2000)].into_iter();
        let (_, max_length) =
            limits.find(|(fields, _)| fields.split(' ').any(|name| name == field))?;
        Some((pointer, max_length))
    };
    match operation.0 {
        // The sign-in `code` and the mapping's `name` are compared and never stored.
        "POST /auth/verify" | "POST /imports/products" => Vec::new(),
        _ => list_pointers(input)
            .into_iter()
            .filter_map(find_limit)
            .collect(),
    }
}

/// The text is unique, and has more bytes and UTF-16 units than characters.
fn create_text(length: usize) -> String {
    format!("{:😀<length$}", Uuid::now_v7().to_string())
}

#[sqlx::test(migrations = false)]
async fn every_text_field_is_accepted_at_its_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let company = SampleCompany::create(&app).await;

    for row in list_request_rows() {
        let mut input = create_example(&company, row.operation);
        for (pointer, max_length) in list_text_limits(row.operation, &input) {
            input = replace_value(&input, &pointer, create_text(max_length));
        }

        let outcome = company
            .send_input(row.get_permitted_caller(), row.operation, &input)
            .await;

        outcome.assert_success();
    }
}

#[sqlx::test(migrations = false)]
async fn every_text_field_is_refused_past_its_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let company = SampleCompany::create(&app).await;

    for row in list_request_rows() {
        let example = create_example(&company, row.operation);
        for (pointer, max_length) in list_text_limits(row.operation, &example) {
            let input = replace_value(&example, &pointer, create_text(max_length + 1));

            let outcome = company
                .send_input(row.get_permitted_caller(), row.operation, &input)
                .await;

            assert!(
                outcome.body.contains(&format!("<= {max_length},")),
                "{pointer}: {outcome:?}"
            );
        }
    }
}

#[sqlx::test(migrations = false)]
async fn each_quantity_is_accepted_up_to_its_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let company = SampleCompany::create(&app).await;
    let create_items =
        |count, qty, price| json!(vec![create_order_item("Juice", qty, price); count]);
    let create_stops = |count| json!(vec![json!({"clientId": company.ids.clients[0]}); count]);
    // The command, the field, its value at the limit and past it, and the limit in the message.
    #[rustfmt::skip]
    let cases = [
        ("order.create", "/items", create_items(500, 1, 1.0), create_items(501, 1, 1.0), "<= 500,"),
        ("order.create", "/items/0/qty", json!(1_000_000), json!(1_000_001), "<= 1000000,"),
        ("order.create", "/items/0/unitPrice", json!(1e10), json!(1e10 + 0.01), "<= 10000000000,"),
        ("order.create", "/items", create_items(1, 100, 1e10), create_items(1, 101, 1e10), "<= 1000000000000,"),
        ("product.create", "/price", json!(1e10), json!(1e10 + 0.01), "<= 10000000000,"),
        ("payment.create", "/amount", json!(1e12), json!(1e12 + 0.01), "<= 1000000000000,"),
        ("client.create", "/openingBalance", json!(-1e12), json!(-1e12 - 0.01), "<= 1000000000000,"),
        ("dispatch.create", "/stops", create_stops(200), create_stops(201), "<= 200,"),
        ("leaveRequest.create", "/toDate", json!("2028-03-21"), json!("2028-03-22"), "<= 366 days"),
    ];

    for (command, pointer, limit_value, excess_value, expected) in cases {
        let send_value = async |value: Value| {
            let input = replace_value(
                &create_example(&company, Operation(command)),
                pointer,
                value,
            );
            company
                .send_input("admin", Operation(command), &input)
                .await
        };

        send_value(limit_value).await.assert_success();
        let refusal = send_value(excess_value).await;

        assert!(refusal.body.contains(expected), "{pointer}: {refusal:?}");
    }
}

#[sqlx::test(migrations = false)]
async fn sync_accepts_500_items_in_2_mb(pool: PgPool) {
    let (app, employee, work_day_id) = start_app_on_duty(pool).await;
    let create_point = |_| {
        create_item(
            "locationPoint",
            create_point_payload(work_day_id, POINT_A, "03-10 09:02"),
        )
    };
    let items = Vec::from_iter((0..500).map(create_point));
    let mut body = json!({"sentAt": app.state.clock.now(), "items": items})
        .to_string()
        .into_bytes();
    body.resize(2 * BYTES_PER_MB, b' ');

    app.post(&employee, "/sync")
        .bytes(body.into())
        .content_type("application/json")
        .await;

    // The start added one point.
    assert_eq!(app.list_stored_points(work_day_id).await.len(), 501);
}

#[sqlx::test(migrations = false)]
async fn photo_of_8_mb_is_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let SampleCompany { team, ids, .. } = SampleCompany::create(&app).await;
    let mut file = create_jpeg(8, 8);
    file.resize(8 * BYTES_PER_MB, 0);

    let response = app
        .upload_photo(&team.employee, ids.receipt, "receipt", file)
        .await;

    response.assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test(migrations = false)]
async fn timeline_has_at_most_10000_points(pool: PgPool) {
    let (app, employee, _) = start_app_on_duty(pool).await;
    app.execute_sql(
        "INSERT INTO location_points (id, work_day_id, lat, lng, accuracy_m, mocked, recorded_at, received_at, source)
         SELECT gen_random_uuid(), work_day_id, lat, lng, accuracy_m, mocked, recorded_at, received_at, source
         FROM location_points, generate_series(1, 10000)",
    )
    .await;

    let path = format!("/users/{}/timeline?date=2027-03-10", employee.id);
    let timeline = app.get_json(&employee, &path).await;

    assert_eq!(timeline["points"].as_array().unwrap().len(), 10_000);
}
