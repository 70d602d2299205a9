use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::feed::{Entity, record_deletion};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_date, validate_text};

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum HolidayCommand {
    Create(CreateHoliday),
    Delete(DeleteHoliday),
}

#[derive(Deserialize, ToSchema)]
pub struct CreateHoliday {
    id: Uuid,
    date: NaiveDate,
    name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct DeleteHoliday {
    id: Uuid,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: HolidayCommand,
) -> ApiResult<()> {
    actor.require_admin()?;
    match command {
        HolidayCommand::Create(command) => create_holiday(transaction, command).await,
        HolidayCommand::Delete(command) => delete_holiday(transaction, command.id).await,
    }
}

async fn create_holiday(
    transaction: &mut CompanyTransaction,
    command: CreateHoliday,
) -> ApiResult<()> {
    let date = validate_date("date", command.date)?;
    let name = validate_text("name", &command.name, MAX_NAME_LENGTH)?;
    sqlx::query!(
        "INSERT INTO holidays (id, company_id, date, name, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        command.id,
        transaction.company_id(),
        date,
        name,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("holidays_one_per_date", || {
        let message = format!("date {date} already has a holiday");
        ApiError::rejected("duplicateHoliday", message).with_field("date")
    })?;
    Ok(())
}

async fn delete_holiday(transaction: &mut CompanyTransaction, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM holidays WHERE company_id = $1 AND id = $2 RETURNING id",
        transaction.company_id(),
        id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound("id"))?;
    Ok(record_deletion(transaction, Entity::Holiday, id).await?)
}
