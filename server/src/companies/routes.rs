use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::record::{Company, validate_currency};
use crate::auth::{self, Session};
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::extract::Json;
use crate::state::AppState;
use crate::users::{self, User};
use crate::validation::{MAX_NAME_LENGTH, validate_text};
use crate::work_schedules::{ScheduleMetadata, ScheduleSettings};

// The versions of a new company's first three records.
const COMPANY_VERSION: i64 = 1;
const SCHEDULE_VERSION: i64 = 2;
const ADMIN_VERSION: i64 = 3;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_company))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateCompany {
    name: String,
    admin_name: String,
    currency: String,
    #[serde(flatten)]
    schedule: ScheduleSettings,
}

#[derive(Serialize, ToSchema)]
struct CreatedCompany {
    company: Company,
    user: User,
}

/// Creates a company with the caller as its admin. The token stays valid.
#[utoipa::path(
    post,
    path = "/companies",
    tag = "companies",
    request_body = CreateCompany,
    responses((status = OK, body = CreatedCompany))
)]
async fn create_company(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<CreateCompany>,
) -> ApiResult<Json<CreatedCompany>> {
    if state.config.invitation_only {
        let error = ApiError::rejected("invitationOnly", "INVITATION_ONLY forbids new companies");
        return Err(error.with_status(StatusCode::FORBIDDEN));
    }
    let name = validate_text("name", &request.name, MAX_NAME_LENGTH)?;
    let admin_name = validate_text("adminName", &request.admin_name, MAX_NAME_LENGTH)?;
    validate_currency(&request.currency)?;
    let work_hours = request.schedule.validate()?;

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let company = sqlx::query_as!(
        Company,
        "INSERT INTO companies (id, name, currency, version, last_version, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6)
         RETURNING id, name, currency, currency_locked, created_at, version, updated_at",
        Uuid::now_v7(),
        name,
        request.currency,
        COMPANY_VERSION,
        ADMIN_VERSION,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;

    let metadata = ScheduleMetadata {
        id: Uuid::now_v7(),
        company_id: company.id,
        created_by_id: None,
        version: SCHEDULE_VERSION,
    };
    request
        .schedule
        .insert(&mut transaction, metadata, now)
        .await?;

    let user_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO users (id, company_id, email, name, role, active, joined_on,
                            attendance_required, version, updated_at)
         VALUES ($1, $2, $3, $4, 'admin', true, $5, false, $6, $7)",
        user_id,
        company.id,
        session.email,
        admin_name,
        work_hours.get_date(now),
        ADMIN_VERSION,
        now,
    )
    .execute(&mut *transaction)
    .await
    .on_constraint(
        users::MEMBERSHIP_CONSTRAINT,
        users::reject_second_membership,
    )?;

    auth::attach_sessions(&mut transaction, &session.email, user_id).await?;
    let user = users::find_user(&mut transaction, company.id, user_id).await?;
    transaction.commit().await?;
    Ok(Json(CreatedCompany { company, user }))
}
