use std::collections::BTreeMap;
use std::io::Cursor;

use calamine::{Data, DataType, Reader, SheetType, SheetVisible, Style, Xlsx};
use rust_decimal::Decimal;

use super::archive::validate_archive;
use super::rows::{Cell, MAX_HEADER_ROW_COUNT, Row, RowCollector};
use super::{Sheet, reject_format};
use crate::error::ApiResult;

/// Excel shows this many digits; further ones are binary rounding errors.
const SIGNIFICANT_DIGIT_COUNT: u32 = 15;
/// Any number of sheets can refer to the same large entry, which is parsed again for each.
const MAX_SCORED_SHEET_COUNT: usize = 20;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

pub fn read_sheet<Score: Ord>(
    file: &[u8],
    requested_name: Option<&str>,
    score_sheet: impl Fn(&[Row]) -> Score,
) -> ApiResult<Sheet> {
    validate_archive(file)?;
    let mut workbook = Xlsx::new(Cursor::new(file)).map_err(reject_format)?;
    let visible_names = list_visible_sheets(&workbook);

    let candidate_names = visible_names
        .iter()
        .filter(|name| requested_name.is_none_or(|requested_name| requested_name == *name));
    let Some(name) = choose_sheet(&mut workbook, candidate_names, score_sheet)? else {
        return Ok(Sheet::default());
    };
    Ok(Sheet {
        rows: read_rows(&mut workbook, &name, usize::MAX)?,
        name: Some(name),
        visible_names,
    })
}

/// Returns the first sheet with the highest score, among those with a header and a data row.
fn choose_sheet<'a, Score: Ord>(
    workbook: &mut Workbook,
    names: impl Iterator<Item = &'a String>,
    score_sheet: impl Fn(&[Row]) -> Score,
) -> ApiResult<Option<String>> {
    let mut first_names_by_score = BTreeMap::new();
    for name in names.take(MAX_SCORED_SHEET_COUNT) {
        let rows = read_rows(workbook, name, MAX_HEADER_ROW_COUNT)?;
        if rows.len() > 1 {
            first_names_by_score
                .entry(score_sheet(&rows))
                .or_insert(name);
        }
    }
    Ok(first_names_by_score.into_values().next_back().cloned())
}

fn list_visible_sheets(workbook: &Workbook) -> Vec<String> {
    let sheets = workbook.sheets_metadata().iter();
    sheets
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect()
}

/// Streams the cells: `worksheet_range` would allocate the whole rectangle that they span.
fn read_rows(
    workbook: &mut Workbook,
    sheet_name: &str,
    max_row_count: usize,
) -> ApiResult<Vec<Row>> {
    let mut reader = workbook
        .worksheet_cells_reader(sheet_name)
        .map_err(reject_format)?;
    let mut collector = RowCollector::default();
    while collector.rows.len() <= max_row_count
        && let Some((source, style_id)) = reader.next_cell_with_style_id().map_err(reject_format)?
    {
        let (row_index, column_index) = source.get_position();
        let value = Data::from(source.get_value().clone());
        let text = format_value(&value, reader.styles().get(style_id));
        collector.count_bytes(text.len())?;
        if let Some(cell) = Cell::new(column_index as usize, &text, value.get_float()) {
            collector.add_cell(row_index as usize + 1, None, cell)?;
        }
    }
    Ok(collector.rows)
}

fn format_value(value: &Data, style: Option<&Style>) -> String {
    let text = match value {
        Data::Float(number) => format_number(*number, style),
        Data::DateTime(_) | Data::DateTimeIso(_) => value.as_date().map(|date| date.to_string()),
        _ => None,
    };
    text.unwrap_or_else(|| value.to_string())
}

/// Keeps the leading zeros that a number format such as `0000` displays.
fn format_number(number: f64, style: Option<&Style>) -> Option<String> {
    let decimal = Decimal::from_f64_retain(number)?
        .round_sf(SIGNIFICANT_DIGIT_COUNT)?
        .normalize();
    let width = style
        .and_then(|style| style.number_format.as_ref())
        .filter(|format| format.format_code.bytes().all(|byte| byte == b'0'))
        .map_or(0, |format| format.format_code.len());
    Some(format!("{decimal:0width$}"))
}
