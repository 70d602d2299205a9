//! An employee with every kind of personal data, and an open deletion request.

use axum_test::TestRequest;
use fieldstride_server::auth::authenticate;
use fieldstride_server::deletion_requests::apply_command;
use fieldstride_server::geo::Coordinate;
use fieldstride_server::transaction::CompanyTransaction;

use crate::support::*;

/// Every position of the employee. Its digits occur in no other value, so a text search finds it.
pub const POSITION: Coordinate = Coordinate {
    lat: 68.123456789,
    lng: 71.987654321,
};

pub struct ErasureFixture {
    pub app: TestApp,
    pub team: Team,
    pub client_id: Uuid,
    /// Today's day, which is on duty. Yesterday's has ended.
    pub work_day_id: Uuid,
    /// A registered selfie whose file has not been uploaded.
    pending_photo_id: Uuid,
    request_id: Uuid,
}

impl ErasureFixture {
    pub async fn create(pool: PgPool) -> Self {
        let (app, team) = start_app_with_team(pool).await;
        app.set_time("03-10 12:00");
        let fixture = Self {
            client_id: app.create_client(&team.manager, json!({})).await,
            work_day_id: get_work_day_id(&team.employee, "03-10"),
            pending_photo_id: Uuid::now_v7(),
            request_id: app.request_deletion(&team.employee).await,
            app,
            team,
        };
        fixture.record_personal_data().await;
        fixture
    }

    pub async fn complete_request(&self) {
        self.app
            .complete_deletion(&self.team.admin, self.request_id)
            .await;
    }

    /// Returns the completion's transaction, uncommitted.
    pub async fn begin_completion(&self) -> CompanyTransaction {
        let session = authenticate(&self.app.state, &self.team.admin.token)
            .await
            .unwrap();
        let mut transaction = self.app.begin_transaction(self.team.company_id).await;
        let command = parse_json(&create_completion_payload(self.request_id));
        apply_command(&mut transaction, &session.actor.unwrap(), command)
            .await
            .unwrap();
        transaction
    }

    pub fn upload_pending_photo(&self) -> TestRequest {
        self.app.upload_photo(
            &self.team.employee,
            self.pending_photo_id,
            "selfie",
            create_jpeg(16, 16),
        )
    }

    pub async fn list_tables_with_position(&self) -> Vec<String> {
        self.list_tables_matching(&format!("{}|{}", POSITION.lat, POSITION.lng))
            .await
    }

    /// Searches every column of every table for the regular expression `pattern`.
    pub async fn list_tables_matching(&self, pattern: &str) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT table_name::text FROM information_schema.tables
             WHERE table_schema = 'public'
               AND table_to_xml(format('%I.%I', table_schema, table_name)::regclass, false, false, '')::text ~ $1
             ORDER BY 1",
        )
        .bind(pattern)
        .fetch_all(&self.app.pool)
        .await
        .unwrap()
    }

    pub fn create_check_in_payload(&self, check_in_at: &str) -> Value {
        let payload = create_check_in_payload(self.work_day_id, self.client_id, check_in_at);
        add_position(payload, "checkIn")
    }

    async fn record_personal_data(&self) {
        self.app.receive_code(&self.team.employee.email).await;
        self.record_work_days().await;
        self.record_visit().await;
        self.record_payment().await;
        self.record_dispatch_stop().await;
    }

    async fn record_work_days(&self) {
        let employee = &self.team.employee;
        let create_start =
            |start_at| add_position(create_start_payload(employee, start_at), "start");
        let end = create_end_payload(get_work_day_id(employee, "03-09"), "03-09 17:00");
        let selfie = json!({"startSelfieId": self.pending_photo_id});

        self.apply_command("workDay", create_start("03-09 09:00"))
            .await;
        self.apply_command("workDay", add_position(end, "end"))
            .await;
        self.apply_command("workDay", merge_json(create_start("03-10 09:00"), selfie))
            .await;
        self.apply_command(
            "locationPoint",
            create_point_payload(self.work_day_id, POSITION, "03-10 09:02"),
        )
        .await;
    }

    async fn record_visit(&self) {
        let check_in = self.create_check_in_payload("03-10 10:00");
        let check_out = create_check_out_payload(parse_json(&check_in["id"]), "03-10 10:20");
        let selfie_id = parse_json(&check_in["checkInSelfieId"]);

        self.apply_command("visit", check_in).await;
        self.apply_command("visit", add_position(check_out, "checkOut"))
            .await;
        self.upload_photo(selfie_id, "selfie").await;
    }

    async fn record_payment(&self) {
        let receipt_id = Uuid::now_v7();
        let fields = json!({"amount": 19.99, "receiptPhotoId": receipt_id});
        let payment = create_payment_payload(self.client_id, fields);

        self.apply_command("payment", payment).await;
        self.upload_photo(receipt_id, "receipt").await;
    }

    async fn record_dispatch_stop(&self) {
        let id = Uuid::now_v7();
        let dispatch = json!({
            "action": "create",
            "id": id,
            "assigneeId": self.team.employee.id,
            "date": "2027-03-10",
            "stops": [{"clientId": self.client_id}],
            "createdAt": parse_time("03-10 08:00"),
        });
        let arrival = json!({
            "action": "arrive",
            "id": id,
            "seq": 1,
            "arrivedAt": parse_time("03-10 11:30"),
            "lat": POSITION.lat,
            "lng": POSITION.lng,
            "accuracyM": 10,
        });

        self.app
            .apply_command(&self.team.manager, "dispatch", dispatch)
            .await;
        self.apply_command("dispatch", arrival).await;
    }

    async fn apply_command(&self, entity: &str, payload: Value) {
        self.app
            .apply_command(&self.team.employee, entity, payload)
            .await;
    }

    async fn upload_photo(&self, id: Uuid, kind: &str) {
        let request = self
            .app
            .upload_photo(&self.team.employee, id, kind, create_jpeg(16, 16));
        request.await.assert_status(StatusCode::NO_CONTENT);
    }
}

/// Sets `<prefix>Lat` and `<prefix>Lng` to `POSITION`.
fn add_position(payload: Value, prefix: &str) -> Value {
    let (lat_key, lng_key) = (format!("{prefix}Lat"), format!("{prefix}Lng"));
    merge_json(
        payload,
        json!({lat_key: POSITION.lat, lng_key: POSITION.lng, "accuracyM": 10}),
    )
}
