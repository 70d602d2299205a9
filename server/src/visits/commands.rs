use serde::Deserialize;
use utoipa::ToSchema;

use super::check_in::{CheckIn, check_in};
use super::check_out::{CheckOut, check_out};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::explanations::{ExplainRecord, explain_visit};
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum VisitCommand {
    CheckIn(CheckIn),
    CheckOut(CheckOut),
    Explain(ExplainRecord),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: VisitCommand,
) -> ApiResult<()> {
    match command {
        VisitCommand::CheckIn(command) => check_in(transaction, actor, command).await,
        VisitCommand::CheckOut(command) => check_out(transaction, actor, command).await,
        VisitCommand::Explain(command) => explain_visit(transaction, actor, command).await,
    }
}
