use super::reject_format;
use crate::error::{ApiError, ApiResult};
use crate::imports::values::normalize_text;
use crate::multipart::BYTES_PER_MB;

pub const MAX_ROW_COUNT: usize = 50_000;
/// The header is one of this many first rows; the rows above it are titles.
pub const MAX_HEADER_ROW_COUNT: usize = 30;
pub const MAX_CONTENT_BYTES: usize = MAX_CONTENT_MB * BYTES_PER_MB;
const MAX_CONTENT_MB: usize = 200;
/// Excel's limit.
const MAX_COLUMN_COUNT: usize = 16_384;
const MAX_EXCERPT_LENGTH: usize = 80;

pub struct Cell {
    pub column_index: usize,
    /// Normalized and never empty. A date cell has the form `YYYY-MM-DD`.
    pub text: String,
    /// The value of an XLSX number cell.
    pub number: Option<f64>,
}

pub struct Row {
    /// 1-based, as a spreadsheet program shows it.
    pub number: usize,
    /// Omits empty cells.
    pub cells: Vec<Cell>,
    /// The number of CSV fields, empty ones included; `None` for XLSX.
    pub field_count: Option<usize>,
}

/// Collects cells into rows, and fails as soon as they exceed a limit.
#[derive(Default)]
pub struct RowCollector {
    pub rows: Vec<Row>,
    content_bytes: usize,
}

impl Cell {
    /// Returns `None` when `text` is blank.
    pub fn new(column_index: usize, text: &str, number: Option<f64>) -> Option<Self> {
        let text = normalize_text(text);
        (!text.is_empty()).then_some(Self {
            column_index,
            text,
            number,
        })
    }

    pub fn get_excerpt(&self) -> String {
        self.text.chars().take(MAX_EXCERPT_LENGTH).collect()
    }
}

impl Row {
    pub fn find_cell(&self, column_index: usize) -> Option<&Cell> {
        self.cells
            .iter()
            .find(|cell| cell.column_index == column_index)
    }

    pub fn list_texts(&self) -> impl Iterator<Item = &str> {
        self.cells.iter().map(|cell| cell.text.as_str())
    }
}

impl RowCollector {
    /// A small XLSX file can repeat one long shared string, even a blank one, in millions of cells.
    pub fn count_bytes(&mut self, byte_count: usize) -> ApiResult<()> {
        self.content_bytes += byte_count;
        if self.content_bytes > MAX_CONTENT_BYTES {
            return Err(reject_content_size());
        }
        Ok(())
    }

    pub fn add_cell(
        &mut self,
        row_number: usize,
        field_count: Option<usize>,
        cell: Cell,
    ) -> ApiResult<()> {
        self.count_bytes(size_of::<Cell>())?;
        if cell.column_index >= MAX_COLUMN_COUNT {
            return Err(reject_format(format!(
                "row {row_number} has over {MAX_COLUMN_COUNT} columns"
            )));
        }
        if self.rows.len() > MAX_HEADER_ROW_COUNT + MAX_ROW_COUNT {
            return Err(reject_row_count());
        }

        match self.rows.last_mut() {
            Some(row) if row.number == row_number => row.cells.push(cell),
            _ => self.rows.push(Row {
                number: row_number,
                cells: vec![cell],
                field_count,
            }),
        }
        Ok(())
    }
}

pub fn reject_row_count() -> ApiError {
    ApiError::rejected(
        "tooManyRows",
        format!("file must have <= {MAX_ROW_COUNT} data rows"),
    )
    .with_field("file")
}

pub fn reject_content_size() -> ApiError {
    ApiError::rejected(
        "contentTooLarge",
        format!("file must be <= {MAX_CONTENT_MB} MB when decompressed"),
    )
    .with_field("file")
}
