use super::*;

fn summarize_duty_hour(points: &[TrackPoint], interruptions: &[Interruption]) -> TrackSummary {
    let track = Track {
        duty_range: create_range(0, 60),
        points,
        visits: &[],
        interruptions,
    };
    analyze_track(&track).summary
}

fn find_gap_cause(interruption_minute: i64) -> Option<InterruptionCause> {
    let interruption = Interruption {
        cause: InterruptionCause::LocationOff,
        occurred_at: create_time(interruption_minute),
    };
    summarize_duty_hour(&create_stationary_points(0..=30, 0), &[interruption]).gaps[0].cause
}

#[test]
fn six_minutes_are_not_a_gap() {
    let points = [create_points(0, &[0]), create_points(6, &[0])];
    assert_eq!(summarize_points(&points.concat()).gaps, []);
}

#[test]
fn gap_runs_to_the_end_of_duty() {
    let summary = summarize_duty_hour(&create_stationary_points(0..=30, 0), &[]);
    assert_eq!(
        summary.gaps,
        [Gap {
            range: create_range(30, 60),
            cause: None
        }]
    );
}

#[test]
fn takes_cause_from_interruption_within_it() {
    assert_eq!(find_gap_cause(32), Some(InterruptionCause::LocationOff));
}

#[test]
fn ignores_interruption_before_it() {
    assert_eq!(find_gap_cause(27), None);
}

#[test]
fn coverage_is_the_share_of_duty_outside_gaps() {
    let summary = summarize_duty_hour(&create_stationary_points(0..=30, 0), &[]);
    assert_eq!(summary.coverage_ratio, 0.5);
}

#[test]
fn coverage_is_zero_without_points() {
    assert_eq!(summarize_duty_hour(&[], &[]).coverage_ratio, 0.0);
}

#[test]
fn coverage_is_full_at_the_start_of_duty() {
    assert_eq!(
        summarize_points(&create_points(0, &[0])).coverage_ratio,
        1.0
    );
}
