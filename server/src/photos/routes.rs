use anyhow::Context;
use axum::extract::{DefaultBodyLimit, State};
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use tokio::sync::OwnedSemaphorePermit;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::files::{PhotoSize, read_photo_file, write_photo_files};
use super::jpeg::{SanitizedPhoto, sanitize_jpeg};
use super::record::{Photo, find_photo};
use super::upload_form::{MAX_FILE_MB, PhotoUploadForm};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Path, Query};
use crate::live::{Audience, Event};
use crate::multipart::get_body_limit;
use crate::state::AppState;
use crate::validation::validate_event_time;
use crate::visibility::require_visible;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_photo))
        .routes(routes!(download_photo))
        .layer(DefaultBodyLimit::max(get_body_limit(MAX_FILE_MB)))
}

/// Uploads the file of a photo that one of the caller's applied commands references.
///
/// A repeated upload succeeds and leaves the stored file unchanged.
#[utoipa::path(
    post,
    path = "/photos",
    tag = "photos",
    request_body(content = PhotoUploadForm, content_type = "multipart/form-data"),
    responses((status = NO_CONTENT)),
)]
async fn upload_photo(
    State(state): State<AppState>,
    actor: Actor,
    form: PhotoUploadForm,
) -> ApiResult<StatusCode> {
    let photo = find_photo(&mut *state.pool.acquire().await?, &actor, form.id).await?;
    if photo.owner_id != actor.user_id {
        return Err(ApiError::NotFound("id"));
    }
    if photo.kind != form.kind {
        let message = format!("kind must be {:?}, got {:?}", photo.kind, form.kind);
        return Err(ApiError::invalid("kind", message.to_lowercase()));
    }
    if photo.uploaded {
        return Ok(StatusCode::NO_CONTENT);
    }

    let taken_at = validate_event_time("takenAt", form.taken_at, state.clock.now())?;
    let sanitized_photo = sanitize_jpeg(form.file).await?;
    let permit = state.capacity.reserve_photo_write().await?;
    // Spawned, so that a cancelled request cannot release the row lock during the write.
    let storage = store_photo(state.clone(), photo, taken_at, sanitized_photo, permit);
    state
        .tasks
        .spawn(storage)
        .await
        .context("the photo storage task failed")??;

    let event = Event::Changes {
        audience: Audience::Owner(actor.user_id),
        excluded_session_id: Some(actor.session_id),
    };
    state.events.publish(actor.company_id, event);
    Ok(StatusCode::NO_CONTENT)
}

/// Writes the files under the row's lock, so that neither a concurrent upload nor the owner's
/// erasure can interleave with the write.
async fn store_photo(
    state: AppState,
    photo: Photo,
    taken_at: DateTime<Utc>,
    sanitized_photo: SanitizedPhoto,
    _permit: OwnedSemaphorePermit,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE photos SET uploaded = true, taken_at = $2 WHERE id = $1 AND NOT uploaded",
        photo.id,
        taken_at,
    )
    .execute(&mut *transaction)
    .await?;

    if update.rows_affected() == 1 {
        write_photo_files(
            &state.config.photo_directory,
            &photo.storage_key,
            sanitized_photo,
        )
        .await?;
    }
    Ok(transaction.commit().await?)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DownloadOptions {
    #[serde(default)]
    #[param(inline)]
    size: PhotoSize,
}

/// Returns a photo to its owner or one of their supervisors.
///
/// Without a file, the answer is 404 with the code `photoNotUploaded`, or `photoDiscarded` once
/// the owner has discarded it.
#[utoipa::path(
    get,
    path = "/photos/{id}",
    tag = "photos",
    params(("id" = Uuid, Path), DownloadOptions),
    responses((status = OK, content_type = "image/jpeg")),
)]
async fn download_photo(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
    Query(options): Query<DownloadOptions>,
) -> ApiResult<impl IntoResponse> {
    let photo = find_visible_photo(&state, &actor, id).await?;
    if !photo.uploaded {
        return Err(create_missing_file_error(&photo));
    }

    let file = read_photo_file(
        &state.config.photo_directory,
        &photo.storage_key,
        options.size,
    )
    .await?;
    Ok(([(header::CONTENT_TYPE, "image/jpeg")], file))
}

fn create_missing_file_error(photo: &Photo) -> ApiError {
    let id = photo.id;
    let error = if photo.discarded {
        ApiError::rejected("photoDiscarded", format!("photo {id} was discarded"))
    } else {
        ApiError::rejected("photoNotUploaded", format!("photo {id} has no file yet"))
    };
    error.with_status(StatusCode::NOT_FOUND)
}

async fn find_visible_photo(state: &AppState, actor: &Actor, id: Uuid) -> ApiResult<Photo> {
    let mut connection = state.pool.acquire().await?;
    let photo = find_photo(&mut connection, actor, id).await?;
    require_visible(&mut connection, actor, photo.owner_id, "id").await?;
    Ok(photo)
}
