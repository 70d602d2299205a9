//! A company in Europe/Berlin that works 22:00 to 06:00, Monday to Friday, seen on Monday 03-29 at
//! 23:30. Its clocks moved forward on Sunday 03-28. The code below gives times in UTC.
//!
//! | Date | User | Visits | Orders | Payments | Duty |
//! |---|---|---|---|---|---|
//! | 03-25 | employee | | 40 | 25 | |
//! | 03-26 | employee | Harbor, Mill | 100 at Harbor | 60 cash | 8 h |
//! | 03-26 | peer | Mill | closing 250 at Mill | 70, corrected to 17.50 | late, 8 h auto-ended |
//! | 03-27 | employee | | 20 at Mill, breakage 10, cancelled 30, draft 50 | 45, voided | 7 h, 2,224 m |
//! | 03-29 | employee | Mill | | 15 cheque | on duty |
//! | 03-29 | peer | | allocation 30 at Mill | | on leave |
//! | 03-29 | other employee | Harbor | 1,000 at Harbor | 500 cash | 1 h |
//!
//! The employee's plan has Harbor and Mill on Fridays, and Harbor on Mondays.

use crate::support::*;

pub const PERIOD: &str = "from=2027-03-26&to=2027-03-29";

pub struct SampleCompany {
    pub app: TestApp,
    pub team: Team,
    pub harbor_id: Uuid,
    pub mill_id: Uuid,
    pub tea_id: Uuid,
}

impl SampleCompany {
    pub async fn create(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        let schedule = TestSchedule {
            work_start: "22:00",
            work_end: "06:00",
            time_zone: "Europe/Berlin",
        };
        let team = app.create_team_with(schedule).await;
        let company = Self {
            harbor_id: app.create_client(&team.admin, json!({})).await,
            mill_id: app
                .create_client(&team.admin, json!({"name": "Mill"}))
                .await,
            tea_id: app.create_product(&team.admin, json!({})).await,
            app,
            team,
        };
        company.set_plans().await;
        company.record_thursday().await;
        company.record_employee_friday().await;
        company.record_peer_friday().await;
        company.record_saturday().await;
        company.record_employee_monday().await;
        company.record_peer_monday().await;
        company.record_other_team_monday().await;
        company.app.run_jobs().await;
        company
    }

    /// `name` is the last segment of a `/reports` path.
    pub async fn get_report(&self, user: &TestUser, name: &str) -> Value {
        let path = format!("/reports/{name}?{PERIOD}");
        self.app.get_json(user, &path).await
    }

    async fn set_plans(&self) {
        let (app, admin, employee) = (&self.app, &self.team.admin, &self.team.employee);
        app.set_visit_plan(admin, employee, 5, &[self.harbor_id, self.mill_id])
            .await;
        app.set_visit_plan(admin, employee, 1, &[self.harbor_id])
            .await;
    }

    async fn record_thursday(&self) {
        let (app, employee) = (&self.app, &self.team.employee);
        app.set_time("03-25 12:00");
        self.order_tea(employee, self.harbor_id, 16, json!({}))
            .await;
        self.collect_payment(employee, 25.0, "cash").await;
    }

    async fn record_employee_friday(&self) {
        let (app, employee) = (&self.app, &self.team.employee);
        app.set_time("03-26 21:15");
        let day_id = app.start_work_day(employee, "03-26 21:00").await;
        self.visit_client(employee, day_id, self.harbor_id, "03-26 21:10")
            .await;
        let id = self
            .order_tea(employee, self.harbor_id, 40, json!({}))
            .await;
        let review =
            json!({"action": "acknowledge", "id": id, "acknowledgedAt": app.state.clock.now()});
        app.apply_command(&self.team.manager, "order", review).await;
        self.collect_payment(employee, 60.0, "cash").await;

        // 00:30 on Saturday: the visit has the shift's date, and the order the calendar's.
        app.set_time("03-26 23:30");
        self.visit_client(employee, day_id, self.mill_id, "03-26 23:30")
            .await;
        let order = json!({"items": [create_order_item("Crate", 2, 10.0)], "createdAt": app.state.clock.now()});
        app.create_order(employee, self.mill_id, order).await;
        app.end_work_day(employee, day_id, "03-27 05:00").await;
    }

