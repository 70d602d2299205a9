use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::Session;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::Role;
use crate::visibility::require_permission;

/// The active company member who sent the request.
#[derive(Clone, Copy, Debug)]
pub struct Actor {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub company_id: Uuid,
    pub role: Role,
    pub manager_id: Option<Uuid>,
}

impl Actor {
    pub fn require_admin(&self) -> ApiResult<()> {
        require_permission(self.role == Role::Admin)
    }

    pub fn require_manager_or_admin(&self) -> ApiResult<()> {
        require_permission(self.role != Role::Employee)
    }

    /// Returns the actor with their current role and manager, or a 401 error if they are no
    /// longer active.
    pub(crate) async fn reload(&self, connection: &mut PgConnection) -> ApiResult<Self> {
        let user = sqlx::query!(
            r#"SELECT role AS "role: Role", manager_id, active, erased_at FROM users WHERE id = $1"#,
            self.user_id,
        )
        .fetch_one(connection)
        .await?;
        require_active_account(user.active, user.erased_at)?;
        Ok(Self {
            role: user.role,
            manager_id: user.manager_id,
            ..*self
        })
    }
}

impl FromRequestParts<AppState> for Actor {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = Session::from_request_parts(parts, state).await?;
        session.actor.ok_or(ApiError::Forbidden)
    }
}

pub fn require_active_account(active: bool, erased_at: Option<DateTime<Utc>>) -> ApiResult<()> {
    match (active, erased_at) {
        (_, Some(_)) => Err(ApiError::AccountErased),
        (false, None) => Err(ApiError::AccountDeactivated),
        (true, None) => Ok(()),
    }
}
