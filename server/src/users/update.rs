use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::hierarchy::{reassign_reports_of_employees, require_remaining_admin, validate_manager};
use super::invite::correct_invitation_email;
use super::{Role, User, find_user};
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::language::Language;
use crate::live::{Audience, Event};
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_date, validate_text};

/// An omitted field keeps its value; null clears `managerId` and `leftOn`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateUser {
    id: Uuid,
    name: Option<String>,
    /// Can change only while the invitation is open, which is then mailed again in `language`.
    email: Option<String>,
    #[serde(default)]
    language: Language,
    role: Option<Role>,
    #[serde(default, with = "double_option")]
    manager_id: Option<Option<Uuid>>,
    joined_on: Option<NaiveDate>,
    #[serde(default, with = "double_option")]
    left_on: Option<Option<NaiveDate>>,
    attendance_required: Option<bool>,
}

pub async fn update_user(
    transaction: &mut CompanyTransaction,
    command: UpdateUser,
) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let mut user = find_user(transaction.connection(), company_id, command.id).await?;
    if let Some(email) = &command.email {
        correct_invitation_email(transaction, &user, email, command.language).await?;
    }
    if let Some(Some(manager_id)) = command.manager_id {
        validate_manager(transaction, user.id, manager_id).await?;
    }
    if command.role.is_some() || command.manager_id.is_some() {
        transaction.publish(Event::VisibilityChanged);
    }

    apply_changes(&mut user, &command)?;
    save_user(transaction, &user).await?;

    if command.role == Some(Role::Employee) {
        reassign_reports_of_employees(transaction).await?;
    }
    require_remaining_admin(transaction).await
}

fn apply_changes(user: &mut User, command: &UpdateUser) -> ApiResult<()> {
    let sets_employment_date = command.joined_on.or(command.left_on.flatten()).is_some();
    if sets_employment_date && user.joined_on.is_none() {
        return Err(ApiError::rejected(
            "userNotJoined",
            "joinedOn and leftOn can be set only after the invitation is accepted",
        ));
    }
    if let Some(name) = &command.name {
        user.name = validate_text("name", name, MAX_NAME_LENGTH)?;
    }
    if let Some(joined_on) = command.joined_on {
        user.joined_on = Some(validate_date("joinedOn", joined_on)?);
    }
    if let Some(left_on) = command.left_on {
        user.left_on = left_on
            .map(|date| validate_date("leftOn", date))
            .transpose()?;
    }
    user.role = command.role.unwrap_or(user.role);
    user.manager_id = command.manager_id.unwrap_or(user.manager_id);
    user.attendance_required = command
        .attendance_required
        .unwrap_or(user.attendance_required);
    Ok(())
}

async fn save_user(transaction: &mut CompanyTransaction, user: &User) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users
         SET name = $2, role = $3, manager_id = $4, joined_on = $5, left_on = $6,
             attendance_required = $7, version = $8, updated_at = $9
         WHERE id = $1",
        user.id,
        user.name,
        user.role as Role,
        user.manager_id,
        user.joined_on,
        user.left_on,
        user.attendance_required,
        // Audience::Owner would omit the user's reports, who also hold this record.
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("users_left_after_joining", || {
        ApiError::rejected("leftBeforeJoining", "leftOn must be >= joinedOn").with_field("leftOn")
    })?;
    Ok(())
}
