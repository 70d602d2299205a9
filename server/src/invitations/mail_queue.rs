//! Invitation mails are queued in the inviting transaction and sent by a job, at least once.

use futures_util::future::try_join_all;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::language::Language;
use crate::mail::{InvitationDetails, create_invitation_mail};
use crate::state::AppState;
use crate::transaction::CompanyTransaction;

/// The number of mails sent concurrently, which is lettre's connection pool size.
const BATCH_SIZE: i64 = 10;
/// Attempt n is followed by a delay of n minutes, so the attempts span about a day.
const MAX_ATTEMPTS: i32 = 55;

struct QueuedMail {
    id: Uuid,
    user_id: Uuid,
    language: Language,
    attempt_count: i32,
}

/// Queues one mail for each of `user_ids`, replacing any that is still queued for them.
pub async fn enqueue_invitation_mails(
    transaction: &mut CompanyTransaction,
    user_ids: &[Uuid],
    language: Language,
) -> ApiResult<()> {
    let now = transaction.now();
    // The replacement takes a new id, so that a send in progress does not dequeue it.
    sqlx::query!(
        "INSERT INTO invitation_mails (id, user_id, language, attempt_count, next_attempt_at)
         SELECT gen_random_uuid(), user_id, $2, 0, $3 FROM unnest($1::uuid[]) AS user_id
         ON CONFLICT (user_id) DO UPDATE
         SET id = excluded.id, language = $2, attempt_count = 0, next_attempt_at = $3",
        user_ids,
        language as Language,
        now,
    )
    .execute(transaction.connection())
    .await?;
    transaction.request_job_run();
    Ok(())
}

pub async fn send_invitation_mails(state: &AppState) -> ApiResult<()> {
    loop {
        let batch = claim_due_mails(state).await?;
        let dequeue_results =
            try_join_all(batch.iter().map(|mail| attempt_delivery(state, mail))).await?;
        // The queue is empty, or the SMTP server is down and each batch would wait for its timeout.
        if !dequeue_results.contains(&true) {
            return Ok(());
        }
    }
}

/// Schedules the retry before the attempt, which hides the mails from other instances and
/// survives a crash.
async fn claim_due_mails(state: &AppState) -> sqlx::Result<Vec<QueuedMail>> {
    sqlx::query_as!(
        QueuedMail,
        r#"WITH due AS (
               SELECT id FROM invitation_mails WHERE next_attempt_at <= $1
               ORDER BY next_attempt_at LIMIT $2
               FOR UPDATE SKIP LOCKED
           )
           UPDATE invitation_mails
           SET attempt_count = attempt_count + 1,
               next_attempt_at = $1 + make_interval(mins => attempt_count + 1)
           WHERE id IN (SELECT id FROM due)
           RETURNING id, user_id, language AS "language: Language", attempt_count"#,
        state.clock.now(),
        BATCH_SIZE,
    )
    .fetch_all(&state.pool)
    .await
}

/// Returns whether the mail left the queue: it was sent, is obsolete or has no attempts left.
async fn attempt_delivery(state: &AppState, queued_mail: &QueuedMail) -> ApiResult<bool> {
    let &QueuedMail {
        id,
        user_id,
        language,
        attempt_count,
    } = queued_mail;
    if let Some(details) = find_open_invitation(state, user_id).await?
        && let Err(error) = state
            .mailer
            .send(create_invitation_mail(language, details))
            .await
    {
        let error = format!("{error:#}");
        tracing::warn!(%user_id, attempt_count, error, "sending an invitation failed");
        if attempt_count < MAX_ATTEMPTS {
            return Ok(false);
        }
    }
    sqlx::query!("DELETE FROM invitation_mails WHERE id = $1", id)
        .execute(&state.pool)
        .await?;
    Ok(true)
}

async fn find_open_invitation(
    state: &AppState,
    user_id: Uuid,
) -> sqlx::Result<Option<InvitationDetails>> {
    sqlx::query_as!(
        InvitationDetails,
        r#"SELECT users.email AS "email!", users.name AS "name!",
                  inviters.name AS "inviter_name!", companies.name AS "company_name!"
           FROM users
           JOIN companies ON companies.id = users.company_id
           JOIN users inviters ON inviters.id = users.invited_by_id
           WHERE users.id = $1 AND users.active AND users.joined_on IS NULL"#,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await
}
