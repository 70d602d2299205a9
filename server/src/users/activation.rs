use chrono::NaiveDate;
use uuid::Uuid;

use super::hierarchy::require_remaining_admin;
use super::{MEMBERSHIP_CONSTRAINT, create_membership_error, find_user};
use crate::company_calendar::get_company_date;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::live::{Audience, Event};
use crate::transaction::CompanyTransaction;
use crate::work_days;

/// Ends the user's open day and sessions. For an invited user, withdraws the invitation.
pub async fn deactivate_user(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    let (company_id, now) = (transaction.company_id(), transaction.now());
    let user = find_user(transaction.connection(), company_id, user_id).await?;
    if !user.active {
        return Ok(());
    }
    // Point uploads lock the work day, so it is updated before the user to avoid a deadlock.
    work_days::end_open_work_days(transaction, user_id).await?;

    let today = get_company_date(transaction.connection(), company_id, now).await?;
    let last_date = user.left_on.map_or(today, |left_on| left_on.min(today));
    let left_on = user.joined_on.map(|joined_on| last_date.max(joined_on));
    save_activation(transaction, user_id, false, left_on).await?;
    require_remaining_admin(transaction).await?;

    sqlx::query!(
        "UPDATE sessions SET revoked_at = $2 WHERE user_id = $1 AND revoked_at IS NULL",
        user_id,
        now,
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish(Event::SessionsRevoked { user_id });
    Ok(())
}

/// Lets the user sign in again; their old sessions stay revoked.
pub async fn reactivate_user(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let user = find_user(transaction.connection(), company_id, user_id).await?;
    if user.erased_at.is_some() {
        let message = format!("user {user_id} is erased and cannot be reactivated");
        return Err(ApiError::rejected("userErased", message));
    }
    if user.active {
        return Ok(());
    }
    save_activation(transaction, user_id, true, None).await
}

async fn save_activation(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    active: bool,
    left_on: Option<NaiveDate>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET active = $2, left_on = $3, version = $4, updated_at = $5 WHERE id = $1",
        user_id,
        active,
        left_on,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint(MEMBERSHIP_CONSTRAINT, create_membership_error)?;
    Ok(())
}
