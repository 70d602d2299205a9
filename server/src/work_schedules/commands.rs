use std::collections::BTreeSet;

use chrono::{DateTime, NaiveTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{HourMinute, WorkSchedule, insert_schedule};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::work_window::WorkHours;

/// How long before its arrival a change made offline can take effect.
const MAX_BACKDATING: TimeDelta = TimeDelta::days(7);

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum WorkScheduleCommand {
    Create(CreateWorkSchedule),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateWorkSchedule {
    id: Uuid,
    /// When the admin saved the change, so that it covers a day they then started offline.
    /// Defaults to the server's time.
    effective_from: Option<DateTime<Utc>>,
    #[serde(flatten)]
    settings: ScheduleSettings,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduleSettings {
    #[serde(with = "HourMinute")]
    #[schema(value_type = String, example = "09:00")]
    work_start: NaiveTime,
    /// A time before `workStart` is on the next day.
    #[serde(with = "HourMinute")]
    #[schema(value_type = String, example = "17:00")]
    work_end: NaiveTime,
    /// An IANA time zone name.
    time_zone: String,
    /// ISO weekdays: 1 is Monday.
    working_days: BTreeSet<i16>,
}

impl ScheduleSettings {
    pub fn validate(&self) -> ApiResult<WorkHours> {
        let are_weekdays = self.working_days.iter().all(|day| (1..=7).contains(day));
        if self.working_days.is_empty() || !are_weekdays {
            return Err(ApiError::invalid(
                "workingDays",
                "workingDays must hold one or more ISO weekdays from 1 to 7",
            ));
        }
        WorkHours::new(self.work_start, self.work_end, &self.time_zone)
    }

    pub fn into_record(
        self,
        id: Uuid,
        effective_from: DateTime<Utc>,
        version: i64,
        updated_at: DateTime<Utc>,
    ) -> WorkSchedule {
        WorkSchedule {
            id,
            work_start: self.work_start,
            work_end: self.work_end,
            time_zone: self.time_zone,
            working_days: self.working_days.into_iter().collect(),
            effective_from,
            version,
            updated_at,
        }
    }
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    WorkScheduleCommand::Create(command): WorkScheduleCommand,
) -> ApiResult<()> {
    actor.require_admin()?;
    command.settings.validate()?;

    let now = transaction.now();
    let previous_effective_from = sqlx::query_scalar!(
        r#"SELECT max(effective_from) AS "effective_from!" FROM work_schedules WHERE company_id = $1"#,
        actor.company_id,
    )
    .fetch_one(transaction.connection())
    .await?;
    let effective_from = command
        .effective_from
        .unwrap_or(now)
        .clamp(now - MAX_BACKDATING, now)
        .max(previous_effective_from);

    let version = transaction.allocate_version(Audience::Company);
    let schedule = command
        .settings
        .into_record(command.id, effective_from, version, now);
    Ok(insert_schedule(transaction.connection(), actor.company_id, &schedule).await?)
}
