mod cancellation;
mod creation;
mod lists;
mod marks;
mod positions;
mod reopening;
mod timeline;

use fieldstride_server::geo::Coordinate;

use crate::support::*;

/// A dispatch of `team.employee` for 03-10, with two stops at clients pinned at `POINT_A`.
struct DispatchFixture {
    app: TestApp,
    team: Team,
    id: Uuid,
    client_ids: [Uuid; 2],
}

impl DispatchFixture {
    async fn create(pool: PgPool) -> Self {
        Self::create_with(pool, TestSchedule::default()).await
    }

    async fn create_with(pool: PgPool, schedule: TestSchedule) -> Self {
        let app = TestApp::start(pool).await;
        let team = app.create_team_with(schedule).await;
        let client_ids = [
            app.create_client(&team.manager, json!({})).await,
            app.create_client(&team.manager, json!({})).await,
        ];
        let id = Uuid::now_v7();
        let fixture = Self {
            app,
            team,
            id,
            client_ids,
        };
        fixture.add_dispatch(json!({"id": id})).await;
        fixture
    }

    fn create_dispatch_payload(&self, overrides: Value) -> Value {
        let defaults = json!({
            "action": "create",
            "id": Uuid::now_v7(),
            "assigneeId": self.team.employee.id,
            "date": "2027-03-10",
            "stops": self.client_ids.map(|id| json!({"clientId": id})),
            "createdAt": parse_time("03-10 08:00"),
        });
        merge_json(defaults, overrides)
    }

    async fn add_dispatch(&self, overrides: Value) -> Uuid {
        let payload = self.create_dispatch_payload(overrides);
        self.app
            .create_record(&self.team.manager, "dispatch", payload)
            .await
    }

    /// Sends a command for the fixture's dispatch as its assignee.
    async fn apply_command(&self, command: Value) {
        self.apply_command_as(&self.team.employee, command).await;
    }

    async fn apply_command_as(&self, user: &TestUser, command: Value) {
        let payload = merge_json(json!({"id": self.id}), command);
        self.app.apply_command(user, "dispatch", payload).await;
    }

    async fn reject_command(&self, command: Value) -> Value {
        self.reject_command_as(&self.team.employee, command).await
    }

    async fn reject_command_as(&self, user: &TestUser, command: Value) -> Value {
        let payload = merge_json(json!({"id": self.id}), command);
        self.app.reject_command(user, "dispatch", payload).await
    }

    async fn get_dispatch(&self) -> Value {
        self.app
            .get_record(&self.team.employee, "dispatch", self.id)
            .await
    }

    async fn get_first_stop(&self) -> Value {
        self.get_dispatch().await["stops"][0].clone()
    }
}

fn create_arrival(seq: i32, time: &str) -> Value {
    json!({"action": "arrive", "seq": seq, "arrivedAt": parse_time(time)})
}

fn create_delivery(seq: i32, time: &str) -> Value {
    json!({"action": "deliver", "seq": seq, "deliveredAt": parse_time(time)})
}

fn create_skip(seq: i32, time: &str) -> Value {
    json!({"action": "skip", "seq": seq, "skippedAt": parse_time(time), "reason": "Shop closed"})
}

fn create_reopening(seq: i32, time: &str) -> Value {
    json!({"action": "reopenStop", "seq": seq, "reopenedAt": parse_time(time)})
}

fn create_cancellation() -> Value {
    json!({"action": "cancel", "cancelledAt": parse_time("03-10 09:30"), "reason": "Van broke down"})
}

fn add_position(command: Value, coordinate: Coordinate) -> Value {
    merge_json(
        command,
        json!({"lat": coordinate.lat, "lng": coordinate.lng, "accuracyM": 10}),
    )
}
