use super::*;

fn list_dwell_minutes(points: &[TrackPoint]) -> Vec<i64> {
    let periods = summarize_points(points).dwell_periods;
    periods
        .iter()
        .map(|period| period.duration_s / 60)
        .collect()
}

fn find_dwell_visit_id(visit_range: TimeRange, offset_m: i32) -> Option<Uuid> {
    let points = create_stationary_points(0..=20, offset_m);
    let track = Track {
        visits: &[VisitPeriod {
            visit_id: Uuid::max(),
            range: visit_range,
            center: Coordinate {
                lat: 48.0,
                lng: 11.0,
            },
            radius_m: 200.0,
        }],
        ..create_track(&points)
    };
    analyze_track(&track).summary.dwell_periods[0].visit_id
}

#[test]
fn ten_minutes_are_enough() {
    assert_eq!(
        list_dwell_minutes(&create_stationary_points(0..=10, 0)),
        [10]
    );
}

#[test]
fn eight_minutes_are_not_enough() {
    assert!(list_dwell_minutes(&create_stationary_points(0..=8, 0)).is_empty());
}

#[test]
fn gap_in_one_location_is_not_a_dwell_period() {
    let points = [create_points(0, &[0, 0]), create_points(62, &[0, 0])];
    assert!(list_dwell_minutes(&points.concat()).is_empty());
}

#[test]
fn duration_excludes_gaps() {
    let points = [
        create_stationary_points(0..=8, 0),
        create_stationary_points(68..=72, 0),
    ];
    assert_eq!(list_dwell_minutes(&points.concat()), [12]);
}

#[test]
fn continues_through_inaccurate_fix_within_its_error() {
    let mut points = create_points(0, &[0, 0, 0, 800, 0, 0]);
    points[3].fix.accuracy_m = 900.0;
    assert_eq!(list_dwell_minutes(&points), [10]);
}

#[test]
fn ends_at_inaccurate_fix_beyond_its_error() {
    let mut points = create_points(0, &[0, 0, 0, 800, 0, 0]);
    points[3].fix.accuracy_m = 200.0;
    assert!(list_dwell_minutes(&points).is_empty());
}

#[test]
fn spans_the_antimeridian() {
    let mut points = create_stationary_points(0..=10, 0);
    for (point, lng) in points.iter_mut().zip([179.9999, -179.9999].repeat(3)) {
        point.fix.coordinate.lng = lng;
    }
    assert_eq!(list_dwell_minutes(&points), [10]);
}

#[test]
fn matches_overlapping_visit() {
    assert_eq!(
        find_dwell_visit_id(create_range(5, 30), 0),
        Some(Uuid::max())
    );
}

#[test]
fn is_unscheduled_without_overlapping_visit() {
    assert_eq!(find_dwell_visit_id(create_range(25, 30), 0), None);
}

#[test]
fn is_unscheduled_outside_radius_of_overlapping_visit() {
    assert_eq!(find_dwell_visit_id(create_range(5, 30), 300), None);
}
