mod adherence;
mod commands;
mod history;

use fieldstride_server::visit_plans::derive_visit_plan_id;

use crate::support::*;

/// The weekday of 03-03, 03-10 and 03-17.
const WEDNESDAY: i16 = 3;

/// A team with two clients. Every plan is `team.employee`'s.
struct PlanFixture {
    app: TestApp,
    team: Team,
    client_ids: [Uuid; 2],
}

impl PlanFixture {
    async fn create(pool: PgPool) -> Self {
        let (app, team) = start_app_with_team(pool).await;
        let client_ids = [
            app.create_client(&team.manager, json!({})).await,
            app.create_client(&team.manager, json!({})).await,
        ];
        Self {
            app,
            team,
            client_ids,
        }
    }

    async fn set_plan(&self, weekday: i16, client_ids: &[Uuid]) {
        let Self { app, team, .. } = self;
        app.set_visit_plan(&team.manager, &team.employee, weekday, client_ids)
            .await;
    }

    async fn get_plan(&self, weekday: i16) -> Value {
        let employee = &self.team.employee;
        let id = derive_visit_plan_id(employee.id, weekday);
        self.app.get_record(employee, "visitPlan", id).await
    }

    async fn archive_client(&self, id: Uuid) {
        self.app.archive_client(&self.team.manager, id).await;
    }

    async fn start_duty(&self) -> Uuid {
        self.app
            .start_work_day(&self.team.employee, "03-10 09:00")
            .await
    }

    /// `date` is `MM-DD` in 2027.
    async fn list_planned_visits(&self, date: &str) -> Vec<Value> {
        let path = format!("/users/{}/timeline?date=2027-{date}", self.team.employee.id);
        let timeline = self.app.get_json(&self.team.admin, &path).await;
        parse_json(&timeline["plannedVisits"])
    }

    async fn list_planned_ids(&self, date: &str) -> Value {
        collect_field(&self.list_planned_visits(date).await, "clientId")
    }
}
