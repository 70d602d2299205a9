use std::io::Cursor;

use calamine::{Data, DataType, Reader, SheetType, SheetVisible, Style, Xlsx};
use rust_decimal::Decimal;

use super::archive::validate_archive;
use super::rows::{Cell, Row, RowCollector};
use super::{Sheet, reject_format};
use crate::error::ApiResult;

/// Excel shows this many digits; further ones are binary rounding errors.
const SIGNIFICANT_DIGIT_COUNT: u32 = 15;
/// Any number of sheets can refer to the same large entry, which is parsed again for each.
const MAX_SEARCHED_SHEET_COUNT: usize = 20;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Reads the sheet `requested_name`, or else the first visible one with a header and a data row.
pub fn read_sheet(file: &[u8], requested_name: Option<&str>) -> ApiResult<Sheet> {
    validate_archive(file)?;
    let mut workbook = Xlsx::new(Cursor::new(file)).map_err(reject_format)?;
    let visible_names = list_visible_sheets(&workbook);

    let candidate_names = visible_names
        .iter()
        .filter(|name| requested_name.is_none_or(|requested_name| requested_name == *name));
    for name in candidate_names.take(MAX_SEARCHED_SHEET_COUNT) {
        let rows = read_rows(&mut workbook, name)?;
        if rows.len() > 1 {
            return Ok(Sheet {
                name: Some(name.clone()),
                visible_names,
                rows,
            });
        }
    }
    Ok(Sheet::default())
}

fn list_visible_sheets(workbook: &Workbook) -> Vec<String> {
    let sheets = workbook.sheets_metadata().iter();
    sheets
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect()
}

/// Streams the cells: `worksheet_range` would allocate the whole rectangle that they span.
fn read_rows(workbook: &mut Workbook, sheet_name: &str) -> ApiResult<Vec<Row>> {
    let mut reader = workbook
        .worksheet_cells_reader(sheet_name)
        .map_err(reject_format)?;
    let mut collector = RowCollector::default();
    while let Some((source, style_id)) = reader.next_cell_with_style_id().map_err(reject_format)? {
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
