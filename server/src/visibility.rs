//! Who sees whose records: an employee their own, a manager also those of their direct and
//! indirect reports, an admin the whole company's. History follows the current manager.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::users::Role;

/// The actor's relation to the owner of a visible record.
#[derive(Clone, Copy, Debug)]
pub struct Access {
    pub is_owner: bool,
    /// An admin, or a manager above the owner.
    pub is_supervisor: bool,
}

impl Access {
    pub fn require_owner(self) -> ApiResult<()> {
        require_permission(self.is_owner)
    }

    pub fn require_supervisor(self) -> ApiResult<()> {
        require_permission(self.is_supervisor)
    }
}

pub fn require_permission(is_permitted: bool) -> ApiResult<()> {
    if is_permitted {
        Ok(())
    } else {
        Err(ApiError::Forbidden)
    }
}

/// Returns the sorted ids of the users whose records `actor` sees, their own included.
pub async fn list_visible_user_ids(
    connection: &mut PgConnection,
    actor: &Actor,
) -> sqlx::Result<Vec<Uuid>> {
    match actor.role {
        Role::Employee => Ok(vec![actor.user_id]),
        Role::Manager => {
            sqlx::query_scalar!(
                r#"WITH RECURSIVE team (id) AS (
                       SELECT $1::uuid
                       UNION
                       SELECT users.id FROM users JOIN team ON users.manager_id = team.id
                   )
                   SELECT id AS "id!" FROM team ORDER BY id"#,
                actor.user_id,
            )
            .fetch_all(connection)
            .await
        }
        Role::Admin => {
            sqlx::query_scalar!(
                "SELECT id FROM users WHERE company_id = $1 ORDER BY id",
                actor.company_id
            )
            .fetch_all(connection)
            .await
        }
    }
}

/// Answers `NotFound(field)` unless `actor` sees the records of `owner_id`, so that a hidden
/// record cannot be told from a missing one.
pub async fn require_visible(
    connection: &mut PgConnection,
    actor: &Actor,
    owner_id: Uuid,
    field: &'static str,
) -> ApiResult<Access> {
    if !is_visible(connection, actor, owner_id).await? {
        return Err(ApiError::NotFound(field));
    }
    let is_owner = owner_id == actor.user_id;
    Ok(Access {
        is_owner,
        is_supervisor: !is_owner || actor.role == Role::Admin,
    })
}

/// Resolves an optional `userId` parameter: that user, who must be visible, or else every visible user.
pub async fn resolve_user_ids(
    connection: &mut PgConnection,
    actor: &Actor,
    user_id: Option<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let Some(user_id) = user_id else {
        return Ok(list_visible_user_ids(connection, actor).await?);
    };
    require_visible(connection, actor, user_id, "userId").await?;
    Ok(vec![user_id])
}

/// Returns the users whose records a list shows, or `None` for the whole company. A hidden
/// `user_id` matches nobody.
pub async fn resolve_user_filter(
    connection: &mut PgConnection,
    actor: &Actor,
    user_id: Option<Uuid>,
) -> sqlx::Result<Option<Vec<Uuid>>> {
    Ok(match user_id {
        Some(user_id) if is_visible(connection, actor, user_id).await? => Some(vec![user_id]),
        Some(_) => Some(Vec::new()),
        None if actor.role == Role::Admin => None,
        None => Some(list_visible_user_ids(connection, actor).await?),
    })
}

/// Requires `assignee_id` to be an active user who is the actor or whom the actor supervises.
pub async fn require_assignable(
    connection: &mut PgConnection,
    actor: &Actor,
    assignee_id: Uuid,
    field: &'static str,
) -> ApiResult<Access> {
    let access = require_visible(connection, actor, assignee_id, field).await?;
    let is_active = sqlx::query_scalar!("SELECT active FROM users WHERE id = $1", assignee_id)
        .fetch_one(connection)
        .await?;
    if !is_active {
        let message = format!("{field} must name an active user");
        return Err(ApiError::rejected("assigneeInactive", message).with_field(field));
    }
    Ok(access)
}

/// Returns a hash that changes whenever existing records enter or leave the actor's view: with
/// their role, their manager or, for a manager, their reports.
pub async fn hash_scope(connection: &mut PgConnection, actor: &Actor) -> sqlx::Result<Uuid> {
    let team_ids = match actor.role {
        Role::Manager => list_visible_user_ids(connection, actor).await?,
        Role::Employee | Role::Admin => Vec::new(),
    };
    let scope = serde_json::json!([actor.role, actor.manager_id, team_ids]).to_string();
    Ok(Uuid::new_v5(&actor.user_id, scope.as_bytes()))
}

async fn is_visible(
    connection: &mut PgConnection,
    actor: &Actor,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    if user_id == actor.user_id {
        return Ok(true);
    }
    if actor.role != Role::Admin {
        return Ok(list_visible_user_ids(connection, actor)
            .await?
            .contains(&user_id));
    }
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE company_id = $1 AND id = $2) AS "exists!""#,
        actor.company_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}
