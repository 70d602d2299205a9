use axum::body::Bytes;
use axum::extract::{FromRequest, Request};
use chrono::{DateTime, Utc};
use utoipa::ToSchema;
use uuid::Uuid;

use super::PhotoKind;
use crate::error::{ApiError, ApiResult};
use crate::multipart::FormParts;
use crate::state::AppState;

pub const MAX_FILE_MB: usize = 8;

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

    async fn from_request(request: Request, _: &AppState) -> ApiResult<Self> {
        let parts = FormParts::read(request, MAX_FILE_MB).await?;
        Ok(Self {
            id: parts.parse_text("id")?,
            kind: parts.parse_text("kind")?,
            taken_at: parts.parse_text("takenAt")?,
            file: parts.file,
        })
    }
}
