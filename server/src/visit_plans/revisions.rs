use chrono::{Days, NaiveDate};
use uuid::Uuid;

use crate::company_calendar::get_work_hours;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::work_days::{derive_work_day_id, find_work_day};

pub struct Revision {
    pub visit_plan_id: Uuid,
    pub user_id: Uuid,
    pub weekday: i16,
    pub client_ids: Vec<Uuid>,
}

/// Makes `revision`, without its archived clients, the plan from the user's first unfinished date on.
pub async fn save_revision(
    transaction: &mut CompanyTransaction,
    revision: &Revision,
) -> ApiResult<()> {
    let first_date = get_first_unfinished_date(transaction, revision.user_id).await?;
    // A change of time zone can move today back; `greatest` keeps the revisions in order.
    let effective_from = sqlx::query_scalar!(
        "INSERT INTO visit_plans (id, company_id, user_id, weekday, effective_from, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE
         SET effective_from = greatest(visit_plans.effective_from, $5), version = $6, updated_at = $7
         RETURNING effective_from",
        revision.visit_plan_id,
        transaction.company_id(),
        revision.user_id,
        revision.weekday,
        first_date,
        transaction.allocate_version(Audience::Owner(revision.user_id)),
        transaction.now(),
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(replace_entries(transaction, revision, effective_from).await?)
}

/// Revises every plan that contains the client, which must already be archived.
pub async fn remove_archived_client(
    transaction: &mut CompanyTransaction,
    client_id: Uuid,
) -> ApiResult<()> {
    let revisions = sqlx::query_as!(
        Revision,
        r#"SELECT id AS "visit_plan_id!", user_id AS "user_id!", weekday AS "weekday!",
                  array_agg(client_id ORDER BY seq) AS "client_ids!"
           FROM visit_plans JOIN visit_plan_entries ON visit_plan_id = id AND upper_inf(valid_dates)
           WHERE visit_plans.company_id = $1
           GROUP BY id HAVING bool_or(client_id = $2)"#,
        transaction.company_id(),
        client_id,
    )
    .fetch_all(transaction.connection())
    .await?;

    for revision in &revisions {
        save_revision(transaction, revision).await?;
    }
    Ok(())
}

/// Returns today, or tomorrow if the user has ended today's work day or can no longer start it.
async fn get_first_unfinished_date(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
) -> ApiResult<NaiveDate> {
    let (company_id, now) = (transaction.company_id(), transaction.now());
    let connection = transaction.connection();
    let hours = get_work_hours(connection, company_id, now).await?;
    let today = hours.get_date(now);
    let is_finished = match find_work_day(connection, derive_work_day_id(user_id, today)).await? {
        Some(work_day) => work_day.end_at.is_some() || now >= work_day.auto_end_at,
        None => now > *hours.get_shift(today).get_start_window().end(),
    };
    Ok(if is_finished {
        today + Days::new(1)
    } else {
        today
    })
}

/// Ends the current entries before `effective_from`, deletes those that never applied to an
/// earlier date, and inserts the new ones.
async fn replace_entries(
    transaction: &mut CompanyTransaction,
    revision: &Revision,
    effective_from: NaiveDate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH superseded AS (
             DELETE FROM visit_plan_entries WHERE visit_plan_id = $1 AND lower(valid_dates) = $2
         )
         UPDATE visit_plan_entries SET valid_dates = daterange(lower(valid_dates), $2)
         WHERE visit_plan_id = $1 AND lower(valid_dates) < $2 AND upper_inf(valid_dates)",
        revision.visit_plan_id,
        effective_from,
    )
    .execute(transaction.connection())
    .await?;

    sqlx::query!(
        "INSERT INTO visit_plan_entries (visit_plan_id, valid_dates, seq, company_id, client_id)
         SELECT $1, daterange($2, NULL), seq, company_id, id
         FROM unnest($3::uuid[]) WITH ORDINALITY AS entries (id, seq) JOIN clients USING (id)
         WHERE NOT archived",
        revision.visit_plan_id,
        effective_from,
        &revision.client_ids,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
