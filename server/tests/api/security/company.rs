use fieldstride_server::auth::create_session;

use super::examples::create_example;
use super::operation::{Operation, Outcome};
use crate::support::*;

const ORDER_TOTAL: f64 = 7319.25;
const PAYMENT_AMOUNT: f64 = 4871.75;

/// A company whose `team.employee`, the owner, is on duty and has records of every kind.
pub struct SampleCompany<'a> {
    pub app: &'a TestApp,
    pub team: Team,
    pub ids: RecordIds,
    /// The body of a valid `POST /auth/verify`, for an address without a company.
    pub credentials: Value,
    foreign_admin: TestUser,
}

/// Each array has a second record for the command that conflicts with the first record's.
#[derive(Default)]
pub struct RecordIds {
    pub clients: [Uuid; 2],
    pub product: Uuid,
    pub holiday: Uuid,
    pub invitation: Uuid,
    pub deletion_request: Uuid,
    pub work_day: Uuid,
    pub visit: Uuid,
    pub selfie: Uuid,
    /// Has no file yet.
    pub receipt: Uuid,
    pub tasks: [Uuid; 2],
    pub draft: Uuid,
    pub order: Uuid,
    pub payments: [Uuid; 2],
    pub leave_requests: [Uuid; 2],
    pub dispatch: Uuid,
}

impl<'a> SampleCompany<'a> {
    pub async fn create(app: &'a TestApp) -> Self {
        app.set_time("03-10 10:00");
        // Each company requests a sign-in code, which would reach the limit per IP address.
        app.execute_sql("DELETE FROM rate_limit_entries").await;
        let email = create_email(Uuid::now_v7());
        let mut company = Self {
            app,
            team: app.create_team().await,
            foreign_admin: app.create_team().await.admin,
            ids: RecordIds::default(),
            credentials: json!({"code": app.receive_code(&email).await, "email": email}),
        };
        company.add_reference_data().await;
        company.add_inactive_users().await;
        company.add_field_work().await;
        company.add_sales().await;
        company
    }

    pub async fn send_input(&self, caller: &str, operation: Operation, input: &Value) -> Outcome {
        let token = self.get_token(caller).await;
        operation
            .send_input(self.app, token.as_deref(), input)
            .await
    }

    pub async fn get_token(&self, caller: &str) -> Option<String> {
        Some(match caller {
            "anonymous" => return None,
            "nonmember" => self.create_session_without_company(Uuid::now_v7()).await,
            "invitee" => {
                self.create_session_without_company(self.ids.invitation)
                    .await
            }
            "owner" => self.team.employee.token.clone(),
            "peer" => self.team.peer.token.clone(),
            "manager" => self.team.manager.token.clone(),
            "other_manager" => self.team.other_manager.token.clone(),
            "admin" => self.team.admin.token.clone(),
            "foreign_admin" => self.foreign_admin.token.clone(),
            "deactivated" => self.team.other_employee.token.clone(),
            _ => panic!("caller {caller} is unknown"),
        })
    }

    /// Returns the matrix cell of a successful response. Amounts reveal the owner's data in totals.
    pub fn classify_body(&self, body: &str) -> &'static str {
        let Team {
            company_id,
            employee,
            manager,
            ..
        } = &self.team;
        let contains_id = |id: &Uuid| body.contains(&id.to_string());
        let contains_amount = |amount: &f64| body.contains(&amount.to_string());
        let amounts = [ORDER_TOTAL, PAYMENT_AMOUNT, 2.0 * PAYMENT_AMOUNT];
        let is_photo = body.contains("JFIF");

        if contains_id(&employee.id) || amounts.iter().any(contains_amount) || is_photo {
            "private"
        } else if self
            .ids
            .clients
            .iter()
            .chain([company_id, &manager.id])
            .any(contains_id)
        {
            "shared"
        } else {
            "ok"
        }
    }

    async fn add_reference_data(&mut self) {
        // An export has no id column, so its text carries the id that `classify_body` searches for.
        let fields = json!({"name": self.team.company_id});
        for index in 0..2 {
            self.ids.clients[index] = self
                .add_record("admin", "client.create", fields.clone())
                .await;
        }
        self.ids.product = self.add_record("admin", "product.create", json!({})).await;
        self.ids.holiday = self.app.add_holiday(&self.team.admin, "2027-03-25").await;
    }

    /// The deactivated user is an admin, so only the deactivation can refuse them.
    async fn add_inactive_users(&mut self) {
        let (
            app,
            Team {
                admin,
                other_employee,
                ..
            },
        ) = (self.app, &self.team);
        self.ids.deletion_request = app.request_deletion(other_employee).await;
        app.update_user(admin, other_employee.id, json!({"role": "admin"}))
            .await;
        app.apply_user_action(admin, "deactivate", other_employee.id)
            .await;

        let id = Uuid::now_v7();
        let fields = json!({"id": id, "email": create_email(id)});
        self.ids.invitation = self.add_record("admin", "user.invite", fields).await;
    }

    async fn add_field_work(&mut self) {
        let (app, owner) = (self.app, &self.team.employee);
        self.ids.work_day = app.start_work_day(owner, "03-10 09:00").await;
        self.ids.selfie = Uuid::now_v7();
        let fields = json!({"checkInSelfieId": self.ids.selfie, "note": owner.id});
        self.ids.visit = self.add_record("owner", "visit.checkIn", fields).await;
        app.upload_photo(owner, self.ids.selfie, "selfie", create_jpeg(8, 8))
            .await;

        self.add_record("manager", "visitPlan.set", json!({})).await;
        self.ids.dispatch = self
            .add_record("manager", "dispatch.create", json!({}))
            .await;
        for (index, date) in ["2027-03-15", "2027-03-16"].into_iter().enumerate() {
            self.ids.tasks[index] = self.add_record("owner", "task.create", json!({})).await;
            self.ids.leave_requests[index] = app.request_leave(owner, date, date).await;
        }
        let timeline_path = format!("/users/{}/timeline?date=2027-03-10", owner.id);
        app.get_json(&self.team.manager, &timeline_path).await;
    }

    async fn add_sales(&mut self) {
        let fields = json!({"items": [create_order_item("Juice", 1, ORDER_TOTAL)]});
        self.ids.order = self.add_record("owner", "order.create", fields).await;
        self.ids.draft = self
            .add_record("owner", "order.create", json!({"status": "draft"}))
            .await;
        for index in 0..2 {
            self.ids.receipt = Uuid::now_v7();
            let fields = json!({"amount": PAYMENT_AMOUNT, "receiptPhotoId": self.ids.receipt});
            self.ids.payments[index] = self.add_record("owner", "payment.create", fields).await;
        }
    }

    async fn add_record(&self, caller: &str, command: &'static str, overrides: Value) -> Uuid {
        let input = merge_json(create_example(self, Operation(command)), overrides);
        let outcome = self.send_input(caller, Operation(command), &input).await;
        outcome.assert_success();
        parse_json(&input["id"])
    }

    async fn create_session_without_company(&self, email_id: Uuid) -> String {
        let mut connection = self.app.pool.acquire().await.unwrap();
        let (email, now) = (create_email(email_id), self.app.state.clock.now());
        create_session(&mut connection, &email, None, now)
            .await
            .unwrap()
    }
}

pub fn create_email(id: Uuid) -> String {
    format!("{id}@example.com")
}
