use std::fs::File;
use std::io::BufWriter;

use rust_xlsxwriter::{Format, FormatAlign, Workbook, XlsxError};

use super::column::ColumnLayout;
use super::labels::Label;
use super::value::{Amount, CellFormat, Value};
use super::writer::{ExportLocale, FileWriter};
use crate::error::{ApiError, ApiResult};

const HEADER_COLOR: &str = "#E0EFFB";
/// At the default level of 6, compression takes 40% of a large export's CPU time.
const ZIP_COMPRESSION_LEVEL: u8 = 2;

pub struct XlsxWriter {
    workbook: Workbook,
    locale: ExportLocale,
    sheet_index: usize,
    row_index: u32,
}

impl XlsxWriter {
    pub fn new(file: File, locale: ExportLocale) -> ApiResult<Self> {
        let mut workbook = Workbook::new();
        workbook.set_zip_compression_level(ZIP_COMPRESSION_LEVEL);
        workbook.save_to_writer_start(BufWriter::new(file))?;
        Ok(Self {
            workbook,
            locale,
            sheet_index: 0,
            row_index: 0,
        })
    }

    /// `write_string` stores text as text, whatever its first character.
    fn write_cell(&mut self, column: u16, value: &Value) -> Result<(), XlsxError> {
        let (row, locale) = (self.row_index, &self.locale);
        let sheet = self.workbook.worksheet_from_index(self.sheet_index)?;
        match value {
            Value::Empty => return Ok(()),
            Value::Text(text) => sheet.write_string(row, column, text.as_str())?,
            Value::Label(label) => {
                sheet.write_string(row, column, label.translate(locale.language))?
            }
            Value::Number(number) | Value::Amount(Amount(number)) => {
                sheet.write(row, column, *number)?
            }
            Value::Degrees(degrees) => sheet.write(row, column, *degrees)?,
            Value::Date(date) => sheet.write_datetime(row, column, date)?,
            Value::Instant(instant) => {
                let local_time = locale.hours.get_local_time(*instant);
                sheet.write_datetime(row, column, local_time)?
            }
        };
        if row == 0 {
            sheet.set_cell_format(row, column, &create_header_format())?;
        }
        Ok(())
    }
}

impl FileWriter for XlsxWriter {
    /// A streaming sheet accepts its layout only before the first row.
    fn start_sheet(&mut self, name: Label, layouts: &[ColumnLayout]) -> ApiResult<()> {
        self.sheet_index = self.workbook.worksheets().len();
        self.row_index = 0;
        let sheet = self.workbook.add_worksheet_with_streaming()?;
        sheet.set_name(name.translate(self.locale.language))?;
        sheet.set_freeze_panes(1, 1)?;
        for (column, layout) in (0..).zip(layouts) {
            sheet.set_column_width(column, layout.width)?;
            // Cells inherit this. A format given with each cell would be hashed for each cell.
            sheet.set_column_format(column, &create_format(layout.format))?;
        }
        Ok(())
    }

    fn write_row(&mut self, values: &[Value]) -> ApiResult<()> {
        for (column, value) in (0..).zip(values) {
            self.write_cell(column, value)?;
        }
        self.row_index += 1;
        Ok(())
    }

    fn finish_file(&mut self) -> ApiResult<()> {
        Ok(self.workbook.save_to_writer_finish()?)
    }
}

fn create_format(cell_format: CellFormat) -> Format {
    let format = Format::new();
    match cell_format {
        CellFormat::General => format,
        CellFormat::Amount => format.set_num_format("#,##0.00##"),
        // Dates are left-aligned, so that they do not touch the text in the next column.
        CellFormat::Date => format
            .set_num_format("yyyy-mm-dd")
            .set_align(FormatAlign::Left),
        CellFormat::Instant => create_format(CellFormat::Date).set_num_format("yyyy-mm-dd hh:mm"),
    }
}

/// A header is a label or, on the attendance sheet, a date.
fn create_header_format() -> Format {
    create_format(CellFormat::Date)
        .set_bold()
        .set_text_wrap()
        .set_background_color(HEADER_COLOR)
}

impl From<XlsxError> for ApiError {
    fn from(error: XlsxError) -> Self {
        match error {
            XlsxError::RowColumnLimitError => Self::rejected(
                "exportTooLarge",
                "an XLSX sheet must have <= 1048576 rows; shorten the range or use format=csv",
            ),
            _ => Self::Internal(anyhow::anyhow!("cannot write the XLSX file: {error}")),
        }
    }
}
