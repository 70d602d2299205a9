use serde::Deserialize;
use utoipa::ToSchema;

use super::creation::{AssignOrder, CreateOrder, assign_order, create_order};
use super::review::{AcknowledgeOrder, CancelOrder, acknowledge_order, cancel_order};
use super::submission::{SubmitOrder, UpdateOrder, submit_order, update_draft};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum OrderCommand {
    Create(CreateOrder),
    Assign(AssignOrder),
    Update(UpdateOrder),
    Submit(SubmitOrder),
    Acknowledge(AcknowledgeOrder),
    Cancel(CancelOrder),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: OrderCommand,
) -> ApiResult<()> {
    match command {
        OrderCommand::Create(command) => create_order(transaction, actor, command).await,
        OrderCommand::Assign(command) => assign_order(transaction, actor, command).await,
        OrderCommand::Update(command) => update_draft(transaction, actor, command).await,
        OrderCommand::Submit(command) => submit_order(transaction, actor, command).await,
        OrderCommand::Acknowledge(command) => acknowledge_order(transaction, actor, command).await,
        OrderCommand::Cancel(command) => cancel_order(transaction, actor, command).await,
    }
}
