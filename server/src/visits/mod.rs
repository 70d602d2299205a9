//! Client visits: a check-in with a position and a selfie, and its check-out.

mod auto_close;
mod check_in;
mod check_out;
mod record;
mod routes;

use serde::Deserialize;
use utoipa::ToSchema;

pub use self::auto_close::{close_work_day_visits, get_last_visit_event_time};
use self::check_in::{CheckIn, check_in};
use self::check_out::{CheckOut, check_out};
pub use self::record::{Visit, VisitStatus, find_visible_visit, list_changes};
pub use self::routes::create_router;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum VisitCommand {
    CheckIn(CheckIn),
    CheckOut(CheckOut),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: VisitCommand,
) -> ApiResult<()> {
    match command {
        VisitCommand::CheckIn(command) => check_in(transaction, actor, command).await,
        VisitCommand::CheckOut(command) => check_out(transaction, actor, command).await,
    }
}
