use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "photo_kind", rename_all = "camelCase")]
pub enum PhotoKind {
    Selfie,
    Receipt,
}

pub struct Photo {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub kind: PhotoKind,
    pub storage_key: String,
    pub uploaded: bool,
    pub discarded: bool,
}

/// Inserts the row of a photo that the command's `field` references, so that the actor can upload it.
///
/// An existing id is rejected: otherwise a record could reuse an old selfie or another user's photo.
pub async fn register_photo(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
    kind: PhotoKind,
    field: &'static str,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO photos (id, company_id, owner_id, kind) VALUES ($1, $2, $3, $4)",
        id,
        actor.company_id,
        actor.user_id,
        kind as PhotoKind,
    )
    .execute(connection)
    .await
    .on_constraint("photos_pkey", || {
        ApiError::rejected(
            "photoAlreadyUsed",
            format!("{field} {id} is already in use"),
        )
        .with_field(field)
    })?;
    Ok(())
}

pub async fn find_photo(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<Photo> {
    sqlx::query_as!(
        Photo,
        r#"SELECT id, owner_id, kind AS "kind: PhotoKind", storage_key, uploaded, discarded
           FROM photos WHERE company_id = $1 AND id = $2"#,
        actor.company_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound("id"))
}
