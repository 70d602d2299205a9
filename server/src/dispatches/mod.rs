//! Delivery routes. A supervisor plans the stops; the assignee marks each one arrived, delivered
//! or skipped, in any order.

mod marking;
mod planning;
mod positions;
mod queries;
mod record;
mod routes;
mod transitions;

use serde::Deserialize;
use utoipa::ToSchema;

use self::marking::{
    ArriveAtStop, DeliverStop, ReopenStop, SkipStop, arrive_at_stop, deliver_stop, reopen_stop,
    skip_stop,
};
use self::planning::{CancelDispatch, CreateDispatch, cancel_dispatch, create_dispatch};
pub use self::positions::{clear_all_stop_positions, clear_off_duty_stop_positions};
pub use self::queries::{list_changes, list_worked_dispatches};
pub use self::record::{Dispatch, DispatchStatus, DispatchStop, StopState};
pub use self::routes::create_router;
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
