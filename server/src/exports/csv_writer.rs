use std::fs::File;
use std::io::Write;

use anyhow::Context;
use csv::{Terminator, Writer, WriterBuilder};

use super::column::Value;
use super::formula_escape::escape_formula;
use super::labels::Label;
use super::writer::{ExportLocale, FileWriter};
use crate::error::ApiResult;

/// Without it, Excel decodes the file with the system's code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";

pub struct CsvWriter {
    writer: Writer<File>,
    locale: ExportLocale,
}

impl CsvWriter {
    pub fn new(mut file: File, locale: ExportLocale) -> ApiResult<Self> {
        file.write_all(BYTE_ORDER_MARK.as_bytes())
            .context("cannot start the CSV file")?;
        let writer = WriterBuilder::new()
            .terminator(Terminator::CRLF)
            .from_writer(file);
        Ok(Self { writer, locale })
    }
}

impl FileWriter for CsvWriter {
    fn supports_multiple_sheets(&self) -> bool {
        false
    }

    /// CSV has neither sheet names nor column widths.
    fn start_sheet(&mut self, _: Label, _: &[u16]) -> ApiResult<()> {
        Ok(())
    }

    fn write_row(&mut self, values: &[Value]) -> ApiResult<()> {
        let fields = values.iter().map(|value| format_value(value, &self.locale));
        Ok(self
            .writer
            .write_record(fields)
            .context("cannot write a CSV row")?)
    }

    fn finish_file(&mut self) -> ApiResult<()> {
        Ok(self.writer.flush().context("cannot flush the CSV file")?)
    }
}

fn format_value(value: &Value, locale: &ExportLocale) -> String {
    match value {
        Value::Empty => String::new(),
        Value::Text(text) => escape_formula(text),
        Value::Label(label) => label.translate(locale.language).to_owned(),
        Value::Amount(amount) if amount.normalize().scale() <= 2 => format!("{amount:.2}"),
        Value::Amount(number) | Value::Number(number) => number.normalize().to_string(),
        Value::Degrees(degrees) => degrees.to_string(),
        Value::Date(date) => date.to_string(),
        Value::Instant(instant) => locale
            .hours
            .get_local_time(*instant)
            .format("%F %T")
            .to_string(),
    }
}
