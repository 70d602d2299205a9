use chrono::Days;
use uuid::Uuid;

use super::hierarchy::require_remaining_admin;
use super::{InactivePeriod, MEMBERSHIP_CONSTRAINT, User, find_user, reject_second_membership};
use crate::company_calendar::get_company_date;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::live::{Audience, Event};
use crate::transaction::CompanyTransaction;
use crate::work_days;

/// Ends the user's open day and sessions. For an invited user, withdraws the invitation.
pub async fn deactivate_user(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    let (company_id, now) = (transaction.company_id(), transaction.now());
    let mut user = find_user(transaction.connection(), company_id, user_id).await?;
    if !user.active {
        return Ok(());
    }
    // Point uploads lock the work day, so it is updated before the user to avoid a deadlock.
    work_days::end_open_work_days(transaction, user_id).await?;

    let today = get_company_date(transaction.connection(), company_id, now).await?;
    let last_date = user.left_on.map_or(today, |left_on| left_on.min(today));
    user.left_on = user.joined_on.map(|joined_on| last_date.max(joined_on));
    user.active = false;
    save_activation(transaction, &user).await?;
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
    let (company_id, now) = (transaction.company_id(), transaction.now());
    let mut user = find_user(transaction.connection(), company_id, user_id).await?;
    if user.erased_at.is_some() {
        let message = format!("user {user_id} is erased and cannot be reactivated");
        return Err(ApiError::rejected("userErased", message));
    }
    if user.active {
        return Ok(());
    }

    let today = get_company_date(transaction.connection(), company_id, now).await?;
    if let Some(left_on) = user.left_on.filter(|left_on| *left_on < today) {
        user.inactive_periods.push(InactivePeriod {
            from_date: left_on + Days::new(1),
            to_date: today,
        });
    }
    user.left_on = None;
    user.active = true;
    save_activation(transaction, &user).await
}

async fn save_activation(transaction: &mut CompanyTransaction, user: &User) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET active = $2, left_on = $3, inactive_periods = $4, version = $5, updated_at = $6
         WHERE id = $1",
        user.id,
        user.active,
        user.left_on,
        &user.inactive_periods as _,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint(MEMBERSHIP_CONSTRAINT, reject_second_membership)?;
    Ok(())
}
