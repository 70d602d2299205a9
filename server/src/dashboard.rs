//! Today's figures for a supervisor's Home, over the caller and everyone they supervise.

use axum::extract::State;
use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::attendance::{Attendance, DutyStatus, get_duty_status, load_attendance};
use crate::auth::Actor;
use crate::company_calendar::get_work_hours;
use crate::database::begin_aggregation;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::report_scope::ReportScope;
use crate::reports::load_totals;
use crate::state::AppState;
use crate::visibility::list_visible_user_ids;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Dashboard {
    /// The date of `team` and `visitCount`. After midnight in an overnight shift it is yesterday.
    shift_date: NaiveDate,
    team: TeamCounts,
    visit_count: i64,
    /// Today: the date of `netSales` and `collectedAmount`.
    date: NaiveDate,
    net_sales: Decimal,
    collected_amount: Decimal,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TeamCounts {
    on_duty: u32,
    not_started: u32,
    ended: u32,
    on_leave: u32,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_dashboard))
}

/// Returns today's duty statuses and totals of everyone whom the caller sees.
#[utoipa::path(
    get,
    path = "/dashboard",
    tag = "reports",
    responses((status = OK, body = Dashboard)),
)]
async fn get_dashboard(State(state): State<AppState>, actor: Actor) -> ApiResult<Json<Dashboard>> {
    actor.require_manager_or_admin()?;
    let now = state.clock.now();
    let mut snapshot = begin_aggregation(&state.pool).await?;
    let user_ids = list_visible_user_ids(&mut snapshot, &actor).await?;
    let hours = get_work_hours(&mut snapshot, actor.company_id, now).await?;
    let (shift_date, date) = (hours.get_shift_date(now), hours.get_date(now));

    let scope = ReportScope {
        company_id: actor.company_id,
        user_ids,
        from: date,
        to: date,
    };
    let shift_scope = scope.with_dates(shift_date, shift_date);
    let attendance = load_attendance(&mut snapshot, &shift_scope, now).await?;
    let mut totals = load_totals(&mut snapshot, &scope).await?;
    if shift_date != date {
        totals.visit_count = load_totals(&mut snapshot, &shift_scope).await?.visit_count;
    }

    Ok(Json(Dashboard {
        shift_date,
        team: count_duty_statuses(&attendance),
        visit_count: totals.visit_count,
        date,
        net_sales: totals.net_sales,
        collected_amount: totals.collected_amount,
    }))
}

fn count_duty_statuses(attendance: &Attendance) -> TeamCounts {
    let mut counts = TeamCounts::default();
    for user in &attendance.users {
        for day in user.derive_days(&attendance.calendar) {
            match get_duty_status(user, &day) {
                DutyStatus::OnDuty => counts.on_duty += 1,
                DutyStatus::NotStarted => counts.not_started += 1,
                DutyStatus::Ended => counts.ended += 1,
                DutyStatus::OnLeave => counts.on_leave += 1,
                DutyStatus::NotExpected => {}
            }
        }
    }
    counts
}
