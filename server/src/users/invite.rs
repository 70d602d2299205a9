use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::hierarchy::validate_manager;
use super::{Role, User, find_user};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::invitations::enqueue_invitation_mails;
use crate::language::Language;
use crate::live::{Audience, Event};
use crate::mail::validate_email;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_text};

const EMAIL_CONSTRAINT: &str = "users_one_per_email_and_company";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteUser {
    id: Uuid,
    email: String,
    name: String,
    role: Role,
    manager_id: Option<Uuid>,
    #[serde(default)]
    language: Language,
}

#[derive(Deserialize, ToSchema)]
pub struct ResendInvitation {
    id: Uuid,
    #[serde(default)]
    language: Language,
}

pub async fn invite_user(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: InviteUser,
) -> ApiResult<()> {
    let email = validate_email(&command.email)?;
    let name = validate_text("name", &command.name, MAX_NAME_LENGTH)?;
    if let Some(manager_id) = command.manager_id {
        validate_manager(transaction, command.id, manager_id).await?;
    }

    transaction.publish(Event::VisibilityChanged);
    sqlx::query!(
        "INSERT INTO users (id, company_id, email, name, role, manager_id, invited_by_id, active,
                            attendance_required, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, true, $8, $9, $10)",
        command.id,
        actor.company_id,
        email,
        name,
        command.role as Role,
        command.manager_id,
        actor.user_id,
        command.role != Role::Admin,
        transaction.allocate_version(Audience::Owner(command.id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint(EMAIL_CONSTRAINT, reject_duplicate_email)?;
    enqueue_invitation_mails(transaction, &[command.id], command.language).await
}

pub async fn resend_invitation(
    transaction: &mut CompanyTransaction,
    command: ResendInvitation,
) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let user = find_user(transaction.connection(), company_id, command.id).await?;
    require_open_invitation(&user)?;
    enqueue_invitation_mails(transaction, &[user.id], command.language).await
}

/// Moves an open invitation to `email` and mails it there. A member's address never changes, since
/// whoever receives its mail can sign in as that member.
pub async fn correct_invitation_email(
    transaction: &mut CompanyTransaction,
    user: &User,
    email: &str,
    language: Language,
) -> ApiResult<()> {
    let email = validate_email(email)?;
    if user.email.as_ref() == Some(&email) {
        return Ok(());
    }
    require_open_invitation(user)?;
    sqlx::query!("UPDATE users SET email = $2 WHERE id = $1", user.id, email)
        .execute(transaction.connection())
        .await
        .on_constraint(EMAIL_CONSTRAINT, reject_duplicate_email)?;
    enqueue_invitation_mails(transaction, &[user.id], language).await
}

fn require_open_invitation(user: &User) -> ApiResult<()> {
    if user.active && user.joined_on.is_none() {
        return Ok(());
    }
    let message = format!(
        "the invitation of user {} is accepted or withdrawn",
        user.id
    );
    Err(ApiError::rejected("invitationClosed", message))
}

fn reject_duplicate_email() -> ApiError {
    ApiError::rejected(
        "duplicateEmail",
        "email belongs to another user of this company",
    )
    .with_field("email")
}