    async fn record_peer_friday(&self) {
        let (app, peer) = (&self.app, &self.team.peer);
        app.set_time("03-26 21:40");
        let day_id = app.start_work_day(peer, "03-26 21:30").await;
        self.visit_client(peer, day_id, self.mill_id, "03-26 21:40")
            .await;
        self.order_tea(peer, self.mill_id, 100, json!({"type": "closing"}))
            .await;
        let correction = json!({
            "action": "correct",
            "id": self.collect_payment(peer, 70.0, "transfer").await,
            "replacementId": Uuid::now_v7(),
            "correctedAt": app.state.clock.now(),
            "reason": "Mistyped",
            "amount": 17.5,
        });
        app.apply_command(&self.team.manager, "payment", correction)
            .await;
    }

    async fn record_saturday(&self) {
        let (app, employee) = (&self.app, &self.team.employee);
        app.set_time("03-27 21:30");
        let day_id = app.start_work_day(employee, "03-27 21:00").await;
        app.add_point(employee, day_id, POINT_B, "03-27 21:02")
            .await;
        app.add_point(employee, day_id, POINT_C, "03-27 21:04")
            .await;

        let breakage = json!({"type": "breakage", "note": "Crushed"});
        self.order_tea(employee, self.harbor_id, 4, breakage).await;
        self.order_tea(employee, self.harbor_id, 20, json!({"status": "draft"}))
            .await;
        let order_id = self
            .order_tea(employee, self.harbor_id, 12, json!({}))
            .await;
        let cancellation = merge_json(
            create_order_cancel_payload(order_id),
            json!({"cancelledAt": app.state.clock.now()}),
        );
        app.apply_command(employee, "order", cancellation).await;
        let payment_id = self.collect_payment(employee, 45.0, "cash").await;
        app.void_payment(employee, payment_id, "03-27 21:30").await;
        app.end_work_day(employee, day_id, "03-28 04:00").await;
    }

    async fn record_employee_monday(&self) {
        let (app, employee) = (&self.app, &self.team.employee);
        app.set_time("03-29 21:30");
        let day_id = app.start_work_day(employee, "03-29 20:00").await;
        self.visit_client(employee, day_id, self.mill_id, "03-29 20:30")
            .await;
        self.collect_payment(employee, 15.0, "cheque").await;
    }

    async fn record_peer_monday(&self) {
        let (app, Team { manager, peer, .. }) = (&self.app, &self.team);
        let assignment =
            json!({"action": "assign", "userId": peer.id, "createdAt": parse_time("03-25 12:00")});
        let id = self.order_tea(manager, self.mill_id, 12, assignment).await;
        // 00:30 on Monday in summer time; in winter time it would still be Sunday.
        let submission =
            json!({"action": "submit", "id": id, "submittedAt": parse_time("03-28 22:30")});
        app.apply_command(peer, "order", submission).await;
        let leave_id = app.request_leave(peer, "2027-03-28", "2027-03-29").await;
        app.approve_leave(manager, leave_id).await;
    }

    async fn record_other_team_monday(&self) {
        let (app, user) = (&self.app, &self.team.other_employee);
        let day_id = app.start_work_day(user, "03-29 20:00").await;
        self.visit_client(user, day_id, self.harbor_id, "03-29 20:30")
            .await;
        self.order_tea(user, self.harbor_id, 400, json!({})).await;
        self.collect_payment(user, 500.0, "cash").await;
        app.end_work_day(user, day_id, "03-29 21:00").await;
    }

    async fn visit_client(&self, user: &TestUser, day_id: Uuid, client_id: Uuid, time: &str) {
        let visit_id = self.app.check_in(user, day_id, client_id, time).await;
        self.app.check_out(user, visit_id, time).await;
    }

    /// Orders `qty` × 2.50 at the current time.
    async fn order_tea(
        &self,
        user: &TestUser,
        client_id: Uuid,
        qty: i64,
        overrides: Value,
    ) -> Uuid {
        let item =
            json!({"productId": self.tea_id, "product": "Iced tea", "qty": qty, "unitPrice": 2.5});
        let order = json!({"items": [item], "createdAt": self.app.state.clock.now()});
        self.app
            .create_order(user, client_id, merge_json(order, overrides))
            .await
    }

    /// Records a payment by Harbor at the current time.
    async fn collect_payment(&self, user: &TestUser, amount: f64, method: &str) -> Uuid {
        let now = self.app.state.clock.now();
        let payment = json!({"amount": amount, "method": method, "recordedAt": now});
        self.app.create_payment(user, self.harbor_id, payment).await
    }
}
