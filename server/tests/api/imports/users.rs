use super::{ImportFixture, summarize_errors};
use crate::support::*;

impl ImportFixture {
    pub async fn import_users(&self, rows: &[&str]) -> Value {
        self.import_file(format!("Name,Email,Role,Manager\n{}", rows.join("\n")))
            .await
    }

    pub async fn find_user(&self, name: &str) -> Value {
        let mut users = self.list_records().await.into_iter();
        users.find(|user| user["name"] == name).unwrap()
    }
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_import_users(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let request = fixture.app.post_import(
        &fixture.team.manager,
        "users",
        "Name,Email\nAna,ana@example.com\n",
        json!({}),
    );

    request.await.assert_status_forbidden();
}

#[sqlx::test(migrations = false)]
async fn creates_invited_employee_from_first_and_last_name(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    fixture
        .import_file("First name,Last name,E-mail\nAna,Kovac, Ana@Example.com\n")
        .await;

    assert_fields(
        &fixture.find_user("Ana Kovac").await,
        json!({
            "email": "ana@example.com",
            "role": "employee",
            "active": true,
            "joinedOn": null,
            "attendanceRequired": true,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn mails_one_invitation_for_two_imports(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    fixture.import_users(&["Ana,ana@example.com"]).await;
    fixture.app.run_jobs().await;

    fixture.import_users(&["Ana Kovac,ana@example.com"]).await;

    let recipients = fixture.app.list_mail_recipients().await;
    assert_eq!(recipients, ["ana@example.com"]);
}

#[sqlx::test(migrations = false)]
async fn dry_run_mails_nothing(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    fixture
        .preview_file("Name,Email\nAna,ana@example.com\n")
        .await;

    assert_eq!(fixture.app.list_mail().await.len(), 0);
}

#[sqlx::test(migrations = false)]
async fn rejects_malformed_email(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture.import_users(&["Ana,ana at example.com"]).await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Email", "invalidValue"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_repeated_email_in_any_case(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture
        .import_users(&["Ana,ana@example.com", "Ana K.,ANA@example.com"])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[3, null, "duplicateRow"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_change_of_callers_role(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture
        .import_users(&[&format!(",{},employee", fixture.team.admin.email)])
        .await;

    assert_eq!(summarize_errors(&report), json!([[2, "Role", "ownRole"]]));
}

#[sqlx::test(migrations = false)]
async fn rejects_deactivated_user(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    let Team { admin, peer, .. } = &fixture.team;
    fixture
        .app
        .apply_user_action(admin, "deactivate", peer.id)
        .await;

    let report = fixture
        .import_users(&[&format!("Peer,{}", peer.email)])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Email", "userDeactivated"]])
    );
}

#[sqlx::test(migrations = false)]
async fn empty_cells_keep_role_and_manager(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    fixture
        .import_users(&["Ana,ana@example.com,manager,Other Manager"])
        .await;

    let report = fixture.import_users(&["Ana,ana@example.com,,"]).await;

    assert_eq!(report["unchangedCount"], 1);
}
