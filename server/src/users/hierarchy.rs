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

/// Moves the direct reports of `old_manager_id` to `new_manager_id`.
pub async fn reassign_reports(
    transaction: &mut CompanyTransaction,
    old_manager_id: Uuid,
    new_manager_id: Option<Uuid>,
) -> ApiResult<()> {
    let report_ids =
        sqlx::query_scalar!("SELECT id FROM users WHERE manager_id = $1", old_manager_id)
            .fetch_all(transaction.connection())
            .await?;
    let now = transaction.now();
    for report_id in report_ids {
        let version = transaction.allocate_version(Audience::Company);
        sqlx::query!(
            "UPDATE users SET manager_id = $2, version = $3, updated_at = $4 WHERE id = $1",
            report_id,
            new_manager_id,
            version,
            now,
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(())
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
