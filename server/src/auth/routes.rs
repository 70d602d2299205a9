use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::client_address::ClientAddress;
use super::rate_limit::REQUESTS_PER_ADDRESS;
use super::{Actor, Session, SignIn, codes, sign_in};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::invitations::{self, Invitation};
use crate::language::Language;
use crate::live::Event;
use crate::mail::validate_email;
use crate::state::AppState;
use crate::users::{self, User};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(get_account))
        .routes(routes!(revoke_session))
        .routes(routes!(revoke_other_sessions))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
    #[serde(default)]
    language: Language,
}

/// Mails a sign-in code. The answer is the same for known and unknown addresses.
#[utoipa::path(
    post,
    path = "/auth/request",
    tag = "auth",
    security(()),
    request_body = CodeRequest,
    responses((status = NO_CONTENT))
)]
async fn request_code(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    REQUESTS_PER_ADDRESS.acquire(&state, &address).await?;
    let email = validate_email(&request.email)?;
    codes::send_code(&state, &email, request.language).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct CodeVerification {
    email: String,
    code: String,
}

/// Exchanges a mailed code for a session token.
#[utoipa::path(
    post,
    path = "/auth/verify",
    tag = "auth",
    security(()),
    request_body = CodeVerification,
    responses((status = OK, body = SignIn))
)]
async fn verify_code(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<CodeVerification>,
) -> ApiResult<Json<SignIn>> {
    REQUESTS_PER_ADDRESS.acquire(&state, &address).await?;
    let email = validate_email(&request.email)?;
    codes::redeem_code(&state, &email, request.code).await?;
    Ok(Json(sign_in(&state, &email).await?))
}

#[derive(Serialize, ToSchema)]
struct Account {
    email: String,
    /// Null until the session accepts an invitation or creates a company.
    #[schema(required)]
    user: Option<User>,
    /// The invitations to choose from while `user` is null.
    invitations: Vec<Invitation>,
}

/// Describes the owner of the session.
#[utoipa::path(
    get,
    path = "/me",
    tag = "auth",
    responses((status = OK, body = Account))
)]
async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<Account>> {
    let mut connection = state.pool.acquire().await?;
    let email = session.email;
    let (user, invitations) = match session.actor {
        Some(actor) => {
            let user = users::find_user(&mut connection, actor.company_id, actor.user_id).await?;
            (Some(user), Vec::new())
        }
        None => (
            None,
            invitations::list_invitations(&mut connection, &email).await?,
        ),
    };
    Ok(Json(Account {
        email,
        user,
        invitations,
    }))
}

/// Signs this session out.
#[utoipa::path(
    delete,
    path = "/auth/session",
    tag = "auth",
    responses((status = NO_CONTENT))
)]
async fn revoke_session(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE sessions SET revoked_at = $2 WHERE id = $1",
        session.id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    if let Some(actor) = session.actor {
        close_revoked_sockets(&state, &actor);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Signs out every session of the user except this one.
#[utoipa::path(
    delete,
    path = "/auth/other-sessions",
    tag = "auth",
    responses((status = NO_CONTENT))
)]
async fn revoke_other_sessions(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE sessions SET revoked_at = $3 WHERE user_id = $1 AND id <> $2 AND revoked_at IS NULL",
        actor.user_id,
        actor.session_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    close_revoked_sockets(&state, &actor);
    Ok(StatusCode::NO_CONTENT)
}

fn close_revoked_sockets(state: &AppState, actor: &Actor) {
    let user_id = actor.user_id;
    state
        .events
        .publish(actor.company_id, Event::SessionsRevoked { user_id });
}
