use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::coalescer::SharedStatement;
use crate::users::Role;

/// Maps the ids of sessions to their current rows.
pub struct SessionQuery;

#[derive(Clone)]
pub struct SessionRow {
    id: Uuid,
    pub secret_hash: String,
    pub email: Option<String>,
    pub last_used_at: DateTime<Utc>,
    pub revoked_at: Option<DateTime<Utc>>,
    pub user_id: Option<Uuid>,
    pub company_id: Option<Uuid>,
    pub role: Option<Role>,
    pub manager_id: Option<Uuid>,
    pub active: Option<bool>,
    pub erased_at: Option<DateTime<Utc>>,
}

impl SharedStatement for SessionQuery {
    type Input = Uuid;
    type Output = Option<SessionRow>;

    async fn execute(
        connection: &mut PgConnection,
        ids: &[Uuid],
    ) -> sqlx::Result<Vec<Self::Output>> {
        let rows = load_rows(connection, ids).await?;
        let find_row = |id: &Uuid| rows.iter().find(|row| row.id == *id).cloned();
        Ok(ids.iter().map(find_row).collect())
    }
}

/// `SELECT $1` hides the array's length, for which PostgreSQL would plan each execution again.
/// Without `LIMIT`, it would flatten the subquery and then scan a small `users` table whole.
async fn load_rows(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<SessionRow>> {
    sqlx::query_as!(
        SessionRow,
        r#"SELECT session.* FROM unnest((SELECT $1::uuid[])) AS session_id
           CROSS JOIN LATERAL (
               SELECT sessions.id AS "id!", sessions.secret_hash AS "secret_hash!",
                      sessions.email AS "email?", sessions.last_used_at AS "last_used_at!",
                      sessions.revoked_at AS "revoked_at?", users.id AS "user_id?",
                      users.company_id AS "company_id?", users.role AS "role?: Role",
                      users.manager_id AS "manager_id?", users.active AS "active?",
                      users.erased_at AS "erased_at?"
               FROM sessions LEFT JOIN users ON users.id = sessions.user_id
               WHERE sessions.id = session_id LIMIT 1
           ) AS session"#,
        ids,
    )
    .fetch_all(connection)
    .await
}
