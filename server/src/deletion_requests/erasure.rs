//! Every table that holds a user's coordinates, photos or email address is cleared here.

use uuid::Uuid;

use crate::dispatches::clear_all_stop_positions;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::users;

/// A point upload locks its work day and then its user, without the company lock. Locking in the
/// same order avoids a deadlock, and deleting the points afterwards includes that upload's.
pub async fn erase_user(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    clear_work_days(transaction, user_id).await?;
    delete_location_points(transaction, user_id).await?;
    users::deactivate_user(transaction, user_id).await?;
    clear_email(transaction, user_id).await?;
    clear_visits(transaction, user_id).await?;
    clear_all_stop_positions(transaction, user_id).await?;
    clear_receipts(transaction, user_id).await?;
    delete_photos(transaction, user_id).await
}

async fn clear_work_days(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    let ids = sqlx::query_scalar!("SELECT id FROM work_days WHERE user_id = $1", user_id)
        .fetch_all(transaction.connection())
        .await?;
    sqlx::query!(
        "UPDATE work_days
         SET start_lat = NULL, start_lng = NULL, end_lat = NULL, end_lng = NULL, start_selfie_id = NULL,
             version = $2 + ordinal - 1, updated_at = $3
         FROM unnest($1::uuid[]) WITH ORDINALITY AS targets (target_id, ordinal)
         WHERE id = target_id",
        &ids,
        transaction.allocate_versions(Audience::Owner(user_id), ids.len()),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn delete_location_points(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH days AS (SELECT id FROM work_days WHERE user_id = $1),
              interruptions AS (
                  DELETE FROM tracking_interruptions WHERE work_day_id IN (SELECT id FROM days)
              )
         DELETE FROM location_points WHERE work_day_id IN (SELECT id FROM days)",
        user_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The sessions stay, without the address, so that their tokens answer `accountErased`.
async fn clear_email(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH address AS (SELECT email FROM users WHERE id = $1),
              codes AS (DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM address)),
              entries AS (DELETE FROM rate_limit_entries WHERE subject IN (SELECT email FROM address))
         UPDATE sessions SET email = NULL WHERE user_id = $1",
        user_id,
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!(
        "UPDATE users SET email = NULL, erased_at = $3, version = $2, updated_at = $3 WHERE id = $1",
        user_id,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn clear_visits(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    let ids = sqlx::query_scalar!("SELECT id FROM visits WHERE user_id = $1", user_id)
        .fetch_all(transaction.connection())
        .await?;
    sqlx::query!(
        "UPDATE visits
         SET check_in_lat = NULL, check_in_lng = NULL, check_out_lat = NULL, check_out_lng = NULL,
             check_in_selfie_id = NULL,
             version = $2 + ordinal - 1, updated_at = $3
         FROM unnest($1::uuid[]) WITH ORDINALITY AS targets (target_id, ordinal)
         WHERE id = target_id",
        &ids,
        transaction.allocate_versions(Audience::Owner(user_id), ids.len()),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The foreign key would clear the reference too, but phones notice only a new version.
async fn clear_receipts(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE receipt_photo_id IN (SELECT id FROM photos WHERE owner_id = $1)",
        user_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    sqlx::query!(
        "UPDATE payments SET receipt_photo_id = NULL, version = $2 + ordinal - 1, updated_at = $3
         FROM unnest($1::uuid[]) WITH ORDINALITY AS targets (target_id, ordinal)
         WHERE id = target_id",
        &ids,
        transaction.allocate_versions(Audience::Owner(user_id), ids.len()),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// An upload writes its files under the row's lock, so no file is written after this commits.
async fn delete_photos(transaction: &mut CompanyTransaction, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM photos WHERE owner_id = $1", user_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
