use super::Identity;
use super::matcher::Match::{self, Ambiguous, DuplicateOfRow, New, Record};
use super::matcher::match_rows;
use crate::geo::Coordinate;

fn create_product(code: Option<&str>, unit: Option<&str>, price: i64) -> Identity {
    Identity::new(code, Some("Cola"), unit).with_price(Some(price.into()))
}

fn create_products<const N: usize>(prices: [i64; N]) -> [Identity; N] {
    prices.map(|price| create_product(None, None, price))
}

/// 0.001 degrees of latitude are 111 m.
fn create_branches<const N: usize>(latitudes: [f64; N]) -> [Identity; N] {
    latitudes.map(|lat| {
        Identity::new(None, Some("Spar"), None).with_pin(Some(Coordinate { lat, lng: 11.0 }))
    })
}

fn match_changed_rows(rows: &[Identity], records: &[Identity]) -> Vec<Match> {
    match_rows(rows, records, &|_, _| false)
}

#[test]
fn different_code_is_another_record() {
    let rows = [create_product(Some("B"), None, 1)];
    let records = [create_product(Some("A"), None, 1)];

    assert_eq!(match_changed_rows(&rows, &records), [New]);
}

#[test]
fn new_code_matches_record_without_code() {
    let rows = [create_product(Some("A"), None, 2)];

    assert_eq!(
        match_changed_rows(&rows, &create_products([1])),
        [Record(0)]
    );
}

#[test]
fn code_without_its_leading_zeros_matches_record_of_same_name() {
    let rows = [create_product(Some("7"), None, 1)];
    let records = [create_product(Some("007"), None, 1)];

    assert_eq!(match_changed_rows(&rows, &records), [Record(0)]);
}

#[test]
fn code_formatted_as_number_matches_record_of_same_name() {
    let rows = ["1,101", "1 102", "1103.0"].map(|code| create_product(Some(code), None, 1));
    let records = ["1101", "1102", "1103"].map(|code| create_product(Some(code), None, 1));

    assert_eq!(
        match_changed_rows(&rows, &records),
        [Record(0), Record(1), Record(2)]
    );
}

#[test]
fn exact_code_takes_precedence_over_code_without_zeros() {
    let rows = [
        create_product(Some("7"), None, 1),
        create_product(Some("007"), None, 1),
    ];
    let records = [create_product(Some("007"), None, 1)];

    assert_eq!(match_changed_rows(&rows, &records), [New, Record(0)]);
}

#[test]
fn name_ignores_case_spacing_and_typographic_apostrophe() {
    let rows = [Identity::new(None, Some("O’NEILL’S  KIOSK"), None)];
    let records = [Identity::new(None, Some("O'Neill's Kiosk"), None)];

    assert_eq!(match_changed_rows(&rows, &records), [Record(0)]);
}

#[test]
fn different_unit_is_another_product() {
    let rows = [create_product(None, Some("case"), 1)];
    let records = [create_product(None, Some("can"), 1)];

    assert_eq!(match_changed_rows(&rows, &records), [New]);
}

#[test]
fn row_without_unit_matches_only_product_of_that_name() {
    let records = [create_product(None, Some("can"), 1)];

    assert_eq!(
        match_changed_rows(&create_products([2]), &records),
        [Record(0)]
    );
}

#[test]
fn added_unit_matches_only_at_equal_price() {
    let rows = [
        create_product(None, Some("case"), 24),
        create_product(None, Some("can"), 1),
    ];

    assert_eq!(
        match_changed_rows(&rows, &create_products([1])),
        [New, Record(0)]
    );
}

#[test]
fn equal_row_is_duplicate() {
    assert_eq!(
        match_changed_rows(&create_products([1, 2, 1]), &[]),
        [New, New, DuplicateOfRow(0)]
    );
}

#[test]
fn one_changed_price_among_equal_names_matches_remaining_product() {
    let matches = match_changed_rows(&create_products([5, 1]), &create_products([1, 2]));

    assert_eq!(matches, [Record(1), Record(0)]);
}

#[test]
fn two_changed_prices_among_equal_names_are_ambiguous() {
    let matches = match_changed_rows(&create_products([5, 6]), &create_products([1, 2]));

    assert_eq!(matches, [Ambiguous, Ambiguous]);
}

#[test]
fn equal_rows_match_equal_records_that_they_leave_unchanged() {
    let matches = match_rows(
        &create_products([1, 1]),
        &create_products([1, 1]),
        &|_, _| true,
    );

    assert_eq!(matches, [Record(0), Record(1)]);
}

#[test]
fn only_client_of_a_name_matches_at_any_distance() {
    assert_eq!(
        match_changed_rows(&create_branches([48.0]), &create_branches([49.0])),
        [Record(0)]
    );
}

#[test]
fn branches_match_their_corrected_pins() {
    let matches = match_changed_rows(
        &create_branches([48.0, 49.0]),
        &create_branches([49.001, 48.001]),
    );

    assert_eq!(matches, [Record(1), Record(0)]);
}

#[test]
fn branch_distant_from_all_others_is_new() {
    assert_eq!(
        match_changed_rows(&create_branches([50.0]), &create_branches([48.0, 49.0])),
        [New]
    );
}

#[test]
fn branch_that_is_either_moved_or_new_is_ambiguous() {
    let matches = match_changed_rows(
        &create_branches([48.0, 50.0]),
        &create_branches([48.0, 49.0]),
    );

    assert_eq!(matches, [Record(0), Ambiguous]);
}
