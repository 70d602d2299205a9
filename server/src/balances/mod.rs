//! What clients owe. The view `ledger_entries` defines the balance, and triggers keep its sums in
//! `client_balances`.

mod changes;
mod client_balances;
mod statement;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(changes::list_balance_changes))
        .routes(routes!(client_balances::list_client_balances))
        .routes(routes!(statement::get_statement))
}
