use axum::extract::State;
use chrono::{Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::day::AttendanceDay;
use super::loading::load_attendance;
use crate::auth::Actor;
use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::report_scope::ReportScope;
use crate::state::AppState;
use crate::validation::{parse_month, validate_date};
use crate::visibility::resolve_user_ids;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct AttendanceFilter {
    /// `YYYY-MM`. Exactly one of `month` and `date` is required.
    month: Option<String>,
    date: Option<NaiveDate>,
    /// By default, the caller and everyone they supervise.
    user_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct AttendanceDays {
    /// One per user and date, ordered by the user's name and then by date.
    days: Vec<AttendanceDay>,
}

impl AttendanceFilter {
    /// Returns the first and the last date.
    fn resolve_dates(&self) -> ApiResult<(NaiveDate, NaiveDate)> {
        match (&self.month, self.date) {
            (Some(month), None) => {
                let first_date = parse_month("month", month)?;
                Ok((first_date, first_date + Months::new(1) - Days::new(1)))
            }
            (None, Some(date)) => validate_date("date", date).map(|date| (date, date)),
            _ => Err(ApiError::invalid(
                "month",
                "exactly one of month and date is required",
            )),
        }
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_attendance))
}

/// Returns the attendance of one user or of the caller's team, for a month or a date.
#[utoipa::path(
    get,
    path = "/attendance",
    tag = "attendance",
    params(AttendanceFilter),
    responses((status = OK, body = AttendanceDays)),
)]
async fn get_attendance(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<AttendanceFilter>,
) -> ApiResult<Json<AttendanceDays>> {
    let (from, to) = filter.resolve_dates()?;
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let user_ids = resolve_user_ids(&mut snapshot, &actor, filter.user_id).await?;
    let scope = ReportScope {
        company_id: actor.company_id,
        user_ids,
        from,
        to,
    };
    let attendance = load_attendance(&mut snapshot, &scope, state.clock.now()).await?;
    let days = attendance.derive_days().collect();
    Ok(Json(AttendanceDays { days }))
}
