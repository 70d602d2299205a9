use serde::Deserialize;
use utoipa::ToSchema;

use super::cancellation::{CancelLeaveRequest, cancel_request};
use super::creation::{CreateLeaveRequest, create_request};
use super::decision::{ApproveLeaveRequest, RejectLeaveRequest, approve_request, reject_request};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum LeaveRequestCommand {
    Create(CreateLeaveRequest),
    Approve(ApproveLeaveRequest),
    Reject(RejectLeaveRequest),
    Cancel(CancelLeaveRequest),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: LeaveRequestCommand,
) -> ApiResult<()> {
    match command {
        LeaveRequestCommand::Create(command) => create_request(transaction, actor, command).await,
        LeaveRequestCommand::Approve(command) => approve_request(transaction, actor, command).await,
        LeaveRequestCommand::Reject(command) => reject_request(transaction, actor, command).await,
        LeaveRequestCommand::Cancel(command) => cancel_request(transaction, actor, command).await,
    }
}
