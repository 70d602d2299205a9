use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::create_session;
use crate::error::{ApiError, ApiResult};
use crate::invitations::{self, Invitation};
use crate::state::AppState;
use crate::users::{self, User};

#[derive(Serialize, ToSchema)]
pub struct SignIn {
    /// The bearer token of the new session.
    pub token: String,
    /// Null until the session accepts an invitation or creates a company.
    #[schema(required)]
    pub user: Option<User>,
    /// The invitations to choose from while `user` is null.
    pub invitations: Vec<Invitation>,
}

/// Starts a session for `email`, which the caller has verified. A single invitation is accepted.
pub async fn sign_in(state: &AppState, email: &str) -> ApiResult<SignIn> {
    let mut transaction = state.pool.begin().await?;
    let mut user = lock_member(&mut transaction, email).await?;
    let mut invitations = Vec::new();
    if user.is_none() {
        invitations = invitations::list_invitations(&mut transaction, email).await?;
        if invitations.is_empty() && is_deactivated(&mut transaction, email).await? {
            return Err(ApiError::AccountDeactivated);
        }
    }
    let user_id = user.as_ref().map(|user| user.id);
    let token = create_session(&mut transaction, email, user_id, state.clock.now()).await?;
    transaction.commit().await?;

    if let [invitation] = invitations.as_slice() {
        user = Some(invitations::join_company(state, email, invitation.id).await?);
        invitations.clear();
    }
    Ok(SignIn {
        token,
        user,
        invitations,
    })
}

/// Signs in as `user_id` every session of `email` that has no company yet.
pub async fn attach_sessions(
    connection: &mut PgConnection,
    email: &str,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET user_id = $2 WHERE email = $1 AND user_id IS NULL",
        email,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The lock makes a concurrent deactivation wait, so that it also revokes the new session.
async fn lock_member(connection: &mut PgConnection, email: &str) -> ApiResult<Option<User>> {
    let member = sqlx::query!(
        "SELECT id, company_id FROM users
         WHERE email = $1 AND active AND joined_on IS NOT NULL
         FOR SHARE",
        email,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(member) = member else {
        return Ok(None);
    };
    Ok(Some(
        users::find_user(connection, member.company_id, member.id).await?,
    ))
}

async fn is_deactivated(connection: &mut PgConnection, email: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM users WHERE email = $1 AND NOT active AND joined_on IS NOT NULL
           ) AS "exists!""#,
        email,
    )
    .fetch_one(connection)
    .await
}
