//! The clients that a user visits on each weekday. Phones replicate the current plans; the server
//! also keeps every earlier revision, so that an edit changes no past date.

mod commands;
mod planned_visits;
mod record;
mod revisions;

pub use commands::{VisitPlanCommand, apply_command, derive_visit_plan_id};
pub use planned_visits::{PlannedVisit, list_planned_visits};
pub use record::{VisitPlan, list_changes};
pub use revisions::remove_archived_client;
