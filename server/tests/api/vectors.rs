//! Rules that the app implements too, checked against the shared cases in `test-vectors/`.

use fieldstride_server::company_calendar::get_date_start;
use fieldstride_server::geo::{Coordinate, calculate_distance_m};

use crate::support::*;

fn parse_coordinate(coordinate: &Value) -> Coordinate {
    Coordinate {
        lat: parse_json(&coordinate["lat"]),
        lng: parse_json(&coordinate["lng"]),
    }
}

#[test]
fn distances_match_haversine_vectors() {
    let vectors = read_vectors("haversine");
    let tolerance_m: f64 = parse_json(&vectors["toleranceM"]);

    for case in vectors["cases"].as_array().unwrap() {
        let distance_m = calculate_distance_m(
            parse_coordinate(&case["from"]),
            parse_coordinate(&case["to"]),
        );

        let expected_m: f64 = parse_json(&case["expectedDistanceM"]);
        assert!(
            (distance_m - expected_m).abs() <= tolerance_m,
            "{}: got {distance_m}",
            case["name"]
        );
    }
}

#[test]
fn shifts_match_work_window_vectors() {
    for case in read_vectors("workWindow")["windows"].as_array().unwrap() {
        let shift = parse_hours(&case["schedule"]).get_shift(parse_json(&case["date"]));

        let window = json!({
            "shiftStartAt": shift.start_at,
            "shiftEndAt": shift.end_at,
            "earliestStartAt": shift.get_start_window().start(),
            "latestStartAt": shift.get_start_window().end(),
            "autoEndAt": shift.get_auto_end_at(),
        });
        assert_eq!(window, case["expected"], "{}", case["name"]);
    }
}

#[test]
fn start_dates_match_work_window_vectors() {
    for case in read_vectors("workWindow")["starts"].as_array().unwrap() {
        let hours = parse_hours(&case["schedule"]);
        let start_at = parse_json(&case["startAt"]);
        let previous_date = hours.get_date(start_at).pred_opt().unwrap();

        let date = previous_date
            .iter_days()
            .take(3)
            .find(|date| hours.get_shift(*date).allows_start_at(start_at));

        assert_eq!(json!(date), case["expectedDate"], "{}", case["name"]);
    }
}

#[test]
fn date_starts_match_date_start_vectors() {
    for case in read_vectors("dateStart").as_array().unwrap() {
        let schedules = parse_list(&case["schedules"], |schedule| {
            let defaults = json!({
                "id": Uuid::nil(),
                "workStart": "09:00",
                "workEnd": "17:00",
                "workingDays": [1],
            });
            parse_schedule(&merge_json(defaults, schedule.clone()))
        });

        let start_at = get_date_start(&schedules, parse_json(&case["date"])).unwrap();

        assert_eq!(json!(start_at), case["expected"], "{}", case["name"]);
    }
}
