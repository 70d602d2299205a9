use std::collections::BTreeMap;

use axum::body::Bytes;
use axum::extract::{FromRequest, Request};
use chrono::NaiveDate;
use utoipa::ToSchema;

use super::values::DecimalMark;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::multipart::FormParts;
use crate::state::AppState;
use crate::validation::validate_date;

pub const MAX_FILE_MB: usize = 20;

/// The multipart body of `POST /imports/{entity}`.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct ImportForm {
    /// A CSV or XLSX file of at most 20 MB and 50,000 rows.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
    /// A JSON object from field name to column name. Defaults to the suggested mapping.
    #[schema(value_type = Option<String>)]
    pub mapping: Option<BTreeMap<String, Option<String>>>,
    /// Reports what the import would do, and writes nothing.
    #[schema(required = false)]
    pub dry_run: bool,
    /// An ISO 3166 alpha-2 code, which helps to identify the code page of a CSV file.
    pub region: Option<String>,
    /// Defaults to the visible sheet whose headers fit the entity best.
    pub sheet_name: Option<String>,
    /// Decides numbers such as `1.250` in a column whose other values do not.
    pub decimal_mark: Option<DecimalMark>,
    /// The date of each new or changed opening balance whose row has none.
    pub opening_balance_date: Option<NaiveDate>,
    /// The language of the invitation mails.
    #[schema(required = false)]
    pub language: Language,
}

impl FromRequest<AppState> for ImportForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &AppState) -> ApiResult<Self> {
        let parts = FormParts::read(request, MAX_FILE_MB).await?;
        Ok(Self {
            mapping: parts.parse_optional_json("mapping")?,
            dry_run: parts.parse_optional_json("dryRun")?.unwrap_or(false),
            region: parts
                .parse_optional_text("region")?
                .map(validate_region)
                .transpose()?,
            sheet_name: parts.parse_optional_text("sheetName")?,
            decimal_mark: parts.parse_optional_text("decimalMark")?,
            opening_balance_date: parts
                .parse_optional_text("openingBalanceDate")?
                .map(|date| validate_date("openingBalanceDate", date))
                .transpose()?,
            language: parts.parse_optional_text("language")?.unwrap_or_default(),
            file: parts.file,
        })
    }
}

/// Returns `region` in lowercase: chardetng panics on a capital, a period or non-ASCII text. Digits
/// are accepted because phones also report UN M.49 regions, such as 419.
fn validate_region(region: String) -> ApiResult<String> {
    if !region.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
        return Err(ApiError::invalid(
            "region",
            "region must be an ISO 3166 alpha-2 code",
        ));
    }
    Ok(region.to_ascii_lowercase())
}
