use std::sync::mpsc::Receiver;

use super::column::ColumnLayout;
use super::labels::Label;
use super::value::Value;
use crate::error::ApiResult;
use crate::language::Language;
use crate::work_window::WorkHours;

/// Decides how labels and instants are written.
pub struct ExportLocale {
    pub language: Language,
    /// Holds the company's time zone.
    pub hours: WorkHours,
}

pub enum FileChunk {
    SheetStart {
        name: Label,
        layouts: Vec<ColumnLayout>,
    },
    /// Whole rows, one after another. The first row of a sheet is its header.
    Rows {
        values: Vec<Value>,
        column_count: usize,
    },
}

/// Writes one file format. Every method blocks.
pub trait FileWriter {
    fn start_sheet(&mut self, name: Label, layouts: &[ColumnLayout]) -> ApiResult<()>;

    fn write_row(&mut self, values: &[Value]) -> ApiResult<()>;

    fn finish_file(&mut self) -> ApiResult<()>;
}

/// Blocks until the sender of `chunks` is dropped.
pub fn write_chunks(mut writer: impl FileWriter, chunks: Receiver<FileChunk>) -> ApiResult<()> {
    for chunk in chunks {
        match chunk {
            FileChunk::SheetStart { name, layouts } => writer.start_sheet(name, &layouts)?,
            FileChunk::Rows {
                values,
                column_count,
            } => {
                for row in values.chunks(column_count) {
                    writer.write_row(row)?;
                }
            }
        }
    }
    writer.finish_file()
}
