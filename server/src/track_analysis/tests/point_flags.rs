use super::PointFlag::*;
use super::*;

fn flag_points(points: &[TrackPoint]) -> Vec<Option<PointFlag>> {
    analyze_track(&create_track(points)).point_flags
}

#[test]
fn accuracy_is_low_only_above_100_m() {
    let mut points = create_points(0, &[0, 0]);
    points[0].fix.accuracy_m = 100.0;
    points[1].fix.accuracy_m = 100.1;
    assert_eq!(flag_points(&points), [None, Some(LowAccuracy)]);
}

#[test]
fn outlier_between_two_points_is_a_jump() {
    let points = create_points(0, &[0, 90_000, 1000]);
    assert_eq!(flag_points(&points), [None, Some(ImpossibleJump), None]);
}

#[test]
fn first_point_can_be_the_jump() {
    let points = create_points(0, &[90_000, 0, 1000]);
    assert_eq!(flag_points(&points), [Some(ImpossibleJump), None, None]);
}

#[test]
fn event_point_just_after_an_interval_point_is_not_a_jump() {
    let mut points = create_points(0, &[0, 500]);
    points[1].recorded_at = points[0].recorded_at + TimeDelta::seconds(1);
    assert_eq!(flag_points(&points), [None, None]);
}
