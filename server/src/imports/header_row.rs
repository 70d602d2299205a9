//! Finds the header among the sheets of a workbook and among the rows of a sheet.

use std::cmp::Reverse;

use itertools::Itertools;

use super::sheet::{MAX_HEADER_ROW_COUNT, Row};
use super::vocabulary::Vocabulary;

/// Compared field by field; the row with the highest score is the header.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct HeaderScore {
    /// One known field is weak evidence: a title such as `Company: Acme` has one too.
    additional_field_count: usize,
    /// Capped at the width of a typical data row, so that a stray note adds nothing.
    label_count: usize,
    /// Excludes a subject alone, such as `Store`, which also occurs as data.
    has_synonym: bool,
    row_number: Reverse<usize>,
}

/// Scores the first `rows` of a sheet by the required fields, then all fields, that one row names.
pub fn score_sheet(rows: &[Row], vocabulary: &Vocabulary) -> Option<(usize, usize)> {
    let count_fields = |row: &Row| {
        let fields = list_known_fields(row, vocabulary);
        let required_fields = fields
            .iter()
            .filter(|field| vocabulary.required_fields.contains(field));
        (required_fields.count(), fields.len())
    };
    rows.iter()
        .take(MAX_HEADER_ROW_COUNT)
        .map(count_fields)
        .max()
}

/// Returns `None` when `rows` is empty.
pub fn find_header_index(rows: &[Row], vocabulary: &Vocabulary) -> Option<usize> {
    let data_width = get_median_width(&rows[rows.len() / 2..])?;
    let candidates = rows.iter().take(MAX_HEADER_ROW_COUNT);
    candidates
        .map(|row| score_row(row, vocabulary, data_width))
        .position_max()
}

fn get_median_width(rows: &[Row]) -> Option<usize> {
    rows.iter()
        .map(|row| row.cells.len())
        .sorted()
        .nth(rows.len() / 2)
}

fn score_row(row: &Row, vocabulary: &Vocabulary, data_width: usize) -> HeaderScore {
    let labels = row
        .list_texts()
        .filter(|text| text.contains(char::is_alphabetic));
    HeaderScore {
        additional_field_count: list_known_fields(row, vocabulary).len().saturating_sub(1),
        label_count: labels.unique().count().min(data_width),
        has_synonym: row.list_texts().any(|text| vocabulary.is_synonym(text)),
        row_number: Reverse(row.number),
    }
}

fn list_known_fields(row: &Row, vocabulary: &Vocabulary) -> Vec<&'static str> {
    row.list_texts()
        .filter_map(|text| vocabulary.find_field(text))
        .unique()
        .collect()
}
