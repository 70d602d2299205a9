use futures_util::{Stream, TryStreamExt};

use super::column::{Column, Value};
use super::labels::Label;
use crate::error::ApiResult;
use crate::language::Language;
use crate::work_window::WorkHours;

/// Decides how labels and instants are written.
pub struct ExportLocale {
    pub language: Language,
    /// Holds the company's time zone.
    pub hours: WorkHours,
}

/// Writes one file format. Every method blocks.
pub trait FileWriter {
    fn supports_multiple_sheets(&self) -> bool;

    fn start_sheet(&mut self, name: Label, column_widths: &[u16]) -> ApiResult<()>;

    /// The first row of a sheet is its header.
    fn write_row(&mut self, values: &[Value]) -> ApiResult<()>;

    fn finish_file(&mut self) -> ApiResult<()>;
}

pub async fn write_sheet<Record>(
    writer: &mut dyn FileWriter,
    name: Label,
    columns: Vec<Column<Record>>,
    mut records: impl Stream<Item = sqlx::Result<Record>> + Unpin,
) -> ApiResult<()> {
    let (headers, widths, getters): (Vec<_>, Vec<_>, Vec<_>) = columns
        .into_iter()
        .map(|column| (column.header, column.width, column.get_value))
        .collect();
    writer.start_sheet(name, &widths)?;
    writer.write_row(&headers)?;

    while let Some(record) = records.try_next().await? {
        let values: Vec<_> = getters.iter().map(|get_value| get_value(&record)).collect();
        writer.write_row(&values)?;
    }
    Ok(())
}
