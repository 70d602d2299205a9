//! A user's own account of their work day or visit, shown beside its flags. The explanation with
//! the latest `explainedAt` stands, whatever the order of arrival.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::visits::find_visible_visit;
use crate::work_days::find_own_work_day;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExplainRecord {
    pub id: Uuid,
    /// Null or blank removes the explanation.
    explanation: Option<String>,
    explained_at: DateTime<Utc>,
}

impl ExplainRecord {
    fn validate(self, now: DateTime<Utc>) -> ApiResult<Self> {
        let explanation = self.explanation.as_deref();
        Ok(Self {
            id: self.id,
            explanation: validate_optional_text("explanation", explanation, MAX_NOTE_LENGTH)?,
            explained_at: validate_event_time("explainedAt", self.explained_at, now)?,
        })
    }
}

pub async fn explain_work_day(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ExplainRecord,
) -> ApiResult<()> {
    let command = command.validate(transaction.now())?;
    let work_day = find_own_work_day(transaction.connection(), actor, command.id, "id").await?;
    sqlx::query!(
        "UPDATE work_days SET explanation = $2, explained_at = $3, version = $4, updated_at = $5
         WHERE id = $1 AND (explained_at IS NULL OR explained_at <= $3)",
        work_day.id,
        command.explanation,
        command.explained_at,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Accepts an unflagged visit too: an offline phone may have measured to an outdated pin.
pub async fn explain_visit(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ExplainRecord,
) -> ApiResult<()> {
    let command = command.validate(transaction.now())?;
    let (visit, access) = find_visible_visit(transaction.connection(), actor, command.id).await?;
    access.require_owner()?;
    sqlx::query!(
        "UPDATE visits SET explanation = $2, explained_at = $3, version = $4, updated_at = $5
         WHERE id = $1 AND (explained_at IS NULL OR explained_at <= $3)",
        visit.id,
        command.explanation,
        command.explained_at,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
