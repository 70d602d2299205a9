use std::fs::File;
use std::io::Write;

use anyhow::Context;
use chrono::SubsecRound;
use compact_str::{CompactString, ToCompactString, format_compact};
use csv::{Terminator, Writer, WriterBuilder};

use super::column::ColumnLayout;
use super::formula_escape::escape_formula;
use super::labels::Label;
use super::value::{Amount, Value};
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
    /// CSV has neither sheet names nor column layouts.
    fn start_sheet(&mut self, _: Label, _: &[ColumnLayout]) -> ApiResult<()> {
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

fn format_value(value: &Value, locale: &ExportLocale) -> CompactString {
    match value {
        Value::Empty => CompactString::default(),
        Value::Text(text) => escape_formula(text).into(),
        Value::Label(label) => CompactString::const_new(label.translate(locale.language)),
        Value::Amount(Amount(amount)) if amount.normalize().scale() <= 2 => {
            format_compact!("{amount:.2}")
        }
        Value::Amount(Amount(number)) | Value::Number(number) => {
            number.normalize().to_compact_string()
        }
        Value::Degrees(degrees) => format_compact!("{degrees}"),
        Value::Date(date) => date.to_compact_string(),
        Value::Instant(instant) => {
            let local_time = locale.hours.get_local_time(*instant);
            local_time.trunc_subsecs(0).to_compact_string()
        }
    }
}
