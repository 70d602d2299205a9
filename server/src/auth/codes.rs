//! One-time sign-in codes.

use anyhow::Context;
use argon2::Argon2;
use argon2::password_hash::PasswordHasher;
use axum::http::StatusCode;
use chrono::TimeDelta;
use tokio::sync::Semaphore;

use super::rate_limit::{CODES_PER_EMAIL, FAILED_ATTEMPTS_PER_EMAIL};
use super::token::matches_hash;
use crate::blocking::run_blocking_with_permit;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::mail::create_code_mail;
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

/// Bounds memory use: each running Argon2 hash takes 19 MiB.
static HASH_PERMITS: Semaphore = Semaphore::const_new(4);

/// Mails a new code to `email`, replacing its previous one.
pub async fn send_code(state: &AppState, email: &str, language: Language) -> ApiResult<()> {
    let limit_entry = CODES_PER_EMAIL.acquire(state, email).await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = hash_code(code.clone()).await?;
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash, attempt_count, expires_at)
         VALUES ($1, $2, 0, $3)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, attempt_count = 0, expires_at = $3",
        email,
        code_hash,
        state.clock.now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;

    let mail = create_code_mail(language, email, &code, CODE_LIFETIME.num_minutes());
    if let Err(error) = state.mailer.send(mail).await {
        tracing::error!(
            error = format!("{error:#}"),
            "sending a sign-in code failed"
        );
        // Retries during a mail outage must not lock the user out once it ends.
        limit_entry.release(state).await?;
        return Err(ApiError::rejected(
            "mailUnavailable",
            "the SMTP server did not accept the mail",
        )
        .with_status(StatusCode::SERVICE_UNAVAILABLE));
    }
    Ok(())
}

/// Succeeds at most once per code.
pub async fn redeem_code(state: &AppState, email: &str, code: String) -> ApiResult<()> {
    // Both limits count the attempt before the comparison, so concurrent attempts cannot exceed them.
    let limit_entry = FAILED_ATTEMPTS_PER_EMAIL.acquire(state, email).await?;
    let stored_code = sqlx::query!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND expires_at > $2
         RETURNING code_hash, attempt_count",
        email,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(reject_expired_code)?;

    if stored_code.attempt_count > MAX_ATTEMPTS_PER_CODE {
        let message = format!("code allows {MAX_ATTEMPTS_PER_CODE} attempts");
        return Err(ApiError::rejected("codeAttemptsExceeded", message).with_field("code"));
    }
    if !verify_code_hash(code, stored_code.code_hash.clone()).await? {
        return Err(ApiError::rejected("codeIncorrect", "code is incorrect").with_field("code"));
    }

    let deletion = sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2",
        email,
        stored_code.code_hash,
    )
    .execute(&state.pool)
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(reject_expired_code());
    }
    limit_entry.release(state).await
}

fn reject_expired_code() -> ApiError {
    ApiError::rejected(
        "codeExpired",
        "code is expired, used or was never requested",
    )
    .with_field("code")
}

async fn hash_code(code: String) -> ApiResult<String> {
    run_blocking_with_permit(&HASH_PERMITS, move || {
        let code_hash = Argon2::default().hash_password(code.as_bytes());
        Ok(code_hash.context("cannot hash code")?.to_string())
    })
    .await
}

async fn verify_code_hash(code: String, code_hash: String) -> ApiResult<bool> {
    run_blocking_with_permit(&HASH_PERMITS, move || Ok(matches_hash(&code, &code_hash))).await
}
