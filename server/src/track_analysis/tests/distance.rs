use super::LegKind::*;
use super::*;

#[test]
fn sums_moves() {
    let points = create_points(0, &[0, 1000, 400]);
    assert_eq!(summarize_points(&points).distance_m, 1600.0);
}

#[test]
fn ignores_drift() {
    let points = create_points(0, &[0, 40, -40, 30]);
    assert_eq!(summarize_points(&points).distance_m, 0.0);
}

#[test]
fn counts_short_moves_in_one_direction() {
    let points = create_points(0, &[0, 40, 80, 120, 160]);
    assert_eq!(summarize_points(&points).distance_m, 160.0);
}

#[test]
fn ignores_moves_within_a_dwell_period() {
    let points = create_points(0, &[0, 90, 0, 90, 0, 90, 0]);
    assert_eq!(summarize_points(&points).distance_m, 0.0);
}

#[test]
fn ignores_low_accuracy_point() {
    let mut points = create_points(0, &[0, 3000, 1000]);
    points[1].fix.accuracy_m = 900.0;
    assert_eq!(summarize_points(&points).distance_m, 1000.0);
}

#[test]
fn ignores_mocked_point() {
    let mut points = create_points(0, &[0, 3000, 1000]);
    points[1].fix.mocked = true;
    assert_eq!(summarize_points(&points).distance_m, 1000.0);
}

#[test]
fn ignores_repeated_outlier() {
    let points = create_points(0, &[0, 0, 0, 10_000, 10_000, 500, 1000]);
    assert_eq!(summarize_points(&points).distance_m, 1000.0);
}

#[test]
fn ignores_jump_between_two_long_runs() {
    let points = [
        create_stationary_points(0..=8, 0),
        create_stationary_points(10..=18, 90_000),
    ];
    assert_eq!(summarize_points(&points.concat()).distance_m, 0.0);
}

#[test]
fn counts_straight_line_across_30_minute_gap() {
    let points = [create_points(0, &[0]), create_points(30, &[9000])];
    assert_eq!(summarize_points(&points.concat()).distance_m, 9000.0);
}

#[test]
fn ignores_straight_line_across_one_hour_gap() {
    let points = [create_points(0, &[0, 500]), create_points(62, &[9000])];
    assert_eq!(summarize_points(&points.concat()).distance_m, 500.0);
}

#[test]
fn gap_is_a_leg_of_its_own() {
    let points = [
        create_points(0, &[0, 500, 1000]),
        create_points(64, &[9000, 9300]),
    ];
    assert_eq!(
        list_leg_distances(&points.concat()),
        [(Tracked, 1000.0), (LongGap, 8000.0), (Tracked, 300.0)]
    );
}

#[test]
fn dwell_period_ends_a_leg() {
    let points = [
        create_points(0, &[0]),
        create_stationary_points(2..=12, 1000),
        create_points(14, &[1700]),
    ];
    assert_eq!(
        list_leg_distances(&points.concat()),
        [(Tracked, 1000.0), (Tracked, 700.0)]
    );
}
