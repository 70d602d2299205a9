//! Orders of four types. An order starts as a draft, as an assigned allocation or already
//! submitted; a supervisor then acknowledges it. It can be cancelled in any of these statuses.

mod content;
mod creation;
mod items;
mod queries;
mod record;
mod review;
mod routes;
mod submission;

use serde::Deserialize;
use utoipa::ToSchema;

use self::creation::{AssignOrder, CreateOrder, assign_order, create_order};
pub use self::items::OrderItem;
pub use self::queries::{list_changes, load_orders};
pub use self::record::{Order, OrderStatus, OrderType};
use self::review::{AcknowledgeOrder, CancelOrder, acknowledge_order, cancel_order};
pub use self::routes::create_router;
use self::submission::{SubmitOrder, UpdateOrder, submit_order, update_draft};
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
