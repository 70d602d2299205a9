use std::collections::BTreeMap;

use itertools::Itertools;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::mapped_table::MappedTable;
use super::plan::{Change, Numbered, Plan, RecordFields};
use super::sheet::Cell;
use crate::error::{ApiError, ErrorBody};

const MAX_PREVIEW_ROW_COUNT: usize = 2000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    /// The visible sheets of an XLSX file; empty for CSV.
    sheet_names: Vec<String>,
    sheet_name: Option<String>,
    header_row_number: usize,
    /// Unique: a blank or repeated header is followed by its column letter.
    column_names: Vec<String>,
    /// Up to three values of each column, in the order of `columnNames`.
    sample_values: Vec<Vec<String>>,
    /// The column name of each mapped field.
    mapping: BTreeMap<String, String>,
    row_count: usize,
    created_count: usize,
    updated_count: usize,
    unchanged_count: usize,
    /// The first 2,000.
    created_rows: Vec<ImportedRow>,
    /// The first 2,000.
    updated_rows: Vec<ImportedRow>,
    /// One for each row that is not imported.
    errors: Vec<ImportRowError>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportedRow {
    row_number: usize,
    name: String,
    changes: Vec<ImportedValue>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportedValue {
    field: &'static str,
    old_value: Value,
    new_value: Value,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportRowError {
    /// As a spreadsheet program numbers it.
    row_number: usize,
    /// Null when the error is not about one cell.
    column_name: Option<String>,
    /// The start of the cell's text.
    value: Option<String>,
    /// The start of the row's `name` cell.
    name: Option<String>,
    #[serde(flatten)]
    error: ErrorBody,
}

impl ImportReport {
    pub fn new<Fields: RecordFields>(table: &MappedTable, plan: &Plan<Fields>) -> Self {
        let source = &table.source;
        let (creations, updates): (Vec<_>, Vec<_>) = plan
            .changes
            .iter()
            .sorted_by_key(|change| change.row_number)
            .partition(|change| change.old.is_none());
        let errors = plan.errors.iter().sorted_by_key(|error| error.row_number);

        Self {
            sheet_names: source.sheet_names.clone(),
            sheet_name: source.sheet_name.clone(),
            header_row_number: source.header.number,
            column_names: source
                .columns
                .iter()
                .map(|column| column.name.clone())
                .collect(),
            sample_values: source
                .columns
                .iter()
                .map(|column| column.sample_values.clone())
                .collect(),
            mapping: table.get_column_names_by_field(),
            row_count: source.rows.len(),
            created_count: creations.len(),
            updated_count: updates.len(),
            unchanged_count: plan.unchanged_count,
            created_rows: describe_changes(&creations),
            updated_rows: describe_changes(&updates),
            errors: errors.map(|error| describe_error(table, error)).collect(),
        }
    }
}

fn describe_changes<Fields: RecordFields>(changes: &[&Change<Fields>]) -> Vec<ImportedRow> {
    changes
        .iter()
        .take(MAX_PREVIEW_ROW_COUNT)
        .map(|change| ImportedRow {
            row_number: change.row_number,
            name: change.new.get_name().to_owned(),
            changes: list_changed_values(change),
        })
        .collect()
}

fn list_changed_values<Fields: RecordFields>(change: &Change<Fields>) -> Vec<ImportedValue> {
    let mut old_values: BTreeMap<_, _> = change.old.iter().flat_map(Fields::list_values).collect();
    let new_values = change.new.list_values().into_iter();
    new_values
        .map(|(field, new_value)| ImportedValue {
            field,
            old_value: old_values.remove(field).unwrap_or_default(),
            new_value,
        })
        .filter(|value| value.old_value != value.new_value)
        .collect()
}

fn describe_error(table: &MappedTable, error: &Numbered<ApiError>) -> ImportRowError {
    let body = error.value.to_body();
    let field = body.field.as_deref();
    let row = table.source.find_row(error.row_number);
    let get_excerpt = |field| table.find_cell(row?, field).map(Cell::get_excerpt);

    ImportRowError {
        row_number: error.row_number,
        column_name: field.and_then(|field| table.find_column_name(field)),
        value: field.and_then(get_excerpt),
        name: get_excerpt("name"),
        error: body,
    }
}
