use chrono::NaiveDate;
use uuid::Uuid;

/// Whose records a report or an export covers, and on which dates. Visibility is already applied.
pub struct ReportScope {
    pub company_id: Uuid,
    pub user_ids: Vec<Uuid>,
    pub from: NaiveDate,
    /// Inclusive.
    pub to: NaiveDate,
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
