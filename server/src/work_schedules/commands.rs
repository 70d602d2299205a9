use std::collections::BTreeSet;

use chrono::{DateTime, NaiveTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::HourMinute;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::work_window::WorkHours;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum WorkScheduleCommand {
    Create(CreateWorkSchedule),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateWorkSchedule {
    id: Uuid,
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

pub struct ScheduleMetadata {
    pub id: Uuid,
    pub company_id: Uuid,
    pub created_by_id: Option<Uuid>,
    pub version: i64,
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

    /// Stores the validated settings as a schedule that is effective from `now`.
    pub async fn insert(
        &self,
        connection: &mut PgConnection,
        metadata: ScheduleMetadata,
        now: DateTime<Utc>,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO work_schedules (id, company_id, created_by_id, version, work_start, work_end,
                                         time_zone, working_days, effective_from, updated_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9)",
            metadata.id,
            metadata.company_id,
            metadata.created_by_id,
            metadata.version,
            self.work_start,
            self.work_end,
            self.time_zone,
            &Vec::from_iter(self.working_days.iter().copied()),
            now,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    WorkScheduleCommand::Create(command): WorkScheduleCommand,
) -> ApiResult<()> {
    actor.require_admin()?;
    command.settings.validate()?;
    let metadata = ScheduleMetadata {
        id: command.id,
        company_id: actor.company_id,
        created_by_id: Some(actor.user_id),
        version: transaction.allocate_version(Audience::Company),
    };
    let now = transaction.now();
    Ok(command
        .settings
        .insert(transaction.connection(), metadata, now)
        .await?)
}
