use fieldstride_server::attendance::{
    AttendanceDay, AttendanceLeave, StoredWorkDay, UserRecords, WorkCalendar, calculate_totals,
};
use fieldstride_server::leave_requests::LeaveType;

use crate::support::*;

fn parse_work_day(work_day: &Value) -> StoredWorkDay {
    StoredWorkDay {
        user_id: Uuid::nil(),
        date: parse_json(&work_day["date"]),
        work_schedule_id: parse_json(&work_day["workScheduleId"]),
        status: parse_json(&work_day["status"]),
        start_at: parse_json(&work_day["startAt"]),
        end_at: parse_json(&work_day["endAt"]),
        auto_end_at: parse_json(&work_day["autoEndAt"]),
    }
}

fn parse_leave(request: &Value) -> AttendanceLeave {
    AttendanceLeave {
        id: Uuid::nil(),
        leave_type: LeaveType::Casual,
        status: parse_json(&request["status"]),
        from_date: parse_json(&request["fromDate"]),
        to_date: parse_json(&request["toDate"]),
    }
}

fn derive_days(case: &Value) -> Vec<AttendanceDay> {
    let calendar = WorkCalendar::new(
        parse_list(&case["schedules"], parse_schedule),
        &parse_list(&case["holidayDates"], parse_json),
        parse_json(&case["from"])..=parse_json(&case["to"]),
        parse_json(&case["now"]),
    )
    .unwrap();
    let work_days = parse_list(&case["workDays"], parse_work_day);
    let records = UserRecords {
        user_id: Uuid::nil(),
        joined_on: parse_json(&case["user"]["joinedOn"]),
        left_on: parse_json(&case["user"]["leftOn"]),
        inactive_periods: parse_json(&case["user"]["inactivePeriods"]),
        attendance_required: parse_json(&case["user"]["attendanceRequired"]),
        work_days: work_days.into_iter().map(|day| (day.date, day)).collect(),
        leave_requests: parse_list(&case["leaveRequests"], parse_leave),
    };
    records.derive_days(&calendar).collect()
}

/// Returns the cases of `group_name`, each merged over the file's defaults.
fn read_cases(group_name: &str) -> Vec<Value> {
    let vectors = read_vectors("attendance");
    let cases = vectors[group_name].as_array().unwrap().iter();
    cases
        .map(|case| merge_json(vectors["defaults"].clone(), case.clone()))
        .collect()
}

#[test]
fn statuses_match_attendance_vectors() {
    for case in read_cases("statuses") {
        let statuses: Vec<_> = derive_days(&case).iter().map(|day| day.status).collect();

        assert_eq!(json!(statuses), case["expected"], "{}", case["name"]);
    }
}

#[test]
fn totals_match_attendance_vectors() {
    for case in read_cases("totals") {
        let totals = json!(calculate_totals(derive_days(&case)));

        for (key, expected) in case["expected"].as_object().unwrap() {
            assert_eq!(&totals[key], expected, "{}: {key}", case["name"]);
        }
    }
}
