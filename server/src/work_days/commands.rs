use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ending::{EndWorkDay, end_work_day};
use super::starting::{StartWorkDay, start_work_day};
use super::tracking::{
    ReportInterruption, TransferTracking, report_interruption, transfer_tracking,
};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::explanations::{ExplainRecord, explain_work_day};
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum WorkDayCommand {
    Start(StartWorkDay),
    End(EndWorkDay),
    TransferTracking(TransferTracking),
    ReportInterruption(ReportInterruption),
    Explain(ExplainRecord),
}

impl WorkDayCommand {
    pub fn get_work_day_id(&self) -> Uuid {
        match self {
            Self::Start(command) => command.id,
            Self::End(command) => command.id,
            Self::TransferTracking(command) => command.id,
            Self::ReportInterruption(command) => command.id,
            Self::Explain(command) => command.id,
        }
    }
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: WorkDayCommand,
) -> ApiResult<()> {
    match command {
        WorkDayCommand::Start(command) => start_work_day(transaction, actor, command).await,
        WorkDayCommand::End(command) => end_work_day(transaction, actor, command).await,
        WorkDayCommand::TransferTracking(command) => {
            transfer_tracking(transaction, actor, command).await
        }
        WorkDayCommand::ReportInterruption(command) => {
            report_interruption(transaction, actor, command).await
        }
        WorkDayCommand::Explain(command) => explain_work_day(transaction, actor, command).await,
    }
}
