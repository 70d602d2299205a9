use crate::support::*;

#[sqlx::test(migrations = false)]
async fn subject_names_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.invite_user(&team.admin, json!({})).await;

    assert_eq!(app.list_mail().await[0].subject, "Join Acme on Fieldstride");
}

#[sqlx::test(migrations = false)]
async fn text_names_invitee_inviter_and_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.invite_user(&team.admin, json!({})).await;

    let text = &app.list_mail().await[0].text;
    assert!(text.starts_with("Hi Maya,\n\nAdmin invited you to join Acme"));
}

#[sqlx::test(migrations = false)]
async fn mail_uses_requested_language(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.invite_user(&team.admin, json!({"language": "es"}))
        .await;

    assert_eq!(
        app.list_mail().await[0].subject,
        "Únete a Acme en Fieldstride"
    );
}

#[sqlx::test(migrations = false)]
async fn subject_stays_on_one_line(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.apply_command(
        &team.admin,
        "company",
        create_update_payload(team.company_id, json!({"name": "Acme\r\nFoods"})),
    )
    .await;

    app.invite_user(&team.admin, json!({})).await;

    assert_eq!(
        app.list_mail().await[0].subject,
        "Join Acme Foods on Fieldstride"
    );
}

#[sqlx::test(migrations = false)]
async fn concurrent_jobs_send_one_mail(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.invite_user(&team.admin, json!({})).await;

    tokio::join!(app.run_jobs(), app.run_jobs(), app.run_jobs());
    app.set_time("03-10 12:00");

    assert_eq!(app.list_mail_recipients().await, [EMAIL]);
}

#[sqlx::test(migrations = false)]
async fn one_job_run_sends_more_than_one_batch(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    for index in 0..25 {
        app.invite_user(
            &team.admin,
            json!({"email": format!("user{index}@example.com")}),
        )
        .await;
    }

    assert_eq!(app.list_mail().await.len(), 25);
}

#[sqlx::test(migrations = false)]
async fn mail_is_retried_after_outage(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.mailer.set_failing(true);
    app.invite_user(&team.admin, json!({})).await;
    app.run_jobs().await;

    app.mailer.set_failing(false);
    app.set_time("03-10 09:01");

    assert_eq!(app.list_mail_recipients().await, [EMAIL]);
}

#[sqlx::test(migrations = false)]
async fn withdrawal_cancels_queued_mail(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.invite_user(&team.admin, json!({})).await;

    app.apply_user_action(&team.admin, "deactivate", id).await;

    assert!(app.list_mail().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn resend_mails_invitation_again(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.invite_user(&team.admin, json!({})).await;
    app.run_jobs().await;

    app.apply_user_action(&team.admin, "resendInvitation", id)
        .await;

    assert_eq!(app.list_mail_recipients().await, [EMAIL, EMAIL]);
}

#[sqlx::test(migrations = false)]
async fn resend_rejects_user_who_has_joined(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_action(&team.admin, "resendInvitation", team.employee.id)
        .await;

    assert_eq!(error["code"], "invitationClosed");
}

#[sqlx::test(migrations = false)]
async fn correction_mails_new_address(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.invite_user(&team.admin, json!({})).await;
    app.run_jobs().await;

    app.update_user(&team.admin, id, json!({"email": "maya.o@example.com"}))
        .await;

    assert_eq!(
        app.list_mail_recipients().await,
        [EMAIL, "maya.o@example.com"]
    );
}
