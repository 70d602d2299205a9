//! Rules about managers and admins. They hold under concurrency because every change to a user
//! holds the company lock.

use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;

/// Requires an active manager or admin of the company who does not report to `user_id`.
pub async fn validate_manager(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    manager_id: Uuid,
) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let manager = sqlx::query!(
        r#"WITH RECURSIVE ancestors (id) AS (
               SELECT $2::uuid
               UNION
               SELECT users.manager_id FROM users JOIN ancestors USING (id)
           )
           SELECT active AND role <> 'employee' AS "can_manage!",
                  EXISTS (SELECT FROM ancestors WHERE id = $3) AS "creates_cycle!"
           FROM users WHERE company_id = $1 AND id = $2"#,
        company_id,
        manager_id,
        user_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound("managerId"))?;

    if manager.creates_cycle {
        let message = format!("managerId {manager_id} is user {user_id} or one of their reports");
        return Err(ApiError::rejected("managerCycle", message).with_field("managerId"));
    }
    if !manager.can_manage {
        let message = format!("managerId {manager_id} must be an active manager or admin");
        return Err(ApiError::rejected("invalidManager", message).with_field("managerId"));
    }
    Ok(())
}

/// After a demotion, moves each report of an employee to the nearest manager or admin above them.
/// Each pass halves the longest chain of employees.
pub async fn reassign_reports_of_employees(transaction: &mut CompanyTransaction) -> ApiResult<()> {
    loop {
        let report_ids = sqlx::query_scalar!(
            "SELECT users.id FROM users JOIN users managers ON managers.id = users.manager_id
             WHERE managers.company_id = $1 AND managers.role = 'employee'",
            transaction.company_id(),
        )
        .fetch_all(transaction.connection())
        .await?;
        if report_ids.is_empty() {
            return Ok(());
        }

        sqlx::query!(
            "UPDATE users
             SET manager_id = managers.manager_id, version = $2 + ordinal - 1, updated_at = $3
             FROM unnest($1::uuid[]) WITH ORDINALITY AS targets (target_id, ordinal), users managers
             WHERE users.id = target_id AND managers.id = users.manager_id",
            &report_ids,
            transaction.allocate_versions(Audience::Company, report_ids.len()),
            transaction.now(),
        )
        .execute(transaction.connection())
        .await?;
    }
}

/// Rejects a transaction that leaves members or open invitations without an admin who has joined.
pub async fn require_remaining_admin(transaction: &mut CompanyTransaction) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let counts = sqlx::query!(
        r#"SELECT count(*) AS "user_count!",
                  count(*) FILTER (WHERE role = 'admin' AND joined_on IS NOT NULL) AS "admin_count!"
           FROM users WHERE company_id = $1 AND active"#,
        company_id,
    )
    .fetch_one(transaction.connection())
    .await?;
    if counts.user_count > 0 && counts.admin_count == 0 {
        return Err(ApiError::rejected(
            "lastAdmin",
            "a company with active users must keep an active admin",
        ));
    }
    Ok(())
}
