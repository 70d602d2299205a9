use super::*;

/// Returns an app, a team, and the id of a payment of 100 that `team.employee` recorded on 03-10.
async fn start_app_with_payment(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;
    (app, team, id)
}

fn create_correct_payload(id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "action": "correct",
        "id": id,
        "replacementId": Uuid::now_v7(),
        "correctedAt": parse_time("03-11 08:00"),
        "reason": "One zero too many",
        "amount": 10,
    });
    merge_json(defaults, overrides)
}

#[sqlx::test(migrations = false)]
async fn owner_voids_on_same_date_even_when_synced_later(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;
    app.set_time("03-12 09:00");

    app.void_payment(&team.employee, id, "03-10 23:59").await;

    let payment = app.get_record(&team.employee, "payment", id).await;
    assert_fields(
        &payment,
        json!({"status": "voided", "voidReason": "Entered twice", "amount": 100.0}),
    );
}

#[sqlx::test(migrations = false)]
async fn owner_cannot_void_on_later_date(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;

    let error = app
        .reject_command(
            &team.employee,
            "payment",
            create_payment_void_payload(id, "03-11 00:00"),
        )
        .await;

    assert_eq!(error["code"], "voidPeriodEnded");
}

#[sqlx::test(migrations = false)]
async fn supervisor_voids_on_later_date(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;

    app.void_payment(&team.manager, id, "03-11 08:00").await;

    assert_eq!(
        app.get_record(&team.employee, "payment", id).await["status"],
        "voided"
    );
}

#[sqlx::test(migrations = false)]
async fn other_manager_cannot_void(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;

    let error = app
        .reject_command(
            &team.other_manager,
            "payment",
            create_payment_void_payload(id, "03-10 10:00"),
        )
        .await;

    assert_eq!(error["code"], "notFound");
}

#[sqlx::test(migrations = false)]
async fn void_requires_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;

    let payload = merge_json(
        create_payment_void_payload(id, "03-10 10:00"),
        json!({"reason": " "}),
    );
    let error = app.reject_command(&team.employee, "payment", payload).await;

    assert_eq!(error["field"], "reason");
}

#[sqlx::test(migrations = false)]
async fn first_void_stands(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;
    app.void_payment(&team.manager, id, "03-10 10:00").await;

    app.void_payment(&team.employee, id, "03-10 11:00").await;

    let payment = app.get_record(&team.employee, "payment", id).await;
    assert_eq!(payment["voidedById"], json!(team.manager.id));
}

#[sqlx::test(migrations = false)]
async fn correction_voids_original(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;
    let payload = create_correct_payload(id, json!({}));

    app.apply_command(&team.manager, "payment", payload.clone())
        .await;

    let original = app.get_record(&team.employee, "payment", id).await;
    assert_fields(
        &original,
        json!({"status": "voided", "amount": 100.0, "replacementId": payload["replacementId"]}),
    );
}

#[sqlx::test(migrations = false)]
async fn replacement_keeps_owner_time_and_receipt(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let photo_id = Uuid::now_v7();
    let id = app
        .create_payment(
            &team.employee,
            client_id,
            json!({"receiptPhotoId": photo_id}),
        )
        .await;
    let replacement_id = Uuid::now_v7();

    let payload = create_correct_payload(id, json!({"replacementId": replacement_id}));
    app.apply_command(&team.manager, "payment", payload).await;

    assert_fields(
        &app.get_record(&team.employee, "payment", replacement_id)
            .await,
        json!({
            "status": "recorded",
            "amount": 10.0,
            "originalId": id,
            "userId": team.employee.id,
            "recordedAt": "2027-03-10T09:00:00Z",
            "date": "2027-03-10",
            "receiptPhotoId": photo_id,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn owner_cannot_correct(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;

    let error = app
        .reject_command(
            &team.employee,
            "payment",
            create_correct_payload(id, json!({})),
        )
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn correct_rejects_invalid_amount(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;

    let error = app
        .reject_command(
            &team.manager,
            "payment",
            create_correct_payload(id, json!({"amount": 19.999})),
        )
        .await;

    assert_eq!(error["field"], "amount");
}

#[sqlx::test(migrations = false)]
async fn corrected_payment_cannot_be_corrected_or_voided(pool: PgPool) {
    let (app, team, id) = start_app_with_payment(pool).await;
    app.apply_command(
        &team.manager,
        "payment",
        create_correct_payload(id, json!({})),
    )
    .await;

    for payload in [
        create_correct_payload(id, json!({})),
        create_payment_void_payload(id, "03-11 08:30"),
    ] {
        let error = app.reject_command(&team.admin, "payment", payload).await;

        assert_eq!(error["code"], "paymentAlreadyVoided");
    }
}
