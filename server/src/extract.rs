//! axum's extractors, with their plain-text rejections replaced by [`ApiError`].

use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{FromRequest, FromRequestParts};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::ApiError;

pub const MAX_JSON_BODY_MB: usize = 2;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// An interrupted body is a 408 rather than a 400, so that the phone sends it again.
impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection {
            _ if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE => {
                Self::PayloadTooLarge(format!("the request body must be <= {MAX_JSON_BODY_MB} MB"))
            }
            JsonRejection::BytesRejection(_) => Self::RequestTimeout,
            _ => Self::Malformed(rejection.body_text()),
        }
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge(error.body_text()),
            StatusCode::BAD_REQUEST => Self::Malformed(error.body_text()),
            _ => Self::RequestTimeout,
        }
    }
}

macro_rules! map_to_malformed {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for ApiError {
            fn from(rejection: $rejection) -> Self {
                Self::Malformed(rejection.body_text())
            }
        }
    )+};
}

map_to_malformed!(
    MultipartRejection,
    PathRejection,
    QueryRejection,
    WebSocketUpgradeRejection
);
