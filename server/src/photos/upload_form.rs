use std::collections::HashMap;

use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use utoipa::ToSchema;
use uuid::Uuid;

use super::PhotoKind;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_FILE_BYTES: usize = 8 * 1024 * 1024;
/// Allows for the multipart headers and the text parts.
pub const MAX_BODY_BYTES: usize = MAX_FILE_BYTES + 16 * 1024;

/// The multipart body of `POST /photos`.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PhotoUploadForm {
    pub id: Uuid,
    pub kind: PhotoKind,
    pub taken_at: DateTime<Utc>,
    /// A JPEG of at most 8 MB and 25 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
}

impl FromRequest<AppState> for PhotoUploadForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let multipart = Multipart::from_request(request, state).await?;
        let parts = read_parts(multipart)
            .await
            .map_err(|error| match error.status() {
                StatusCode::PAYLOAD_TOO_LARGE => reject_file_size(),
                _ => error.into(),
            })?;

        let file = get_part(&parts, "file")?.clone();
        if file.len() > MAX_FILE_BYTES {
            return Err(reject_file_size());
        }
        Ok(Self {
            id: parse_text_part(&parts, "id")?,
            kind: parse_text_part(&parts, "kind")?,
            taken_at: parse_text_part(&parts, "takenAt")?,
            file,
        })
    }
}

async fn read_parts(mut multipart: Multipart) -> Result<HashMap<String, Bytes>, MultipartError> {
    let mut parts = HashMap::new();
    while let Some(part) = multipart.next_field().await? {
        let name = part.name().unwrap_or_default().to_owned();
        parts.insert(name, part.bytes().await?);
    }
    Ok(parts)
}

fn get_part<'a>(parts: &'a HashMap<String, Bytes>, name: &'static str) -> ApiResult<&'a Bytes> {
    parts
        .get(name)
        .ok_or_else(|| ApiError::invalid(name, format!("{name} is required")))
}

fn parse_text_part<T: DeserializeOwned>(
    parts: &HashMap<String, Bytes>,
    name: &'static str,
) -> ApiResult<T> {
    let text = String::from_utf8_lossy(get_part(parts, name)?);
    serde_json::from_value(text.into())
        .map_err(|error| ApiError::invalid(name, format!("{name} is invalid: {error}")))
}

fn reject_file_size() -> ApiError {
    ApiError::PayloadTooLarge(format!("file must be <= {MAX_FILE_BYTES} bytes (8 MB)"))
}
