//! Reads a row's cells by field name. Each error names the field, the value and the fix.

use std::collections::BTreeMap;
use std::sync::OnceLock;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::mapping::Mapping;
use super::sheet::{Cell, Row};
use super::table::{Column, Table};
use super::values::{
    DateOrder, DecimalMark, Notation, detect_notation, is_blank_amount, is_formula_error,
    is_truncated_number, parse_value,
};
use crate::error::{ApiError, ApiResult};

/// Decimals beyond these are the rounding errors of a spreadsheet's formulas.
const MAX_MEANINGFUL_DECIMALS: u32 = 8;

pub struct MappedTable {
    pub source: Table,
    columns_by_field: BTreeMap<&'static str, MappedColumn>,
    default_decimal_mark: Option<DecimalMark>,
}

/// Each notation is detected from the whole column when its first value is read.
struct MappedColumn {
    column: Column,
    decimal_mark: OnceLock<Option<DecimalMark>>,
    date_order: OnceLock<Option<DateOrder>>,
}

/// Every `read_` method returns `None` for an empty cell and for an unmapped field.
pub struct RowReader<'a> {
    table: &'a MappedTable,
    row: &'a Row,
}

impl MappedTable {
    pub fn new(source: Table, mapping: Mapping, default_decimal_mark: Option<DecimalMark>) -> Self {
        let map_column = |column| MappedColumn {
            column,
            decimal_mark: OnceLock::new(),
            date_order: OnceLock::new(),
        };
        let columns_by_field = mapping
            .into_iter()
            .map(|(field, column)| (field, map_column(column)))
            .collect();
        Self {
            source,
            columns_by_field,
            default_decimal_mark,
        }
    }

    pub fn create_reader<'a>(&'a self, row: &'a Row) -> ApiResult<RowReader<'a>> {
        self.source.validate_row(row)?;
        Ok(RowReader { table: self, row })
    }

    pub fn require_fields(&self, fields: &[&str]) -> ApiResult<()> {
        match fields
            .iter()
            .find(|field| !self.columns_by_field.contains_key(**field))
        {
            Some(field) => {
                let message = format!("mapping must name a column for {field}");
                Err(ApiError::rejected("unmappedField", message).with_field(*field))
            }
            None => Ok(()),
        }
    }

    pub fn get_column_names_by_field(&self) -> BTreeMap<String, String> {
        let entries = self.columns_by_field.iter();
        entries
            .map(|(field, mapped)| (field.to_string(), mapped.column.name.clone()))
            .collect()
    }

    pub fn find_column_name(&self, field: &str) -> Option<String> {
        Some(self.columns_by_field.get(field)?.column.name.clone())
    }

    pub fn find_cell<'a>(&self, row: &'a Row, field: &str) -> Option<&'a Cell> {
        row.find_cell(self.columns_by_field.get(field)?.column.index)
    }

    fn find_decimal_mark(&self, field: &str) -> Option<DecimalMark> {
        let cache = &self.columns_by_field.get(field)?.decimal_mark;
        cache
            .get_or_init(|| self.detect_column_notation(field))
            .or(self.default_decimal_mark)
    }

    fn find_date_order(&self, field: &str) -> Option<DateOrder> {
        let cache = &self.columns_by_field.get(field)?.date_order;
        *cache.get_or_init(|| self.detect_column_notation(field))
    }

    /// Skips number cells, which say nothing about how the text cells were typed.
    fn detect_column_notation<N: Notation>(&self, field: &str) -> Option<N> {
        let cells = self
            .source
            .rows
            .iter()
            .filter_map(|row| self.find_cell(row, field));
        detect_notation(
            cells
                .filter(|cell| cell.number.is_none())
                .map(|cell| cell.text.as_str()),
        )
    }
}

impl RowReader<'_> {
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
