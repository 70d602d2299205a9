use std::collections::BTreeMap;
use std::sync::Arc;

use axum::http::StatusCode;
use axum::http::header::{HeaderValue, RETRY_AFTER, WWW_AUTHENTICATE};
use axum::response::{IntoResponse, Response};
use serde::{Deserialize, Serialize};
use sqlx::error::DatabaseError;
use utoipa::ToSchema;

/// SQLSTATE prefixes: data exceptions and constraint violations.
const VALUE_ERROR_STATES: &[&str] = &["22", "23"];
/// A lost connection, a read-only standby, insufficient resources and a shutdown.
const UNAVAILABLE_STATES: &[&str] = &["08", "25006", "53", "57"];

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("the bearer token is missing, invalid, revoked or expired")]
    Unauthorized,
    #[error("the account is deactivated")]
    AccountDeactivated,
    #[error("the account is erased")]
    AccountErased,
    #[error("the caller is not permitted to perform this action")]
    Forbidden,
    /// The record that this field names is missing, or is not visible to the caller.
    #[error("{0} does not match a record")]
    NotFound(&'static str),
    #[error("{0}")]
    Malformed(String),
    #[error("the request body did not arrive completely")]
    RequestTimeout,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("too many requests; retry after {retry_after_s} s")]
    RateLimited { retry_after_s: u64 },
    /// A violated rule. Each module states its own codes through [`ApiError::rejected`].
    #[error("{message}")]
    Rejected {
        status: StatusCode,
        code: &'static str,
        message: String,
        field: Option<String>,
        details: BTreeMap<String, String>,
    },
    #[error("the database is unavailable")]
    Unavailable(#[source] Arc<sqlx::Error>),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// The app translates `code` for its user; `message` is for developers.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct ErrorBody {
    pub code: String,
    pub message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub field: Option<String>,
    /// Values that the translation of `code` shows, such as the name of the user who decided first.
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    pub details: BTreeMap<String, String>,
}

impl ApiError {
    pub fn rejected(code: &'static str, message: impl Into<String>) -> Self {
        Self::Rejected {
            status: StatusCode::UNPROCESSABLE_ENTITY,
            code,
            message: message.into(),
            field: None,
            details: BTreeMap::new(),
        }
    }

    pub fn invalid(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::rejected("invalidValue", message).with_field(field)
    }

    pub fn limit_exceeded(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::rejected("limitExceeded", message).with_field(field)
    }

    /// Names the request field that an [`ApiError::rejected`] error is about.
    pub fn with_field(mut self, field_name: impl Into<String>) -> Self {
        if let Self::Rejected { field, .. } = &mut self {
            *field = Some(field_name.into());
        }
        self
    }

    /// Adds an entry to the `details` of an [`ApiError::rejected`] error.
    pub fn with_detail(mut self, key: &str, value: impl ToString) -> Self {
        if let Self::Rejected { details, .. } = &mut self {
            details.insert(key.to_owned(), value.to_string());
        }
        self
    }

    /// Replaces the default status 422 of an [`ApiError::rejected`] error.
    pub fn with_status(mut self, new_status: StatusCode) -> Self {
        if let Self::Rejected { status, .. } = &mut self {
            *status = new_status;
        }
        self
    }

    /// Is false for an error that describes the request or the server rather than one sync item.
    pub fn is_item_rejection(&self) -> bool {
        let (status, _) = self.get_status_and_code();
        status.is_client_error()
            && !matches!(
                status,
                StatusCode::UNAUTHORIZED
                    | StatusCode::REQUEST_TIMEOUT
                    | StatusCode::TOO_MANY_REQUESTS
            )
    }

    pub fn to_body(&self) -> ErrorBody {
        let (_, code) = self.get_status_and_code();
        let field = match self {
            Self::NotFound(field) => Some((*field).to_owned()),
            Self::Rejected { field, .. } => field.clone(),
            _ => None,
        };
        let details = match self {
            Self::Rejected { details, .. } => details.clone(),
            _ => BTreeMap::new(),
        };
        ErrorBody {
            code: code.to_owned(),
            message: self.to_string(),
            field,
            details,
        }
    }

    /// Describes the error for the log. Unlike `Debug`, it omits PostgreSQL's `DETAIL`, which can
    /// quote a row's coordinates.
    pub fn describe_cause(&self) -> String {
        match self {
            Self::Unavailable(cause) => cause.to_string(),
            Self::Internal(cause) => format!("{cause:#}"),
            _ => self.to_string(),
        }
    }

    pub fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::AccountDeactivated => (StatusCode::UNAUTHORIZED, "accountDeactivated"),
            Self::AccountErased => (StatusCode::UNAUTHORIZED, "accountErased"),
            Self::Forbidden => (StatusCode::FORBIDDEN, "forbidden"),
            Self::NotFound(_) => (StatusCode::NOT_FOUND, "notFound"),
            Self::Malformed(_) => (StatusCode::BAD_REQUEST, "malformed"),
            Self::RequestTimeout => (StatusCode::REQUEST_TIMEOUT, "requestTimeout"),
            Self::PayloadTooLarge(_) => (StatusCode::PAYLOAD_TOO_LARGE, "payloadTooLarge"),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rateLimited"),
            Self::Rejected { status, code, .. } => (*status, code),
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal"),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, _) = self.get_status_and_code();
        if status.is_server_error() {
            tracing::error!(error = self.describe_cause(), "request failed");
        }

        let mut response = (status, axum::Json(self.to_body())).into_response();
        let headers = response.headers_mut();
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        if let Self::RateLimited { retry_after_s } = self {
            headers.insert(RETRY_AFTER, retry_after_s.into());
        }
        response
    }
}

/// A value that PostgreSQL refuses is the caller's error: as a 500, the phone would resend it
/// forever.
impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match &error {
            sqlx::Error::Database(cause) if cause.is_unique_violation() => {
                Self::rejected("alreadyExists", cause.message()).with_status(StatusCode::CONFLICT)
            }
            sqlx::Error::Database(cause) if has_sql_state(&**cause, VALUE_ERROR_STATES) => {
                Self::rejected("invalidValue", cause.message())
            }
            sqlx::Error::Database(cause) if has_sql_state(&**cause, UNAVAILABLE_STATES) => {
                Self::Unavailable(error.into())
            }
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => {
                Self::Unavailable(error.into())
            }
            // The message already quotes its source, which an error chain would repeat.
            _ => Self::Internal(anyhow::anyhow!("{error}")),
        }
    }
}

fn has_sql_state(error: &dyn DatabaseError, prefixes: &[&str]) -> bool {
    let sql_state = error.code().unwrap_or_default();
    prefixes.iter().any(|prefix| sql_state.starts_with(prefix))
}

pub trait ConstraintResultExt<T> {
    /// Replaces a violation of the constraint `name` with the result of `create_error`.
    fn on_constraint(self, name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T> ConstraintResultExt<T> for sqlx::Result<T> {
    fn on_constraint(self, name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| match &error {
            sqlx::Error::Database(cause) if cause.constraint() == Some(name) => create_error(),
            _ => error.into(),
        })
    }
}
