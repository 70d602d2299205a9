use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use serde_with::{DefaultOnError, serde_as};
use utoipa::ToSchema;
use uuid::Uuid;

use super::command::Command;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::location_points::{LocationPointCommand, PointTuple};

pub type Outcome = Result<(), ErrorBody>;

// The serde attributes only shape the schema. `SyncItem::decode` reads the JSON, because an
// untagged enum would discard the reason for an error.
#[derive(ToSchema)]
#[serde(untagged)]
#[expect(dead_code, reason = "only its schema is used")]
pub enum RequestItem {
    Object(SyncItem),
    Tuple(PointTuple),
}

#[derive(Deserialize, ToSchema)]
pub struct SyncItem {
    /// The idempotency key: an item that is sent again gets its first result.
    pub id: Uuid,
    #[serde(flatten)]
    pub operation: SyncOperation,
}

#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
pub enum SyncOperation {
    Point(PointCommand),
    Command(Box<Command>),
}

/// A write that is inserted in bulk, without the company lock.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "entity", content = "payload", rename_all = "camelCase")]
pub enum PointCommand {
    LocationPoint(LocationPointCommand),
}

/// What can be read from an item even when the rest of it is malformed.
#[serde_as]
#[derive(Default, Deserialize)]
#[serde(default)]
pub struct ItemHeader {
    pub id: Option<String>,
    #[serde_as(as = "DefaultOnError")]
    entity: String,
}

#[derive(Serialize, ToSchema)]
pub struct SyncResult {
    /// Null for an item without a string `id`.
    #[schema(required)]
    id: Option<String>,
    status: SyncStatus,
    #[serde(skip_serializing_if = "Option::is_none")]
    error: Option<ErrorBody>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SyncStatus {
    Applied,
    Rejected,
}

impl ItemHeader {
    pub fn decode(json: &RawValue) -> Self {
        if let Some(tuple_fields) = json.get().strip_prefix('[') {
            let mut deserializer = serde_json::Deserializer::from_str(tuple_fields);
            return Self {
                id: String::deserialize(&mut deserializer).ok(),
                ..Self::default()
            };
        }
        decode_json(json).unwrap_or_default()
    }
}

impl SyncItem {
    pub fn decode(header: &ItemHeader, json: &RawValue) -> ApiResult<Self> {
        let id = header.id.as_deref().and_then(|id| id.parse().ok());
        let id = id.ok_or_else(|| ApiError::Malformed("id must be a UUID".to_owned()))?;
        let operation = match header.entity.as_str() {
            _ if is_tuple(json) => {
                let tuple: PointTuple = decode_json(json)?;
                SyncOperation::Point(PointCommand::LocationPoint(tuple.into()))
            }
            "locationPoint" => SyncOperation::Point(decode_json(json)?),
            _ => SyncOperation::Command(decode_json(json)?),
        };
        Ok(Self { id, operation })
    }
}

impl SyncResult {
    pub fn new(header: ItemHeader, outcome: Outcome) -> Self {
        let status = if outcome.is_ok() {
            SyncStatus::Applied
        } else {
            SyncStatus::Rejected
        };
        Self {
            id: header.id,
            status,
            error: outcome.err(),
        }
    }
}

fn is_tuple(json: &RawValue) -> bool {
    json.get().starts_with('[')
}

fn decode_json<'a, T: Deserialize<'a>>(json: &'a RawValue) -> ApiResult<T> {
    serde_json::from_str(json.get()).map_err(|error| ApiError::Malformed(error.to_string()))
}
