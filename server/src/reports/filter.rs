use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::report_scope::ReportScope;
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
    user_id: Option<Uuid>,
}

impl ReportFilter {
    pub async fn resolve(
        &self,
        connection: &mut PgConnection,
        actor: &Actor,
    ) -> ApiResult<ReportScope> {
        validate_date_range(("from", self.from), ("to", self.to))?;
        Ok(ReportScope {
            company_id: actor.company_id,
            user_ids: resolve_user_ids(connection, actor, self.user_id).await?,
            from: self.from,
            to: self.to,
        })
    }
}
