//! Reads a CSV or XLSX file into rows of cells.

mod archive;
mod csv_file;
mod rows;
mod xlsx_file;

pub use rows::{Cell, MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT, Row, reject_row_count};

use super::form::ImportForm;
use crate::error::{ApiError, ApiResult};

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

#[derive(Default)]
pub struct Sheet {
    /// `None` for CSV.
    pub name: Option<String>,
    /// The names of the workbook's visible sheets.
    pub visible_names: Vec<String>,
    /// Omits empty rows.
    pub rows: Vec<Row>,
}

/// The content decides the format, since phones report unreliable names and media types.
/// Unless `form` names a sheet, the one whose first rows get the highest `score_sheet` is read.
pub fn read_sheet<Score: Ord>(
    form: &ImportForm,
    score_sheet: impl Fn(&[Row]) -> Score,
) -> ApiResult<Sheet> {
    if form.file.starts_with(ZIP_SIGNATURE) {
        return xlsx_file::read_sheet(&form.file, form.sheet_name.as_deref(), score_sheet);
    }
    let rows = csv_file::read_rows(&form.file, form.region.as_deref())?;
    Ok(Sheet {
        rows,
        ..Sheet::default()
    })
}

fn reject_format(cause: impl std::fmt::Display) -> ApiError {
    ApiError::rejected(
        "notSpreadsheet",
        format!("file must be CSV or XLSX: {cause}"),
    )
    .with_field("file")
}
