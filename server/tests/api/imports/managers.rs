//! The manager column of a user import.

use super::{ImportFixture, summarize_errors};
use crate::support::*;

/// Each user reports to the next.
const MANAGER_CHAIN: [&str; 3] = [
    "Ana,ana@example.com,manager,Omar",
    "Omar,omar@example.com,manager,Rosa",
    "Rosa,rosa@example.com,manager,Other Manager",
];

#[sqlx::test(migrations = false)]
async fn manager_can_be_a_later_row(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    fixture
        .import_users(&[
            "Ana,ana@example.com,,OMAR@example.com",
            "Omar,omar@example.com,Gerente",
        ])
        .await;

    assert_eq!(
        fixture.find_user("Ana").await["managerId"],
        fixture.find_user("Omar").await["id"]
    );
}

#[sqlx::test(migrations = false)]
async fn manager_can_be_given_by_name(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    fixture
        .import_users(&["Ana,ana@example.com,,other manager"])
        .await;

    assert_eq!(
        fixture.find_user("Ana").await["managerId"],
        json!(fixture.team.other_manager.id)
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_manager_name_of_several_users(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture
        .import_users(&[
            "Other Manager,omar@example.com,manager",
            "Ana,ana@example.com,,Other Manager",
        ])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[3, "Manager", "ambiguousManager"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_row_whose_managers_row_is_invalid(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture
        .import_users(&[
            "Omar,omar@example.com,boss",
            "Ana,ana@example.com,,omar@example.com",
        ])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([
            [2, "Role", "invalidValue"],
            [3, "Manager", "unknownManager"]
        ])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_employee_as_manager(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture.import_users(&["Ana,ana@example.com,,Peer"]).await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Manager", "invalidManager"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_cycle_within_file(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture
        .import_users(&[
            "Ana,ana@example.com,manager,Omar",
            "Omar,omar@example.com,manager,Ana",
        ])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([
            [2, "Manager", "managerCycle"],
            [3, "Manager", "managerCycle"]
        ])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_cycle_through_stored_user(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    fixture
        .import_users(&[
            "Ana,ana@example.com,manager,Omar",
            "Omar,omar@example.com,manager",
        ])
        .await;

    let report = fixture
        .import_users(&["Omar,omar@example.com,manager,Ana"])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Manager", "managerCycle"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_cycle_through_erased_user(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    let ImportFixture { app, team, .. } = &fixture;
    let changes = json!({"managerId": team.admin.id});
    app.update_user(&team.admin, team.other_manager.id, changes)
        .await;
    fixture.import_users(&MANAGER_CHAIN).await;
    app.erase_user(&team.admin, &team.other_manager).await;

    let report = fixture
        .import_users(&[&format!(",{},,Rosa", team.admin.email)])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Manager", "managerCycle"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_cycle_through_user_whose_row_is_rejected(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    fixture.import_users(&MANAGER_CHAIN).await;

    let report = fixture
        .import_users(&[",omar@example.com,,Ana", ",ana@example.com,,Peer"])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([
            [2, "Manager", "managerCycle"],
            [3, "Manager", "invalidManager"]
        ])
    );
}

#[sqlx::test(migrations = false)]
async fn indirect_report_can_become_manager_when_a_later_row_moves_their_team(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    fixture.import_users(&MANAGER_CHAIN).await;

    let report = fixture
        .import_users(&[",rosa@example.com,,Ana", ",omar@example.com,,Admin"])
        .await;

    assert_fields(&report, json!({"updatedCount": 2, "errors": []}));
}

#[sqlx::test(migrations = false)]
async fn rejects_row_whose_new_manager_has_no_name(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    let report = fixture
        .import_users(&[
            "Ana,ana@example.com,,omar@example.com",
            ",omar@example.com,manager",
        ])
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([
            [2, "Manager", "unknownManager"],
            [3, "Name", "missingValue"]
        ])
    );
}

#[sqlx::test(migrations = false)]
async fn demoted_managers_reports_move_to_their_manager(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;

    fixture
        .import_users(&[&format!(
            ",{},employee,Other Manager",
            fixture.team.manager.email
        )])
        .await;

    assert_eq!(
        fixture.find_user("Peer").await["managerId"],
        json!(fixture.team.other_manager.id)
    );
}

#[sqlx::test(migrations = false)]
async fn report_of_two_demoted_managers_moves_past_both(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "users").await;
    fixture.import_users(&MANAGER_CHAIN).await;

    fixture
        .import_users(&[",omar@example.com,employee", ",rosa@example.com,employee"])
        .await;

    assert_eq!(
        fixture.find_user("Ana").await["managerId"],
        json!(fixture.team.other_manager.id)
    );
}
