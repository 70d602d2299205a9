use serde::Deserialize;
use utoipa::ToSchema;

use crate::attention::{self, AttentionItemCommand};
use crate::auth::Actor;
use crate::clients::{self, ClientCommand};
use crate::companies::{self, CompanyCommand};
use crate::deletion_requests::{self, DeletionRequestCommand};
use crate::dispatches::{self, DispatchCommand};
use crate::error::ApiResult;
use crate::holidays::{self, HolidayCommand};
use crate::leave_requests::{self, LeaveRequestCommand};
use crate::orders::{self, OrderCommand};
use crate::payments::{self, PaymentCommand};
use crate::photos::{self, PhotoCommand};
use crate::products::{self, ProductCommand};
use crate::tasks::{self, TaskCommand};
use crate::transaction::CompanyTransaction;
use crate::users::{self, UserCommand};
use crate::visit_plans::{self, VisitPlanCommand};
use crate::visits::{self, VisitCommand};
use crate::work_days::{self, WorkDayCommand};
use crate::work_schedules::{self, WorkScheduleCommand};

/// A write that runs under the company lock.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "entity", content = "payload", rename_all = "camelCase")]
pub enum Command {
    AttentionItem(AttentionItemCommand),
    Client(ClientCommand),
    Company(CompanyCommand),
    DeletionRequest(DeletionRequestCommand),
    Dispatch(DispatchCommand),
    Holiday(HolidayCommand),
    LeaveRequest(LeaveRequestCommand),
    Order(OrderCommand),
    Payment(PaymentCommand),
    Photo(PhotoCommand),
    Product(ProductCommand),
    Task(TaskCommand),
    User(UserCommand),
    Visit(VisitCommand),
    VisitPlan(VisitPlanCommand),
    WorkDay(WorkDayCommand),
    WorkSchedule(WorkScheduleCommand),
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: Command,
) -> ApiResult<()> {
    match command {
        Command::AttentionItem(command) => {
            attention::apply_command(transaction, actor, command).await
        }
        Command::Client(command) => clients::apply_command(transaction, actor, command).await,
        Command::Company(command) => companies::apply_command(transaction, actor, command).await,
        Command::DeletionRequest(command) => {
            deletion_requests::apply_command(transaction, actor, command).await
        }
        Command::Dispatch(command) => dispatches::apply_command(transaction, actor, command).await,
        Command::Holiday(command) => holidays::apply_command(transaction, actor, command).await,
        Command::LeaveRequest(command) => {
            leave_requests::apply_command(transaction, actor, command).await
        }
        Command::Order(command) => orders::apply_command(transaction, actor, command).await,
        Command::Payment(command) => payments::apply_command(transaction, actor, command).await,
        Command::Photo(command) => photos::apply_command(transaction, actor, command).await,
        Command::Product(command) => products::apply_command(transaction, actor, command).await,
        Command::Task(command) => tasks::apply_command(transaction, actor, command).await,
        Command::User(command) => users::apply_command(transaction, actor, command).await,
        Command::Visit(command) => visits::apply_command(transaction, actor, command).await,
        Command::VisitPlan(command) => {
            visit_plans::apply_command(transaction, actor, command).await
        }
        Command::WorkDay(command) => work_days::apply_command(transaction, actor, command).await,
        Command::WorkSchedule(command) => {
            work_schedules::apply_command(transaction, actor, command).await
        }
    }
}
