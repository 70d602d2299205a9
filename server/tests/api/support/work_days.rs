use fieldstride_server::geo::Coordinate;
use fieldstride_server::work_days::derive_work_day_id;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{POINT_A, POINT_B, TestApp, TestUser, create_item, parse_time};

pub const DEVICE_ID: &str = "first-phone";

/// `date` is `MM-DD` in 2027.
pub fn get_work_day_id(user: &TestUser, date: &str) -> Uuid {
    derive_work_day_id(user.id, format!("2027-{date}").parse().unwrap())
}

/// Starts the day of `start_at`'s UTC date at `POINT_A`.
pub fn create_start_payload(user: &TestUser, start_at: &str) -> Value {
    let start_at = parse_time(start_at);
    json!({
        "action": "start",
        "id": derive_work_day_id(user.id, start_at.date_naive()),
        "date": start_at.date_naive(),
        "workScheduleId": user.work_schedule_id,
        "trackingDeviceId": DEVICE_ID,
        "startAt": start_at,
        "startLat": POINT_A.lat,
        "startLng": POINT_A.lng,
        "accuracyM": 10,
    })
}

pub fn create_end_payload(work_day_id: Uuid, end_at: &str) -> Value {
    json!({"action": "end", "id": work_day_id, "endAt": parse_time(end_at)})
}

pub fn create_point_payload(work_day_id: Uuid, coordinate: Coordinate, recorded_at: &str) -> Value {
    json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "workDayId": work_day_id,
        "deviceId": DEVICE_ID,
        "lat": coordinate.lat,
        "lng": coordinate.lng,
        "accuracyM": 10,
        "recordedAt": parse_time(recorded_at),
    })
}

pub fn create_point_item(work_day_id: Uuid, recorded_at: &str) -> Value {
    create_item(
        "locationPoint",
        create_point_payload(work_day_id, POINT_B, recorded_at),
    )
}

impl TestApp {
    pub async fn start_work_day(&self, user: &TestUser, start_at: &str) -> Uuid {
        let payload = create_start_payload(user, start_at);
        self.create_record(user, "workDay", payload).await
    }

    pub async fn end_work_day(&self, user: &TestUser, work_day_id: Uuid, end_at: &str) {
        self.apply_command(user, "workDay", create_end_payload(work_day_id, end_at))
            .await;
    }

    pub async fn transfer_tracking(
        &self,
        user: &TestUser,
        work_day_id: Uuid,
        device_id: &str,
        transferred_at: &str,
    ) {
        let payload = json!({
            "action": "transferTracking",
            "id": work_day_id,
            "trackingDeviceId": device_id,
            "transferredAt": parse_time(transferred_at),
        });
        self.apply_command(user, "workDay", payload).await;
    }

    pub async fn report_interruption(
        &self,
        user: &TestUser,
        work_day_id: Uuid,
        cause: &str,
        occurred_at: &str,
    ) {
        let payload = json!({
            "action": "reportInterruption",
            "id": work_day_id,
            "cause": cause,
            "occurredAt": parse_time(occurred_at),
        });
        self.apply_command(user, "workDay", payload).await;
    }

    pub async fn add_point(
        &self,
        user: &TestUser,
        work_day_id: Uuid,
        coordinate: Coordinate,
        recorded_at: &str,
    ) {
        let payload = create_point_payload(work_day_id, coordinate, recorded_at);
        self.apply_command(user, "locationPoint", payload).await;
    }

    /// Returns each stored point as `HH:mm <source>`, oldest first.
    pub async fn list_stored_points(&self, work_day_id: Uuid) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT to_char(recorded_at, 'HH24:MI ') || source FROM location_points
             WHERE work_day_id = $1 ORDER BY recorded_at",
        )
        .bind(work_day_id)
        .fetch_all(&self.pool)
        .await
        .unwrap()
    }
}
