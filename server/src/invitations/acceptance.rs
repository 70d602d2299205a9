use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{self, Session};
use crate::company_calendar::get_company_date;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::extract::{Json, Path};
use crate::live::Audience;
use crate::state::AppState;
use crate::transaction::CompanyTransaction;
use crate::users::{self, Role, User};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    pub id: Uuid,
    pub company_name: String,
    pub inviter_name: String,
    pub role: Role,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(accept_invitation))
}

#[derive(Serialize, ToSchema)]
struct AcceptedInvitation {
    user: User,
}

/// Joins the inviting company. The token stays valid.
#[utoipa::path(
    post,
    path = "/invitations/{id}/accept",
    tag = "auth",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = AcceptedInvitation))
)]
async fn accept_invitation(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<AcceptedInvitation>> {
    let user = join_company(&state, &session.email, id).await?;
    Ok(Json(AcceptedInvitation { user }))
}

pub async fn list_invitations(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<Vec<Invitation>> {
    sqlx::query_as!(
        Invitation,
        r#"SELECT users.id AS "id!", companies.name AS "company_name!",
                  inviters.name AS "inviter_name!", users.role AS "role!: Role"
           FROM users
           JOIN companies ON companies.id = users.company_id
           JOIN users inviters ON inviters.id = users.invited_by_id
           WHERE users.email = $1 AND users.active AND users.joined_on IS NULL
           ORDER BY companies.name, users.id"#,
        email,
    )
    .fetch_all(connection)
    .await
}

/// Accepts an invitation addressed to the verified `email`. Accepting it again changes nothing.
pub async fn join_company(state: &AppState, email: &str, invitation_id: Uuid) -> ApiResult<User> {
    let company_id = sqlx::query_scalar!(
        "SELECT company_id FROM users WHERE id = $1 AND email = $2",
        invitation_id,
        email,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("id"))?;

    let mut transaction = CompanyTransaction::begin(state, company_id).await?;
    let now = transaction.now();
    let today = get_company_date(transaction.connection(), company_id, now).await?;
    let version = transaction.allocate_version(Audience::Owner(invitation_id));
    // An admin may have corrected or withdrawn the invitation before the company lock was taken.
    let update = sqlx::query!(
        "UPDATE users SET joined_on = coalesce(joined_on, $3), version = $4, updated_at = $5
         WHERE id = $1 AND email = $2 AND active",
        invitation_id,
        email,
        today,
        version,
        now,
    )
    .execute(transaction.connection())
    .await
    .on_constraint(
        users::MEMBERSHIP_CONSTRAINT,
        users::reject_second_membership,
    )?;
    if update.rows_affected() == 0 {
        return Err(ApiError::NotFound("id"));
    }

    auth::attach_sessions(transaction.connection(), email, invitation_id).await?;
    let user = users::find_user(transaction.connection(), company_id, invitation_id).await?;
    transaction.commit().await?;
    Ok(user)
}
