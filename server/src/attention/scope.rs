use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::auth::Actor;
use crate::company_calendar::get_work_hours;
use crate::error::ApiResult;
use crate::users::Role;
use crate::visibility::list_visible_user_ids;
use crate::work_window::WorkHours;

/// Long enough for a week's leave followed by a week's backlog.
const FLAG_LIFETIME: Days = Days::new(14);

pub struct AttentionScope {
    pub actor: Actor,
    /// The users whom `actor` supervises. Only an admin supervises themselves.
    pub user_ids: Vec<Uuid>,
    pub hours: WorkHours,
    pub now: DateTime<Utc>,
}

impl AttentionScope {
    pub async fn load(
        connection: &mut PgConnection,
        actor: Actor,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let mut user_ids = list_visible_user_ids(connection, &actor).await?;
        user_ids.retain(|id| *id != actor.user_id || actor.role == Role::Admin);
        let hours = get_work_hours(connection, actor.company_id, now).await?;
        Ok(Self {
            actor,
            user_ids,
            hours,
            now,
        })
    }

    pub fn get_today(&self) -> NaiveDate {
        self.hours.get_date(self.now)
    }

    /// Flags dated earlier have expired.
    pub fn get_first_date(&self) -> NaiveDate {
        self.get_today() - FLAG_LIFETIME
    }

    pub fn get_first_instant(&self) -> DateTime<Utc> {
        self.hours.get_midnight(self.get_first_date())
    }
}
