use serde::Deserialize;
use utoipa::ToSchema;

use super::marking::{
    ArriveAtStop, DeliverStop, ReopenStop, SkipStop, arrive_at_stop, deliver_stop, reopen_stop,
    skip_stop,
};
use super::planning::{CancelDispatch, CreateDispatch, cancel_dispatch, create_dispatch};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum DispatchCommand {
    Create(CreateDispatch),
    Cancel(CancelDispatch),
    Arrive(ArriveAtStop),
    Deliver(DeliverStop),
    Skip(SkipStop),
    ReopenStop(ReopenStop),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: DispatchCommand,
) -> ApiResult<()> {
    match command {
        DispatchCommand::Create(command) => create_dispatch(transaction, actor, command).await,
        DispatchCommand::Cancel(command) => cancel_dispatch(transaction, actor, command).await,
        DispatchCommand::Arrive(command) => arrive_at_stop(transaction, actor, command).await,
        DispatchCommand::Deliver(command) => deliver_stop(transaction, actor, command).await,
        DispatchCommand::Skip(command) => skip_stop(transaction, actor, command).await,
        DispatchCommand::ReopenStop(command) => reopen_stop(transaction, actor, command).await,
    }
}
