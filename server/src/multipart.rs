//! Reads a multipart body that has one part named `file` and any number of text parts.

use std::collections::HashMap;
use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

pub const BYTES_PER_MB: usize = 1024 * 1024;

/// Returns a route's body limit, which allows for the multipart headers and the text parts.
pub const fn get_body_limit(max_file_mb: usize) -> usize {
    max_file_mb * BYTES_PER_MB + 16 * 1024
}

pub struct FormParts {
    pub file: Bytes,
    text_parts: HashMap<String, Bytes>,
}

impl FormParts {
    pub async fn read(request: Request, max_file_mb: usize) -> ApiResult<Self> {
        let multipart = Multipart::from_request(request, &()).await?;
        let mut parts = read_parts(multipart)
            .await
            .map_err(|error| match error.status() {
                StatusCode::PAYLOAD_TOO_LARGE => reject_file_size(max_file_mb),
                _ => error.into(),
            })?;

        let file = parts
            .remove("file")
            .ok_or_else(|| reject_missing_part("file"))?;
        if file.len() > max_file_mb * BYTES_PER_MB {
            return Err(reject_file_size(max_file_mb));
        }
        Ok(Self {
            file,
            text_parts: parts,
        })
    }

    pub fn parse_text<T: DeserializeOwned>(&self, name: &str) -> ApiResult<T> {
        self.parse_optional_text(name)?
            .ok_or_else(|| reject_missing_part(name))
    }

    /// Deserializes the part as the content of a JSON string.
    pub fn parse_optional_text<T: DeserializeOwned>(&self, name: &str) -> ApiResult<Option<T>> {
        self.text_parts
            .get(name)
            .map(|part| serde_json::from_value(String::from_utf8_lossy(part).into()))
            .transpose()
            .map_err(|error| reject_invalid_part(name, error))
    }

    pub fn parse_optional_json<T: DeserializeOwned>(&self, name: &str) -> ApiResult<Option<T>> {
        self.text_parts
            .get(name)
            .map(|part| serde_json::from_slice(part))
            .transpose()
            .map_err(|error| reject_invalid_part(name, error))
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

fn reject_missing_part(name: &str) -> ApiError {
    ApiError::invalid(name, format!("{name} is required"))
}

fn reject_invalid_part(name: &str, cause: impl Display) -> ApiError {
    ApiError::invalid(name, format!("{name} is invalid: {cause}"))
}

fn reject_file_size(max_file_mb: usize) -> ApiError {
    let max_bytes = max_file_mb * BYTES_PER_MB;
    ApiError::PayloadTooLarge(format!(
        "file must be <= {max_bytes} bytes ({max_file_mb} MB)"
    ))
}
