use serde::Deserialize;
use utoipa::ToSchema;

/// The language of a mail or an export.
#[derive(Clone, Copy, Default, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "language_code", rename_all = "camelCase")]
pub enum Language {
    #[default]
    En,
    Es,
}
