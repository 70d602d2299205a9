use super::*;

/// Creates a request of `team.employee` with the `status` and dates of the vector `request`.
async fn add_vector_request(app: &TestApp, team: &Team, request: &Value) {
    let payload = create_vector_payload(request);
    let id = app.create_record(&team.employee, ENTITY, payload).await;
    let transition = match request["status"].as_str().unwrap() {
        "approved" => create_approval_payload(id),
        "rejected" => create_rejection_payload(id, "Stock count"),
        "cancelled" => create_cancellation_payload(id, "03-10 09:30", Some("Plans changed")),
        _ => return,
    };
    app.apply_command(&team.manager, ENTITY, transition).await;
}

fn create_vector_payload(vector: &Value) -> Value {
    create_leave_payload(
        vector["fromDate"].as_str().unwrap(),
        vector["toDate"].as_str().unwrap(),
    )
}

#[sqlx::test(migrations = false)]
async fn create_stores_a_pending_request(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;

    let request = app.get_record(&team.manager, ENTITY, id).await;

    assert_fields(
        &request,
        json!({
            "userId": team.employee.id,
            "type": "casual",
            "fromDate": "2027-03-15",
            "toDate": "2027-03-16",
            "reason": "Family visit",
            "status": "pending",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn create_accepts_past_dates(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let id = app
        .request_leave(&employee, "2027-02-01", "2027-02-01")
        .await;

    let request = app.get_record(&employee, ENTITY, id).await;
    assert_eq!(request["fromDate"], "2027-02-01");
}

#[sqlx::test(migrations = false)]
async fn create_rejects_to_date_before_from_date(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let payload = create_leave_payload("2027-03-16", "2027-03-15");

    let error = app.reject_command(&employee, ENTITY, payload).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "toDate"}));
}

#[sqlx::test(migrations = false)]
async fn create_accepts_366_days(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let id = app
        .request_leave(&employee, "2027-01-01", "2028-01-01")
        .await;

    let request = app.get_record(&employee, ENTITY, id).await;
    assert_eq!(request["toDate"], "2028-01-01");
}

#[sqlx::test(migrations = false)]
async fn create_rejects_367_days(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let payload = create_leave_payload("2027-01-01", "2028-01-02");

    let error = app.reject_command(&employee, ENTITY, payload).await;

    assert_fields(&error, json!({"code": "limitExceeded", "field": "toDate"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_a_blank_reason(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let mut payload = create_leave_payload("2027-03-15", "2027-03-16");
    payload["reason"] = json!("  ");

    let error = app.reject_command(&employee, ENTITY, payload).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "reason"}));
}

#[sqlx::test(migrations = false)]
async fn overlaps_match_leave_overlap_vectors(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let vectors = read_vectors("leaveOverlap");

    for case in vectors["cases"].as_array().unwrap() {
        let team = app.create_team().await;
        for request in vectors["requests"].as_array().unwrap() {
            add_vector_request(&app, &team, request).await;
        }
        let item = create_item(ENTITY, create_vector_payload(case));

        let results = app.sync_items(&team.employee, &[item]).await;

        assert_eq!(
            results[0]["error"]["code"], case["expectedCode"],
            "{}",
            case["name"]
        );
    }
}

#[sqlx::test(migrations = false)]
async fn overlap_error_has_the_dates_of_the_other_request(pool: PgPool) {
    let (app, team, _) = start_app_with_request(pool).await;
    let payload = create_leave_payload("2027-03-16", "2027-03-18");

    let error = app.reject_command(&team.employee, ENTITY, payload).await;

    assert_eq!(
        error["details"],
        json!({"fromDate": "2027-03-15", "toDate": "2027-03-16"})
    );
}

#[sqlx::test(migrations = false)]
async fn two_users_can_request_the_same_dates(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;

    let peer_request_id = app
        .request_leave(&team.peer, "2027-03-15", "2027-03-16")
        .await;

    let requests = app.list_records(&team.manager, ENTITY).await;
    assert_eq!(collect_field(&requests, "id"), json!([id, peer_request_id]));
}

#[sqlx::test(migrations = false)]
async fn concurrent_overlapping_requests_store_one(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let first_items = [create_item(
        ENTITY,
        create_leave_payload("2027-03-15", "2027-03-17"),
    )];
    let second_items = [create_item(
        ENTITY,
        create_leave_payload("2027-03-17", "2027-03-19"),
    )];

    tokio::join!(
        app.sync_items(&employee, &first_items),
        app.sync_items(&employee, &second_items)
    );

    assert_eq!(app.list_records(&employee, ENTITY).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn database_rejects_an_overlap(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.request_leave(&team.employee, "2027-03-17", "2027-03-18")
        .await;
    let update = sqlx::query("UPDATE leave_requests SET to_date = '2027-03-17' WHERE id = $1");

    let error = update.bind(id).execute(&app.pool).await.unwrap_err();

    assert_eq!(
        error.as_database_error().unwrap().constraint(),
        Some("leave_requests_no_overlap")
    );
}
