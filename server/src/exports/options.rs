use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::report_scope::ReportScope;
use crate::validation::validate_date_range;
use crate::visibility::list_visible_user_ids;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ExportFormat {
    #[default]
    Xlsx,
    Csv,
}

#[derive(Clone, Copy, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportOptions {
    /// The first company date. Required, except for clients.
    from: Option<NaiveDate>,
    /// The last company date, inclusive. The range has at most 366 days.
    to: Option<NaiveDate>,
    #[serde(default)]
    #[param(inline)]
    pub format: ExportFormat,
    /// The language of headers and statuses.
    #[serde(default)]
    #[param(inline)]
    pub language: Language,
}

impl ExportOptions {
    pub async fn resolve(
        &self,
        connection: &mut PgConnection,
        actor: &Actor,
    ) -> ApiResult<ReportScope> {
        let (from, to) = (
            require_date("from", self.from)?,
            require_date("to", self.to)?,
        );
        validate_date_range(("from", from), ("to", to))?;
        let user_ids = list_visible_user_ids(connection, actor).await?;
        Ok(ReportScope {
            company_id: actor.company_id,
            user_ids,
            from,
            to,
        })
    }
}

fn require_date(field: &str, date: Option<NaiveDate>) -> ApiResult<NaiveDate> {
    date.ok_or_else(|| ApiError::invalid(field, format!("{field} is required")))
}
