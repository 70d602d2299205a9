use axum::http::StatusCode;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Role;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;

/// An email is an active member of at most one company.
pub const MEMBERSHIP_CONSTRAINT: &str = "users_one_membership_per_email";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub company_id: Uuid,
    /// Null after erasure.
    pub email: Option<String>,
    pub name: String,
    pub role: Role,
    pub manager_id: Option<Uuid>,
    pub active: bool,
    /// Null until the invitation is accepted.
    pub joined_on: Option<NaiveDate>,
    pub left_on: Option<NaiveDate>,
    #[schema(value_type = Vec<InactivePeriod>)]
    pub inactive_periods: Json<Vec<InactivePeriod>>,
    pub attendance_required: bool,
    /// When the user's deletion request was completed.
    pub erased_at: Option<DateTime<Utc>>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

/// The dates after a user's last day, up to and including the date of their reactivation.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InactivePeriod {
    pub from_date: NaiveDate,
    pub to_date: NaiveDate,
}

impl InactivePeriod {
    pub fn contains(&self, date: NaiveDate) -> bool {
        (self.from_date..=self.to_date).contains(&date)
    }
}

pub fn reject_second_membership() -> ApiError {
    ApiError::rejected(
        "alreadyMember",
        "email is already an active member of a company",
    )
    .with_status(StatusCode::CONFLICT)
}

pub async fn find_user(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, company_id, email, name, role AS "role: Role", manager_id, active, joined_on,
                  left_on, inactive_periods AS "inactive_periods: _", attendance_required,
                  erased_at, version, updated_at
           FROM users WHERE company_id = $1 AND id = $2"#,
        company_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("id"))
}

/// The feed carries the users that the actor may see, and the actor's manager.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<User>> {
    sqlx::query_as!(
        User,
        r#"SELECT id, company_id, email, name, role AS "role: Role", manager_id, active, joined_on,
                  left_on, inactive_periods AS "inactive_periods: _", attendance_required,
                  erased_at, version, updated_at
           FROM users
           WHERE company_id = $1 AND (id = ANY($2) OR id = $3) AND version > $4 AND version < $6
           ORDER BY version LIMIT $5"#,
        query.actor.company_id,
        &query.visible_user_ids,
        query.actor.manager_id,
        query.after_version,
        query.limit,
        query.before_version,
    )
    .fetch_all(connection)
    .await
}
