use std::fs::File;
use std::io::BufWriter;

use rust_xlsxwriter::{Format, FormatAlign, Workbook, XlsxError};

use super::column::Value;
use super::labels::Label;
use super::writer::{ExportLocale, FileWriter};
use crate::error::{ApiError, ApiResult};

const DATE_FORMAT: &str = "yyyy-mm-dd";
const HEADER_COLOR: &str = "#E0EFFB";
/// At the default level of 6, compression takes 40% of a large export's CPU time.
const ZIP_COMPRESSION_LEVEL: u8 = 2;

pub struct XlsxWriter {
    workbook: Workbook,
    locale: ExportLocale,
    formats: CellFormats,
    sheet_index: usize,
    row_index: u32,
}

struct CellFormats {
    header: Format,
    amount: Format,
    date: Format,
    instant: Format,
}

impl XlsxWriter {
    pub fn new(file: File, locale: ExportLocale) -> ApiResult<Self> {
        let mut workbook = Workbook::new();
        workbook.set_zip_compression_level(ZIP_COMPRESSION_LEVEL);
        workbook.save_to_writer_start(BufWriter::new(file))?;
        // Dates are left-aligned, so that they do not touch the text in the next column.
        let date = Format::new()
            .set_num_format(DATE_FORMAT)
            .set_align(FormatAlign::Left);
        let formats = CellFormats {
            header: date
                .clone()
                .set_bold()
                .set_text_wrap()
                .set_background_color(HEADER_COLOR),
            amount: Format::new().set_num_format("#,##0.00##"),
            instant: date.clone().set_num_format(format!("{DATE_FORMAT} hh:mm")),
            date,
        };
        Ok(Self {
            workbook,
            locale,
            formats,
            sheet_index: 0,
            row_index: 0,
        })
    }

    /// `write_string` stores text as text, whatever its first character.
    fn write_cell(&mut self, column: u16, value: &Value) -> Result<(), XlsxError> {
        let (formats, locale) = (&self.formats, &self.locale);
        let row = self.row_index;
        let sheet = self.workbook.worksheet_from_index(self.sheet_index)?;
        match value {
            Value::Empty => return Ok(()),
            Value::Text(text) => sheet.write_string(row, column, text)?,
            Value::Label(label) => {
                sheet.write_string(row, column, label.translate(locale.language))?
            }
            Value::Number(number) => sheet.write(row, column, *number)?,
            Value::Amount(amount) => {
                sheet.write_with_format(row, column, *amount, &formats.amount)?
            }
            Value::Degrees(degrees) => sheet.write(row, column, *degrees)?,
            Value::Date(date) => sheet.write_with_format(row, column, date, &formats.date)?,
            Value::Instant(instant) => {
                let local_time = locale.hours.get_local_time(*instant);
                sheet.write_with_format(row, column, &local_time, &formats.instant)?
            }
        };
        if row == 0 {
            sheet.set_cell_format(row, column, &formats.header)?;
        }
        Ok(())
    }
}

impl FileWriter for XlsxWriter {
    fn supports_multiple_sheets(&self) -> bool {
        true
    }

    /// A streaming sheet accepts its layout only before the first row.
    fn start_sheet(&mut self, name: Label, column_widths: &[u16]) -> ApiResult<()> {
        self.sheet_index = self.workbook.worksheets().len();
        self.row_index = 0;
        let sheet = self.workbook.add_worksheet_with_streaming()?;
        sheet.set_name(name.translate(self.locale.language))?;
        sheet.set_freeze_panes(1, 1)?;
        for (column, width) in (0..).zip(column_widths) {
            sheet.set_column_width(column, *width)?;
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
