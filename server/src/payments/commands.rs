use serde::Deserialize;
use utoipa::ToSchema;

use super::creation::{CreatePayment, create_payment};
use super::voiding::{CorrectPayment, VoidPayment, correct_payment, void_payment};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum PaymentCommand {
    Create(CreatePayment),
    Void(VoidPayment),
    Correct(CorrectPayment),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: PaymentCommand,
) -> ApiResult<()> {
    match command {
        PaymentCommand::Create(command) => create_payment(transaction, actor, command).await,
        PaymentCommand::Void(command) => void_payment(transaction, actor, command).await,
        PaymentCommand::Correct(command) => correct_payment(transaction, actor, command).await,
    }
}
