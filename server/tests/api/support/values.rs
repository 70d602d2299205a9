use axum_test::TestResponse;
use chrono::{DateTime, NaiveDateTime, Utc};
use fieldstride_server::geo::Coordinate;
use serde::de::DeserializeOwned;
use serde_json::Value;

/// A, B and C lie on one meridian, 1,112 m apart.
pub const POINT_A: Coordinate = Coordinate {
    lat: 48.0,
    lng: 11.0,
};
pub const POINT_B: Coordinate = Coordinate {
    lat: 48.01,
    lng: 11.0,
};
pub const POINT_C: Coordinate = Coordinate {
    lat: 48.02,
    lng: 11.0,
};

/// Parses `MM-DD HH:mm` or `MM-DD HH:mm:ss` as a UTC time in 2027.
pub fn parse_time(time: &str) -> DateTime<Utc> {
    let text = format!("2027-{time}");
    NaiveDateTime::parse_from_str(&text, "%F %R")
        .or_else(|_| NaiveDateTime::parse_from_str(&text, "%F %T"))
        .unwrap()
        .and_utc()
}

/// Returns `defaults` with the top-level fields of `overrides`.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        defaults[key] = value.clone();
    }
    defaults
}

/// Asserts the fields that `expected` names, and ignores the others.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    let keys = expected.as_object().unwrap().keys();
    let actual_fields: Value = keys.map(|key| (key, actual[key].clone())).collect();
    assert_eq!(actual_fields, expected);
}

#[track_caller]
pub fn assert_error(response: &TestResponse, status: u16, code: &str) {
    let body: Value = response.json();
    assert_eq!(
        (response.status_code().as_u16(), body["code"].as_str()),
        (status, Some(code))
    );
}

/// Returns the array of each record's `key`.
pub fn collect_field<'a>(records: impl IntoIterator<Item = &'a Value>, key: &str) -> Value {
    records
        .into_iter()
        .map(|record| record[key].clone())
        .collect()
}

/// Returns the array of `key` over the `items` of a page or of an order.
pub fn collect_item_field(parent: &Value, key: &str) -> Value {
    collect_field(parent["items"].as_array().unwrap(), key)
}

#[track_caller]
pub fn parse_json<T: DeserializeOwned>(value: &Value) -> T {
    T::deserialize(value).unwrap()
}

/// Returns a string without its quotes, and any other value as JSON.
pub fn format_text(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
