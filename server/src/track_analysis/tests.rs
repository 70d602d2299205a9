use std::ops::RangeInclusive;

use uuid::Uuid;

use super::*;
use crate::geo::Coordinate;
use crate::work_days::InterruptionCause;

const METRES_PER_DEGREE: f64 = 111_194.926_6;

fn create_time(minute: i64) -> DateTime<Utc> {
    DateTime::UNIX_EPOCH + TimeDelta::minutes(minute)
}

fn create_range(start_minute: i64, end_minute: i64) -> TimeRange {
    TimeRange::new(create_time(start_minute), create_time(end_minute))
}

/// Creates a point every 2 minutes from `start_minute`, each that many metres north of (48, 11).
fn create_points(start_minute: i64, offsets_m: &[i32]) -> Vec<TrackPoint> {
    std::iter::zip((start_minute..).step_by(2), offsets_m)
        .map(|(minute, &offset_m)| TrackPoint {
            recorded_at: create_time(minute),
            fix: Fix {
                coordinate: Coordinate {
                    lat: 48.0 + f64::from(offset_m) / METRES_PER_DEGREE,
                    lng: 11.0,
                },
                accuracy_m: 10.0,
                mocked: false,
            },
        })
        .collect()
}

fn create_stationary_points(minutes: RangeInclusive<i64>, offset_m: i32) -> Vec<TrackPoint> {
    let start_minute = *minutes.start();
    create_points(start_minute, &vec![offset_m; minutes.step_by(2).count()])
}

fn create_track(points: &[TrackPoint]) -> Track<'_> {
    Track {
        duty_range: TimeRange::new(points[0].recorded_at, points[points.len() - 1].recorded_at),
        points,
        visits: &[],
        interruptions: &[],
    }
}

fn summarize_points(points: &[TrackPoint]) -> TrackSummary {
    analyze_track(&create_track(points)).summary
}

fn list_leg_distances(points: &[TrackPoint]) -> Vec<(LegKind, f64)> {
    let legs = summarize_points(points).legs;
    legs.iter().map(|leg| (leg.kind, leg.distance_m)).collect()
}

mod point_flags {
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
}

mod distance {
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
}

mod dwell_periods {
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
}

mod gaps {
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
}
