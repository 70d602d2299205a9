use fieldstride_server::company_calendar::CalendarSchedule;
use fieldstride_server::work_window::WorkHours;
use serde_json::Value;

use super::parse_json;

/// Reads `test-vectors/<name>.json`.
pub fn read_vectors(name: &str) -> Value {
    let text = std::fs::read_to_string(format!("../test-vectors/{name}.json")).unwrap();
    serde_json::from_str(&text).unwrap()
}

pub fn parse_list<T>(list: &Value, parse_item: fn(&Value) -> T) -> Vec<T> {
    list.as_array().unwrap().iter().map(parse_item).collect()
}

pub fn parse_hours(schedule: &Value) -> WorkHours {
    let time_zone = schedule["timeZone"].as_str().unwrap();
    WorkHours::new(
        parse_json(&schedule["workStart"]),
        parse_json(&schedule["workEnd"]),
        time_zone,
    )
    .unwrap()
}

pub fn parse_schedule(schedule: &Value) -> CalendarSchedule {
    CalendarSchedule {
        id: parse_json(&schedule["id"]),
        hours: parse_hours(schedule),
        working_days: parse_json(&schedule["workingDays"]),
        effective_from: parse_json(&schedule["effectiveFrom"]),
    }
}
