mod auto_close;
mod check_in;
mod check_out;
mod reading;

use crate::support::*;

/// At 12:00, the employee has been on duty since 09:00 and the company has a client at `POINT_A`.
struct VisitFixture {
    app: TestApp,
    team: Team,
    work_day_id: Uuid,
    client_id: Uuid,
}

impl VisitFixture {
    async fn create(pool: PgPool) -> Self {
        let (app, team, work_day_id) = start_team_on_duty(pool).await;
        let client_id = app.create_client(&team.manager, json!({})).await;
        app.set_time("03-10 12:00");
        Self {
            app,
            team,
            work_day_id,
            client_id,
        }
    }

    fn create_check_in(&self, check_in_at: &str, overrides: Value) -> Value {
        let payload = create_check_in_payload(self.work_day_id, self.client_id, check_in_at);
        merge_json(payload, overrides)
    }

    /// Sends the employee's visit command and returns the resulting visit.
    async fn apply_command(&self, payload: Value) -> Value {
        let visit_id = parse_json(&payload["id"]);
        self.app
            .apply_command(&self.team.employee, "visit", payload)
            .await;
        self.get_visit(visit_id).await
    }

    async fn reject_command(&self, payload: Value) -> Value {
        self.app
            .reject_command(&self.team.employee, "visit", payload)
            .await
    }

    async fn check_in(&self, check_in_at: &str) -> Uuid {
        let employee = &self.team.employee;
        self.app
            .check_in(employee, self.work_day_id, self.client_id, check_in_at)
            .await
    }

    async fn check_out(&self, visit_id: Uuid, check_out_at: &str) {
        self.app
            .check_out(&self.team.employee, visit_id, check_out_at)
            .await;
    }

    /// Returns the resulting work day.
    async fn end_work_day(&self, end_at: &str) -> Value {
        let employee = &self.team.employee;
        self.app
            .end_work_day(employee, self.work_day_id, end_at)
            .await;
        self.app
            .get_record(employee, "workDay", self.work_day_id)
            .await
    }

    async fn get_visit(&self, visit_id: Uuid) -> Value {
        let path = format!("/visits/{visit_id}");
        self.app.get_json(&self.team.manager, &path).await
    }
}
