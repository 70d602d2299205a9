use serde::Deserialize;
use utoipa::ToSchema;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;
use crate::work_days::{self, WorkDayCommand};

/// A write that runs under the company lock.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "entity", content = "payload", rename_all = "camelCase")]
pub enum Command {
    WorkDay(WorkDayCommand),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: Command,
) -> ApiResult<()> {
    match command {
        Command::WorkDay(command) => work_days::apply_command(transaction, actor, command).await,
    }
}
