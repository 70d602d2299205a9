use serde_json::Value;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The fields of a record that an import compares and writes.
pub trait RecordFields: Clone + PartialEq {
    fn get_name(&self) -> &str;

    /// Returns each field's name and value, in the order of the preview.
    fn list_values(&self) -> Vec<(&'static str, Value)>;
}

/// A value that stems from one row of the file.
pub struct Numbered<T> {
    pub row_number: usize,
    pub value: T,
}

#[derive(Clone)]
pub struct Stored<Fields> {
    pub id: Uuid,
    pub fields: Fields,
}

pub struct Change<Fields> {
    pub row_number: usize,
    pub id: Uuid,
    /// `None` for a record that the import creates.
    pub old: Option<Fields>,
    pub new: Fields,
}

/// The outcome of each row, before anything is written.
pub struct Plan<Fields> {
    pub changes: Vec<Change<Fields>>,
    pub unchanged_count: usize,
    pub errors: Vec<Numbered<ApiError>>,
}

impl<T> Numbered<T> {
    pub fn new(row_number: usize, value: T) -> Self {
        Self { row_number, value }
    }
}

impl<Fields: RecordFields> Plan<Fields> {
    pub fn new() -> Self {
        Self {
            changes: Vec::new(),
            unchanged_count: 0,
            errors: Vec::new(),
        }
    }

    /// Records what a row makes of `stored`, or of a new record. Returns the change, if any.
    pub fn add_outcome(
        &mut self,
        row_number: usize,
        stored: Option<&Stored<Fields>>,
        outcome: ApiResult<Fields>,
    ) -> Option<&Change<Fields>> {
        let old = stored.map(|record| &record.fields);
        match outcome {
            Err(error) => self.errors.push(Numbered::new(row_number, error)),
            Ok(new) if old == Some(&new) => self.unchanged_count += 1,
            Ok(new) => {
                let id = stored.map_or_else(Uuid::now_v7, |record| record.id);
                self.changes.push(Change {
                    row_number,
                    id,
                    old: old.cloned(),
                    new,
                });
                return self.changes.last();
            }
        }
        None
    }

    pub fn has_valid_rows(&self) -> bool {
        !self.changes.is_empty() || self.unchanged_count > 0
    }
}

/// Returns one array parameter of a bulk `INSERT … FROM unnest(…)`.
pub fn collect_column<'a, Fields, T>(
    changes: &'a [Change<Fields>],
    get_value: impl Fn(&'a Change<Fields>) -> T,
) -> Vec<T> {
    changes.iter().map(get_value).collect()
}
