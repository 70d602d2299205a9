use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{WorkDay, WorkDayStatus, find_own_work_day, list_open_work_days};
use crate::auth::Actor;
use crate::dispatches::clear_off_duty_stop_positions;
use crate::error::ApiResult;
use crate::geo::Fix;
use crate::live::Audience;
use crate::location_points::add_event_point;
use crate::state::AppState;
use crate::transaction::CompanyTransaction;
use crate::validation::validate_event_time;
use crate::visits::{close_work_day_visits, get_last_visit_event_time};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EndWorkDay {
    pub(super) id: Uuid,
    end_at: DateTime<Utc>,
    end_lat: Option<f64>,
    end_lng: Option<f64>,
    accuracy_m: Option<f64>,
    mocked: Option<bool>,
}

/// The earliest end stands. An end exactly at `autoEndAt` confirms an automatic one.
pub async fn end_work_day(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: EndWorkDay,
) -> ApiResult<()> {
    let end_at = validate_event_time("endAt", command.end_at, transaction.now())?;
    let fix = Fix::validate_optional(
        "endLat",
        command.end_lat,
        command.end_lng,
        command.accuracy_m,
        command.mocked,
    )?;
    let work_day = find_own_work_day(transaction.connection(), actor, command.id, "id").await?;

    match work_day.status {
        WorkDayStatus::Ended if end_at >= work_day.get_end_bound() => Ok(()),
        WorkDayStatus::AutoEnded if end_at > work_day.auto_end_at => Ok(()),
        _ => end_manually(transaction, &work_day, end_at, fix).await,
    }
}

/// Ends the user's duty at server time, as deactivation and erasure require.
pub async fn end_open_work_days(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
) -> ApiResult<()> {
    let now = transaction.now();
    for work_day in list_open_work_days(transaction.connection(), user_id).await? {
        end_manually(transaction, &work_day, now, None).await?;
    }
    Ok(())
}

/// Auto-ends the user's days that are overdue at `instant`.
pub async fn auto_end_days(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    instant: DateTime<Utc>,
) -> ApiResult<()> {
    for work_day in list_open_work_days(transaction.connection(), user_id).await? {
        if work_day.auto_end_at <= instant {
            end_automatically(transaction, &work_day).await?;
        }
    }
    Ok(())
}

/// The auto-end job. One transaction per user keeps the company lock short, and one that fails
/// does not stop the others.
pub async fn auto_end_overdue_days(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let owners = sqlx::query!(
        "SELECT DISTINCT company_id, user_id FROM work_days
         WHERE status = 'onDuty' AND auto_end_at <= $1",
        now,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut results = Vec::new();
    for owner in owners {
        let auto_end = async {
            let mut transaction = CompanyTransaction::begin(state, owner.company_id).await?;
            auto_end_days(&mut transaction, owner.user_id, now).await?;
            transaction.commit().await
        };
        results.push(auto_end.await);
    }
    results.into_iter().collect()
}

/// After `autoEndAt` the day has already ended by itself, and `fix` is an off-duty position.
async fn end_manually(
    transaction: &mut CompanyTransaction,
    work_day: &WorkDay,
    requested_end_at: DateTime<Utc>,
    fix: Option<Fix>,
) -> ApiResult<()> {
    if requested_end_at > work_day.auto_end_at {
        return end_automatically(transaction, work_day).await;
    }

    let last_event_at = get_last_visit_event_time(transaction.connection(), work_day.id).await?;
    let end_at = requested_end_at.max(last_event_at.unwrap_or(work_day.start_at));
    save_end(transaction, work_day, WorkDayStatus::Ended, end_at, fix).await?;
    if let Some(fix) = fix {
        add_event_point(transaction, work_day.user_id, fix, end_at).await?;
    }
    Ok(())
}

async fn end_automatically(
    transaction: &mut CompanyTransaction,
    work_day: &WorkDay,
) -> ApiResult<()> {
    let end_at = work_day.auto_end_at;
    save_end(
        transaction,
        work_day,
        WorkDayStatus::AutoEnded,
        end_at,
        None,
    )
    .await
}

/// Every end goes through here. The update waits for point inserts in progress, so the separate
/// delete that follows sees their rows.
async fn save_end(
    transaction: &mut CompanyTransaction,
    work_day: &WorkDay,
    status: WorkDayStatus,
    end_at: DateTime<Utc>,
    fix: Option<Fix>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE work_days
         SET status = $2, end_at = $3, end_lat = $4, end_lng = $5, version = $6, updated_at = $7
         WHERE id = $1",
        work_day.id,
        status as WorkDayStatus,
        end_at,
        fix.map(|fix| fix.coordinate.lat),
        fix.map(|fix| fix.coordinate.lng),
        transaction.allocate_version(Audience::Owner(work_day.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;

    sqlx::query!(
        "WITH interruptions AS (
             DELETE FROM tracking_interruptions WHERE work_day_id = $1 AND occurred_at > $2
         )
         DELETE FROM location_points WHERE work_day_id = $1 AND recorded_at > $2",
        work_day.id,
        end_at,
    )
    .execute(transaction.connection())
    .await?;

    clear_off_duty_stop_positions(transaction, work_day, end_at).await?;
    Ok(close_work_day_visits(transaction, work_day.id, end_at).await?)
}
