//! Decides which stored client or product each row describes.

mod identity;
mod matcher;
#[cfg(test)]
mod tests;

pub use identity::Identity;
use itertools::Itertools;
use matcher::{Match, match_rows};

use super::plan::{Numbered, Plan, RecordFields, Stored};
use crate::error::{ApiError, ApiResult};

pub trait Identifiable {
    fn get_identity(&self) -> Identity;
}

/// `merge_row` returns the fields that result from a row and the record that it matches, if any.
pub fn plan_matched_changes<Row: Identifiable, Fields: Identifiable + RecordFields>(
    rows: &[Numbered<Row>],
    records: &[Stored<Fields>],
    merge_row: impl Fn(&Row, Option<&Fields>) -> ApiResult<Fields>,
) -> Plan<Fields> {
    let row_identities = rows
        .iter()
        .map(|row| row.value.get_identity())
        .collect_vec();
    let record_identities = records
        .iter()
        .map(|record| record.fields.get_identity())
        .collect_vec();
    let is_unchanged = |row_index: usize, record_index: usize| {
        let stored = &records[record_index].fields;
        merge_row(&rows[row_index].value, Some(stored)).is_ok_and(|merged| merged == *stored)
    };
    let matches = match_rows(&row_identities, &record_identities, &is_unchanged);

    let mut plan = Plan::new();
    for (row, row_match) in rows.iter().zip(matches) {
        let (stored, outcome) = match row_match {
            Match::New => (None, merge_row(&row.value, None)),
            Match::Record(index) => (
                Some(&records[index]),
                merge_row(&row.value, Some(&records[index].fields)),
            ),
            Match::DuplicateOfRow(index) => {
                (None, Err(reject_duplicate_row(rows[index].row_number)))
            }
            Match::Ambiguous => (None, Err(reject_ambiguous_match())),
        };
        plan.add_outcome(row.row_number, stored, outcome);
    }
    plan
}

pub fn reject_duplicate_row(first_row_number: usize) -> ApiError {
    ApiError::rejected(
        "duplicateRow",
        format!("the row repeats row {first_row_number}"),
    )
    .with_detail("rowNumber", first_row_number)
}

fn reject_ambiguous_match() -> ApiError {
    let message =
        "several rows or stored records share this name; give the row and its record the same code";
    ApiError::rejected("ambiguousMatch", message).with_field("name")
}
