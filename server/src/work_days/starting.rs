use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::clock_skew::MAX_CLOCK_SKEW;
use super::ending::auto_end_days;
use super::record::{WorkDay, derive_work_day_id, find_work_day};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::geo::Fix;
use crate::live::Audience;
use crate::location_points::add_event_point;
use crate::photos::{PhotoKind, register_photo};
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_date, validate_event_time, validate_text};
use crate::work_window::{Shift, WorkHours};

/// A phone that has been offline may still name a schedule that was replaced this long ago.
const REPLACED_SCHEDULE_GRACE: TimeDelta = TimeDelta::days(7);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartWorkDay {
    /// The UUIDv5 with the user's id as namespace and `date` as name.
    pub(super) id: Uuid,
    date: NaiveDate,
    work_schedule_id: Uuid,
    tracking_device_id: String,
    start_at: DateTime<Utc>,
    start_lat: f64,
    start_lng: f64,
    accuracy_m: f64,
    mocked: Option<bool>,
    start_selfie_id: Option<Uuid>,
}

impl StartWorkDay {
    fn validate(self, actor: &Actor, now: DateTime<Utc>) -> ApiResult<Self> {
        let expected_id = derive_work_day_id(actor.user_id, self.date);
        if self.id != expected_id {
            let message = format!(
                "id must be {expected_id} for date {}, got {}",
                self.date, self.id
            );
            return Err(ApiError::invalid("id", message));
        }
        Ok(Self {
            date: validate_date("date", self.date)?,
            start_at: validate_event_time("startAt", self.start_at, now)?,
            tracking_device_id: validate_text(
                "trackingDeviceId",
                &self.tracking_device_id,
                MAX_NAME_LENGTH,
            )?,
            ..self
        })
    }
}

pub async fn start_work_day(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: StartWorkDay,
) -> ApiResult<()> {
    let now = transaction.now();
    let command = command.validate(actor, now)?;
    let fix = Fix::validate(
        "startLat",
        command.start_lat,
        command.start_lng,
        command.accuracy_m,
        command.mocked,
    )?;
    let shift = validate_shift(transaction, actor, &command).await?;

    if let Some(selfie_id) = command.start_selfie_id {
        let connection = transaction.connection();
        register_photo(
            connection,
            actor,
            selfie_id,
            PhotoKind::Selfie,
            "startSelfieId",
        )
        .await?;
    }
    match find_work_day(transaction.connection(), command.id).await? {
        Some(work_day) => merge_start(transaction, &work_day, &command).await?,
        None => insert_work_day(transaction, actor, &command, shift).await?,
    }
    add_event_point(transaction, actor.user_id, fix, command.start_at).await?;

    // Ends this day if it arrived late, and the previous one if the phone's clock is ahead.
    auto_end_days(transaction, actor.user_id, now.max(command.start_at)).await
}

/// Returns the shift that `command` starts, if its schedule applies and allows that start.
async fn validate_shift(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: &StartWorkDay,
) -> ApiResult<Shift> {
    let shift = find_applicable_hours(transaction, actor, command)
        .await?
        .get_shift(command.date);
    if !shift.allows_start_at(command.start_at) {
        let message = format!(
            "startAt must be within the grace period of the shift {} to {}, got {}",
            shift.start_at, shift.end_at, command.start_at
        );
        return Err(ApiError::rejected("outsideWorkHours", message).with_field("startAt"));
    }
    Ok(shift)
}

async fn find_applicable_hours(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: &StartWorkDay,
) -> ApiResult<WorkHours> {
    let schedule = sqlx::query!(
        r#"SELECT work_start AS "work_start!", work_end AS "work_end!", time_zone AS "time_zone!",
                  effective_from AS "effective_from!", is_first AS "is_first!",
                  replaced_at AS "replaced_at?", created_by_id AS "created_by_id?"
           FROM (
               SELECT *, row_number() OVER history = 1 AS is_first,
                      lead(effective_from) OVER history AS replaced_at
               FROM work_schedules
               WHERE company_id = $1
               WINDOW history AS (ORDER BY version)
           ) AS schedule
           WHERE id = $2"#,
        transaction.company_id(),
        command.work_schedule_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound("workScheduleId"))?;

    // A phone whose clock is slightly behind can know a schedule before its `effective_from`, and
    // so can the admin who created it offline.
    let has_begun = schedule.is_first
        || schedule.created_by_id == Some(actor.user_id)
        || schedule.effective_from <= command.start_at + MAX_CLOCK_SKEW;
    let has_expired = schedule
        .replaced_at
        .is_some_and(|replaced_at| replaced_at + REPLACED_SCHEDULE_GRACE < command.start_at);
    if !has_begun || has_expired {
        let message = format!("workScheduleId does not apply at {}", command.start_at);
        return Err(ApiError::rejected("scheduleOutdated", message).with_field("workScheduleId"));
    }
    WorkHours::new(schedule.work_start, schedule.work_end, &schedule.time_zone)
}

async fn insert_work_day(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: &StartWorkDay,
    shift: Shift,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO work_days (id, company_id, user_id, date, work_schedule_id, tracking_device_id,
                                start_at, start_lat, start_lng, start_selfie_id, auto_end_at,
                                status, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'onDuty', $12, $13)",
        command.id,
        actor.company_id,
        actor.user_id,
        command.date,
        command.work_schedule_id,
        command.tracking_device_id,
        command.start_at,
        command.start_lat,
        command.start_lng,
        command.start_selfie_id,
        shift.get_auto_end_at(),
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// The earlier start stands. The day keeps its schedule, `autoEndAt` and tracking device.
async fn merge_start(
    transaction: &mut CompanyTransaction,
    work_day: &WorkDay,
    command: &StartWorkDay,
) -> ApiResult<()> {
    let end_bound = work_day.get_end_bound();
    if command.start_at > end_bound {
        let message = format!(
            "startAt must be <= the day's end {end_bound}, got {}",
            command.start_at
        );
        return Err(ApiError::rejected("workDayEnded", message).with_field("startAt"));
    }
    if command.start_at >= work_day.start_at {
        return add_missing_selfie(transaction, work_day, command.start_selfie_id).await;
    }

    sqlx::query!(
        "UPDATE work_days
         SET start_at = $2, start_lat = $3, start_lng = $4,
             start_selfie_id = coalesce($5, start_selfie_id), version = $6, updated_at = $7
         WHERE id = $1",
        work_day.id,
        command.start_at,
        command.start_lat,
        command.start_lng,
        command.start_selfie_id,
        transaction.allocate_version(Audience::Owner(work_day.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Stores a later start's `selfie_id` if `work_day` has no selfie.
async fn add_missing_selfie(
    transaction: &mut CompanyTransaction,
    work_day: &WorkDay,
    selfie_id: Option<Uuid>,
) -> ApiResult<()> {
    if work_day.start_selfie_id.is_none() && selfie_id.is_some() {
        sqlx::query!(
            "UPDATE work_days SET start_selfie_id = $2, version = $3, updated_at = $4 WHERE id = $1",
            work_day.id,
            selfie_id,
            transaction.allocate_version(Audience::Owner(work_day.user_id)),
            transaction.now(),
        )
        .execute(transaction.connection())
        .await?;
    }
    Ok(())
}
