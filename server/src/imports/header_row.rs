//! Tells the header from the titles above it and the data below it.

use std::cmp::Reverse;

use itertools::Itertools;

use super::sheet::{MAX_HEADER_ROW_COUNT, Row};
use super::vocabulary::Vocabulary;

/// Compared field by field; the row with the highest score is the header.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct HeaderScore {
    /// One known name is weak evidence: a title such as `Company: Acme` has one too.
    additional_known_name_count: usize,
    /// Capped at the width of a typical data row, so that a stray note adds nothing.
    label_count: usize,
    has_known_name: bool,
    row_number: Reverse<usize>,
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
        .filter(|text| text.contains(char::is_alphabetic))
        .unique()
        .collect_vec();
    let known_name_count = labels
        .iter()
        .filter(|label| vocabulary.is_known_header(label))
        .count();
    HeaderScore {
        additional_known_name_count: known_name_count.saturating_sub(1),
        label_count: labels.len().min(data_width),
        has_known_name: known_name_count > 0,
        row_number: Reverse(row.number),
    }
}
