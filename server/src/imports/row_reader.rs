//! Reads a row's cells by field name. Each error names the field, the value and the fix.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::mapped_table::MappedTable;
use super::sheet::{Cell, Row};
use super::values::{
    DecimalMark, is_blank_amount, is_formula_error, is_truncated_number, parse_value,
};
use crate::error::{ApiError, ApiResult};

/// Decimals beyond these are the rounding errors of a spreadsheet's formulas.
const MAX_MEANINGFUL_DECIMALS: u32 = 8;

/// Every `read_` method returns `None` for an empty cell and for an unmapped field.
pub struct RowReader<'a> {
    table: &'a MappedTable,
    row: &'a Row,
}

impl<'a> RowReader<'a> {
    pub fn new(table: &'a MappedTable, row: &'a Row) -> ApiResult<Self> {
        table.source.validate_row(row)?;
        Ok(Self { table, row })
    }

    pub fn read_text(&self, field: &str) -> ApiResult<Option<String>> {
        let Some(Cell { text, .. }) = self.read_cell(field)? else {
            return Ok(None);
        };
        if is_truncated_number(text) {
            let message = format!(
                "{field} {text:?} has lost digits; format the column as text and enter it again"
            );
            return Err(ApiError::rejected("truncatedNumber", message).with_field(field));
        }
        Ok(Some(text.clone()))
    }

    /// A row can omit its name only if it has a code, which may identify a stored record.
    pub fn read_name_and_code(&self) -> ApiResult<(Option<String>, Option<String>)> {
        let (name, code) = (self.read_text("name")?, self.read_text("code")?);
        require_value("name", name.as_ref().or(code.as_ref()))?;
        Ok((name, code))
    }

    pub fn read_amount(&self, field: &str) -> ApiResult<Option<Decimal>> {
        let Some(cell) = self
            .read_cell(field)?
            .filter(|cell| !is_blank_amount(&cell.text))
        else {
            return Ok(None);
        };
        let decimal_mark = match cell.number {
            Some(_) => Some(DecimalMark::Point),
            None => self.table.find_decimal_mark(field),
        };
        let amount = parse_value(field, &cell.text, decimal_mark)?;
        Ok(Some(amount.round_dp(MAX_MEANINGFUL_DECIMALS)))
    }

    /// Degrees are below 1,000, so a comma or a point can only be the decimal mark.
    pub fn read_degrees(&self, field: &str) -> ApiResult<Option<f64>> {
        let Some(cell) = self.read_cell(field)? else {
            return Ok(None);
        };
        let text = cell.text.trim_end_matches('°');
        let decimal_mark = if text.contains(',') {
            DecimalMark::Comma
        } else {
            DecimalMark::Point
        };
        let degrees = parse_value(field, text, Some(decimal_mark))?;
        // Unlike `Decimal::to_f64`, parsing returns the nearest float.
        Ok(cell.number.or_else(|| degrees.to_string().parse().ok()))
    }

    pub fn read_date(&self, field: &str) -> ApiResult<Option<NaiveDate>> {
        self.read_cell(field)?
            .map(|cell| parse_value(field, &cell.text, self.table.find_date_order(field)))
            .transpose()
    }

    fn read_cell(&self, field: &str) -> ApiResult<Option<&Cell>> {
        match self.table.find_cell(self.row, field) {
            Some(Cell { text, .. }) if is_formula_error(text) => {
                let message =
                    format!("{field} is the formula error {text}; correct or clear the cell");
                Err(ApiError::rejected("formulaError", message).with_field(field))
            }
            cell => Ok(cell),
        }
    }
}

pub fn require_value<T>(field: &str, value: Option<T>) -> ApiResult<T> {
    value.ok_or_else(|| {
        ApiError::rejected("missingValue", format!("{field} must not be empty")).with_field(field)
    })
}
