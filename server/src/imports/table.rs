use std::collections::HashSet;

use itertools::Itertools;
use rust_xlsxwriter::utility::column_number_to_name;

use super::header_row::find_header_index;
use super::sheet::{Cell, MAX_ROW_COUNT, Row, Sheet, reject_row_count};
use super::values::{create_match_key, create_word_key, is_number};
use super::vocabulary::{TOTAL_LABELS, Vocabulary};
use crate::error::{ApiError, ApiResult};

const SAMPLE_ROW_COUNT: usize = 100;
const SAMPLE_VALUE_COUNT: usize = 3;

#[derive(Clone)]
pub struct Column {
    pub index: usize,
    /// Unique within the table, also when case is ignored.
    pub name: String,
    pub sample_values: Vec<String>,
}

/// The header of a sheet and the data rows below it.
pub struct Table {
    pub sheet_name: Option<String>,
    pub sheet_names: Vec<String>,
    pub header: Row,
    pub columns: Vec<Column>,
    pub rows: Vec<Row>,
}

impl Table {
    pub fn from_sheet(mut sheet: Sheet, vocabulary: &Vocabulary) -> ApiResult<Self> {
        let header_index =
            find_header_index(&sheet.rows, vocabulary).ok_or_else(reject_empty_file)?;
        let mut rows = sheet.rows.split_off(header_index);
        let header = rows.remove(0);
        rows.retain(|row| !is_layout_row(row, &header));
        if rows.is_empty() {
            return Err(reject_empty_file());
        }
        if rows.len() > MAX_ROW_COUNT {
            return Err(reject_row_count());
        }
        Ok(Self {
            sheet_name: sheet.name,
            sheet_names: sheet.visible_names,
            columns: list_columns(&header, &rows),
            header,
            rows,
        })
    }

    pub fn find_row(&self, row_number: usize) -> Option<&Row> {
        let index = self
            .rows
            .binary_search_by_key(&row_number, |row| row.number);
        self.rows.get(index.ok()?)
    }

    /// Rejects a row that would be misread as a record.
    pub fn validate_row(&self, row: &Row) -> ApiResult<()> {
        if self.has_extra_cells(row) {
            let message = "the row has more fields than the header; quote each value that contains the delimiter";
            return Err(ApiError::rejected("extraCells", message));
        }
        if self.is_total_row(row) {
            let message = "the last row is a total; if it is a record, move it above another row";
            return Err(ApiError::rejected("totalRow", message));
        }
        Ok(())
    }

    fn has_extra_cells(&self, row: &Row) -> bool {
        row.field_count > self.header.field_count && get_width(row) > get_width(&self.header)
    }

    fn is_total_row(&self, row: &Row) -> bool {
        let is_last = self
            .rows
            .last()
            .is_some_and(|last_row| last_row.number == row.number);
        let labels = row.list_texts().filter(|text| !is_number(text));
        is_last
            && row.cells.len() > 1
            && labels
                .exactly_one()
                .is_ok_and(|label| TOTAL_LABELS.contains(&create_word_key(label)))
    }
}

/// Printed reports repeat the header on each page, and draw lines with rows such as `-----`.
fn is_layout_row(row: &Row, header: &Row) -> bool {
    let mut bytes = row.list_texts().flat_map(str::bytes);
    row.list_texts().eq(header.list_texts()) || bytes.all(|byte| byte.is_ascii_punctuation())
}

fn get_width(row: &Row) -> usize {
    row.cells.last().map_or(0, |cell| cell.column_index + 1)
}

/// Omits columns that have neither a header nor a sample value.
fn list_columns(header: &Row, rows: &[Row]) -> Vec<Column> {
    let sample_cells = rows
        .iter()
        .take(SAMPLE_ROW_COUNT)
        .flat_map(|row| &row.cells);
    let mut cells_by_column = sample_cells.into_group_map_by(|cell| cell.column_index);
    let mut used_names = HashSet::new();
    let mut columns = Vec::new();

    for index in 0..get_width(header) {
        let cells = cells_by_column.remove(&index).unwrap_or_default();
        let letter = column_number_to_name(index as u16);
        let name = match header.find_cell(index).map(Cell::get_excerpt) {
            Some(name) if used_names.insert(create_match_key(&name)) => name,
            Some(name) => format!("{name} ({letter})"),
            None if cells.is_empty() => continue,
            None => format!("({letter})"),
        };
        let sample_values = cells
            .into_iter()
            .map(Cell::get_excerpt)
            .unique()
            .take(SAMPLE_VALUE_COUNT)
            .collect();
        columns.push(Column {
            index,
            name,
            sample_values,
        });
    }
    columns
}

fn reject_empty_file() -> ApiError {
    ApiError::rejected(
        "noRows",
        "file must have a header row and at least one data row",
    )
    .with_field("file")
}
