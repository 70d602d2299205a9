use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::validation::validate_date_range;
use crate::visibility::resolve_user_ids;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReportFilter {
    /// The first company date.
    from: NaiveDate,
    /// The last company date, inclusive.
    to: NaiveDate,
    /// By default, the caller and everyone they supervise.
    pub user_id: Option<Uuid>,
}

/// Whose records a report counts, and on which dates. Visibility is already applied.
pub struct ReportScope {
    pub company_id: Uuid,
    pub user_ids: Vec<Uuid>,
    pub from: NaiveDate,
    /// Inclusive.
    pub to: NaiveDate,
}

impl ReportFilter {
    pub async fn resolve(
        &self,
        connection: &mut PgConnection,
        actor: &Actor,
    ) -> ApiResult<ReportScope> {
        validate_date_range(self.from, self.to)?;
        Ok(ReportScope {
            company_id: actor.company_id,
            user_ids: resolve_user_ids(connection, actor, self.user_id).await?,
            from: self.from,
            to: self.to,
        })
    }
}

impl ReportScope {
    pub fn with_dates(&self, from: NaiveDate, to: NaiveDate) -> Self {
        Self {
            company_id: self.company_id,
            user_ids: self.user_ids.clone(),
            from,
            to,
        }
    }
}
