//! What the end of a work day means for its visits.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::live::Audience;
use crate::transaction::CompanyTransaction;

/// Returns the day's latest check-in or manual check-out, before which the day cannot end.
pub async fn get_last_visit_event_time(
    connection: &mut PgConnection,
    work_day_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        r#"SELECT greatest(max(check_in_at), max(check_out_at) FILTER (WHERE NOT auto_closed)) AS "time?"
           FROM visits WHERE work_day_id = $1"#,
        work_day_id,
    )
    .fetch_one(connection)
    .await
}

/// Auto-closes the day's open visit at `end_at`, and moves later auto-closes back to it.
pub async fn close_work_day_visits(
    transaction: &mut CompanyTransaction,
    work_day_id: Uuid,
    end_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let visits = sqlx::query!(
        "SELECT id, user_id FROM visits
         WHERE work_day_id = $1 AND (status = 'open' OR (auto_closed AND check_out_at > $2))",
        work_day_id,
        end_at,
    )
    .fetch_all(transaction.connection())
    .await?;

    for visit in visits {
        sqlx::query!(
            "UPDATE visits
             SET status = 'closed', auto_closed = true, check_out_at = $2, version = $3, updated_at = $4
             WHERE id = $1",
            visit.id,
            end_at,
            transaction.allocate_version(Audience::Owner(visit.user_id)),
            transaction.now(),
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(())
}
