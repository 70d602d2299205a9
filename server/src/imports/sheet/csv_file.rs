use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv::{Reader, ReaderBuilder, StringRecord};
use itertools::Itertools;

use super::reject_format;
use super::rows::{Cell, Row, RowCollector};
use crate::error::{ApiError, ApiResult};
use crate::exports::unescape_formula;

/// The last one wins a tie: commas also occur in numbers and addresses.
const DELIMITERS: [u8; 4] = *b",|;\t";
const DELIMITER_SAMPLE_ROW_COUNT: usize = 100;
/// The first characters of PDF, XML, HTML, RTF and JSON, which would all parse as CSV.
const DOCUMENT_SIGNATURES: [&str; 8] = ["%PDF", "<?", "<!", "<html", "<table", "{", "[{", "[\n"];

pub fn read_rows(file: &[u8], region: Option<&str>) -> ApiResult<Vec<Row>> {
    // Row numbers and the check for unclosed quotes rely on each line ending in one LF.
    let text = decode_text(file, region)
        .replace("\r\n", "\n")
        .replace('\r', "\n")
        + "\n";
    if text.contains('\0')
        || DOCUMENT_SIGNATURES
            .iter()
            .any(|signature| text.starts_with(signature))
    {
        return Err(reject_format(
            "it contains NUL or is another kind of document",
        ));
    }
    let delimiter = choose_delimiter(&text);
    parse_rows(
        &remove_padding_before_quotes(text, delimiter.into()),
        delimiter,
    )
}

fn decode_text(file: &[u8], region: Option<&str>) -> String {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(file, true);
    let (text, _, _) = detector
        .guess(region.map(str::as_bytes), Utf8Detection::Allow)
        .decode(file);
    text.into_owned()
}

fn create_reader(text: &str, delimiter: u8) -> Reader<&[u8]> {
    ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes())
}

/// Prefers the delimiter that splits the most rows, and then the one that splits them most evenly.
fn choose_delimiter(text: &str) -> u8 {
    let score_delimiter = |delimiter: &u8| {
        let row_counts_by_width = create_reader(text, *delimiter)
            .into_byte_records()
            .take(DELIMITER_SAMPLE_ROW_COUNT)
            .flatten()
            .filter(|record| record.len() > 1)
            .counts_by(|record| record.len());
        let split_row_count: usize = row_counts_by_width.values().sum();
        (split_row_count, row_counts_by_width.into_values().max())
    };
    DELIMITERS
        .into_iter()
        .max_by_key(score_delimiter)
        .unwrap_or(b',')
}

/// In a file typed with a space after every delimiter, the csv crate would not recognize quotes.
fn remove_padding_before_quotes(text: String, delimiter: char) -> String {
    if text
        .split(delimiter)
        .skip(1)
        .all(|field| field.starts_with([' ', '\n']))
    {
        return text.replace(&format!("{delimiter} \""), &format!("{delimiter}\""));
    }
    text
}

fn parse_rows(text: &str, delimiter: u8) -> ApiResult<Vec<Row>> {
    let mut reader = create_reader(text, delimiter);
    let mut record = StringRecord::new();
    let mut collector = RowCollector::default();
    let (mut row_number, mut start_offset) = (0, 0);

    while reader.read_record(&mut record).map_err(reject_format)? {
        let end_offset = reader.position().byte() as usize;
        let mut source = &text[start_offset..end_offset];
        start_offset = end_offset;
        // The reader skips blank lines, which a spreadsheet program counts as rows.
        row_number += 1 + source.bytes().take_while(|byte| *byte == b'\n').count();

        for (column_index, field) in record.iter().enumerate() {
            source = require_closed_quote(field, source, row_number)?;
            if let Some(cell) = Cell::new(column_index, unescape_formula(field), None) {
                collector.add_cell(row_number, Some(record.len()), cell)?;
            }
        }
    }
    Ok(collector.rows)
}

/// After an unclosed quote, the csv crate reads the following rows into `field` without an error.
/// Returns the part of `source` to search next, which keeps the check of a wide row linear.
fn require_closed_quote<'a>(field: &str, source: &'a str, row_number: usize) -> ApiResult<&'a str> {
    if !field.contains('\n') {
        return Ok(source);
    }
    let quoted_field = format!("\"{}\"", field.replace('"', "\"\""));
    let (_, remainder) = source.split_once(&quoted_field).ok_or_else(|| {
        let message =
            format!("row {row_number} opens a quote that is not closed; close or remove it");
        let error = ApiError::rejected("unclosedQuote", message).with_field("file");
        error.with_detail("rowNumber", row_number)
    })?;
    Ok(remainder)
}
